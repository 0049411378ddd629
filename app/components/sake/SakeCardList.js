import { useNavigation, useScrollToTop } from '@react-navigation/native'
import { useCallback, useEffect, useRef } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACING, TAB_BAR_CLEARANCE } from '../../style/tokens'
import { PagedList } from '../core/PagedList'
import { SakeCard } from './SakeCard'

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
    <PagedList
      ref={listRef}
      data={sakes}
      renderItem={renderCard}
      onEndReached={onEndReached}
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom + TAB_BAR_CLEARANCE }}
    />
  )
}
