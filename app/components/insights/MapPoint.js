import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated'
import { SCALE_VALUES } from '../../domain/criteria'
import { formatMapPosition } from '../../domain/flavorMapText'
import { ANIMATION_DURATION_MS, CORNER_RADIUS, MIN_TOUCH_SIZE } from '../../style/tokens'
import { Touchable } from '../core/Touchable'
import { MapMarker } from './MapMarker'

const CELL_PERCENT = 100 / SCALE_VALUES.length
const SINGLE_SAKE_RADIUS = 7
const MIN_GROUP_RADIUS = 12
const MAX_GROUP_RADIUS = 22
const RADIUS_PER_TENFOLD_COUNT = 3.5

// The radius grows with the number of digits, so that the count always fits.
function getRadius(sakeCount) {
  if (sakeCount === 1) return SINGLE_SAKE_RADIUS
  return Math.min(MIN_GROUP_RADIUS + Math.round(RADIUS_PER_TENFOLD_COUNT * Math.log10(sakeCount)), MAX_GROUP_RADIUS)
}

/** One of getInsights' `mapPoints`. Its whole cell is the tap target, and the marker leans toward its sakes' mean. */
export function MapPoint({ point, onPress }) {
  const { t } = useTranslation()
  const { aromaLevel, richnessLevel, sakeCount, likedCount } = point
  const scale = useSharedValue(useReducedMotion() ? 1 : 0)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  useEffect(() => {
    scale.set(withTiming(1, { duration: ANIMATION_DURATION_MS }))
  }, [scale])

  const radius = getRadius(sakeCount)
  const freeSpace = MIN_TOUCH_SIZE - 2 * radius
  const cellPosition = {
    left: `${(richnessLevel - 1) * CELL_PERCENT}%`,
    bottom: `${(aromaLevel - 1) * CELL_PERCENT}%`,
  }
  const markerOffset = {
    left: (point.richness - richnessLevel) * freeSpace,
    bottom: (point.aromaIntensity - aromaLevel) * freeSpace,
  }
  const label = t('insights.map.point', {
    position: formatMapPosition(t, point),
    sakes: t('insights.sakeCount', { count: sakeCount }),
    likedCount,
  })

  return (
    <Touchable aria-label={label} onPress={() => onPress(point)} style={[styles.cell, cellPosition]}>
      <Animated.View style={[markerOffset, animatedStyle]}>
        <MapMarker radius={radius} sakeCount={sakeCount} likedCount={likedCount} />
      </Animated.View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    width: `${CELL_PERCENT}%`,
    height: `${CELL_PERCENT}%`,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  },
})
