import { Screen } from '../components/core/Screen'
import { TabScreenHeader } from '../components/core/TabScreenHeader'

export function SettingsScreen() {
  return (
    <Screen>
      <TabScreenHeader title='Settings' />
    </Screen>
  )
}
