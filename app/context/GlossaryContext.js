import { createContext, useContext } from 'react'

export const GlossaryContext = createContext(null)

/** Returns `openGlossaryEntry(entryId)`, which shows the entry in a sheet over the current screen. */
export function useOpenGlossaryEntry() {
  return useContext(GlossaryContext)
}
