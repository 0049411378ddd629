import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { getTodayDateString } from '../../domain/dates'
import { formatDate } from '../../domain/labels'
import { MAX_BRAND_NAME_LENGTH } from '../../domain/limits'
import { FieldAction } from '../form/FieldAction'
import { TextField } from '../form/TextField'
import { getFieldHeader } from './getFieldHeader'

/** `onUnnamed` is called after "Can't read the label?" has filled in a placeholder name. */
export function BrandNameField({ onUnnamed }) {
  const { t } = useTranslation()
  const { getValues, setValue } = useFormContext()
  const isEmpty = useWatch({ name: 'brandName', compute: brandName => brandName.trim() === '' })

  function fillUnnamed() {
    const brandName = `${t('vocabulary.unnamedSake')} ${formatDate(t, getTodayDateString())}`
    setValue('brandName', brandName, { shouldValidate: true })
    onUnnamed()
  }

  function fillReading({ keywords: reading }) {
    if (reading && getValues('brandNameReading') === '') setValue('brandNameReading', reading)
  }

  return (
    <TextField
      name='brandName'
      header={getFieldHeader(t, 'brandName')}
      maxLength={MAX_BRAND_NAME_LENGTH}
      requiredMessage={t('sake.edit.errors.required')}
      suggestions={{ trigger: 'input', onSelect: fillReading }}
      autoCapitalize='words'
      autoCorrect={false}
    >
      {isEmpty && <FieldAction icon='camera-outline' label={t('sake.edit.cannotReadLabel')} onPress={fillUnnamed} />}
    </TextField>
  )
}
