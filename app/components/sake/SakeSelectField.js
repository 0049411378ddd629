import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { OptionSheet } from '../core/OptionSheet'
import { Field } from '../form/Field'
import { PickerButton } from '../form/PickerButton'
import { getFieldHeader } from './getFieldHeader'

/** A Sake Edit field that holds one of `options` (see OptionSheet), or null. */
export function SakeSelectField({ name, options, searchPlaceholder }) {
  const { t } = useTranslation()
  const { value, onChange } = useController({ name }).field
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const header = getFieldHeader(t, name)
  const allOptions = [{ value: null, label: t('vocabulary.notSpecified') }, ...options]

  function selectValue(nextValue) {
    setIsSheetVisible(false)
    onChange(nextValue)
  }

  return (
    <Field {...header}>
      <PickerButton
        label={header.title}
        valueText={allOptions.find(option => option.value === value).label}
        isPlaceholder={value === null}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={header.title}
        options={allOptions}
        selectedValues={[value]}
        searchPlaceholder={searchPlaceholder}
        onSelect={selectValue}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </Field>
  )
}
