import { openRepository } from '../../app/database/repository'
import { createFakeFileSystem } from './fakeFileSystem'
import { openNodeConnection } from './nodeConnection'

const STORAGE_FULL_MESSAGE = 'Error code 13: database or disk is full'

/**
 * Returns an in-memory database that survives closeAsync, so that a test can relaunch the app on it.
 * `failNextWrite(skippedWriteCount)` makes one later statement or COMMIT raise the storage-full error, and
 * `setStorageFull(true)` makes all of them raise it.
 */
export function createFakeConnection() {
  const connection = openNodeConnection()
  const { execAsync, runAsync } = connection
  let writesUntilFailure = Infinity
  let isStorageFull = false

  function throwIfWriteFails() {
    writesUntilFailure -= 1
    if (isStorageFull || writesUntilFailure === 0) throw new Error(STORAGE_FULL_MESSAGE)
  }

  return Object.assign(connection, {
    async runAsync(sql, parameters) {
      throwIfWriteFails()
      return runAsync(sql, parameters)
    },
    async execAsync(sql) {
      if (sql === 'COMMIT') throwIfWriteFails()
      return execAsync(sql)
    },
    closeAsync: async () => {},
    failNextWrite(skippedWriteCount = 0) {
      writesUntilFailure = skippedWriteCount + 1
    },
    setStorageFull(isFull) {
      isStorageFull = isFull
    },
  })
}

/** Returns the real repository over an in-memory database, plus its `connection`, `fileSystem` and `failNextWrite`. */
export async function createFakeRepository({
  connection = createFakeConnection(),
  fileSystem = createFakeFileSystem(),
} = {}) {
  const repository = await openRepository({ openDatabase: async () => connection, fileSystem })
  return { ...repository, connection, fileSystem, failNextWrite: connection.failNextWrite }
}
