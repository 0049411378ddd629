import { useEffect } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { LoadingState } from '../components/core/LoadingState'
import { ModalHost } from '../components/core/ModalHost'
import { Screen } from '../components/core/Screen'
import { GlossaryProvider } from '../components/guide/GlossaryProvider'
import { usePreferences } from '../context/PreferencesContext'
import { RepositoryContext } from '../context/RepositoryContext'
import { useServices } from '../context/ServicesContext'
import { useOpenedRepository } from '../hooks/useOpenedRepository'
import { AgeGateScreen } from '../screens/AgeGateScreen'
import { DatabaseErrorScreen } from '../screens/DatabaseErrorScreen'
import { RenderErrorScreen } from '../screens/RenderErrorScreen'
import { RootNavigator } from './RootNavigator'

/** Chooses between the age gate, the database error and the notebook. The splash screen covers the choice. */
export function AppContent({ initialNavigationState }) {
  const { splashScreen } = useServices()
  const { isAgeConfirmed } = usePreferences().preferences
  const { repository, error, retry } = useOpenedRepository()
  const isReady = !isAgeConfirmed || repository !== null || error !== null

  useEffect(() => {
    if (isReady) splashScreen.hide()
  }, [isReady, splashScreen])

  if (!isAgeConfirmed) return <AgeGateScreen />
  if (error) return <DatabaseErrorScreen error={error} onRetry={retry} />
  if (!repository) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    )
  }

  return (
    <RepositoryContext value={repository}>
      <ErrorBoundary FallbackComponent={RenderErrorScreen}>
        {/* Dialogs and sheets render in this host, inside the repository's context and the error boundary. */}
        <ModalHost>
          <GlossaryProvider>
            <RootNavigator initialState={initialNavigationState} />
          </GlossaryProvider>
        </ModalHost>
      </ErrorBoundary>
    </RepositoryContext>
  )
}
