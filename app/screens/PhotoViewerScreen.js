import { Screen } from '../components/core/Screen'
import { TabScreenHeader } from '../components/core/TabScreenHeader'

export function PhotoViewerScreen() {
  return (
    <Screen>
      <TabScreenHeader title='PhotoViewer' />
    </Screen>
  )
}
