import { Screen } from '../components/core/Screen'
import { TabScreenHeader } from '../components/core/TabScreenHeader'

export function CompareScreen() {
  return (
    <Screen>
      <TabScreenHeader title='Compare' />
    </Screen>
  )
}
