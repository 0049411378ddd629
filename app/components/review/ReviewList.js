import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useRepository } from '../../context/RepositoryContext'
import { ConfirmDialog } from '../core/ConfirmDialog'
import { ReviewRow } from './ReviewRow'

// By default FlashList keeps the first visible row in place, which would hide a review inserted above it.
const KEEP_SCROLL_OFFSET = { disabled: true }

const getReviewId = review => review.id

/** A sake's `reviews` under `header`. A saved review opens its detail screen, and a draft its form. */
export function ReviewList({ reviews, header, onEndReached }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const repository = useRepository()
  const [draftToDelete, setDraftToDelete] = useState(null)

  const openReview = useCallback(
    ({ id, sakeId, status }) =>
      navigation.navigate(status === 'draft' ? 'ReviewEdit' : 'ReviewDetail', { sakeId, reviewId: id }),
    [navigation],
  )
  const renderRow = useCallback(
    ({ item }) => <ReviewRow review={item} onOpen={openReview} onDeleteDraft={setDraftToDelete} />,
    [openReview],
  )

  async function deleteDraft() {
    await repository.deleteDraft(draftToDelete.id)
    setDraftToDelete(null)
  }

  return (
    <>
      <FlashList
        data={reviews}
        keyExtractor={getReviewId}
        renderItem={renderRow}
        ListHeaderComponent={header}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      />
      <ConfirmDialog
        isVisible={draftToDelete !== null}
        title={t('review.deleteDraftTitle')}
        message={t('review.deleteMessage')}
        onConfirm={deleteDraft}
        onDismiss={() => setDraftToDelete(null)}
      />
    </>
  )
}
