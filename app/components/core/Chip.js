import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const ICON_SIZE = 16

/**
 * A pressable chip whose `role` is 'button', 'checkbox' or 'radio'. It is built on Paper's ripple because Paper's Chip
 * cannot report a checked state to screen readers. The visible pill is 40 dp high inside a 48 dp target.
 */
export function Chip({ label, role = 'button', isSelected = false, icon, trailingIcon, onPress, style, ...props }) {
  const { colors } = useTheme()
  const isCheckable = role !== 'button'
  const leadingIcon = isSelected ? 'check' : icon
  const pillColors = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { borderColor: colors.controlOutline }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      onPress={() => onPress()}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, isCheckable && (isSelected ? styles.checkedPill : styles.uncheckedPill), pillColors]}>
        {leadingIcon && <Icon name={leadingIcon} size={ICON_SIZE} color='primary' />}
        <Text variant='label' numberOfLines={2} style={styles.label}>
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
  // Both states are equally wide, so a selection does not move the other chips from under the thumb.
  checkedPill: { paddingLeft: 6, paddingRight: SPACING.sm },
  uncheckedPill: { paddingHorizontal: (6 + ICON_SIZE + SPACING.xs + SPACING.sm) / 2 },
  label: { flexShrink: 1 },
})
