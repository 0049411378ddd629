import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { SPACING } from '../../style/tokens'
import { TastingCup } from '../core/TastingCup'
import { Text } from '../core/Text'

export function AppIdentity() {
  const { t } = useTranslation()
  const { appVersion } = useServices()

  return (
    <View style={styles.identity}>
      <TastingCup size={88} hue='pale_yellow' />
      <Text variant='display' style={styles.name}>
        {t('common.appName')}
      </Text>
      <Text variant='quote' color='textMuted' style={styles.subtitle}>
        {t('about.subtitle')}
      </Text>
      <Text variant='label' color='textMuted' selectable style={styles.version}>
        {t('about.version', { version: appVersion })}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  name: { marginTop: SPACING.sm },
  subtitle: { textAlign: 'center' },
  version: { marginTop: SPACING.xs },
})
