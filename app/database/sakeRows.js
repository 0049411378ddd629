import { sakeSchema } from '../domain/schemas'
import { buildDuplicateKey, buildSakeSearchText, buildSortKey } from '../domain/search'
import { buildSelectList, upsertRows } from './sql'

export const SAKE_SELECT_LIST = buildSelectList('sake', Object.keys(sakeSchema.shape))

export const COVER_FILE_PATH_SQL = '(SELECT file_path FROM photo WHERE sake_id = sake.id ORDER BY position LIMIT 1)'

export function parseSakeRow(row) {
  return { ...row, styleCodes: JSON.parse(row.styleCodes) }
}

/** Writes `sakes`, which are output of sakeSchema, with their derived columns. */
export function upsertSakes(connection, sakes) {
  const rows = sakes.map(sake => ({
    ...sake,
    styleCodes: JSON.stringify(sake.styleCodes),
    searchText: buildSakeSearchText(sake),
    sortKey: buildSortKey(sake),
    duplicateKey: buildDuplicateKey(sake),
  }))
  return upsertRows(connection, { table: 'sake', keyFields: ['id'] }, rows)
}
