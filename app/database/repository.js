import { Mutex } from 'async-mutex'
import { logCleanupFailure } from '../domain/errors'
import * as backupCommands from './commands/backupCommands'
import * as formSnapshotCommands from './commands/formSnapshotCommands'
import * as reviewCommands from './commands/reviewCommands'
import * as sakeCommands from './commands/sakeCommands'
import { deleteOrphanedPhotos, deleteUnreferencedFiles } from './photoFiles'
import { prepareDatabase } from './prepareDatabase'
import * as backupQueries from './queries/backupQueries'
import * as comparisonQueries from './queries/comparisonQueries'
import * as formSnapshotQueries from './queries/formSnapshotQueries'
import * as insightQueries from './queries/insightQueries'
import * as reviewQueries from './queries/reviewQueries'
import * as sakeListQueries from './queries/sakeListQueries'
import * as sakeQueries from './queries/sakeQueries'
import * as suggestionQueries from './queries/suggestionQueries'

// Every export of these modules becomes a repository method, without its first parameter.
// A query receives the connection. A command receives `{ connection, releaseFiles }` and runs in one transaction.
const QUERIES = {
  ...backupQueries,
  ...comparisonQueries,
  ...formSnapshotQueries,
  ...insightQueries,
  ...reviewQueries,
  ...sakeListQueries,
  ...sakeQueries,
  ...suggestionQueries,
}
const COMMANDS = { ...backupCommands, ...formSnapshotCommands, ...reviewCommands, ...sakeCommands }

function createRepository(connection, fileSystem) {
  // Statements on one connection would join another caller's open transaction, so methods run one at a time.
  const mutex = new Mutex()
  const listeners = new Set()
  let orphanCleanup

  /** Transactions do not cover files, so photos passed to `releaseFiles` are deleted after the commit, if unused. */
  async function runCommand(command, args) {
    const releasedFilePaths = []
    const releaseFiles = photos => photos.forEach(photo => releasedFilePaths.push(photo.filePath))
    let result
    await connection.withTransactionAsync(async () => {
      result = await command({ connection, releaseFiles }, ...args)
    })
    await deleteUnreferencedFiles(connection, fileSystem, releasedFilePaths).catch(logCleanupFailure)
    listeners.forEach(listener => listener())
    return result
  }

  function bindMethods(operations, runOperation) {
    return Object.fromEntries(
      Object.entries(operations).map(([name, operation]) => [
        name,
        (...args) => mutex.runExclusive(() => runOperation(operation, args)),
      ]),
    )
  }

  return {
    ...bindMethods(QUERIES, (query, args) => query(connection, ...args)),
    ...bindMethods(COMMANDS, runCommand),

    /** Calls `listener` after each committed command. Returns the function that unsubscribes. */
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    /** Deletes the files of `photos` that were written but never committed. Files in use are kept. */
    discardPhotoFiles(photos) {
      const filePaths = photos.map(photo => photo.filePath)
      return mutex
        .runExclusive(() => deleteUnreferencedFiles(connection, fileSystem, filePaths))
        .catch(logCleanupFailure)
    },

    /** Runs once per launch. Await it before writing a photo file, which is unreferenced until its row is committed. */
    ensureOrphanedPhotosDeleted() {
      orphanCleanup ??= mutex.runExclusive(() => deleteOrphanedPhotos(connection, fileSystem)).catch(logCleanupFailure)
      return orphanCleanup
    },

    /** Returns free pages to the system and empties the write-ahead log, which holds earlier versions of rows. */
    compactDatabase() {
      const checkpointSql = 'PRAGMA wal_checkpoint(TRUNCATE)'
      // The first checkpoint erases the deleted text even if VACUUM then fails on a full disk.
      return mutex.runExclusive(() => connection.execAsync(`${checkpointSql}; VACUUM; ${checkpointSql}`))
    },
  }
}

/** Opens and migrates the database. On failure the connection is closed and the file is left as it was. */
export async function openRepository({ openDatabase, fileSystem }) {
  const connection = await openDatabase()
  try {
    await prepareDatabase(connection)
  } catch (error) {
    await connection.closeAsync()
    throw error
  }
  return createRepository(connection, fileSystem)
}
