import { Screen } from '../components/core/Screen'
import { TabScreenHeader } from '../components/core/TabScreenHeader'

export function TastingGuideScreen() {
  return (
    <Screen>
      <TabScreenHeader title='TastingGuide' />
    </Screen>
  )
}
