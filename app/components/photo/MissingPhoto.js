import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'

export function MissingPhoto({ style }) {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <View style={[styles.placeholder, { backgroundColor: colors.surface }, style]}>
      <Icon name='image-off-outline' size={28} color='textMuted' />
      <Text variant='caption' color='textMuted' maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.text}>
        {t('photo.missing')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: SPACING.xs },
  text: { textAlign: 'center' },
})
