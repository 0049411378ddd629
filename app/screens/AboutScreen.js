import { useTranslation } from 'react-i18next'
import { AppIdentity } from '../components/about/AppIdentity'
import { PrivacyCard } from '../components/about/PrivacyCard'
import { Card } from '../components/core/Card'
import { Screen } from '../components/core/Screen'
import { ScreenHeader } from '../components/core/ScreenHeader'
import { ScreenScrollView } from '../components/core/ScreenScrollView'
import { Text } from '../components/core/Text'
import { SettingsRow } from '../components/settings/SettingsRow'
import { SettingsSection } from '../components/settings/SettingsSection'

export function AboutScreen({ navigation }) {
  const { t } = useTranslation()

  return (
    <Screen>
      <ScreenHeader title={t('about.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <AppIdentity />
        <Card title={t('about.responsibility.title')} backgroundColor='primaryContainer'>
          <Text>{t('about.responsibility.purpose')}</Text>
          <Text>{t('about.responsibility.warning')}</Text>
        </Card>
        <PrivacyCard />
        <SettingsSection>
          <SettingsRow
            icon='script-text-outline'
            label={t('about.licenses.title')}
            description={t('about.licenses.description')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </SettingsSection>
      </ScreenScrollView>
    </Screen>
  )
}
