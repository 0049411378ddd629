import { useRef, useState } from 'react'

/** Wraps `action` for a button. `run` ignores calls while one is pending, and stores a rejection in `error`. */
export function useAsyncAction(action) {
  const [state, setState] = useState({ isPending: false, error: null })
  // State updates after the render, too late for the second tap of a double tap.
  const isPendingRef = useRef(false)

  async function run(...args) {
    if (isPendingRef.current) return
    isPendingRef.current = true
    setState({ isPending: true, error: null })
    try {
      await action(...args)
      setState({ isPending: false, error: null })
    } catch (error) {
      setState({ isPending: false, error })
    } finally {
      isPendingRef.current = false
    }
  }

  const clearError = () => setState(current => (current.error ? { ...current, error: null } : current))

  return { ...state, run, clearError }
}
