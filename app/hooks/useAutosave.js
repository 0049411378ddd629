import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { createAutosaver } from '../domain/autosaver'

/**
 * Autosaves a react-hook-form `form` on input, on backgrounding and on leaving. `createWriter` is called once and
 * returns the `writeValues` of createAutosaver. Returns `{ autosaver, autosaveError }`.
 */
export function useAutosave(form, createWriter) {
  const [autosaveError, setAutosaveError] = useState(null)
  const [autosaver] = useState(() =>
    createAutosaver({ getValues: () => form.getValues(), writeValues: createWriter(), onSettled: setAutosaveError }),
  )
  const { subscribe } = form

  useEffect(() => {
    autosaver.start()
    const unsubscribeFromForm = subscribe({ formState: { values: true }, callback: autosaver.schedule })
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state !== 'active') autosaver.flush()
    })
    return () => {
      unsubscribeFromForm()
      appStateSubscription.remove()
      autosaver.flush()
      // A photo that finishes later must not write this form's values over those of a reopened one.
      autosaver.stop()
    }
  }, [autosaver, subscribe])

  return { autosaver, autosaveError }
}
