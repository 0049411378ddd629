import { StackActions } from '@react-navigation/native'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useRepository } from '../context/RepositoryContext'
import { createSnapshotWriter, hasFormChanges } from '../domain/formPersistence'
import { sakeFormSchema, shouldCheckForDuplicate } from '../domain/sakeForm'
import { useAsyncAction } from './useAsyncAction'
import { useLeaveGuard } from './useLeaveGuard'
import { useRecordForm } from './useRecordForm'

/** `baselineValues` are the form's values without the user's changes. `storedSake` is null for a new sake. */
export function useSakeForm({ storedSake, baselineValues, initialValues }) {
  const repository = useRepository()
  const recordForm = useRecordForm({
    schema: sakeFormSchema,
    initialValues,
    validationMode: 'onTouched',
    createWriter: () => createSnapshotWriter(repository, 'sake', baselineValues),
    recordParams: { sakeId: initialValues.id },
  })
  const { form, autosaver, photoPicker, submitForm, discardChanges } = recordForm
  const hasChanges = useWatch({ control: form.control, compute: values => hasFormChanges(values, baselineValues) })
  const leaveGuard = useLeaveGuard(hasChanges || photoPicker.progress !== null)
  const [duplicateSake, setDuplicateSake] = useState(null)

  const showSake = sakeId => leaveGuard.dispatchUnguarded(StackActions.popTo('SakeDetail', { sakeId }))

  const submission = useAsyncAction(({ isDuplicateAllowed = false } = {}) => {
    setDuplicateSake(null)
    return submitForm(async sake => {
      const shouldCheck = !isDuplicateAllowed && shouldCheckForDuplicate(sake, storedSake)
      const duplicate = shouldCheck ? await repository.findDuplicateSake(sake) : null
      if (duplicate) return setDuplicateSake(duplicate)

      await autosaver.runFinalWrite(() => repository.saveSake(sake))
      showSake(sake.id)
    })
  })

  async function openDuplicate() {
    await discardChanges()
    showSake(duplicateSake.id)
  }

  return {
    ...recordForm,
    leaveGuard,
    submission,
    duplicate: { sake: duplicateSake, open: openDuplicate, dismiss: () => setDuplicateSake(null) },
  }
}
