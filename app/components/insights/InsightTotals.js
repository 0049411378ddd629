import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../style/tokens'
import { useIsLargeText } from '../../style/useIsLargeText'
import { Text } from '../core/Text'

function Figure({ label, text, spokenText = text }) {
  const isLargeText = useIsLargeText()

  return (
    <View
      accessible
      role='group'
      aria-label={`${label}, ${spokenText}`}
      style={[styles.figure, isLargeText && styles.halfRowFigure]}
    >
      <Text variant='title'>{text}</Text>
      <Text variant='caption' color='textMuted'>
        {label}
      </Text>
    </View>
  )
}

function AverageFigure({ label, value }) {
  const { t } = useTranslation()
  if (value === null) return <Figure label={label} text='–' spokenText={t('vocabulary.notNoted')} />

  const average = t('insights.average', { value })
  return <Figure label={label} text={average} spokenText={t('insights.totals.outOfFive', { average })} />
}

export function InsightTotals({ insights }) {
  const { t } = useTranslation()

  return (
    <View style={styles.row}>
      <Figure
        label={t('insights.totals.sakes', { count: insights.sakeCount })}
        text={t('insights.number', { value: insights.sakeCount })}
      />
      <Figure
        label={t('insights.totals.reviews', { count: insights.reviewCount })}
        text={t('insights.number', { value: insights.reviewCount })}
      />
      <AverageFigure label={t('insights.totals.sweetness')} value={insights.averageSweetness} />
      <AverageFigure label={t('insights.totals.acidity')} value={insights.averageAcidity} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, minWidth: 60, alignItems: 'center' },
  halfRowFigure: { minWidth: '40%' },
})
