import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { suggestWords } from '../../domain/wordSuggestions'
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { Chip } from '../core/Chip'
import { ChipGroup } from '../core/ChipGroup'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

/** One page of suggestions at a time. Paging happens in place, because a sheet would dismiss the keyboard. */
export function WordSuggestions({ selections, onSelect, onDescribe }) {
  const { t } = useTranslation()
  const [pageIndex, setPageIndex] = useState(0)

  return (
    <View style={styles.suggestions}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Icon name='lightbulb-outline' size={18} color='textMuted' />
          <Text variant='labelBold' color='textMuted' role='heading' style={styles.label}>
            {t('words.title')}
          </Text>
        </View>
        <Touchable
          aria-label={t('words.showMore')}
          onPress={() => setPageIndex(pageIndex + 1)}
          style={styles.moreButton}
        >
          <Icon name='refresh' size={18} color='primary' />
          <Text variant='labelBold' color='primary' style={styles.label}>
            {t('words.showMore')}
          </Text>
        </Touchable>
      </View>
      <ChipGroup role='group' aria-label={t('words.title')}>
        <Chip
          icon='text-long'
          label={t('words.describe')}
          accessibilityHint={t('words.insertHint')}
          onPress={onDescribe}
        />
        {suggestWords(t, selections, pageIndex).map(suggestion => (
          <Chip
            key={suggestion.text}
            label={suggestion.label}
            accessibilityHint={t('words.insertHint')}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ChipGroup>
    </View>
  )
}

const styles = StyleSheet.create({
  // The height of the header supplies the gap above the title.
  suggestions: { marginTop: -SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  title: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
  moreButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: CORNER_RADIUS,
  },
})
