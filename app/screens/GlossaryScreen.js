import { Screen } from '../components/core/Screen'
import { TabScreenHeader } from '../components/core/TabScreenHeader'

export function GlossaryScreen() {
  return (
    <Screen>
      <TabScreenHeader title='Glossary' />
    </Screen>
  )
}
