import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { searchGlossary } from '../../domain/glossary'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { Button } from '../core/Button'
import { MessageState } from '../core/MessageState'
import { ScreenScrollView } from '../core/ScreenScrollView'
import { GlossaryRow } from './GlossaryRow'

export function GlossarySearchResults({ query, onOpenEntry, onClearQuery }) {
  const { t } = useTranslation()
  const entries = searchGlossary(t, query)
  useAnnouncement(entries.length === 0 && t('glossary.noResultsTitle'))

  if (entries.length === 0) {
    return (
      <MessageState
        icon='magnify'
        title={t('glossary.noResultsTitle')}
        message={t('glossary.noResultsMessage', { query })}
      >
        <Button variant='secondary' label={t('glossary.showAll')} onPress={onClearQuery} />
      </MessageState>
    )
  }

  return (
    <ScreenScrollView key={query} keyboardDismissMode='on-drag' contentContainerStyle={styles.content}>
      {entries.map(entry => (
        <GlossaryRow
          key={entry.id}
          entry={entry}
          caption={t(`glossary.sections.${entry.section}`)}
          onPress={() => onOpenEntry(entry.id)}
        />
      ))}
    </ScreenScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: 0 },
})
