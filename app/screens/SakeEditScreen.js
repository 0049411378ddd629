import { Screen } from '../components/core/Screen'
import { TabScreenHeader } from '../components/core/TabScreenHeader'

export function SakeEditScreen() {
  return (
    <Screen>
      <TabScreenHeader title='SakeEdit' />
    </Screen>
  )
}
