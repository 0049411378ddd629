import { useLayoutEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated'
import { ANIMATION_DURATION_MS, SPACING } from '../../style/tokens'

const SLIDE_DISTANCE = 32

/** Slides its children in from the side of the new `stepIndex`. Reanimated skips this under reduced motion. */
export function StepTransition({ stepIndex, children }) {
  const previousIndexRef = useRef(stepIndex)
  // -1 is fully to the left, 1 fully to the right.
  const offset = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()),
    transform: [{ translateX: offset.get() * SLIDE_DISTANCE }],
  }))

  useLayoutEffect(() => {
    const direction = Math.sign(stepIndex - previousIndexRef.current)
    previousIndexRef.current = stepIndex
    offset.set(withSequence(withTiming(direction, { duration: 0 }), withTiming(0, { duration: ANIMATION_DURATION_MS })))
  }, [offset, stepIndex])

  return <Animated.View style={[styles.step, animatedStyle]}>{children}</Animated.View>
}

const styles = StyleSheet.create({
  step: { gap: SPACING.xl },
})
