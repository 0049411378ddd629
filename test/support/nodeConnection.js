import { DatabaseSync } from 'node:sqlite'

function bindParameters(parameters = []) {
  return Array.isArray(parameters) ? parameters : [parameters]
}

/**
 * Opens node:sqlite behind the part of expo-sqlite's interface that the repository uses. Foreign keys start off, as
 * in expo-sqlite, so that cascades depend on the app's own pragma.
 */
export function openNodeConnection(databasePath = ':memory:') {
  const database = new DatabaseSync(databasePath, { enableForeignKeyConstraints: false })

  const connection = {
    execAsync: async sql => database.exec(sql),

    runAsync: async (sql, parameters) => database.prepare(sql).run(...bindParameters(parameters)),

    // node:sqlite returns rows without a prototype, and expo-sqlite plain objects.
    getAllAsync: async (sql, parameters) =>
      Array.from(database.prepare(sql).all(...bindParameters(parameters)), row => ({ ...row })),

    async getFirstAsync(sql, parameters) {
      const row = database.prepare(sql).get(...bindParameters(parameters))
      return row ? { ...row } : null
    },

    async withTransactionAsync(task) {
      await connection.execAsync('BEGIN')
      try {
        await task()
        await connection.execAsync('COMMIT')
      } catch (error) {
        if (database.isTransaction) database.exec('ROLLBACK')
        throw error
      }
    },

    closeAsync: async () => database.close(),
  }
  return connection
}
