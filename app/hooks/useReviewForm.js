import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { Keyboard } from 'react-native'
import { useRepository } from '../context/RepositoryContext'
import { isReviewComplete } from '../domain/criteria'
import { createDraftWriter, createSnapshotWriter, hasFormChanges } from '../domain/formPersistence'
import { createReviewFormSchema, getFieldStepIndex, toDraftValues, toReviewFormValues } from '../domain/reviewForm'
import { useAndroidBack } from './useAndroidBack'
import { useAsyncAction } from './useAsyncAction'
import { useLeaveGuard } from './useLeaveGuard'
import { useRecordForm } from './useRecordForm'

/**
 * `status` is that of the stored review: 'saved', 'draft' or null. `baselineValues` are the form's values without the
 * user's changes. `noticeCode` is a key under `review.edit.notices`.
 */
export function useReviewForm({ status, baselineValues, initialValues }) {
  const repository = useRepository()
  const navigation = useNavigation()
  const { id, sakeId, tastedOn } = baselineValues
  const isSaved = status === 'saved'
  const [schema] = useState(() => createReviewFormSchema(tastedOn))
  const [noticeCode, setNoticeCode] = useState(null)

  function createWriter() {
    if (isSaved) return createSnapshotWriter(repository, 'review', baselineValues)
    return createDraftWriter(repository, {
      blankValues: toReviewFormValues({ id, sakeId, tastedOn }),
      isStored: status === 'draft',
      toDraft: values => toDraftValues(values, schema, tastedOn),
    })
  }

  const recordForm = useRecordForm({
    schema,
    initialValues,
    validationMode: 'onChange',
    createWriter,
    recordParams: { sakeId, reviewId: id },
  })
  const { form, autosaver, autosaveError, photoPicker, submitForm } = recordForm
  const { control, subscribe } = form
  const stepIndex = useWatch({ control, name: 'stepIndex' })
  const hasChanges = useWatch({ control, compute: values => isSaved && hasFormChanges(values, baselineValues) })
  const hasInvalidField = Object.keys(useFormState({ control }).errors).length > 0
  // A draft is left without a question, unless some of its input is not in the draft.
  const hasUnstoredInput = isSaved ? hasChanges : autosaveError !== null || hasInvalidField
  const leaveGuard = useLeaveGuard(hasUnstoredInput || photoPicker.progress !== null)

  // A notice lasts until the next input or step change.
  useEffect(() => subscribe({ formState: { values: true }, callback: () => setNoticeCode(null) }), [subscribe])

  function goToStep(nextStepIndex) {
    Keyboard.dismiss()
    form.setValue('stepIndex', nextStepIndex)
    autosaver.flush()
  }
  useAndroidBack(useIsFocused() && stepIndex > 0, () => goToStep(stepIndex - 1))

  async function saveReview(review) {
    if (!isReviewComplete(review)) return setNoticeCode(isSaved ? 'emptied' : 'incomplete')
    await autosaver.runFinalWrite(() => repository.saveReview(review))
    leaveGuard.dispatchUnguarded(StackActions.popTo('ReviewDetail', { reviewId: id }))
  }

  const showFirstError = errors => goToStep(getFieldStepIndex(Object.keys(errors)[0]))
  const submission = useAsyncAction(() => submitForm(saveReview, showFirstError))

  /** If the draft's last write fails, the form stays open and shows the failure. */
  async function closeForm() {
    const isStored = isSaved || (await autosaver.flush())
    // After a double tap, the screen beneath already has the focus.
    if ((isStored || autosaveError) && navigation.isFocused()) navigation.goBack()
  }

  return { ...recordForm, isSaved, stepIndex, goToStep, noticeCode, setNoticeCode, leaveGuard, submission, closeForm }
}
