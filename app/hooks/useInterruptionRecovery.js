import { useRoute } from '@react-navigation/native'
import { useServices } from '../context/ServicesContext'
import { clearInterruptedRoute, storeInterruptedRoute } from '../storage/interruptedRoute'

/**
 * Lets a form survive the system ending the app while a 'picker' or the 'settings' are open. `recordParams` are the
 * route parameters that reopen the form's record. `interruption` is set if this launch reopened the form.
 */
export function useInterruptionRecovery({ autosaver, recordParams }) {
  const { keyValueStore } = useServices()
  const route = useRoute()

  /** Rejects if the form cannot be stored, because leaving the app could then lose its input. */
  async function beginInterruption(interruption) {
    if (!(await autosaver.flush({ isForced: true })))
      throw new Error(`Autosave failed before opening the ${interruption}`)
    await storeInterruptedRoute(keyValueStore, { name: route.name, params: { ...recordParams, interruption } })
  }

  async function endInterruption() {
    await Promise.allSettled([clearInterruptedRoute(keyValueStore), autosaver.flush()])
  }

  return { interruption: route.params?.interruption, beginInterruption, endInterruption }
}
