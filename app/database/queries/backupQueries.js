import { NEWEST_REVIEW_FIRST_SQL, parseReviewRow, REVIEW_SELECT_LIST } from '../reviewRows'
import { parseSakeRow, SAKE_SELECT_LIST } from '../sakeRows'

const PHOTO_KEY_SELECT_LIST = `id, iif(sake_id IS NULL, 'review', 'sake') AS ownerType,
  coalesce(sake_id, review_id) AS ownerId, file_path AS filePath`

/** Returns all `sakes`, `reviews` (drafts included, newest first) and `photos`. No write runs between the reads. */
export async function readNotebookSnapshot(connection) {
  const sakeRows = await connection.getAllAsync(`SELECT ${SAKE_SELECT_LIST} FROM sake ORDER BY created_at, id`)
  const reviewRows = await connection.getAllAsync(
    `SELECT ${REVIEW_SELECT_LIST} FROM review ORDER BY ${NEWEST_REVIEW_FIRST_SQL}`,
  )
  const photos = await connection.getAllAsync(
    `SELECT ${PHOTO_KEY_SELECT_LIST}, width, height, position, created_at AS createdAt
     FROM photo ORDER BY ownerId, position, id`,
  )
  return { sakes: sakeRows.map(parseSakeRow), reviews: reviewRows.map(parseReviewRow), photos }
}

/** Returns `sakeIds`, `reviewIds`, and the `id`, owner and `filePath` of all `photos`. */
export async function listRecordKeys(connection) {
  const listIds = async table => (await connection.getAllAsync(`SELECT id FROM ${table}`)).map(row => row.id)
  return {
    sakeIds: await listIds('sake'),
    reviewIds: await listIds('review'),
    photos: await connection.getAllAsync(`SELECT ${PHOTO_KEY_SELECT_LIST} FROM photo`),
  }
}

/** `reviewCount` includes the drafts, as an export does. */
export function countRecords(connection) {
  return connection.getFirstAsync(
    `SELECT (SELECT count(*) FROM sake) AS sakeCount, (SELECT count(*) FROM review) AS reviewCount,
       (SELECT count(*) FROM photo) AS photoCount`,
  )
}
