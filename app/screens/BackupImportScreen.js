import { Screen } from '../components/core/Screen'
import { TabScreenHeader } from '../components/core/TabScreenHeader'

export function BackupImportScreen() {
  return (
    <Screen>
      <TabScreenHeader title='BackupImport' />
    </Screen>
  )
}
