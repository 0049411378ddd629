import { Text as NativeText } from 'react-native'
import { useTheme } from 'react-native-paper'
import { MAX_TITLE_FONT_SCALES } from '../../style/tokens'
import { getTextStyle } from './getTextStyle'

/** `variant` is a key of TEXT_VARIANTS, and `color` the name of a theme color. */
export function Text({ variant = 'body', color = 'text', style, children, ...props }) {
  const { colors } = useTheme()

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALES[variant]}
      style={[getTextStyle(variant, children), { color: colors[color] }, style]}
      {...props}
    >
      {children}
    </NativeText>
  )
}
