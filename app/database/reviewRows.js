import { sortAromaCodes } from '../domain/aromaTypes'
import { reviewSchema } from '../domain/schemas'
import { buildReviewSearchText } from '../domain/search'
import { buildSelectList, upsertRows } from './sql'

export const AROMA_CODES_SQL = '(SELECT group_concat(aroma_code) FROM review_aroma WHERE review_id = review.id)'

export const REVIEW_SELECT_LIST = `${buildSelectList('review', Object.keys(reviewSchema.shape))},
  ${AROMA_CODES_SQL} AS aromaCodes`

export const NEWEST_REVIEW_FIRST_SQL = 'review.tasted_on DESC, review.created_at DESC, review.id DESC'

export function parseReviewRow(row) {
  return { ...row, aromaCodes: row.aromaCodes === null ? [] : sortAromaCodes(row.aromaCodes.split(',')) }
}

/**
 * Writes `reviews` with their derived columns and adds their aromas. Each is output of reviewSchema plus `aromaCodes`
 * and an optional `stepIndex`.
 */
export async function upsertReviews(connection, reviews) {
  const reviewRows = reviews.map(({ aromaCodes, stepIndex = 0, ...record }) => ({
    ...record,
    stepIndex,
    searchText: buildReviewSearchText({ ...record, aromaCodes }),
  }))
  const aromaRows = reviews.flatMap(({ id, aromaCodes }) => aromaCodes.map(aromaCode => ({ reviewId: id, aromaCode })))

  await upsertRows(connection, { table: 'review', keyFields: ['id'] }, reviewRows)
  await upsertRows(connection, { table: 'review_aroma', keyFields: ['reviewId', 'aromaCode'] }, aromaRows)
}
