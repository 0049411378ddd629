import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { SPACING } from '../../style/tokens'

/** One dot per page, the current one longer. It is decorative: each page announces its own position. */
export function PageIndicator({ pageCount, pageIndex }) {
  const { colors } = useTheme()

  return (
    <View aria-hidden style={styles.indicator}>
      {Array.from({ length: pageCount }, (unused, index) => (
        <View
          key={index}
          style={[styles.dot, { backgroundColor: colors.text }, index === pageIndex && styles.currentDot]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: 3, opacity: 0.35 },
  currentDot: { width: 16, opacity: 1 },
})
