import { Screen } from '../components/core/Screen'
import { TabScreenHeader } from '../components/core/TabScreenHeader'

export function InsightsScreen() {
  return (
    <Screen>
      <TabScreenHeader title='Insights' />
    </Screen>
  )
}
