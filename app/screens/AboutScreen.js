import { Screen } from '../components/core/Screen'
import { TabScreenHeader } from '../components/core/TabScreenHeader'

export function AboutScreen() {
  return (
    <Screen>
      <TabScreenHeader title='About' />
    </Screen>
  )
}
