import { Screen } from '../components/core/Screen'
import { TabScreenHeader } from '../components/core/TabScreenHeader'

export function SakeDetailScreen() {
  return (
    <Screen>
      <TabScreenHeader title='SakeDetail' />
    </Screen>
  )
}
