import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TASTING_CRITERIA } from '../../domain/criteria'
import { REVIEW_TEXT_LIMITS } from '../../domain/reviewForm'
import { Field } from '../form/Field'
import { FieldError } from '../form/FieldError'
import { CommentInput } from './CommentInput'

const SELECTION_FIELDS = ['temperature', ...TASTING_CRITERIA.map(criterion => criterion.field)]

function pickSelections(values) {
  return Object.fromEntries(SELECTION_FIELDS.map(field => [field, values[field]]))
}

export function CommentField() {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ name: 'comment' })
  const { value, onChange } = field
  const selections = useWatch({ compute: pickSelections })
  const title = t('review.field.comment.label')

  return (
    <Field title={title} hint={t('review.field.comment.hint')}>
      <CommentInput
        label={title}
        value={value}
        onChange={onChange}
        hasError={fieldState.invalid}
        selections={selections}
      >
        <FieldError
          message={fieldState.invalid && t('common.errors.tooLong', { maxLength: REVIEW_TEXT_LIMITS.comment })}
        />
      </CommentInput>
    </Field>
  )
}
