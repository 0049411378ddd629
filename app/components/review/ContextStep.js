import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { REVIEW_TEXT_LIMITS } from '../../domain/reviewForm'
import { TextField } from '../form/TextField'
import { DateField } from './DateField'
import { TemperatureInput } from './TemperatureInput'

export function ContextStep() {
  const { t } = useTranslation()
  const tastedOn = useWatch({ name: 'tastedOn' })

  const getTextFieldProps = name => ({
    name,
    maxLength: REVIEW_TEXT_LIMITS[name],
    header: { title: t(`review.field.${name}.label`), hint: t(`review.field.${name}.hint`) },
  })

  return (
    <>
      <DateField />
      <TemperatureInput />
      <TextField {...getTextFieldProps('place')} suggestions={{ trigger: 'always', tastedOn }} />
      <TextField {...getTextFieldProps('foodPairing')} suggestions={{ trigger: 'focus', tastedOn }} />
      <TextField {...getTextFieldProps('condition')} />
    </>
  )
}
