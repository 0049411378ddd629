import { useNavigation } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useRepository } from '../../context/RepositoryContext'
import { ConfirmDialog } from '../core/ConfirmDialog'
import { PagedList } from '../core/PagedList'
import { ReviewRow } from './ReviewRow'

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
    await repository.deleteDrafts([draftToDelete.id])
    setDraftToDelete(null)
  }

  return (
    <>
      <PagedList data={reviews} renderItem={renderRow} ListHeaderComponent={header} onEndReached={onEndReached} />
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
