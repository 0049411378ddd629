import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The root of a screen. ScreenHeader and ScreenFooter apply the top and bottom safe areas. */
export function Screen({ backgroundColor = 'background', style, children }) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors[backgroundColor], paddingLeft: insets.left, paddingRight: insets.right },
        style,
      ]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
