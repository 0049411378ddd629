import { createContext, useContext, useEffect, useMemo, useState } from 'react'
import { preferencesSchema } from '../domain/preferences'
import { useServices } from './ServicesContext'

const PreferencesContext = createContext(null)

// Preferences hold no notes. If their storage fails, the app runs on defaults and on the values set in this launch.
function logStorageFailure(error) {
  console.warn('Preference storage failed', error)
}

async function loadPreferences(keyValueStore) {
  const entries = await keyValueStore.multiGet(Object.keys(preferencesSchema.shape))
  return Object.fromEntries(entries.map(([key, json]) => [key, JSON.parse(json)]))
}

/** Renders `children` once the stored preferences have loaded. */
export function PreferencesProvider({ children }) {
  const { keyValueStore } = useServices()
  const [preferences, setPreferences] = useState(null)

  useEffect(() => {
    loadPreferences(keyValueStore)
      .catch(logStorageFailure)
      .then(storedValues => setPreferences(preferencesSchema.parse(storedValues ?? {})))
  }, [keyValueStore])

  const contextValue = useMemo(() => {
    function setPreference(key, value) {
      setPreferences(current => ({ ...current, [key]: value }))
      keyValueStore.setItem(key, JSON.stringify(value)).catch(logStorageFailure)
    }
    return { preferences, setPreference }
  }, [keyValueStore, preferences])

  return preferences && <PreferencesContext value={contextValue}>{children}</PreferencesContext>
}

/** Returns `{ preferences, setPreference(key, value) }`. */
export function usePreferences() {
  return useContext(PreferencesContext)
}
