import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { exportBackup } from '../backup/exportBackup'
import { exportReviewsCsv } from '../backup/exportReviewsCsv'
import { saveToDirectory } from '../backup/saveToDirectory'
import { usePreferences } from '../context/PreferencesContext'
import { useRepository } from '../context/RepositoryContext'
import { useServices } from '../context/ServicesContext'
import { getCurrentTimestamp } from '../domain/dates'
import { useAsyncAction } from './useAsyncAction'
import { useCancellableAction } from './useCancellableAction'

/** Returns the `creation` of a `file` in `format`, 'zip' or 'csv', and its `sharing` and `saving`. */
export function useBackupExport(format) {
  const { t } = useTranslation()
  const repository = useRepository()
  const services = useServices()
  const { fileSystem, directoryPicker } = services
  const { setPreference } = usePreferences()
  const [file, setFile] = useState(null)
  const [isSaved, setIsSaved] = useState(false)

  const creation = useCancellableAction('preparing', async (controls, { includePhotos = true } = {}) => {
    const options = { repository, fileSystem, ...controls }
    if (format === 'csv') return setFile(await exportReviewsCsv({ ...options, t }))

    setFile({ ...(await exportBackup({ ...options, includePhotos })), arePhotosOmitted: !includePhotos })
    setPreference('lastExportedAt', getCurrentTimestamp())
  })

  const sharing = useAsyncAction(() => services.sharing.shareFile(file))

  const saving = useCancellableAction('copying', async controls => {
    sharing.clearError()
    setIsSaved(false)
    setIsSaved(await saveToDirectory({ fileSystem, directoryPicker, file, ...controls }))
  })

  return { creation, file, sharing, saving, isSaved, canSave: directoryPicker.isAvailable }
}
