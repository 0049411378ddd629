/** Joins `items` for use in a sentence, with `lastSeparator` before the last one. Hermes has no Intl.ListFormat. */
export function formatList(t, items, lastSeparator) {
  if (items.length < 2) return items.join('')
  return items.slice(0, -1).join(t('common.listSeparator')) + lastSeparator + items.at(-1)
}
