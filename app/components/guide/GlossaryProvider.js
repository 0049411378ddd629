import { useCallback, useState } from 'react'
import { GlossaryContext } from '../../context/GlossaryContext'
import { GlossarySheet } from './GlossarySheet'

export function GlossaryProvider({ children }) {
  // The history outlives isVisible, so that the sheet keeps its content while it fades out.
  const [entryIdHistory, setEntryIdHistory] = useState([])
  const [isVisible, setIsVisible] = useState(false)

  const openGlossaryEntry = useCallback(entryId => {
    setEntryIdHistory([entryId])
    setIsVisible(true)
  }, [])

  return (
    <GlossaryContext value={openGlossaryEntry}>
      {children}
      <GlossarySheet
        isVisible={isVisible}
        entryId={entryIdHistory.at(-1)}
        previousEntryId={entryIdHistory.at(-2)}
        onOpenEntry={entryId => setEntryIdHistory([...entryIdHistory, entryId])}
        onBack={() => setEntryIdHistory(entryIdHistory.slice(0, -1))}
        onDismiss={() => setIsVisible(false)}
      />
    </GlossaryContext>
  )
}
