import { Screen } from '../components/core/Screen'
import { TabScreenHeader } from '../components/core/TabScreenHeader'

export function BackupExportScreen() {
  return (
    <Screen>
      <TabScreenHeader title='BackupExport' />
    </Screen>
  )
}
