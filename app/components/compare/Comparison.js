import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PixelRatio, StyleSheet, View } from 'react-native'
import { buildComparisonRows } from '../../domain/comparison'
import { describeComparison } from '../../domain/comparisonText'
import { joinDetails } from '../../domain/labels'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Icon } from '../core/Icon'
import { ScreenScrollView } from '../core/ScreenScrollView'
import { Text } from '../core/Text'
import { ComparisonHeader } from './ComparisonHeader'
import { ComparisonNotes } from './ComparisonNotes'
import { ComparisonRow } from './ComparisonRow'
import { getTableLayout } from './tableLayout'

// Assumed until the first layout event.
const SMALL_PHONE_WIDTH = 360

function Legend({ rows }) {
  const { t } = useTranslation()
  if (!rows.some(row => row.isDifferent)) return null

  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.legendItem}>
        <Icon name='not-equal-variant' size={14} color='primary' />
        <Text variant='caption' color='textMuted' style={styles.legendText}>
          {t('compare.table.differenceLegend')}
        </Text>
      </View>
      {rows.some(row => row.differingAromaCodes.length > 0) && (
        <Text variant='caption' color='textMuted'>
          {t('compare.table.aromaLegend')}
        </Text>
      )}
    </View>
  )
}

/** The summary, table and notes for `reviews`, oldest first. The column headers stay in view above the rows. */
export function Comparison({ brandName, reviews }) {
  const { t } = useTranslation()
  const [screenWidth, setScreenWidth] = useState(SMALL_PHONE_WIDTH)
  const rows = buildComparisonRows(reviews)
  const layout = getTableLayout({
    tableWidth: screenWidth - 2 * SPACING.lg,
    columnCount: reviews.length,
    fontScale: PixelRatio.getFontScale(),
  })

  return (
    <ScreenScrollView
      onLayout={event => setScreenWidth(event.nativeEvent.layout.width)}
      stickyHeaderIndices={layout.isStacked ? [] : [1]}
      contentContainerStyle={styles.content}
    >
      <Card style={styles.summary}>
        <Text variant='caption' color='textMuted' role='heading'>
          {joinDetails([t('compare.summary.title'), brandName])}
        </Text>
        <Text variant='quote'>{describeComparison(t, reviews)}</Text>
      </Card>
      <ComparisonHeader reviews={reviews} layout={layout} />
      <View style={styles.rows}>
        {rows.map(row => (
          <ComparisonRow key={row.field} row={row} reviews={reviews} layout={layout} />
        ))}
        <Legend rows={rows} />
      </View>
      <ComparisonNotes reviews={reviews} />
    </ScreenScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  summary: { gap: SPACING.xs },
  rows: { gap: SPACING.xs },
  legend: { gap: 2, padding: SPACING.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  legendText: { flex: 1 },
})
