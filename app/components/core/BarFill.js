import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated'
import { ANIMATION_DURATION_MS } from '../../style/tokens'

/** Fills `fraction` (0 to 1) of its parent's width in the theme color `color`, growing from the left. */
export function BarFill({ fraction, color = 'accent' }) {
  const { colors } = useTheme()
  const animatedFraction = useSharedValue(useReducedMotion() ? fraction : 0)
  const animatedStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }))

  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: ANIMATION_DURATION_MS }))
  }, [animatedFraction, fraction])

  return <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, animatedStyle]} />
}

const styles = StyleSheet.create({
  fill: { height: '100%', borderRadius: 999 },
})
