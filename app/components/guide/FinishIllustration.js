import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { formatCriterionValue } from '../../domain/labels'
import { FlavorCurves } from './FlavorCurves'

export function FinishIllustration() {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <FlavorCurves
      curves={[
        {
          label: formatCriterionValue(t, 'aftertaste', 1),
          color: colors.primary,
          path: 'M0 88C18 88 22 6 46 6s22 82 48 82',
        },
        {
          label: formatCriterionValue(t, 'aftertaste', 5),
          color: colors.chart,
          path: 'M0 88c30 0 42-66 90-66 70 0 110 58 190 66',
        },
      ]}
    />
  )
}
