import { Text as NativeText } from 'react-native'
import { useTheme } from 'react-native-paper'
import { hasJapaneseCharacter } from '../../domain/textNormalization'
import { FONT_FAMILIES, JAPANESE_FONT_SIZES, MAX_TITLE_FONT_SCALES, TEXT_VARIANTS } from '../../style/tokens'

/** `variant` is a key of TEXT_VARIANTS, and `color` the name of a theme color. */
export function Text({ variant = 'body', color = 'text', style, children, ...props }) {
  const { colors } = useTheme()
  const isJapaneseSerif =
    variant in JAPANESE_FONT_SIZES && typeof children === 'string' && hasJapaneseCharacter(children)

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALES[variant]}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        isJapaneseSerif && { fontFamily: FONT_FAMILIES.serif, fontSize: JAPANESE_FONT_SIZES[variant] },
        style,
      ]}
      {...props}
    >
      {children}
    </NativeText>
  )
}
