import { useNavigation } from '@react-navigation/native'
import { QueryFallback } from './QueryFallback'
import { Screen } from './Screen'
import { ScreenHeader } from './ScreenHeader'

/** A whole screen for a record that is loading, failed to load or no longer exists. */
export function RecordFallback({ query, recordType }) {
  const navigation = useNavigation()

  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      <QueryFallback query={query} recordType={recordType} />
    </Screen>
  )
}
