import { useRef, useState } from 'react'
import { isWithinLength } from '../domain/limits'

/**
 * Inserts text at the cursor of a controlled TextInput, which takes `inputProps`. `applyInsertion(insert)` calls
 * `insert(value, cursorIndex)` for the new `{ text, cursorIndex }`. It returns false, and changes nothing, if the new
 * text exceeds `maxLength`.
 */
export function useTextInsertion({ value, onChange, maxLength }) {
  // The cursor is at the end until the input reports it. Of a selected range it is the end, so nothing is replaced.
  const cursorIndexRef = useRef(Infinity)
  const [lastInsertion, setLastInsertion] = useState(null)

  function applyInsertion(insert) {
    const { text, cursorIndex } = insert(value, Math.min(cursorIndexRef.current, value.length))
    if (!isWithinLength(text, maxLength)) return false

    cursorIndexRef.current = cursorIndex
    setLastInsertion({ text, selection: { start: cursorIndex, end: cursorIndex } })
    onChange(text)
    return true
  }

  const inputProps = {
    value,
    // A controlled selection breaks IME composition, so it is set only from an insertion until the next input event.
    selection: lastInsertion?.text === value ? lastInsertion.selection : undefined,
    onChangeText(text) {
      setLastInsertion(null)
      onChange(text)
    },
    onSelectionChange(event) {
      cursorIndexRef.current = event.nativeEvent.selection.end
      setLastInsertion(null)
    },
  }

  return { inputProps, applyInsertion }
}
