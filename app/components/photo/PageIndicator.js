import { StyleSheet, View } from 'react-native'
import { PHOTO_COLORS, SPACING } from '../../style/tokens'

/** One dot per page, the current one longer. It is decorative: each page announces its own position. */
export function PageIndicator({ pageCount, pageIndex }) {
  return (
    <View aria-hidden style={styles.indicator}>
      {Array.from({ length: pageCount }, (unused, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    padding: 6,
    borderRadius: SPACING.md,
    backgroundColor: PHOTO_COLORS.scrim,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: 3, opacity: 0.6, backgroundColor: PHOTO_COLORS.foreground },
  currentDot: { width: 16, opacity: 1 },
})
