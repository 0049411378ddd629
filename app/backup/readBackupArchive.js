import { getPhotoFilePath } from '../domain/photoPaths'
import { decodeBackupDocument, DOCUMENT_ENTRY_NAME } from './backupDocument'
import { BackupError } from './errors'
import { assertWithinLimit } from './limits'
import { readZipEntries } from './zip/zipDirectory'
import { readVerifiedZipEntry, verifyLocalHeader, verifyZipEntry } from './zip/zipReader'

/** Zipping an unzipped backup may wrap it in directories. macOS's `._backup.json` metadata entry does not match. */
function findDocumentEntry(entries) {
  const matches = entries.filter(({ name }) => `/${name}`.endsWith(`/${DOCUMENT_ENTRY_NAME}`))
  if (matches.length !== 1) {
    const reason = matches.length === 0 ? 'noBackup' : 'multipleBackups'
    throw new BackupError(reason, `Expected one ${DOCUMENT_ENTRY_NAME} entry, found ${matches.length}`)
  }
  return matches[0]
}

/** Deflate makes incompressible data slightly larger, but never twice as large. */
function assertEntryWithinLimit(limitName, { size, compressedSize }) {
  assertWithinLimit(limitName, Math.max(size, compressedSize / 2))
}

/** An entry's name derives from the validated photo id. The `filePath` in the document is never used. */
function findPhotoEntries(entries, photos, rootPath) {
  const entriesByName = new Map(entries.map(entry => [entry.name, entry]))
  const photoEntriesById = new Map()
  for (const photo of photos) {
    const entry = entriesByName.get(rootPath + getPhotoFilePath(photo.id))
    if (!entry) continue
    assertEntryWithinLimit('photoByteCount', entry)
    photoEntriesById.set(photo.id, entry)
  }
  return photoEntriesById
}

/** Validates a whole archive, and returns the content of its backup.json plus `photoEntriesById`. */
export async function readBackupArchive(reader, progress) {
  const entries = await readZipEntries(reader)
  const documentEntry = findDocumentEntry(entries)
  assertEntryWithinLimit('jsonByteCount', documentEntry)
  await verifyZipEntry(reader, documentEntry)
  const document = await decodeBackupDocument(await readVerifiedZipEntry(reader, documentEntry), progress)

  const rootPath = documentEntry.name.slice(0, -DOCUMENT_ENTRY_NAME.length)
  const photoEntriesById = findPhotoEntries(entries, document.photos, rootPath)
  const photoEntries = new Set(photoEntriesById.values())
  const otherEntries = entries.filter(entry => entry !== documentEntry && !photoEntries.has(entry))
  await progress.forEachItem('checkingNotes', otherEntries, entry => verifyLocalHeader(reader, entry))
  await progress.forEachItem('checkingPhotos', [...photoEntries], entry => verifyZipEntry(reader, entry))
  return { ...document, photoEntriesById }
}
