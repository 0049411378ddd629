import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { CORNER_RADIUS, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { Button } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'

const TONES = {
  error: { icon: 'alert-circle-outline', iconColor: 'error', backgroundColor: 'errorContainer' },
  notice: { icon: 'information-outline', iconColor: 'primary', backgroundColor: 'primaryContainer' },
}

/** An inline message that screen readers announce. Renders nothing without a `message`. */
export function Banner({ message, tone = 'error', actionLabel, onAction }) {
  const { colors } = useTheme()
  useAnnouncement(message)
  if (!message) return null

  const { icon, iconColor, backgroundColor } = TONES[tone]
  return (
    <View style={[styles.banner, { backgroundColor: colors[backgroundColor] }]}>
      <Icon name={icon} size={20} color={iconColor} />
      <Text variant='label' role='alert' maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.message}>
        {message}
      </Text>
      {onAction && <Button variant='text' label={actionLabel} textColor={colors.text} onPress={onAction} />}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.md,
    borderRadius: CORNER_RADIUS,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
})
