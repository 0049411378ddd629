import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { CORNER_RADIUS, SPACING } from '../../style/tokens'
import { Text } from './Text'

/** Read-only chips. `backgroundColor` names a theme color that differs from the parent's. */
export function TagList({ labels, backgroundColor = 'background' }) {
  const { colors } = useTheme()
  if (labels.length === 0) return null

  return (
    <View style={styles.list}>
      {labels.map((label, index) => (
        <View key={index} style={[styles.tag, { backgroundColor: colors[backgroundColor] }]}>
          <Text variant='label'>{label}</Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tag: { maxWidth: '100%', paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: CORNER_RADIUS },
})
