import { getCurrentTimestamp, getOffsetTimestamp } from '../../domain/dates'
import { STALE_DRAFT_AGE_DAYS } from '../../domain/limits'
import { listOwnedPhotos } from '../photoRows'
import { NEWEST_REVIEW_FIRST_SQL, parseReviewRow, REVIEW_SELECT_LIST } from '../reviewRows'

const PREVIOUS_REVIEW_ID_SQL = `(
  SELECT earlier.id FROM review AS earlier
  WHERE earlier.sake_id = review.sake_id AND earlier.status = 'saved'
    AND (earlier.tasted_on, earlier.created_at, earlier.id) < (review.tasted_on, review.created_at, review.id)
  ORDER BY earlier.tasted_on DESC, earlier.created_at DESC, earlier.id DESC LIMIT 1
)`

/** Returns the review with its `aromaCodes`, `photos`, `stepIndex`, `brandName` and `previousReviewId`, or null. */
export async function getReview(connection, reviewId) {
  const row = await connection.getFirstAsync(
    `SELECT ${REVIEW_SELECT_LIST}, step_index AS stepIndex, sake.brand_name AS brandName,
       ${PREVIOUS_REVIEW_ID_SQL} AS previousReviewId
     FROM review JOIN sake ON sake.id = review.sake_id WHERE review.id = ?`,
    [reviewId],
  )
  if (!row) return null
  const photos = await listOwnedPhotos(connection, { ownerType: 'review', ownerId: reviewId })
  return { ...parseReviewRow(row), photos }
}

/** Returns up to `limit` reviews of a sake with their `aromaCodes`, newest first, of one `status` if it is given. */
export async function listReviews(connection, sakeId, { status = null, limit = -1 } = {}) {
  const rows = await connection.getAllAsync(
    `SELECT ${REVIEW_SELECT_LIST} FROM review WHERE sake_id = ? AND status = coalesce(?, status)
     ORDER BY ${NEWEST_REVIEW_FIRST_SQL} LIMIT ?`,
    [sakeId, status, limit],
  )
  return rows.map(parseReviewRow)
}

/** Returns the drafts that were last changed more than STALE_DRAFT_AGE_DAYS ago and whose prompt is not postponed. */
export function listStaleDrafts(connection) {
  return connection.getAllAsync(
    `SELECT review.id, tasted_on AS tastedOn, brand_name AS brandName
     FROM review JOIN sake ON sake.id = review.sake_id
     WHERE status = 'draft' AND review.updated_at < ? AND coalesce(prompt_postponed_until, '') <= ?
     ORDER BY review.updated_at`,
    [getOffsetTimestamp(-STALE_DRAFT_AGE_DAYS), getCurrentTimestamp()],
  )
}
