import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../style/tokens'
import { BarFill } from '../core/BarFill'
import { Button } from '../core/Button'
import { Card } from '../core/Card'
import { Text } from '../core/Text'

const COLLAPSED_ROW_COUNT = 5
const BAR_HEIGHT = 10

/** A bar chart of `counts`, each `{ code, count }`, largest first. `countKey` is the translation of a spoken count. */
export function RankingCard({ title, counts, formatCode, countKey, emptyMessage }) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const visibleCounts = isExpanded ? counts : counts.slice(0, COLLAPSED_ROW_COUNT)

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
          <Text variant='label' style={styles.label}>
            {formatCode(t, code)}
          </Text>
          <View style={styles.bar}>
            <BarFill fraction={count / counts[0].count} color='chart' />
          </View>
          <Text variant='label' color='textMuted' style={styles.count}>
            {t('insights.number', { value: count })}
          </Text>
        </View>
      ))}
      {counts.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant='text'
          label={t(isExpanded ? 'insights.ranking.showFewer' : 'insights.ranking.showAll', { rowCount: counts.length })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { width: '40%' },
  bar: { flex: 1, height: BAR_HEIGHT },
  count: { minWidth: 36, textAlign: 'right' },
  toggle: { alignSelf: 'flex-start', marginLeft: -SPACING.md, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
})
