// Fault switches are kept for the browser tab, so that they survive the reload that stands in for a relaunch.
// The names are cameraDenied, storageFull, databaseUnavailable, readsFail and readsStall.

export function isFaultEnabled(name) {
  return sessionStorage.getItem(`fault:${name}`) === 'true'
}

export function setFault(name, isEnabled) {
  sessionStorage.setItem(`fault:${name}`, String(isEnabled))
}
