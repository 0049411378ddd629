import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import Svg, { Line } from 'react-native-svg'
import { SCALE_VALUES } from '../../domain/criteria'
import { MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Text } from '../core/Text'
import { MapLegendItem } from './MapLegendItem'
import { MapPoint } from './MapPoint'
import { MapPointSheet } from './MapPointSheet'

function CornerLabels({ corners }) {
  const { t } = useTranslation()

  return (
    <View aria-hidden style={styles.corners}>
      {corners.map(corner => (
        <Text key={corner} variant='caption' color='textMuted'>
          {t(`insights.map.corner.${corner}`)}
        </Text>
      ))}
    </View>
  )
}

function MapPlot({ points, onSelect }) {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <View role='group' aria-label={t('insights.map.title')}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width='100%' height='100%'>
          <Line x1='0%' y1='50%' x2='100%' y2='50%' stroke={colors.outline} strokeWidth={1.5} />
          <Line x1='50%' y1='0%' x2='50%' y2='100%' stroke={colors.outline} strokeWidth={1.5} />
        </Svg>
      </View>
      <CornerLabels corners={['fragrant', 'deep']} />
      <View style={styles.grid}>
        {points.map(point => (
          <MapPoint key={`${point.aromaLevel}-${point.richnessLevel}`} point={point} onPress={onSelect} />
        ))}
      </View>
      <CornerLabels corners={['light', 'rich']} />
    </View>
  )
}

/** `points` are getInsights' `mapPoints`, and `sakeCount` includes the sakes that have no point. */
export function FlavorMapCard({ points, sakeCount }) {
  const { t } = useTranslation()
  // The point outlives the sheet's visibility, so that its sakes stay while the sheet fades out.
  const [selectedPoint, setSelectedPoint] = useState(null)
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const unplacedCount = sakeCount - points.reduce((total, point) => total + point.sakeCount, 0)

  function selectPoint(point) {
    setSelectedPoint(point)
    setIsSheetVisible(true)
  }

  if (points.length === 0) {
    return (
      <Card title={t('insights.map.title')}>
        <Text variant='label' color='textMuted'>
          {t('insights.map.empty')}
        </Text>
      </Card>
    )
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text variant='heading' role='heading' style={styles.title}>
          {t('insights.map.title')}
        </Text>
        <View aria-hidden style={styles.legend}>
          <MapLegendItem isLiked />
          <MapLegendItem isLiked={false} />
        </View>
      </View>
      <MapPlot points={points} onSelect={selectPoint} />
      <Text variant='caption' color='textMuted'>
        {t('insights.map.help')}
      </Text>
      {unplacedCount > 0 && (
        <Text variant='caption' color='textMuted'>
          {t('insights.map.unplaced', { count: unplacedCount })}
        </Text>
      )}
      {selectedPoint && (
        <MapPointSheet
          key={`${selectedPoint.aromaLevel}-${selectedPoint.richnessLevel}`}
          point={selectedPoint}
          isVisible={isSheetVisible}
          onDismiss={() => setIsSheetVisible(false)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexGrow: 1 },
  legend: { flexDirection: 'row', gap: SPACING.md },
  corners: { flexDirection: 'row', justifyContent: 'space-between' },
  grid: { height: SCALE_VALUES.length * MIN_TOUCH_SIZE },
})
