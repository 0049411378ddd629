import { hasJapaneseCharacter } from '../../domain/textNormalization'
import { JAPANESE_TEXT_VARIANTS, TEXT_VARIANTS } from '../../style/tokens'

/** Returns the style of `variant` for `content`, adjusted if that is a string with Japanese in it. */
export function getTextStyle(variant, content) {
  const isAdjusted = variant in JAPANESE_TEXT_VARIANTS && typeof content === 'string' && hasJapaneseCharacter(content)
  return [TEXT_VARIANTS[variant], isAdjusted && JAPANESE_TEXT_VARIANTS[variant]]
}
