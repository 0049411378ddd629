import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PixelRatio, StyleSheet, View } from 'react-native'
import { SPACING } from '../../style/tokens'
import { BarFill } from '../core/BarFill'
import { Card } from '../core/Card'
import { Text } from '../core/Text'
import { CardLink } from './CardLink'

const COLLAPSED_ROW_COUNT = 5
const BAR_HEIGHT = 10
const LABEL_WIDTH = 120
const DIGIT_WIDTH = 10

/** A bar chart of `counts`, each `{ code, count }`, largest first. `countKey` is the translation of a spoken count. */
export function RankingCard({ title, counts, formatCode, countKey, emptyMessage }) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const visibleCounts = isExpanded ? counts : counts.slice(0, COLLAPSED_ROW_COUNT)
  const formatCount = value => t('insights.number', { value })
  const maxCount = counts[0]?.count ?? 0
  const fontScale = PixelRatio.getFontScale()
  // Every count is as wide as the largest, so that all bars share one scale.
  const countWidth = formatCount(maxCount).length * DIGIT_WIDTH * fontScale

  return (
    <Card title={title}>
      {counts.length === 0 && (
        <Text variant='label' color='textMuted'>
          {emptyMessage}
        </Text>
      )}
      {visibleCounts.map(({ code, count }) => (
        <View
          key={code}
          accessible
          role='group'
          aria-label={`${formatCode(t, code)}, ${t(countKey, { count })}`}
          style={styles.row}
        >
          <Text variant='label' style={[styles.label, { width: LABEL_WIDTH * fontScale }]}>
            {formatCode(t, code)}
          </Text>
          <View style={styles.value}>
            <View style={styles.bar}>
              <BarFill fraction={count / maxCount} color='chart' />
            </View>
            <Text variant='label' color='textMuted' style={[styles.count, { minWidth: countWidth }]}>
              {formatCount(count)}
            </Text>
          </View>
        </View>
      ))}
      {counts.length > COLLAPSED_ROW_COUNT && (
        <CardLink
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'insights.ranking.showFewer' : 'insights.ranking.showAll', { rowCount: counts.length })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1, flexBasis: LABEL_WIDTH, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1, height: BAR_HEIGHT },
  count: { textAlign: 'right' },
})
