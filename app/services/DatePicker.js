import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'

function AndroidDatePicker({ value, minimumDate, maximumDate, onSelect, onDismiss }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (event, date) => onSelect(date),
      onDismiss,
    }),
  )
  useEffect(() => {
    openDialog()
  }, [])
  return null
}

// The calendar also reports a change of month or year as a new value, so it stays open until the caller unmounts it.
function IosDatePicker({ value, minimumDate, maximumDate, locale, accentColor, onChange }) {
  return (
    <DateTimePicker
      mode='date'
      display='inline'
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={locale}
      accentColor={accentColor}
      onValueChange={(event, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  )
}

/** The platform's date picker, open while mounted: a dialog on Android, an inline calendar on iOS. */
export function DatePicker({ onChange, onClose, ...props }) {
  if (Platform.OS === 'ios') return <IosDatePicker onChange={onChange} {...props} />

  function selectDate(date) {
    onChange(date)
    onClose()
  }
  return <AndroidDatePicker onSelect={selectDate} onDismiss={onClose} {...props} />
}
