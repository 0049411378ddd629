import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

/** Looks like a TextBox and opens a picker. `isPlaceholder` mutes a `valueText` that stands for no value. */
export function PickerButton({ label, valueText, isPlaceholder = false, icon = 'menu-down', ...props }) {
  const { colors } = useTheme()

  return (
    <Touchable
      aria-label={`${label}, ${valueText}`}
      style={[styles.button, { backgroundColor: colors.surface }]}
      {...props}
    >
      <Text color={isPlaceholder ? 'textMuted' : 'text'} style={styles.value}>
        {valueText}
      </Text>
      <Icon name={icon} size={22} color='textMuted' />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: CORNER_RADIUS,
  },
  value: { flex: 1 },
})
