import { getCurrentTimestamp } from '../../domain/dates'
import { sakeSchema } from '../../domain/schemas'
import { SNAPSHOT_PHOTOS_SQL } from '../photoFiles'
import { replaceOwnedPhotos } from '../photoRows'
import { upsertSakes } from '../sakeRows'
import { deleteFormSnapshot } from './formSnapshotCommands'

/** Creates or updates the sake with `values.id`, so repeating the call leaves one record. */
export async function saveSake(transaction, { photos = [], ...values }) {
  const timestamp = getCurrentTimestamp()
  const sake = sakeSchema.parse({ ...values, createdAt: timestamp, updatedAt: timestamp })

  await upsertSakes(transaction.connection, [sake])
  await replaceOwnedPhotos(transaction, { ownerType: 'sake', ownerId: sake.id }, photos)
  await deleteFormSnapshot(transaction, sake.id)
}

export async function deleteSake({ connection, releaseFiles }, sakeId) {
  const ownerCondition = 'sake_id = $sakeId OR review_id IN (SELECT id FROM review WHERE sake_id = $sakeId)'
  releaseFiles(
    await connection.getAllAsync(
      `SELECT file_path AS filePath FROM photo WHERE ${ownerCondition}
       UNION ALL ${SNAPSHOT_PHOTOS_SQL} WHERE ${ownerCondition}`,
      { $sakeId: sakeId },
    ),
  )
  await connection.runAsync('DELETE FROM sake WHERE id = ?', [sakeId])
}
