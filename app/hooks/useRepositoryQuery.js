import { NavigationContext } from '@react-navigation/native'
import { useCallback, useContext, useEffect, useState } from 'react'
import { useRepository } from '../context/RepositoryContext'

/**
 * Runs `loadData(repository)`, which must be memoized, and returns `{ data, error, isLoading, reload }`. The previous
 * data stays visible during a reload. While `isLive`, each committed write reloads the data: at once on the focused
 * screen, and on the next focus elsewhere, so that a form's autosave does no work in the screens beneath it.
 */
export function useRepositoryQuery(loadData, { isLive = true } = {}) {
  const repository = useRepository()
  const navigation = useContext(NavigationContext)
  const [result, setResult] = useState({ data: undefined, error: null, isLoading: true })
  const [reloadCount, setReloadCount] = useState(0)
  const reload = useCallback(() => setReloadCount(count => count + 1), [])

  useEffect(() => {
    let latestRequestId = 0
    let isStale = false

    async function runQuery() {
      const requestId = ++latestRequestId
      isStale = false
      try {
        const data = await loadData(repository)
        if (requestId === latestRequestId) setResult({ data, error: null, isLoading: false })
      } catch (error) {
        if (requestId === latestRequestId) setResult({ data: undefined, error, isLoading: false })
      }
    }

    const unsubscribeFromWrites = repository.subscribe(() => {
      isStale = isLive
      if (isStale && (navigation?.isFocused() ?? true)) runQuery()
    })
    const unsubscribeFromFocus = navigation?.addListener('focus', () => {
      if (isStale) runQuery()
    })
    runQuery()

    return () => {
      latestRequestId += 1
      unsubscribeFromWrites()
      unsubscribeFromFocus?.()
    }
  }, [isLive, loadData, navigation, reloadCount, repository])

  return { ...result, reload }
}
