import { TextBox } from '../core/TextBox'
import { FieldError } from './FieldError'

/** A TextBox bound to `field`, from useController, above its `errorMessage` if there is one. */
export function FieldTextBox({ field: { ref, value, onChange, onBlur }, errorMessage, ...textBoxProps }) {
  return (
    <>
      <TextBox
        ref={ref}
        value={value}
        hasError={Boolean(errorMessage)}
        accessibilityHint={errorMessage}
        onChangeText={onChange}
        onBlur={onBlur}
        {...textBoxProps}
      />
      <FieldError message={errorMessage} />
    </>
  )
}
