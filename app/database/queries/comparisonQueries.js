import { MAX_COMPARED_REVIEW_COUNT, MIN_COMPARED_REVIEW_COUNT } from '../../domain/comparison'
import { NEWEST_REVIEW_FIRST_SQL, parseReviewRow, REVIEW_SELECT_LIST } from '../reviewRows'
import { listReviews } from './reviewQueries'
import { getSake } from './sakeQueries'

async function listChosenReviews(connection, sakeId, reviewIds) {
  const rows = await connection.getAllAsync(
    `SELECT ${REVIEW_SELECT_LIST} FROM review
     WHERE id IN (SELECT value FROM json_each(?)) AND sake_id = ? AND status = 'saved'
     ORDER BY ${NEWEST_REVIEW_FIRST_SQL} LIMIT ?`,
    [JSON.stringify(reviewIds), sakeId, MAX_COMPARED_REVIEW_COUNT],
  )
  return rows.map(parseReviewRow)
}

/**
 * Returns the `sake` and the `reviews` to compare, oldest first, or null if the sake does not exist. The latest saved
 * reviews stand in if too few of `reviewIds` are saved reviews of the sake.
 */
export async function getComparison(connection, sakeId, reviewIds = []) {
  const sake = await getSake(connection, sakeId)
  if (!sake) return null

  const chosenReviews = await listChosenReviews(connection, sakeId, reviewIds)
  const reviews =
    chosenReviews.length >= MIN_COMPARED_REVIEW_COUNT
      ? chosenReviews
      : await listReviews(connection, sakeId, { status: 'saved', limit: MIN_COMPARED_REVIEW_COUNT })
  return { sake, reviews: reviews.reverse() }
}
