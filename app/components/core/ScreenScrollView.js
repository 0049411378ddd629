import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACING } from '../../style/tokens'

/**
 * A screen's scrolling content with the standard margins. It ends `bottomClearance` above the safe area, unless
 * `hasFooter` says that a ScreenFooter covers that area.
 */
export function ScreenScrollView({ hasFooter = false, bottomClearance = SPACING.lg, contentContainerStyle, ...props }) {
  const insets = useSafeAreaInsets()
  const paddingBottom = bottomClearance + (hasFooter ? 0 : insets.bottom)

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
})
