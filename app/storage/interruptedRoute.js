// The system may end the app while the camera, the photo library or the system settings are open. The route of the
// form is stored for that time, so that the next launch returns to it.

const STORAGE_KEY = 'interruptedFormRoute'

export function storeInterruptedRoute(keyValueStore, route) {
  return keyValueStore.setItem(STORAGE_KEY, JSON.stringify(route))
}

export function clearInterruptedRoute(keyValueStore) {
  return keyValueStore.removeItem(STORAGE_KEY)
}

/** Returns the stored `{ name, params }`, or null, and clears it. */
export async function takeInterruptedRoute(keyValueStore) {
  const route = JSON.parse(await keyValueStore.getItem(STORAGE_KEY))
  if (route) await clearInterruptedRoute(keyValueStore)
  return route
}
