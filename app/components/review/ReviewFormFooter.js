import { useTranslation } from 'react-i18next'
import { MAX_AROMA_COUNT } from '../../domain/aromaTypes'
import { REVIEW_STEPS } from '../../domain/criteria'
import { Banner } from '../core/Banner'
import { Button } from '../core/Button'
import { ButtonRow } from '../core/ButtonRow'
import { SaveButton } from '../form/SaveButton'
import { WriteStatus } from '../form/WriteStatus'

/** `reviewForm` is from useReviewForm. */
export function ReviewFormFooter({ reviewForm }) {
  const { t } = useTranslation()
  const { stepIndex, goToStep, noticeCode } = reviewForm
  const nextStep = REVIEW_STEPS[stepIndex + 1]

  return (
    <>
      <WriteStatus recordForm={reviewForm} />
      <Banner
        tone='notice'
        message={noticeCode && t(`review.edit.notices.${noticeCode}`, { maxCount: MAX_AROMA_COUNT })}
      />
      <ButtonRow>
        {stepIndex > 0 && (
          <Button variant='secondary' label={t('common.back')} onPress={() => goToStep(stepIndex - 1)} />
        )}
        {nextStep ? (
          <Button
            label={t('review.edit.next', { step: t(`review.steps.${nextStep}`) })}
            onPress={() => goToStep(stepIndex + 1)}
          />
        ) : (
          <SaveButton recordForm={reviewForm} label={t('review.edit.save')} />
        )}
      </ButtonRow>
    </>
  )
}
