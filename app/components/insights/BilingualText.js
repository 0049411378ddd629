import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '../core/Text'

/** Shows `format(t)` in Japanese above English, whatever the app's language. */
export function BilingualText({ format, japaneseVariant = 'bodyBold', englishVariant = 'label', textAlign, style }) {
  const { i18n } = useTranslation()

  return (
    <View style={style}>
      <Text variant={japaneseVariant} lang='ja' accessibilityLanguage='ja' style={{ textAlign }}>
        {format(i18n.getFixedT('ja'))}
      </Text>
      <Text variant={englishVariant} color='textMuted' lang='en' accessibilityLanguage='en' style={{ textAlign }}>
        {format(i18n.getFixedT('en'))}
      </Text>
    </View>
  )
}
