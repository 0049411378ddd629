import { StorageFullError } from '../domain/errors'
import { BackupError } from './errors'

const MEBIBYTE = 1024 ** 2

/** Export and import apply the same limits. The first two keep an archive within the zip format without Zip64. */
export const BACKUP_LIMITS = {
  archiveByteCount: 4096 * MEBIBYTE,
  entryCount: 60000,
  photoByteCount: 20 * MEBIBYTE,
  jsonByteCount: 64 * MEBIBYTE,
}

/** `limitName` is a key of BACKUP_LIMITS, and becomes the `reason` of the error. */
export function assertWithinLimit(limitName, value) {
  const limit = BACKUP_LIMITS[limitName]
  if (value > limit) {
    throw new BackupError(limitName, `${limitName} must be at most ${limit}, received ${value}`, { details: { limit } })
  }
}

export function assertStorageAvailable(fileSystem, byteCount) {
  const availableByteCount = fileSystem.getAvailableByteCount()
  if (byteCount > availableByteCount) {
    throw new StorageFullError(`byteCount ${byteCount} exceeds availableByteCount ${availableByteCount}`)
  }
}
