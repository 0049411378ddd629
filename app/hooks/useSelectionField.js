import { useController } from 'react-hook-form'
import { useServices } from '../context/ServicesContext'

/** A single-choice form field. `select` plays a haptic, and selecting the current value restores `emptyValue`. */
export function useSelectionField(name, emptyValue = null) {
  const { haptics } = useServices()
  const { value, onChange } = useController({ name }).field

  function select(nextValue) {
    haptics.playSelection()
    onChange(nextValue === value ? emptyValue : nextValue)
  }

  return { value, select }
}
