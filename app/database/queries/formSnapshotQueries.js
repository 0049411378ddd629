const SNAPSHOT_SELECT_SQL = `
  SELECT record_id AS recordId, form_type AS formType, values_json AS valuesJson,
    sake.id AS sakeId, sake.brand_name AS brandName
  FROM form_snapshot
  LEFT JOIN review ON review.id = form_snapshot.review_id
  LEFT JOIN sake ON sake.id = coalesce(form_snapshot.sake_id, review.sake_id)`

function parseSnapshotRow({ valuesJson, ...snapshot }) {
  return { ...snapshot, values: JSON.parse(valuesJson) }
}

export async function getFormSnapshot(connection, recordId) {
  const row = await connection.getFirstAsync(`${SNAPSHOT_SELECT_SQL} WHERE record_id = ?`, [recordId])
  return row && parseSnapshotRow(row)
}

/** Returns all snapshots, newest first. `sakeId` and `brandName` are null for a sake that was never saved. */
export async function listFormSnapshots(connection) {
  const rows = await connection.getAllAsync(`${SNAPSHOT_SELECT_SQL} ORDER BY form_snapshot.updated_at DESC`)
  return rows.map(parseSnapshotRow)
}
