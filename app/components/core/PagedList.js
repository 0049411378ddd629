import { FlashList } from '@shopify/flash-list'

// By default FlashList keeps the first visible row in place, which would hide a record inserted above it.
const KEEP_SCROLL_OFFSET = { disabled: true }

const getRecordId = record => record.id

/** A FlashList of records with an `id`, which calls `onEndReached` two screens before their end. */
export function PagedList(props) {
  return (
    <FlashList
      keyExtractor={getRecordId}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      {...props}
    />
  )
}
