import { useState } from 'react'

/**
 * Returns the row `limit` of a list and `extendLimit(loadedRowCount)` for its onEndReached. A list reloads all its
 * rows with one query, which keeps the scroll position after an edit; doubling keeps the total work linear.
 * A new `resetKey` returns to the first page.
 */
export function usePageLimit(pageSize, resetKey) {
  const [page, setPage] = useState({ limit: pageSize, resetKey })
  const limit = page.resetKey === resetKey ? page.limit : pageSize

  function extendLimit(loadedRowCount) {
    if (loadedRowCount >= limit) setPage({ limit: limit * 2, resetKey })
  }

  return { limit, extendLimit }
}
