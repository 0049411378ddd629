import { Screen } from '../components/core/Screen'
import { TabScreenHeader } from '../components/core/TabScreenHeader'

export function ReviewEditScreen() {
  return (
    <Screen>
      <TabScreenHeader title='ReviewEdit' />
    </Screen>
  )
}
