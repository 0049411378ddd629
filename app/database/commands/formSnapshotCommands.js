import { getCurrentTimestamp } from '../../domain/dates'
import { SNAPSHOT_PHOTOS_SQL } from '../photoFiles'

export async function deleteFormSnapshot({ connection, releaseFiles }, recordId) {
  releaseFiles(await connection.getAllAsync(`${SNAPSHOT_PHOTOS_SQL} WHERE record_id = ?`, [recordId]))
  await connection.runAsync('DELETE FROM form_snapshot WHERE record_id = ?', [recordId])
}

/** Stores the unsaved `values` of a form as typed. `formType` is 'sake' or 'review'; the record may not exist yet. */
export async function saveFormSnapshot(transaction, { formType, recordId, values }) {
  await deleteFormSnapshot(transaction, recordId)
  await transaction.connection.runAsync(
    `INSERT INTO form_snapshot (record_id, form_type, sake_id, review_id, values_json, updated_at)
     VALUES (
       $recordId, $formType,
       (SELECT id FROM sake WHERE id = $recordId), (SELECT id FROM review WHERE id = $recordId),
       $valuesJson, $updatedAt
     )`,
    {
      $recordId: recordId,
      $formType: formType,
      $valuesJson: JSON.stringify(values),
      $updatedAt: getCurrentTimestamp(),
    },
  )
}
