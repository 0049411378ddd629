import { useState } from 'react'
import { GlossaryContext } from '../../context/GlossaryContext'

export function GlossaryProvider({ children }) {
  const [, setEntryId] = useState(null)
  return <GlossaryContext value={setEntryId}>{children}</GlossaryContext>
}
