import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { useServices } from '../../context/ServicesContext'
import { getTodayDateString, parseLocalDateString, toLocalDateString } from '../../domain/dates'
import { formatDate } from '../../domain/labels'
import { MIN_TASTING_DATE } from '../../domain/limits'
import { Field } from '../form/Field'
import { FieldError } from '../form/FieldError'
import { PickerButton } from '../form/PickerButton'

export function DateField() {
  const { t, i18n } = useTranslation()
  const { colors } = useTheme()
  const { DatePicker } = useServices()
  const { field, fieldState } = useController({ name: 'tastedOn' })
  const { value, onChange } = field
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const title = t('review.field.tastedOn.label')
  const today = getTodayDateString()
  const errorKey =
    fieldState.error?.message === 'future' ? 'review.edit.errors.futureDate' : 'review.edit.errors.earlyDate'

  return (
    <Field title={title} valueText={value === today && t('review.today')} hint={t('review.field.tastedOn.hint')}>
      <PickerButton
        label={title}
        valueText={formatDate(t, value, 'long')}
        icon={isPickerOpen ? 'menu-up' : 'calendar-outline'}
        aria-expanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <DatePicker
          value={parseLocalDateString(value)}
          minimumDate={parseLocalDateString(MIN_TASTING_DATE)}
          maximumDate={parseLocalDateString(today)}
          locale={i18n.language}
          accentColor={colors.primary}
          onChange={date => onChange(toLocalDateString(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <FieldError message={fieldState.invalid && t(errorKey)} />
    </Field>
  )
}
