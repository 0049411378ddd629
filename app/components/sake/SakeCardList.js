import { useNavigation, useScrollToTop } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useCallback, useEffect, useRef } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACING, TAB_BAR_CLEARANCE } from '../../style/tokens'
import { SakeCard } from './SakeCard'

// By default FlashList keeps the first visible row in place, which would hide a sake inserted above it.
const KEEP_SCROLL_OFFSET = { disabled: true }

const getSakeId = sake => sake.id

/** The list returns to its top when `listOptions` changes, and keeps its position when only `sakes` does. */
export function SakeCardList({ sakes, listOptions, onEndReached }) {
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const listRef = useRef(null)
  useScrollToTop(listRef)

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [listOptions])

  const openSake = useCallback(sakeId => navigation.navigate('SakeDetail', { sakeId }), [navigation])
  const addReview = useCallback(sakeId => navigation.navigate('ReviewEdit', { sakeId }), [navigation])
  const renderCard = useCallback(
    ({ item }) => <SakeCard sake={item} onOpen={openSake} onAddReview={addReview} />,
    [addReview, openSake],
  )

  return (
    <FlashList
      ref={listRef}
      data={sakes}
      keyExtractor={getSakeId}
      renderItem={renderCard}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom + TAB_BAR_CLEARANCE }}
    />
  )
}
