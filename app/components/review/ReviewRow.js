import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { formatDate, formatTemperature, joinDetails } from '../../domain/labels'
import { formatSelection, getKeySelections } from '../../domain/reviewSummary'
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { useIsLargeText } from '../../style/useIsLargeText'
import { DraftBadge } from '../core/DraftBadge'
import { IconButton } from '../core/IconButton'
import { TagList } from '../core/TagList'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

/** A review on Sake Detail. A draft has no detail screen, so its row carries the delete button. */
export const ReviewRow = memo(function ReviewRow({ review, onOpen, onDeleteDraft }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const contextLineCount = useIsLargeText() ? 3 : 1
  const isDraft = review.status === 'draft'
  const date = formatDate(t, review.tastedOn)
  const context = joinDetails([
    review.temperature !== 'unknown' && formatTemperature(t, review.temperature),
    review.place,
  ])
  const selections = getKeySelections(review).map(({ field, value }) => formatSelection(t, field, value))
  const excerpt = selections.length === 0 && review.comment

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={[date, isDraft && t('common.draft'), context, ...selections, excerpt].filter(Boolean).join(', ')}
        onPress={() => onOpen(review)}
        style={[styles.row, isDraft && styles.draftRow, { backgroundColor: colors.surface }]}
      >
        <View style={styles.header}>
          <View style={styles.date}>
            <Text variant='bodyBold'>{date}</Text>
            {isDraft && <DraftBadge />}
          </View>
          <Text variant='label' color='textMuted' numberOfLines={contextLineCount} style={styles.context}>
            {context}
          </Text>
        </View>
        <TagList labels={selections} />
        {excerpt && (
          <Text variant='quote' numberOfLines={2}>
            {excerpt}
          </Text>
        )}
      </Touchable>
      {isDraft && (
        <IconButton
          icon='delete-outline'
          size={22}
          color='textMuted'
          label={t('review.deleteDraft')}
          onPress={() => onDeleteDraft(review)}
          style={styles.deleteButton}
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  row: { gap: SPACING.sm, padding: SPACING.lg, paddingVertical: 14, borderRadius: CORNER_RADIUS },
  draftRow: { paddingRight: MIN_TOUCH_SIZE },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  date: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  context: { flexShrink: 1 },
  deleteButton: { position: 'absolute', right: 0 },
})
