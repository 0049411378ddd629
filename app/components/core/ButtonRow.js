import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../style/tokens'

/**
 * Two children side by side: an optional secondary Button, and the primary one, which takes the remaining width, or
 * the next row if its label needs more.
 */
export function ButtonRow({ children: [secondaryButton, primaryButton] }) {
  return (
    <View style={styles.row}>
      {secondaryButton}
      <View style={styles.primary}>{primaryButton}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  primary: { maxWidth: '100%', flexGrow: 1 },
})
