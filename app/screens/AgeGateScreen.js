import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from '../components/core/Button'
import { Icon } from '../components/core/Icon'
import { Screen } from '../components/core/Screen'
import { ScreenScrollView } from '../components/core/ScreenScrollView'
import { TastingCup } from '../components/core/TastingCup'
import { Text } from '../components/core/Text'
import { FullScreenMessage } from '../components/launch/FullScreenMessage'
import { usePreferences } from '../context/PreferencesContext'
import { useAndroidBack } from '../hooks/useAndroidBack'
import { SPACING } from '../style/tokens'

export function AgeGateScreen() {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { setPreference } = usePreferences()
  const [hasDeclined, setHasDeclined] = useState(false)
  useAndroidBack(hasDeclined, () => setHasDeclined(false))

  if (hasDeclined) {
    return (
      <FullScreenMessage
        icon='hand-back-right-outline'
        title={t('common.ageGate.infoTitle')}
        message={t('common.ageGate.infoMessage')}
        actionLabel={t('common.ageGate.infoAction')}
        onAction={() => setHasDeclined(false)}
      />
    )
  }

  return (
    <Screen backgroundColor='surface' style={{ paddingTop: insets.top }}>
      <ScreenScrollView bottomClearance={SPACING.xl} contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <TastingCup size={164} hue='pale_yellow' />
          <Text variant='hero' role='heading' style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text variant='quote' color='textMuted' style={styles.centeredText}>
            {t('common.ageGate.tagline')}
          </Text>
          <View style={styles.privacy}>
            <Icon name='lock-outline' size={18} color='textMuted' />
            <Text variant='label' color='textMuted' style={styles.privacyText}>
              {t('common.ageGate.privacy')}
            </Text>
          </View>
        </View>
        <Text style={styles.centeredText}>{t('common.ageGate.question')}</Text>
        <Button label={t('common.ageGate.confirm')} onPress={() => setPreference('isAgeConfirmed', true)} />
        <Button variant='outlined' label={t('common.ageGate.decline')} onPress={() => setHasDeclined(true)} />
      </ScreenScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.xl },
  name: { marginTop: SPACING.xl },
  centeredText: { textAlign: 'center' },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xl },
  privacyText: { flexShrink: 1 },
})
