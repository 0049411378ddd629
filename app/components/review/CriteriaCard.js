import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { getStepCriteria } from '../../domain/criteria'
import { formatAroma, formatCriterionValue } from '../../domain/labels'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { ScaleBar } from '../core/ScaleBar'
import { TagList } from '../core/TagList'
import { Text } from '../core/Text'

const MAX_SINGLE_LINE_FONT_SCALE = 1.1

function ScaleRow({ field, value }) {
  const { t } = useTranslation()
  const isStacked = useWindowDimensions().fontScale > MAX_SINGLE_LINE_FONT_SCALE
  const label = t(`vocabulary.criterion.${field}.label`)
  const word = formatCriterionValue(t, field, value)

  return (
    <View accessible style={isStacked ? styles.stackedRow : styles.row}>
      <Text variant='label' color='textMuted' style={!isStacked && styles.label}>
        {label}
      </Text>
      <ScaleBar value={value} style={!isStacked && styles.bar} />
      <Text
        variant={value === null ? 'label' : 'labelBold'}
        color={value === null ? 'textMuted' : 'text'}
        style={!isStacked && styles.word}
      >
        {word}
      </Text>
    </View>
  )
}

/** The scales and aromas of one `step` of a review. */
export function CriteriaCard({ review, step }) {
  const { t } = useTranslation()

  return (
    <Card title={t(`review.detail.sections.${step}`)}>
      {getStepCriteria(step).map(({ field, kind }) =>
        kind === 'aromas' ? (
          <TagList key={field} labels={review[field].map(code => formatAroma(t, code))} />
        ) : (
          <ScaleRow key={field} field={field} value={review[field]} />
        ),
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedRow: { gap: SPACING.xs },
  label: { width: 80 },
  bar: { flex: 1 },
  word: { width: 104, textAlign: 'right' },
})
