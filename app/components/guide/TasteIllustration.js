import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { FlavorCurves } from './FlavorCurves'

export function TasteIllustration() {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <FlavorCurves
      curves={[
        { label: t('guide.sweetness'), color: colors.primary, path: 'M0 88C22 88 26 6 52 6s42 82 88 82' },
        {
          label: t('vocabulary.criterion.acidityFelt.label'),
          color: colors.aromaFamilies['wood-herb'],
          path: 'M56 88c44 0 52-70 84-70s40 70 80 70',
        },
        {
          label: t('vocabulary.criterion.umami.label'),
          color: colors.chart,
          path: 'M112 88c56 0 72-76 108-76 32 0 34 76 60 76',
        },
      ]}
    />
  )
}
