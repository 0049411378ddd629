import { describeReviewMatch } from '../../domain/reviewMatch'
import { getReviewTerm, matchesTerm, parseSearchQuery } from '../../domain/search'
import { AROMA_CODES_SQL, NEWEST_REVIEW_FIRST_SQL, parseReviewRow } from '../reviewRows'
import { COVER_FILE_PATH_SQL } from '../sakeRows'
import { buildTermConditions, buildTermParameters } from '../searchSql'
import { buildSelectList } from '../sql'

const SAVED_REVIEWS_SQL = "FROM review WHERE sake_id = sake.id AND status = 'saved'"
const LAST_REVIEWED_ON_SQL = `(SELECT max(tasted_on) ${SAVED_REVIEWS_SQL})`

const ORDER_SQL_BY_SORT_ORDER = {
  lastReviewed: `${LAST_REVIEWED_ON_SQL} DESC, sake.created_at DESC, sake.id`,
  name: 'sake.sort_key, sake.created_at, sake.id',
  created: 'sake.created_at DESC, sake.id',
}

const CARD_SELECT_LIST = `
  ${buildSelectList('sake', ['id', 'brandName', 'type', 'brewery', 'prefecture', 'searchText'])},
  ${COVER_FILE_PATH_SQL} AS coverFilePath,
  ${LAST_REVIEWED_ON_SQL} AS lastReviewedOn,
  (SELECT count(*) ${SAVED_REVIEWS_SQL}) AS reviewCount,
  (SELECT count(*) FROM review WHERE sake_id = sake.id AND status = 'draft') AS draftCount`

/** Replaces each row's `searchText` with `reviewMatch`: what matched in its reviews, or null if its own facts did. */
async function addReviewMatches(connection, rows, terms) {
  const reviewTerms = terms.map(getReviewTerm)
  const getUnmatchedTerms = row => terms.filter(term => !matchesTerm(row.searchText, term)).map(getReviewTerm)
  const sakeIds = rows.filter(row => getUnmatchedTerms(row).length > 0).map(row => row.id)
  const reviewsBySakeId = new Map(sakeIds.map(sakeId => [sakeId, []]))

  if (sakeIds.length > 0) {
    const reviewRows = await connection.getAllAsync(
      `SELECT ${buildSelectList('review', ['sakeId', 'place', 'foodPairing', 'comment', 'searchText'])},
         ${AROMA_CODES_SQL} AS aromaCodes
       FROM review
       WHERE sake_id IN (SELECT value FROM json_each($sakeIds)) AND status = 'saved'
         AND (${buildTermConditions('search_text', reviewTerms).join(' OR ')})
       ORDER BY ${NEWEST_REVIEW_FIRST_SQL}`,
      { $sakeIds: JSON.stringify(sakeIds), ...buildTermParameters(reviewTerms) },
    )
    reviewRows.forEach(row => reviewsBySakeId.get(row.sakeId).push(parseReviewRow(row)))
  }

  return rows.map(row => {
    const { searchText, ...sake } = row
    const reviews = reviewsBySakeId.get(row.id)
    return { ...sake, reviewMatch: reviews ? describeReviewMatch(reviews, getUnmatchedTerms(row)) : null }
  })
}

/**
 * Returns up to `limit` list cards. Each term of `query` must match the sake or one of its saved reviews, and sakes
 * that match by their own facts come first. An empty `types` or `prefectures` does not filter; null in either selects
 * sakes without a value.
 */
export async function listSakes(
  connection,
  { query = '', types = [], prefectures = [], sortOrder = 'lastReviewed', limit = -1 } = {},
) {
  const terms = parseSearchQuery(query)
  const sakeConditions = buildTermConditions('sake.search_text', terms)
  const reviewConditions = buildTermConditions('review.search_text', terms.map(getReviewTerm))
  const conditions = sakeConditions.map(
    (sakeCondition, index) =>
      `(${sakeCondition} OR EXISTS (SELECT 1 ${SAVED_REVIEWS_SQL} AND ${reviewConditions[index]}))`,
  )
  const parameters = { $limit: limit, ...buildTermParameters(terms) }

  for (const [column, codes] of Object.entries({ type: types, prefecture: prefectures })) {
    if (codes.length === 0) continue
    conditions.unshift(`coalesce(sake.${column}, '') IN (SELECT coalesce(value, '') FROM json_each($${column}))`)
    parameters[`$${column}`] = JSON.stringify(codes)
  }

  const rankSql = terms.length > 0 ? `(${sakeConditions.join(' AND ')}) DESC, ` : ''
  const orderSql = rankSql + ORDER_SQL_BY_SORT_ORDER[sortOrder]
  // The inner query selects the page, so the card's subqueries run only for its rows.
  const rows = await connection.getAllAsync(
    `SELECT ${CARD_SELECT_LIST} FROM sake WHERE rowid IN (
       SELECT rowid FROM sake WHERE ${conditions.join(' AND ') || 'TRUE'} ORDER BY ${orderSql} LIMIT $limit
     ) ORDER BY ${orderSql}`,
    parameters,
  )
  return addReviewMatches(connection, rows, terms)
}

/** Returns `{ type, prefecture }`, each a list of `{ code, sakeCount }` for the values in use. `code` may be null. */
export async function listFilterOptions(connection) {
  const countSakesBy = column =>
    connection.getAllAsync(`SELECT ${column} AS code, count(*) AS sakeCount FROM sake GROUP BY ${column}`)
  return { type: await countSakesBy('type'), prefecture: await countSakesBy('prefecture') }
}
