import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { DatePicker } from '../../app/services/DatePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}))

const DATES = {
  value: new Date(2027, 0, 8, 12),
  minimumDate: new Date(1900, 0, 1, 12),
  maximumDate: new Date(2027, 0, 10, 12),
}
const CHOSEN_DATE = new Date(2026, 11, 20, 12)

/** Returns the options that the platform's picker received. */
async function renderPicker(callbacks) {
  await render(<DatePicker {...DATES} onChange={jest.fn()} onClose={jest.fn()} {...callbacks} />)
  return Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open }).mock.lastCall[0]
}

test('passes the date and its limits to the native picker', async () => {
  expect(await renderPicker()).toMatchObject({ mode: 'date', ...DATES })
})

test('reports the chosen date', async () => {
  const onChange = jest.fn()
  const options = await renderPicker({ onChange })

  options.onValueChange({ nativeEvent: {} }, CHOSEN_DATE)

  expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE)
})

test('closes after a choice only on Android, where it is a dialog', async () => {
  const onClose = jest.fn()
  const options = await renderPicker({ onClose })

  options.onValueChange({ nativeEvent: {} }, CHOSEN_DATE)

  expect(onClose).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }))
})
