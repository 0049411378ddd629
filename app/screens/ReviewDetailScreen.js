import { Screen } from '../components/core/Screen'
import { TabScreenHeader } from '../components/core/TabScreenHeader'

export function ReviewDetailScreen() {
  return (
    <Screen>
      <TabScreenHeader title='ReviewDetail' />
    </Screen>
  )
}
