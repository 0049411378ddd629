/** Returns a copy of `items` without `item` if it was present, and with it appended otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter(candidate => candidate !== item) : [...items, item]
}
