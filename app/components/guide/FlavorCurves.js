import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import Svg, { Path } from 'react-native-svg'
import { SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'

/** Flavor over time. Each of `curves` is `{ label, color, path }`, in a 280 by 90 box with its baseline at y = 88. */
export function FlavorCurves({ curves }) {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <>
      <View style={styles.legend}>
        {curves.map(({ label, color }) => (
          <Text key={label} variant='captionBold' style={{ color }}>
            {label}
          </Text>
        ))}
      </View>
      <Svg width='100%' height={90} viewBox='0 0 280 90' preserveAspectRatio='none'>
        {curves.map(({ label, color, path }) => (
          <Path key={label} d={path} fill={color} fillOpacity={0.22} stroke={color} strokeWidth={2} />
        ))}
        <Path d='M0 88h280' stroke={colors.textMuted} strokeWidth={2} />
      </Svg>
      <View style={styles.axisLabel}>
        <Text variant='caption' color='textMuted'>
          {t('guide.timeAxis')}
        </Text>
        <Icon name='arrow-right' size={14} color='textMuted' />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', columnGap: SPACING.md },
  axisLabel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
})
