// SQLite accepts 32,766 parameters in a statement, and the widest table has 22 columns.
const ROWS_PER_STATEMENT = 500

export function toColumnName(field) {
  return field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)
}

/** Returns a SELECT list that names each column of `table` after its field: `sake.brand_name AS brandName`. */
export function buildSelectList(table, fields) {
  return fields.map(field => `${table}.${toColumnName(field)} AS ${field}`).join(', ')
}

/**
 * Inserts `rows`, objects with identical fields, and updates those whose `keyFields` exist. INSERT OR REPLACE would
 * delete the existing row and cascade to its children. An existing row keeps its `createdAt`.
 */
export async function upsertRows(connection, { table, keyFields }, rows) {
  if (rows.length === 0) return

  const fields = Object.keys(rows[0])
  const columnList = fields.map(toColumnName).join(', ')
  const placeholderList = `(${fields.map(() => '?').join(', ')})`
  const assignments = fields
    .filter(field => !keyFields.includes(field) && field !== 'createdAt')
    .map(toColumnName)
    .map(column => `${column} = excluded.${column}`)
  const conflictAction = assignments.length > 0 ? `UPDATE SET ${assignments.join(', ')}` : 'NOTHING'

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT)
    await connection.runAsync(
      `INSERT INTO ${table} (${columnList}) VALUES ${batch.map(() => placeholderList).join(', ')}
       ON CONFLICT (${keyFields.map(toColumnName).join(', ')}) DO ${conflictAction}`,
      batch.flatMap(row => fields.map(field => row[field])),
    )
  }
}
