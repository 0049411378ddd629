import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useSuggestions } from '../../hooks/useSuggestions'
import { SPACING } from '../../style/tokens'
import { Chip } from '../core/Chip'

/** One scrolling row of earlier values for `field`. Those from the day `tastedOn` come first and are marked. */
export function SuggestionChips({ field, typedText, tastedOn, onSelect }) {
  const { t } = useTranslation()
  const suggestions = useSuggestions(field, typedText, tastedOn)
  if (suggestions.length === 0) return null

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion.text}
          label={suggestion.text}
          icon={suggestion.isSameDay ? 'history' : undefined}
          accessibilityHint={
            suggestion.isSameDay ? t('common.suggestions.sameDay') : t('common.suggestions.fillsField')
          }
          onPress={() => onSelect(suggestion)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: { maxWidth: 280 },
})
