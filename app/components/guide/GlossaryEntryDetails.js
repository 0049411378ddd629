import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { TASTING_CRITERIA } from '../../domain/criteria'
import { RELATED_IDS_BY_ENTRY_ID, VALUE_SECTIONS_BY_ENTRY_ID } from '../../domain/glossaryEntries'
import { SPACING } from '../../style/tokens'
import { Text } from '../core/Text'
import { CriterionValues } from './CriterionValues'
import { GlossaryLinks } from './GlossaryLinks'
import { GlossarySection } from './GlossarySection'
import { JapaneseTermCard } from './JapaneseTermCard'

export function GlossaryEntryDetails({ entry, onOpenEntry }) {
  const { t } = useTranslation()
  const criterion = TASTING_CRITERIA.find(({ field }) => entry.id === `criterion.${field}`)
  const relatedIds = RELATED_IDS_BY_ENTRY_ID[entry.id]

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <JapaneseTermCard entry={entry} />
      <View style={styles.paragraphs}>
        <Text variant='bodyBold'>{entry.summary}</Text>
        <Text>{entry.body}</Text>
      </View>
      {criterion && <CriterionValues criterion={criterion} />}
      {VALUE_SECTIONS_BY_ENTRY_ID[entry.id]?.map(section => (
        <GlossarySection key={section} section={section} onOpenEntry={onOpenEntry} />
      ))}
      {relatedIds && (
        <View style={styles.related}>
          <Text variant='labelBold' color='textMuted' role='heading'>
            {t('glossary.related')}
          </Text>
          <GlossaryLinks entryIds={relatedIds} onOpenEntry={onOpenEntry} />
        </View>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  paragraphs: { gap: SPACING.sm },
  related: { gap: SPACING.xs },
})
