import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

export function LicenseRow({ entry, onSelect }) {
  const { colors } = useTheme()

  return (
    <Touchable
      aria-label={`${entry.name}, ${entry.license}`}
      onPress={() => onSelect(entry)}
      style={[styles.row, { borderColor: colors.outline }]}
    >
      <View style={styles.text}>
        <Text>{entry.name}</Text>
        <Text variant='label' color='textMuted'>
          {entry.license}
        </Text>
      </View>
      <Icon name='chevron-right' color='textMuted' />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  text: { flex: 1 },
})
