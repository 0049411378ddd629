import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { useIsLargeText } from '../../style/useIsLargeText'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const SELECTION_ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
}

/** A row in a sheet. Its `role` is 'radio', 'checkbox', or 'button' with an `icon`. `detail` is shown at the right. */
export function OptionRow({
  label,
  description,
  detail,
  role = 'button',
  icon,
  color = 'text',
  isSelected = false,
  ...props
}) {
  const { colors } = useTheme()
  const selectionIcon = SELECTION_ICONS[role]?.[isSelected ? 'selected' : 'unselected']
  const isDetailStacked = useIsLargeText() && Boolean(description)
  const detailText = detail && (
    <Text variant='label' color='textMuted'>
      {detail}
    </Text>
  )

  return (
    <Touchable
      role={role}
      aria-label={[label, description, detail].filter(Boolean).join(', ')}
      aria-checked={selectionIcon && isSelected}
      style={[styles.row, isSelected && { backgroundColor: colors.primaryContainer }]}
      {...props}
    >
      {selectionIcon && <Icon name={selectionIcon} size={22} color={isSelected ? 'primary' : 'textMuted'} />}
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <Text variant={isSelected ? 'bodyBold' : 'body'} color={color}>
          {label}
        </Text>
        {description && (
          <Text variant='label' color='textMuted'>
            {description}
          </Text>
        )}
        {isDetailStacked && detailText}
      </View>
      {!isDetailStacked && detailText}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.sm,
    marginBottom: 2,
    padding: SPACING.sm,
    borderRadius: CORNER_RADIUS,
  },
  text: { flex: 1 },
})
