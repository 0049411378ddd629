import { Text as NativeText } from 'react-native'
import { useTheme } from 'react-native-paper'
import { FONT_FAMILIES, JAPANESE_FONT_SIZES, MAX_TITLE_FONT_SCALES, TEXT_VARIANTS } from '../../style/tokens'

const JAPANESE_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff]/

/** `variant` is a key of TEXT_VARIANTS, and `color` the name of a theme color. */
export function Text({ variant = 'body', color = 'text', style, children, ...props }) {
  const { colors } = useTheme()
  const isJapaneseSerif =
    variant in JAPANESE_FONT_SIZES && typeof children === 'string' && JAPANESE_CHARACTER.test(children)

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
