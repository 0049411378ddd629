/** Returns a copy of `items` without `item` if it was present, and with it appended otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter(candidate => candidate !== item) : [...items, item]
}

/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem(items, fromIndex, toIndex) {
  const otherItems = items.filter((item, index) => index !== fromIndex)
  return [...otherItems.slice(0, toIndex), items[fromIndex], ...otherItems.slice(toIndex)]
}
