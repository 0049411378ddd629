import { isReviewComplete } from '../../domain/criteria'
import { getCurrentTimestamp, getOffsetTimestamp } from '../../domain/dates'
import { STALE_DRAFT_AGE_DAYS } from '../../domain/limits'
import { aromaCodesSchema, reviewSchema } from '../../domain/schemas'
import { replaceOwnedPhotos } from '../photoRows'
import { upsertReviews } from '../reviewRows'
import { deleteFormSnapshot } from './formSnapshotCommands'

async function writeReview(transaction, { aromaCodes = [], photos = [], stepIndex, ...values }) {
  const timestamp = getCurrentTimestamp()
  const review = {
    ...reviewSchema.parse({ ...values, createdAt: timestamp, updatedAt: timestamp }),
    aromaCodes: aromaCodesSchema.parse(aromaCodes),
    stepIndex,
  }
  if (review.status === 'saved' && !isReviewComplete(review)) {
    throw new RangeError(`Review ${review.id} must have a selection or a comment when status is 'saved'`)
  }

  await transaction.connection.runAsync('DELETE FROM review_aroma WHERE review_id = ?', [review.id])
  await upsertReviews(transaction.connection, [review])
  await replaceOwnedPhotos(transaction, { ownerType: 'review', ownerId: review.id }, photos)
}

async function getReviewStatus(connection, reviewId) {
  const review = await connection.getFirstAsync('SELECT status FROM review WHERE id = ?', [reviewId])
  return review?.status ?? null
}

/** Creates the review with `values.id`, or updates it or its draft, so repeating the call leaves one record. */
export async function saveReview(transaction, values) {
  await writeReview(transaction, { ...values, status: 'saved' })
  await deleteFormSnapshot(transaction, values.id)
}

/** The first autosave of a new review. Does nothing if the review has been saved in the meantime. */
export async function createDraft(transaction, values) {
  if ((await getReviewStatus(transaction.connection, values.id)) === 'saved') return
  await writeReview(transaction, { ...values, status: 'draft' })
}

/** Every later autosave. Does nothing if the draft has been saved or deleted in the meantime. */
export async function updateDraft(transaction, values) {
  if ((await getReviewStatus(transaction.connection, values.id)) !== 'draft') return
  await writeReview(transaction, { ...values, status: 'draft' })
}

export async function deleteReview(transaction, reviewId) {
  await replaceOwnedPhotos(transaction, { ownerType: 'review', ownerId: reviewId }, [])
  await deleteFormSnapshot(transaction, reviewId)
  await transaction.connection.runAsync('DELETE FROM review WHERE id = ?', [reviewId])
}

/** Skips any of `reviewIds` that has been saved in the meantime. */
export async function deleteDrafts(transaction, reviewIds) {
  for (const reviewId of reviewIds) {
    const status = await getReviewStatus(transaction.connection, reviewId)
    if (status === 'draft') await deleteReview(transaction, reviewId)
  }
}

export async function postponeStaleDraftPrompt({ connection }, reviewIds) {
  await connection.runAsync(
    'UPDATE review SET prompt_postponed_until = ? WHERE id IN (SELECT value FROM json_each(?))',
    [getOffsetTimestamp(STALE_DRAFT_AGE_DAYS), JSON.stringify(reviewIds)],
  )
}
