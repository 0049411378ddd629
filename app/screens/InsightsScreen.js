import { useNavigation, useScrollToTop } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../components/core/Button'
import { MessageState } from '../components/core/MessageState'
import { QueryFallback } from '../components/core/QueryFallback'
import { Screen } from '../components/core/Screen'
import { ScreenScrollView } from '../components/core/ScreenScrollView'
import { TabScreenHeader } from '../components/core/TabScreenHeader'
import { FlavorMapCard } from '../components/insights/FlavorMapCard'
import { InsightTotals } from '../components/insights/InsightTotals'
import { RankingCard } from '../components/insights/RankingCard'
import { TasteProfileCard } from '../components/insights/TasteProfileCard'
import { formatAroma, formatType } from '../domain/labels'
import { useRepositoryQuery } from '../hooks/useRepositoryQuery'
import { TAB_BAR_CLEARANCE } from '../style/tokens'

const loadInsights = repository => repository.getInsights()

function InsightsContent({ query }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const scrollViewRef = useRef(null)
  useScrollToTop(scrollViewRef)

  const insights = query.data
  if (!insights) return <QueryFallback query={query} bottomClearance={TAB_BAR_CLEARANCE} />
  if (insights.reviewCount === 0) {
    return (
      <MessageState
        title={t('insights.empty.title')}
        message={t('insights.empty.message')}
        bottomClearance={TAB_BAR_CLEARANCE}
      >
        <Button label={t('insights.empty.openNotebook')} onPress={() => navigation.navigate('SakeList')} />
      </MessageState>
    )
  }

  return (
    <ScreenScrollView ref={scrollViewRef} bottomClearance={TAB_BAR_CLEARANCE}>
      <InsightTotals insights={insights} />
      <TasteProfileCard profile={insights.tasteProfile} />
      <FlavorMapCard points={insights.mapPoints} sakeCount={insights.sakeCount} />
      <RankingCard
        title={t('insights.aromas.title')}
        counts={insights.aromaCounts}
        formatCode={formatAroma}
        countKey='insights.reviewCount'
        emptyMessage={t('insights.aromas.empty')}
      />
      <RankingCard
        title={t('insights.types.title')}
        counts={insights.typeCounts}
        formatCode={formatType}
        countKey='insights.sakeCount'
      />
    </ScreenScrollView>
  )
}

export function InsightsScreen() {
  const { t } = useTranslation()
  const query = useRepositoryQuery(loadInsights)

  return (
    <Screen>
      <TabScreenHeader title={t('common.tabs.Insights')} />
      <InsightsContent query={query} />
    </Screen>
  )
}
