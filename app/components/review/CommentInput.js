import { TextBox } from '../core/TextBox'

export function CommentInput({ label, value, onChange, hasError, children }) {
  return (
    <>
      <TextBox multiline label={label} value={value} onChangeText={onChange} hasError={hasError} />
      {children}
    </>
  )
}
