const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000

/** Returns the calendar day of `date` in the device's time zone, as YYYY-MM-DD. */
export function toLocalDateString(date) {
  const month = String(date.getMonth() + 1).padStart(2, '0')
  const day = String(date.getDate()).padStart(2, '0')
  return `${date.getFullYear()}-${month}-${day}`
}

/** Returns local noon of a YYYY-MM-DD `dateString`. Unlike midnight, noon exists on every daylight saving change. */
export function parseLocalDateString(dateString) {
  const [year, month, day] = dateString.split('-').map(Number)
  return new Date(year, month - 1, day, 12)
}

export function getTodayDateString() {
  return toLocalDateString(new Date())
}

export function getCurrentTimestamp() {
  return new Date().toISOString()
}

/** Returns the ISO timestamp `dayCount` days from now. A negative `dayCount` is in the past. */
export function getOffsetTimestamp(dayCount) {
  return new Date(Date.now() + dayCount * MILLISECONDS_PER_DAY).toISOString()
}
