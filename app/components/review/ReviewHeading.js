import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TASTING_CRITERIA } from '../../domain/criteria'
import { formatCriterionValue, formatDate, formatTemperature, joinDetails } from '../../domain/labels'
import { SPACING } from '../../style/tokens'
import { useIsLargeText } from '../../style/useIsLargeText'
import { TagList } from '../core/TagList'
import { TastingCup } from '../core/TastingCup'
import { Text } from '../core/Text'

/** The cup in the review's color, its date and context, and a chip for the temperature and each color choice. */
export function ReviewHeading({ review }) {
  const { t } = useTranslation()
  const isStacked = useIsLargeText()
  const context = joinDetails([
    review.place,
    review.foodPairing && t('review.detail.withFood', { food: review.foodPairing }),
    review.condition,
  ])
  const choiceLabels = TASTING_CRITERIA.filter(({ kind }) => kind === 'choice').map(({ field }) =>
    t('review.detail.choice', {
      label: t(`vocabulary.criterion.${field}.label`),
      word: formatCriterionValue(t, field, review[field]),
    }),
  )

  return (
    <>
      <View style={isStacked ? styles.stackedHeading : styles.heading}>
        <TastingCup size={80} hue={review.hue} clarity={review.clarity} />
        <View style={!isStacked && styles.text}>
          <Text variant='display' role='heading' style={styles.date}>
            {formatDate(t, review.tastedOn, 'long')}
          </Text>
          {context !== '' && (
            <Text variant='label' color='textMuted'>
              {context}
            </Text>
          )}
        </View>
      </View>
      <TagList labels={[formatTemperature(t, review.temperature), ...choiceLabels]} backgroundColor='surface' />
    </>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  stackedHeading: { alignItems: 'flex-start', gap: SPACING.sm },
  text: { flex: 1, alignSelf: 'center' },
  // The longest English date fits beside the cup on a 360 dp screen.
  date: { fontSize: 28, lineHeight: 36 },
})
