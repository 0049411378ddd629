import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Field } from './Field'
import { FieldTextBox } from './FieldTextBox'
import { SuggestionChips } from './SuggestionChips'

/**
 * A form's text field `name`. `suggestions` are props of SuggestionChips plus `trigger`: they appear 'always', from the
 * first 'focus', or from the first 'input'. They stay after a blur, so the layout does not shift under a finger.
 * The text is never changed while it is typed, which would end an IME's composition, so `maxLength` only words the error.
 */
export function TextField({ name, header, maxLength, requiredMessage, suggestions, children, ...inputProps }) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ name })
  const { value, onChange } = field
  const [wasFocused, setWasFocused] = useState(false)
  const triggers = { always: true, focus: wasFocused, input: wasFocused && value.trim() !== '' }
  const errorMessage =
    fieldState.error?.type === 'too_big' ? t('common.errors.tooLong', { maxLength }) : requiredMessage

  function selectSuggestion(suggestion) {
    onChange(suggestion.text)
    suggestions.onSelect?.(suggestion)
  }

  return (
    <Field {...header}>
      <FieldTextBox
        field={field}
        label={header.title}
        errorMessage={fieldState.invalid ? errorMessage : undefined}
        onFocus={() => setWasFocused(true)}
        {...inputProps}
      />
      {triggers[suggestions?.trigger] && (
        <SuggestionChips field={name} typedText={value} tastedOn={suggestions.tastedOn} onSelect={selectSuggestion} />
      )}
      {children}
    </Field>
  )
}
