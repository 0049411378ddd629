import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import Svg, { Circle } from 'react-native-svg'
import { Text } from '../core/Text'

const OUTLINE_WIDTH = 1.5
const ARC_WIDTH = 4.5

/**
 * A decorative disc, filled if all its sakes are liked and hollow if none is. Otherwise a thick arc shows the liked
 * share. A group shows its `sakeCount`.
 */
export function MapMarker({ radius, sakeCount, likedCount }) {
  const { colors } = useTheme()
  const size = 2 * radius
  const isAllLiked = likedCount === sakeCount
  const arcRadius = radius - ARC_WIDTH / 2
  const circumference = 2 * Math.PI * arcRadius

  return (
    <View aria-hidden style={styles.marker}>
      <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
        <Circle
          r={radius - OUTLINE_WIDTH / 2}
          fill={isAllLiked ? colors.primary : colors.surface}
          stroke={isAllLiked ? colors.primary : colors.textMuted}
          strokeWidth={OUTLINE_WIDTH}
        />
        {likedCount > 0 && !isAllLiked && (
          <Circle
            r={arcRadius}
            fill='none'
            stroke={colors.primary}
            strokeWidth={ARC_WIDTH}
            strokeDasharray={[(circumference * likedCount) / sakeCount, circumference]}
            transform='rotate(-90)'
          />
        )}
      </Svg>
      {sakeCount > 1 && (
        <Text
          variant='captionBold'
          color={isAllLiked ? 'onPrimary' : 'text'}
          allowFontScaling={false}
          style={styles.count}
        >
          {sakeCount}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute' },
})
