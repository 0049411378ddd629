import { CELSIUS_BY_TEMPERATURE } from './vocabulary'

// Display text for stored values. `t` is i18next's translate function.

/** Formats a YYYY-MM-DD `dateString` in `style`: 'dayMonth', 'medium' or 'long'. The day is the same in any time zone. */
export function formatDate(t, dateString, style = 'medium') {
  return t(`common.date.${style}`, { date: new Date(`${dateString}T12:00:00Z`) })
}

export function formatType(t, type) {
  return type === null ? t('vocabulary.notSpecified') : t(`vocabulary.type.${type}`)
}

export function formatPrefecture(t, prefecture) {
  return prefecture === null ? t('vocabulary.notSpecified') : t(`vocabulary.prefecture.${prefecture}`)
}

export function formatTemperature(t, temperature) {
  if (temperature === 'unknown') return t('vocabulary.temperatureUnknown')
  const name = t(`vocabulary.temperature.${temperature}`)
  return t('vocabulary.temperatureWithDegrees', { name, celsius: CELSIUS_BY_TEMPERATURE[temperature] })
}

export function formatAroma(t, aromaCode) {
  return t(`vocabulary.aroma.${aromaCode}`)
}

/** Returns the word for `value` of the choice or scale criterion `field`. An unset value is never shown as zero. */
export function formatCriterionValue(t, field, value) {
  return value === null ? t('vocabulary.notNoted') : t(`vocabulary.criterion.${field}.values.${value}`)
}

/** Joins the parts of a line of details and skips the empty ones. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ')
}

/** Returns "brewery · prefecture", or an empty string if `sake` has neither. */
export function formatOrigin(t, { brewery, prefecture }) {
  return joinDetails([brewery, prefecture && formatPrefecture(t, prefecture)])
}

/** Returns the Japanese for `code` of a vocabulary `group`, to match against a bottle, or null if it is already shown. */
export function getPrintedName(t, group, code) {
  const key = `vocabulary.${group}.${code}`
  const printedName = t(key, { lng: 'ja' })
  return code === 'other' || printedName === t(key) ? null : printedName
}
