import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { getStepCriteria } from '../../domain/criteria'
import { Field } from '../form/Field'
import { PhotoInput } from '../photo/PhotoInput'
import { PhotoSourceSheet } from '../photo/PhotoSourceSheet'
import { AromaInput } from './AromaInput'
import { ColorInput } from './ColorInput'
import { CommentField } from './CommentField'
import { ContextStep } from './ContextStep'
import { ScaleInput } from './ScaleInput'

const INPUTS_BY_KIND = { choice: ColorInput, scale: ScaleInput, aromas: AromaInput }

function ReviewPhotoField({ photoPicker }) {
  const { t } = useTranslation()
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  return (
    <Field title={t('review.field.photos.label')} hint={t('review.field.photos.hint')}>
      <PhotoInput photoPicker={photoPicker} onAdd={() => setIsSheetVisible(true)} />
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        photoPicker={photoPicker}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </Field>
  )
}

/** The fields of `step`, one of REVIEW_STEPS. */
export function ReviewStep({ step, photoPicker, onAromaLimitReached }) {
  if (step === 'context') return <ContextStep />

  return (
    <>
      {getStepCriteria(step).map(criterion => {
        const Input = INPUTS_BY_KIND[criterion.kind]
        return <Input key={criterion.field} criterion={criterion} onLimitReached={onAromaLimitReached} />
      })}
      {step === 'comment' && (
        <>
          <CommentField />
          <ReviewPhotoField photoPicker={photoPicker} />
        </>
      )}
    </>
  )
}
