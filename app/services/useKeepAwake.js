import { useKeepAwake as useExpoKeepAwake } from 'expo-keep-awake'

/** Keeps the screen on while the calling component is mounted. */
export function useKeepAwake() {
  // Deactivation rejects on Android once the activity is gone, when there is nothing left to release.
  useExpoKeepAwake(undefined, { suppressDeactivateWarnings: true })
}
