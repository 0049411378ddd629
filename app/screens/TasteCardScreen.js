import { Screen } from '../components/core/Screen'
import { TabScreenHeader } from '../components/core/TabScreenHeader'

export function TasteCardScreen() {
  return (
    <Screen>
      <TabScreenHeader title='TasteCard' />
    </Screen>
  )
}
