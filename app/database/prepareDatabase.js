import { AROMA_CODES_BY_FAMILY } from '../domain/aromaTypes'
import { NewerDatabaseError } from '../domain/errors'
import englishVocabulary from '../i18n/en/vocabulary.json'
import { MIGRATIONS } from './migrations'
import { upsertRows } from './sql'

const CONNECTION_SETTINGS_SQL = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  -- Overwrites deleted text, which would otherwise stay in free pages of the file.
  PRAGMA secure_delete = ON;
  -- Search and Insights read whole indexes. Mapping the file saves a system call and a copy per page.
  PRAGMA mmap_size = ${256 * 1024 ** 2};
  -- In KiB. An import inserts random ids into indexes that outgrow the default 2 MB.
  PRAGMA cache_size = -16384;`

async function seedAromaTypes(connection) {
  const aromaTypes = Object.entries(AROMA_CODES_BY_FAMILY).flatMap(([family, codes]) =>
    codes.map(code => ({ code, family, label: englishVocabulary.aroma[code] })),
  )
  await upsertRows(connection, { table: 'aroma_type', keyFields: ['code'] }, aromaTypes)
}

/**
 * Configures `connection` and applies the pending migrations in one transaction, so a failure leaves the previous
 * schema intact. A database from a newer release is rejected before anything is written.
 */
export async function prepareDatabase(connection, migrations = MIGRATIONS) {
  const { user_version: schemaVersion } = await connection.getFirstAsync('PRAGMA user_version')
  if (schemaVersion > migrations.length) {
    throw new NewerDatabaseError(`user_version must be at most ${migrations.length}, received ${schemaVersion}`)
  }

  await connection.execAsync(CONNECTION_SETTINGS_SQL)
  if (schemaVersion === migrations.length) return

  await connection.withTransactionAsync(async () => {
    for (const migration of migrations.slice(schemaVersion)) {
      await connection.execAsync(migration)
    }
    await seedAromaTypes(connection)
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`)
  })
}
