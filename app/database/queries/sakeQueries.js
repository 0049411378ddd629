import { buildDuplicateKey } from '../../domain/search'
import { listOwnedPhotos } from '../photoRows'
import { COVER_FILE_PATH_SQL, parseSakeRow, SAKE_SELECT_LIST } from '../sakeRows'

/** Returns the sake with its `photos` and the `reviewCount` of saved reviews, or null. */
export async function getSake(connection, sakeId) {
  const row = await connection.getFirstAsync(
    `SELECT ${SAKE_SELECT_LIST},
       (SELECT count(*) FROM review WHERE sake_id = sake.id AND status = 'saved') AS reviewCount
     FROM sake WHERE id = ?`,
    [sakeId],
  )
  if (!row) return null
  return { ...parseSakeRow(row), photos: await listOwnedPhotos(connection, { ownerType: 'sake', ownerId: sakeId }) }
}

/** Returns another sake with the same normalized brand name and brewery, with its `coverFilePath`, or null. */
export async function findDuplicateSake(connection, sake) {
  const row = await connection.getFirstAsync(
    `SELECT ${SAKE_SELECT_LIST}, ${COVER_FILE_PATH_SQL} AS coverFilePath
     FROM sake WHERE duplicate_key = ? AND id <> ? ORDER BY type IS ? DESC, created_at LIMIT 1`,
    [buildDuplicateKey(sake), sake.id, sake.type ?? null],
  )
  return row && parseSakeRow(row)
}
