import { StyleSheet } from 'react-native'
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

/** The last row of a Card. Unlike Button, its label wraps, and it can report an expanded state to screen readers. */
export function CardLink({ icon, label, ...props }) {
  return (
    <Touchable aria-label={label} style={styles.link} {...props}>
      <Icon name={icon} size={20} color='primary' />
      <Text variant='bodyBold' color='primary' style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    marginBottom: -SPACING.md,
    padding: SPACING.sm,
    borderRadius: CORNER_RADIUS,
  },
  label: { flex: 1 },
})
