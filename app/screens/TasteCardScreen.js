import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { MessageState } from '../components/core/MessageState'
import { QueryFallback } from '../components/core/QueryFallback'
import { Screen } from '../components/core/Screen'
import { ScreenHeader } from '../components/core/ScreenHeader'
import { ScreenScrollView } from '../components/core/ScreenScrollView'
import { Text } from '../components/core/Text'
import { TasteCard } from '../components/insights/TasteCard'
import { describePendingProfile } from '../domain/tasteProfileText'
import { useRepositoryQuery } from '../hooks/useRepositoryQuery'

const LISTED_SAKE_COUNT = 3

async function loadTasteCard(repository) {
  const { tasteProfile } = await repository.getInsights()
  return { profile: tasteProfile, likedSakes: await repository.listLikedSakes(LISTED_SAKE_COUNT) }
}

function TasteCardContent({ query }) {
  const { t } = useTranslation()
  if (!query.data) return <QueryFallback query={query} />

  const { profile, likedSakes } = query.data
  if (!profile) return <MessageState title={t('insights.profile.pendingTitle')} message={describePendingProfile(t)} />

  return (
    <ScreenScrollView>
      <Text variant='label' color='textMuted' style={styles.hint}>
        {t('insights.card.hint')}
      </Text>
      <TasteCard profile={profile} likedSakes={likedSakes} />
    </ScreenScrollView>
  )
}

export function TasteCardScreen({ navigation }) {
  const { t } = useTranslation()
  const query = useRepositoryQuery(loadTasteCard)

  return (
    <Screen>
      <ScreenHeader title={t('insights.card.title')} onClose={navigation.goBack} />
      <TasteCardContent query={query} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
})
