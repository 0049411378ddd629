import { openDatabase } from '../../app/services/database'
import { isFaultEnabled } from '../faults'

let connectionPromise

/** Returns the real expo-sqlite connection, behind the preview's fault switches. The app and the controls share it. */
export async function openPreviewDatabase() {
  if (isFaultEnabled('databaseUnavailable')) throw new Error('Error code 14: unable to open database file')
  connectionPromise ??= openDatabase()
  const connection = await connectionPromise

  return {
    closeAsync: async () => {},
    execAsync: sql => connection.execAsync(sql),
    getFirstAsync: (...args) => connection.getFirstAsync(...args),
    isInTransactionAsync: () => connection.isInTransactionAsync(),
    withTransactionAsync: task => connection.withTransactionAsync(task),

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
