import { useTranslation } from 'react-i18next'
import { Field } from '../form/Field'

/** The title and hint of the criterion `field` above its controls. */
export function CriterionField({ field, valueText, children }) {
  const { t } = useTranslation()

  return (
    <Field
      title={t(`vocabulary.criterion.${field}.title`)}
      hint={t(`vocabulary.criterion.${field}.hint`)}
      glossaryEntryId={`criterion.${field}`}
      valueText={valueText}
    >
      {children}
    </Field>
  )
}
