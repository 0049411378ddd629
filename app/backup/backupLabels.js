import { toLocalDateString } from '../domain/dates'
import { isStorageFullError } from '../domain/errors'
import { formatDate } from '../domain/labels'
import { BackupError } from './errors'

const BYTE_UNITS = ['KB', 'MB', 'GB']
const BYTES_PER_KILOBYTE = 1024

export function formatByteCount(t, byteCount) {
  let value = Math.max(1, byteCount / BYTES_PER_KILOBYTE)
  let unitIndex = 0
  while (value >= BYTES_PER_KILOBYTE && unitIndex < BYTE_UNITS.length - 1) {
    value /= BYTES_PER_KILOBYTE
    unitIndex += 1
  }
  return t('backup.fileSize', { value, unitName: BYTE_UNITS[unitIndex] })
}

export function formatTimestampDate(t, timestamp) {
  return formatDate(t, toLocalDateString(new Date(timestamp)))
}

/** Says that the file was created, not saved: the share sheet does not report what became of it. */
export function formatLastExport(t, lastExportedAt) {
  if (lastExportedAt === null) return t('backup.neverExported')
  return t('backup.lastExported', { date: formatTimestampDate(t, lastExportedAt) })
}

/** Returns the `title` and `message` for a failed `operation`: 'export', 'inspect' or 'import'. */
export function describeBackupFailure(t, operation, error) {
  if (isStorageFullError(error)) {
    return { title: t('backup.failure.storageFullTitle'), message: t('backup.failure.storageFull') }
  }
  if (!(error instanceof BackupError)) {
    return { title: t(`backup.failure.${operation}Title`), message: t(`backup.failure.${operation}`) }
  }

  const { limit, location } = error.details
  const values = { limit, location, size: limit && formatByteCount(t, limit) }
  return operation === 'export'
    ? { title: t('backup.failure.limitTitle'), message: t(`backup.limit.${error.reason}`, values) }
    : { title: t('backup.failure.inspectTitle'), message: t(`backup.reason.${error.reason}`, values) }
}
