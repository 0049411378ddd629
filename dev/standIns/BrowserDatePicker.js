import { useTheme } from 'react-native-paper'
import { parseLocalDateString, toLocalDateString } from '../../app/domain/dates'
import { CORNER_RADIUS, FONT_FAMILIES } from '../../app/style/tokens'

/** Stands in for app/services/DatePicker.js with the browser's date input. */
export function BrowserDatePicker({ value, minimumDate, maximumDate, onChange }) {
  const { colors, dark } = useTheme()

  return (
    <input
      type='date'
      aria-label='Date picker'
      defaultValue={toLocalDateString(value)}
      min={toLocalDateString(minimumDate)}
      max={toLocalDateString(maximumDate)}
      // While the year is being typed, the input reports years such as 0002.
      onChange={event => event.target.value >= '1000' && onChange(parseLocalDateString(event.target.value))}
      style={{
        padding: 14,
        font: `16px ${FONT_FAMILIES.sans}`,
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        background: colors.surface,
        border: 0,
        borderRadius: CORNER_RADIUS,
      }}
    />
  )
}
