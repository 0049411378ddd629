export class StorageFullError extends Error {
  name = 'StorageFullError'
}

export class NewerDatabaseError extends Error {
  name = 'NewerDatabaseError'
}

// Below this much free space, a failed file operation is attributed to a full disk.
const LOW_STORAGE_BYTE_COUNT = 20 * 1024 * 1024

/** expo-sqlite reports SQLITE_FULL only in the message. */
export function isStorageFullError(error) {
  return error instanceof StorageFullError || error.message.includes('database or disk is full')
}

/** File errors have no stable disk-full code. Call this before deleting partial files, which frees space. */
export function classifyFileError(error, fileSystem) {
  const availableByteCount = fileSystem.getAvailableByteCount()
  if (availableByteCount >= LOW_STORAGE_BYTE_COUNT) return error
  return new StorageFullError(`File operation failed with availableByteCount ${availableByteCount}`, { cause: error })
}

/** A file that could not be deleted is only an orphan, so the result of the operation that left it stands. */
export function logCleanupFailure(error) {
  console.warn('File cleanup failed', error)
}
