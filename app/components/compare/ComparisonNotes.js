import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { formatReviewName } from '../../domain/comparisonText'
import { joinDetails } from '../../domain/labels'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Text } from '../core/Text'

function hasNotes({ foodPairing, condition, comment }) {
  return Boolean(foodPairing || condition || comment)
}

function ReviewNotes({ review }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const food = review.foodPairing && t('compare.notes.food', { food: review.foodPairing })
  const context = hasNotes(review) ? joinDetails([food, review.condition]) : t('compare.notes.none')

  return (
    <View accessible style={[styles.notes, { borderColor: colors.accent }]}>
      <Text variant='labelBold'>{joinDetails([formatReviewName(t, review), review.place])}</Text>
      {context !== '' && (
        <Text variant='label' color='textMuted'>
          {context}
        </Text>
      )}
      {review.comment !== null && <Text variant='quote'>{review.comment}</Text>}
    </View>
  )
}

/** The free text of each review, at full width. Renders nothing if none has any. */
export function ComparisonNotes({ reviews }) {
  const { t } = useTranslation()
  if (!reviews.some(hasNotes)) return null

  return (
    <Card title={t('compare.notes.title')} style={styles.card}>
      {reviews.map(review => (
        <ReviewNotes key={review.id} review={review} />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  notes: { gap: 2, paddingLeft: SPACING.md, borderLeftWidth: 3 },
})
