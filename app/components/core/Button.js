import { StyleSheet } from 'react-native'
import { Button as PaperButton, useTheme } from 'react-native-paper'
import { CORNER_RADIUS, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { getTextStyle } from './getTextStyle'
import { Icon } from './Icon'

const VARIANTS = {
  primary: { mode: 'contained', buttonColor: 'primary', textColor: 'onPrimary' },
  secondary: { mode: 'contained', buttonColor: 'surface', textColor: 'text' },
  outlined: { mode: 'outlined', textColor: 'text' },
  destructive: { mode: 'contained', buttonColor: 'error', textColor: 'onError' },
  text: { mode: 'text', textColor: 'primary' },
}

/** `variant` is a key of VARIANTS. `onPress` is called without the press event. */
export function Button({ label, variant = 'primary', icon, onPress, style, ...props }) {
  const { colors } = useTheme()
  const { mode, buttonColor, textColor } = VARIANTS[variant]

  return (
    <PaperButton
      mode={mode}
      accessibilityLabel={label}
      buttonColor={colors[buttonColor]}
      textColor={colors[textColor]}
      icon={icon && (({ color }) => <Icon name={icon} size={20} color={color} />)}
      onPress={() => onPress()}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[styles.button, { borderColor: colors.controlOutline }, props.disabled && styles.disabled, style]}
      contentStyle={styles.content}
      labelStyle={[getTextStyle('bodyBold', label), styles.label, mode !== 'text' && !icon && styles.compactLabel]}
      {...props}
    >
      {label}
    </PaperButton>
  )
}

const styles = StyleSheet.create({
  button: { borderRadius: CORNER_RADIUS },
  disabled: { opacity: 0.6 },
  content: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
  compactLabel: { marginHorizontal: SPACING.lg },
})
