import { useEffect, useRef } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { REVIEW_STEPS } from '../../domain/criteria'
import { useReviewForm } from '../../hooks/useReviewForm'
import { FormLayout } from '../core/FormLayout'
import { Screen } from '../core/Screen'
import { ScreenHeader } from '../core/ScreenHeader'
import { DiscardDialog } from '../form/DiscardDialog'
import { SaveButton } from '../form/SaveButton'
import { ReviewFormFooter } from './ReviewFormFooter'
import { ReviewStep } from './ReviewStep'
import { ReviewStepTabs } from './ReviewStepTabs'
import { StepTransition } from './StepTransition'

/** The props other than `brandName` are the options of useReviewForm. */
export function ReviewForm({ brandName, ...formOptions }) {
  const { t } = useTranslation()
  const reviewForm = useReviewForm(formOptions)
  const { form, isSaved, stepIndex } = reviewForm
  const scrollViewRef = useRef(null)

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false })
  }, [stepIndex])

  return (
    <FormProvider {...form}>
      <Screen>
        <ScreenHeader
          title={brandName}
          onClose={reviewForm.closeForm}
          actions={<SaveButton recordForm={reviewForm} variant='text' label={t('common.save')} />}
        >
          <ReviewStepTabs stepIndex={stepIndex} onSelect={reviewForm.goToStep} />
        </ScreenHeader>
        <FormLayout scrollViewRef={scrollViewRef} footer={<ReviewFormFooter reviewForm={reviewForm} />}>
          <StepTransition stepIndex={stepIndex}>
            <ReviewStep
              step={REVIEW_STEPS[stepIndex]}
              photoPicker={reviewForm.photoPicker}
              onAromaLimitReached={() => reviewForm.setNoticeCode('aromaLimit')}
            />
          </StepTransition>
        </FormLayout>
      </Screen>
      <DiscardDialog
        leaveGuard={reviewForm.leaveGuard}
        message={isSaved ? undefined : t('review.edit.discardDraftChanges')}
        onDiscard={isSaved ? reviewForm.discardChanges : reviewForm.autosaver.flush}
      />
    </FormProvider>
  )
}
