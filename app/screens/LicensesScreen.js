import { Screen } from '../components/core/Screen'
import { TabScreenHeader } from '../components/core/TabScreenHeader'

export function LicensesScreen() {
  return (
    <Screen>
      <TabScreenHeader title='Licenses' />
    </Screen>
  )
}
