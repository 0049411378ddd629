import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACING } from '../../style/tokens'

/** Holds a screen's primary action within reach of the thumb, above the bottom safe area. */
export function ScreenFooter({ children, onLayout }) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()

  return (
    <View
      onLayout={onLayout}
      style={[
        styles.footer,
        { backgroundColor: colors.background, borderColor: colors.outline, paddingBottom: insets.bottom + SPACING.md },
      ]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg, borderTopWidth: 1 },
})
