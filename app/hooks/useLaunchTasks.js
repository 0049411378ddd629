import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useRepository } from '../context/RepositoryContext'
import { useServices } from '../context/ServicesContext'
import { takeInterruptedRoute } from '../storage/interruptedRoute'

// Listing the photo directory blocks the JavaScript thread, so it waits until the first screen is up.
const ORPHAN_CLEANUP_DELAY_MS = 1500

const NO_PROMPT = { snapshot: undefined, staleDrafts: [] }

/**
 * Runs once per launch. Reopens a form that the system interrupted, or else returns the latest `snapshot` and the
 * `staleDrafts` to ask about. Deletes orphaned photos afterwards.
 */
export function useLaunchTasks() {
  const repository = useRepository()
  const navigation = useNavigation()
  const { keyValueStore } = useServices()
  const [prompt, setPrompt] = useState(NO_PROMPT)

  useEffect(() => {
    async function runTasks() {
      const route = await takeInterruptedRoute(keyValueStore)
      if (route) return navigation.navigate(route.name, route.params)
      const [snapshot] = await repository.listFormSnapshots()
      setPrompt({ snapshot, staleDrafts: await repository.listStaleDrafts() })
    }

    // Whatever is not asked about now stays stored and is asked about at the next launch.
    runTasks().catch(error => console.warn('Launch tasks failed', error))
    const timeoutId = setTimeout(repository.ensureOrphanedPhotosDeleted, ORPHAN_CLEANUP_DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [keyValueStore, navigation, repository])

  return { ...prompt, closePrompt: () => setPrompt(NO_PROMPT) }
}
