import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { CORNER_RADIUS, SPACING } from '../../style/tokens'
import { Text } from './Text'

/** A paper card with an optional serif `title`. `backgroundColor` is the name of a theme color. */
export function Card({ title, backgroundColor = 'surface', style, children }) {
  const { colors } = useTheme()

  return (
    <View style={[styles.card, { backgroundColor: colors[backgroundColor] }, style]}>
      {title && (
        <Text variant='heading' role='heading'>
          {title}
        </Text>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: CORNER_RADIUS },
})
