import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/**
 * A pressable chip whose `role` is 'button', 'checkbox' or 'radio'. It is built on Paper's ripple because Paper's Chip
 * cannot report a checked state to screen readers. The visible pill is 40 dp high inside a 48 dp target.
 */
export function Chip({ label, role = 'button', isSelected = false, icon, trailingIcon, onPress, style, ...props }) {
  const { colors } = useTheme()
  const leadingIcon = isSelected ? 'check' : icon
  const pillColors = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { borderColor: colors.outline }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, pillColors]}>
        {leadingIcon && <Icon name={leadingIcon} size={18} color='primary' />}
        <Text variant={isSelected ? 'labelBold' : 'label'} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: SPACING.xs, borderRadius: CORNER_RADIUS },
  pill: {
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  label: { flexShrink: 1 },
})
