import { AROMA_CODES_BY_FAMILY } from '../domain/aromaTypes'
import { NewerDatabaseError } from '../domain/errors'
import englishVocabulary from '../i18n/en/vocabulary.json'
import { MIGRATIONS } from './migrations'
import { upsertRows } from './sql'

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

  // secure_delete overwrites deleted text, which would otherwise stay in free pages of the file.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON')
  if (schemaVersion === migrations.length) return

  await connection.withTransactionAsync(async () => {
    for (const migration of migrations.slice(schemaVersion)) {
      await connection.execAsync(migration)
    }
    await seedAromaTypes(connection)
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`)
  })
}
