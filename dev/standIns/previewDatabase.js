import { Mutex } from 'async-mutex'
import { prepareDatabase } from '../../app/database/prepareDatabase'
import { openDatabase } from '../../app/services/database'
import { isFaultEnabled } from '../faults'

// The app and the preview's controls each open a repository on one connection, so it is migrated once, here, and their
// transactions take turns.
const transactionMutex = new Mutex()
let connectionPromise

async function openMigratedDatabase() {
  const connection = await openDatabase()
  await prepareDatabase(connection)
  return connection
}

/** Returns the real expo-sqlite connection, behind the preview's fault switches. */
export async function openPreviewDatabase() {
  if (isFaultEnabled('databaseUnavailable')) throw new Error('Error code 14: unable to open database file')
  connectionPromise ??= openMigratedDatabase()
  const connection = await connectionPromise

  return {
    closeAsync: async () => {},
    execAsync: sql => connection.execAsync(sql),
    getFirstAsync: (...args) => connection.getFirstAsync(...args),
    isInTransactionAsync: () => connection.isInTransactionAsync(),
    withTransactionAsync: task => transactionMutex.runExclusive(() => connection.withTransactionAsync(task)),

    async getAllAsync(...args) {
      if (isFaultEnabled('readsFail')) throw new Error('Error code 10: disk I/O error')
      if (isFaultEnabled('readsStall')) await new Promise(() => {})
      return connection.getAllAsync(...args)
    },

    async runAsync(...args) {
      if (isFaultEnabled('storageFull')) throw new Error('Error code 13: database or disk is full')
      return connection.runAsync(...args)
    },
  }
}
