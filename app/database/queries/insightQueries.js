import { AROMA_CODES } from '../../domain/aromaTypes'
import { computeTasteProfile, MIN_LIKED_OVERALL, SCALE_TRAITS, TASTE_SCALE_FIELDS } from '../../domain/tasteProfile'
import { getTemperatureGroup, SAKE_TYPES, TEMPERATURES } from '../../domain/vocabulary'
import { AROMA_CODES_SQL } from '../reviewRows'
import { COVER_FILE_PATH_SQL } from '../sakeRows'
import { buildSelectList, toColumnName } from '../sql'

const WARMTH_SQL = `CASE temperature ${TEMPERATURES.filter(getTemperatureGroup)
  .map(code => `WHEN '${code}' THEN ${getTemperatureGroup(code) === 'chilled' ? 1 : 5}`)
  .join(' ')} END`

const RICHNESS_SQL = 'coalesce((avg(umami) + avg(aftertaste)) / 2, avg(umami), avg(aftertaste))'

// isLiked is NULL for a sake without an overall impression.
const SAKE_MEAN_SELECT_LIST = `
  sake_id, count(*) AS reviewCount, avg(overall) AS overall, avg(overall) >= ${MIN_LIKED_OVERALL} AS isLiked,
  ${TASTE_SCALE_FIELDS.map(field => `avg(${toColumnName(field)}) AS ${field}`).join(', ')},
  avg(${WARMTH_SQL}) AS warmth, round(${RICHNESS_SQL}, 6) AS richness`

const SAVED_REVIEWS_BY_SAKE_SQL = "FROM review WHERE status = 'saved' GROUP BY sake_id"

// A mean halfway between two levels goes to the outer one, so that the map is symmetric about its axes.
const AROMA_LEVEL_SQL = 'CAST(3 + round(aromaIntensity - 3) AS INTEGER)'
const RICHNESS_LEVEL_SQL = 'CAST(3 + round(richness - 3) AS INTEGER)'

const MAP_POINTS_SQL = `
  SELECT json_group_array(json(point)) FROM (
    SELECT json_object(
      'aromaLevel', ${AROMA_LEVEL_SQL}, 'richnessLevel', ${RICHNESS_LEVEL_SQL},
      'aromaIntensity', avg(aromaIntensity), 'richness', avg(richness),
      'sakeCount', count(*), 'likedCount', count(*) FILTER (WHERE isLiked)
    ) AS point
    FROM sake_mean WHERE aromaIntensity NOT NULL AND richness NOT NULL
    GROUP BY ${AROMA_LEVEL_SQL}, ${RICHNESS_LEVEL_SQL}
  )`

const SAKE_AROMAS_SQL = `
  SELECT json_group_array(json_array(isLiked, aromaCodes)) FROM sake_mean WHERE aromaCodes NOT NULL`

function buildSampleSql(trait) {
  return `json_object(
    'count', count(${trait}), 'sum', total(${trait}), 'squareSum', total(${trait} * ${trait}),
    'lowCount', total(${trait} <= 2.5), 'highCount', total(${trait} >= 3.5)
  )`
}

function buildGroupSql(condition) {
  return `SELECT json_object(
    'sakeCount', count(*),
    'sakeWithAromasCount', count(aromaCodes),
    'scales', json_object(${SCALE_TRAITS.map(trait => `'${trait}', ${buildSampleSql(trait)}`).join(', ')})
  ) FROM sake_mean WHERE ${condition}`
}

// These averages are over reviews, not over the sakes' means.
const TOTALS_SQL = `
  SELECT json_object(
    'sakeCount', (SELECT count(*) FROM sake), 'reviewCount', coalesce(sum(reviewCount), 0),
    'averageSweetness', total(sweetnessSum) / sum(sweetnessCount),
    'averageAcidity', total(acidityFeltSum) / sum(acidityFeltCount)
  ) FROM sake_mean`

// One statement, so that the reviews are read only once. Each column holds JSON.
const SAKE_STATISTICS_SQL = `
  WITH sake_mean AS MATERIALIZED (
    SELECT ${SAKE_MEAN_SELECT_LIST}, group_concat(${AROMA_CODES_SQL}) AS aromaCodes,
      sum(sweetness) AS sweetnessSum, count(sweetness) AS sweetnessCount,
      sum(acidity_felt) AS acidityFeltSum, count(acidity_felt) AS acidityFeltCount
    ${SAVED_REVIEWS_BY_SAKE_SQL}
  )
  SELECT (${TOTALS_SQL}) AS totals, (${MAP_POINTS_SQL}) AS mapPoints, (${SAKE_AROMAS_SQL}) AS sakeAromas,
    (${buildGroupSql('isLiked')}) AS liked, (${buildGroupSql('NOT isLiked')}) AS others`

/**
 * Returns, for each aroma in use, its `count` of reviews and its `likedCount` and `otherCount` of rated sakes.
 * `sakeAromas` has one `[isLiked, aromaCodes]` per sake. SQLite's count(DISTINCT) would sort every review_aroma row,
 * which takes several times as long as this pass.
 */
function countAromas(sakeAromas) {
  const aromas = new Map(AROMA_CODES.map(code => [code, { code, count: 0, likedCount: 0, otherCount: 0 }]))
  sakeAromas.forEach(([isLiked, aromaCodes], sakeIndex) => {
    for (const code of aromaCodes.split(',')) {
      const aroma = aromas.get(code)
      aroma.count += 1
      if (aroma.lastSakeIndex === sakeIndex) continue
      aroma.lastSakeIndex = sakeIndex
      if (isLiked === 1) aroma.likedCount += 1
      if (isLiked === 0) aroma.otherCount += 1
    }
  })
  return [...aromas.values()].filter(({ count }) => count > 0)
}

/** Returns `rows` in descending order of `count`. Equal counts keep the order of `codes`. */
function sortByCount(rows, codes) {
  return [...rows].sort(
    (first, second) => second.count - first.count || codes.indexOf(first.code) - codes.indexOf(second.code),
  )
}

/**
 * Returns every figure of Insights in two statements, whatever the notebook's size. Drafts are excluded.
 * `typeCounts` count sakes and `aromaCounts` reviews; both are lists of `{ code, count }`, largest first.
 */
export async function getInsights(connection) {
  const typeRows = await connection.getAllAsync('SELECT type AS code, count(*) AS count FROM sake GROUP BY type')
  const statistics = await connection.getFirstAsync(SAKE_STATISTICS_SQL)
  const aromas = countAromas(JSON.parse(statistics.sakeAromas))

  return {
    ...JSON.parse(statistics.totals),
    typeCounts: sortByCount(typeRows, [...SAKE_TYPES, null]),
    aromaCounts: sortByCount(aromas, AROMA_CODES).map(({ code, count }) => ({ code, count })),
    mapPoints: JSON.parse(statistics.mapPoints),
    tasteProfile: computeTasteProfile({
      liked: JSON.parse(statistics.liked),
      others: JSON.parse(statistics.others),
      aromas,
    }),
  }
}

async function listSakesByRating(connection, condition, parameters) {
  const rows = await connection.getAllAsync(
    `SELECT ${buildSelectList('sake', ['id', 'brandName', 'type', 'brewery', 'prefecture'])},
       ${COVER_FILE_PATH_SQL} AS coverFilePath, isLiked
     FROM (SELECT ${SAKE_MEAN_SELECT_LIST} ${SAVED_REVIEWS_BY_SAKE_SQL}) JOIN sake ON sake.id = sake_id
     WHERE ${condition} ORDER BY overall DESC, reviewCount DESC, sort_key, sake.id LIMIT ?`,
    parameters,
  )
  return rows.map(row => ({ ...row, isLiked: row.isLiked === 1 }))
}

/** Returns up to `limit` of the sakes behind a point of the flavor map, highest overall impression first. */
export function listMapPointSakes(connection, { aromaLevel, richnessLevel }, limit = -1) {
  const condition = `${AROMA_LEVEL_SQL} = ? AND ${RICHNESS_LEVEL_SQL} = ?`
  return listSakesByRating(connection, condition, [aromaLevel, richnessLevel, limit])
}

/** Returns up to `limit` liked sakes, highest overall impression first. */
export function listLikedSakes(connection, limit = -1) {
  return listSakesByRating(connection, 'isLiked', [limit])
}
