import { parseSearchQuery } from '../../domain/search'
import { buildTermConditions, buildTermParameters } from '../searchSql'
import { toColumnName } from '../sql'

// A row's search text covers all its fields, so it only narrows the candidates. selectSuggestions checks the field.
const SCANNED_ROW_COUNT = 300
const CANDIDATE_COUNT = 40

const SOURCES = {
  brandName: { table: 'sake', keywordsSql: 'brand_name_reading' },
  brewery: { table: 'sake' },
  riceVariety: { table: 'sake' },
  place: { table: 'review' },
  foodPairing: { table: 'review' },
}

/**
 * Returns the user's earlier values of `field` as `{ text, keywords, isSameDay }`, latest first. Values from saved
 * reviews dated `tastedOn` precede the others.
 */
export function listSuggestionCandidates(connection, field, { typedText, tastedOn = null }) {
  const { table, keywordsSql = 'NULL' } = SOURCES[field]
  const column = toColumnName(field)
  const terms = parseSearchQuery(typedText)
  const isReview = table === 'review'
  const conditions = [`${column} IS NOT NULL`, ...buildTermConditions('search_text', terms)]
  if (isReview) conditions.push("status = 'saved'")

  return connection.getAllAsync(
    `SELECT text, max(keywords) AS keywords, coalesce(max(tastedOn = $tastedOn), 0) AS isSameDay FROM (
       SELECT rowid AS recency, ${column} AS text, ${keywordsSql} AS keywords, ${isReview ? 'tasted_on' : 'NULL'} AS tastedOn
       FROM ${table} WHERE ${conditions.join(' AND ')} ORDER BY rowid DESC LIMIT ${SCANNED_ROW_COUNT}
     )
     GROUP BY text ORDER BY instr(lower(text), lower($typedText)) > 0 DESC, isSameDay DESC, max(recency) DESC
     LIMIT ${CANDIDATE_COUNT}`,
    { $tastedOn: tastedOn, $typedText: typedText.trim(), ...buildTermParameters(terms) },
  )
}

/** Returns the prefecture of the latest sake by `brewery` that has one, or null. */
export async function findBreweryPrefecture(connection, brewery) {
  const sake = await connection.getFirstAsync(
    'SELECT prefecture FROM sake WHERE brewery = ? AND prefecture IS NOT NULL ORDER BY rowid DESC LIMIT 1',
    [brewery],
  )
  return sake?.prefecture ?? null
}
