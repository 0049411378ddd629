import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { AppState } from 'react-native'
import { useRepository } from '../context/RepositoryContext'
import { useServices } from '../context/ServicesContext'
import { classifyFileError, isStorageFullError } from '../domain/errors'
import { MAX_PHOTO_COUNT } from '../domain/limits'
import { storePickedImage } from '../storage/storePickedImage'
import { useInterruptionRecovery } from './useInterruptionRecovery'

/**
 * Adds photos to the `photos` value of a form. `recordParams` are those of useInterruptionRecovery.
 * `progress` is `{ index, count }` while photos are added, with a null `count` until the picker returns.
 * `errorCode` is a key under `photo.errors`.
 */
export function usePhotoPicker({ form, autosaver, recordParams }) {
  const services = useServices()
  const { fileSystem, imagePicker } = services
  const repository = useRepository()
  const { interruption, beginInterruption, endInterruption } = useInterruptionRecovery({ autosaver, recordParams })
  const [progress, setProgress] = useState(null)
  const [errorCode, setErrorCode] = useState(null)
  const pendingTaskRef = useRef(null)
  const addedPhotosRef = useRef([])

  const getFreeSlotCount = () => MAX_PHOTO_COUNT - form.getValues('photos').length

  async function addImage(uri) {
    const photo = await storePickedImage(uri, services)
    form.setValue('photos', [...form.getValues('photos'), photo])
    addedPhotosRef.current.push(photo)
    await autosaver.flush()
  }

  async function addImages(uris) {
    // Some Android pickers ignore the selection limit.
    const acceptedUris = uris.slice(0, getFreeSlotCount())
    const excessUris = uris.slice(acceptedUris.length)
    if (excessUris.length > 0) setErrorCode('limit')
    await Promise.allSettled(excessUris.map(uri => fileSystem.deleteFile(uri)))

    for (const [index, uri] of acceptedUris.entries()) {
      setProgress({ index, count: acceptedUris.length })
      await addImage(uri).catch(error => setErrorCode(isStorageFullError(error) ? 'storageFull' : 'unreadable'))
    }
  }

  function reportFailure(error, otherErrorCode) {
    setErrorCode(isStorageFullError(classifyFileError(error, fileSystem)) ? 'storageFull' : otherErrorCode)
  }

  async function runPicker(pickImages, failureCode) {
    setErrorCode(null)
    // A picker can take seconds to return after it closes, for example while it downloads from iCloud.
    setProgress({ index: 0, count: null })
    try {
      await repository.ensureOrphanedPhotosDeleted()
      await beginInterruption('picker')
      await addImages(await pickImages())
    } catch (error) {
      reportFailure(error, failureCode)
    }
    setProgress(null)
    await endInterruption()
  }

  /** Ignores the call while another picker is open or its photos are being processed. */
  function startPicker(pickImages, failureCode) {
    pendingTaskRef.current ??= runPicker(pickImages, failureCode).finally(() => {
      pendingTaskRef.current = null
    })
  }

  async function openSystemSettings() {
    try {
      await beginInterruption('settings')
      await services.openSystemSettings()
    } catch (error) {
      reportFailure(error, 'settings')
      return endInterruption()
    }
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') return
      subscription.remove()
      endInterruption()
    })
  }

  async function getPendingPhotos() {
    const uris = await imagePicker.getPendingPhotos()
    // The picker cannot always recover its result after the system has ended the app.
    if (uris.length === 0 && interruption === 'picker') setErrorCode('interrupted')
    return uris
  }

  const attachPendingPhotos = useEffectEvent(() => startPicker(getPendingPhotos, 'unreadable'))
  useEffect(() => {
    if (interruption) attachPendingPhotos()
  }, [interruption])

  // A photo whose autosave failed, or that finished after the form was discarded, has no reference to release it.
  const discardUnsavedPhotos = useEffectEvent(async () => {
    await pendingTaskRef.current
    await autosaver.flush()
    await repository.discardPhotoFiles(addedPhotosRef.current)
  })
  useEffect(() => {
    return () => {
      discardUnsavedPhotos()
    }
  }, [])

  return {
    progress,
    errorCode,
    openSystemSettings,
    takePhoto: () => startPicker(imagePicker.takePhoto, 'camera'),
    pickFromLibrary: () => startPicker(() => imagePicker.pickPhotos(getFreeSlotCount()), 'unreadable'),
    waitUntilIdle: async () => pendingTaskRef.current,
  }
}
