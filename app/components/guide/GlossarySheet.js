import { useTranslation } from 'react-i18next'
import { getGlossaryEntry } from '../../domain/glossary'
import { Button } from '../core/Button'
import { Sheet } from '../core/Sheet'
import { GlossaryEntryDetails } from './GlossaryEntryDetails'

/** Shows `entryId`, with a way back to `previousEntryId` if the entry was opened from another. */
export function GlossarySheet({ isVisible, entryId, previousEntryId, onOpenEntry, onBack, onDismiss }) {
  const { t } = useTranslation()
  const entry = entryId && getGlossaryEntry(t, entryId)
  const backLabel = previousEntryId && t('glossary.backTo', { title: getGlossaryEntry(t, previousEntryId).title })

  return (
    <Sheet
      isVisible={isVisible}
      title={entry?.title}
      onDismiss={onDismiss}
      footer={backLabel && <Button variant='outlined' label={backLabel} onPress={onBack} />}
    >
      {/* The key resets the scroll position for each entry. */}
      {entry && <GlossaryEntryDetails key={entry.id} entry={entry} onOpenEntry={onOpenEntry} />}
    </Sheet>
  )
}
