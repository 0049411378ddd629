import { DOCUMENT_ENTRY_NAME, encodeBackupDocument } from './backupDocument'
import { writeExportFile } from './exportFile'
import { closeAfter } from './fileAccess'
import { assertWithinLimit } from './limits'
import { createProgressTracker } from './progress'
import { computeArchiveByteCount, createZipWriter } from './zip/zipWriter'

/** Returns `{ name, size, uri }` for each of `photos` that has a file. */
async function listPhotoEntries(fileSystem, photos, progress) {
  const entries = []
  await progress.forEachItem('preparing', photos, async ({ filePath }) => {
    const uri = fileSystem.getDocumentUri(filePath)
    const size = await fileSystem.getFileSize(uri)
    if (size === null) return
    assertWithinLimit('photoByteCount', size)
    entries.push({ name: filePath, size, uri })
  })
  return entries
}

/** Returns the number of entries written. A photo that was deleted since it was listed is left out. */
async function addPhotoEntries(zipWriter, fileSystem, entries, progress) {
  let photoCount = 0
  await progress.forEachItem('writingPhotos', entries, async ({ name, uri }) => {
    if (!(await fileSystem.hasFile(uri))) return
    const bytes = await closeAfter(await fileSystem.openReader(uri), reader => reader.read(0, reader.size))
    await zipWriter.addEntry(name, bytes)
    photoCount += 1
  })
  return photoCount
}

/**
 * Writes the notebook to one zip in the cache. Returns the result of writeExportFile plus `sakeCount`, `reviewCount`,
 * `photoCount` and `missingPhotoCount`. Rejects with a BackupError, before writing, if import would refuse the file.
 */
export async function exportBackup({ repository, fileSystem, includePhotos = true, onProgress, signal }) {
  const progress = createProgressTracker({ onProgress, signal })
  const { sakes, reviews, photos: storedPhotos } = await repository.readNotebookSnapshot()
  const photos = includePhotos ? storedPhotos : []

  const documentBytes = encodeBackupDocument({ sakes, reviews, photos })
  assertWithinLimit('jsonByteCount', documentBytes.length)
  const photoEntries = await listPhotoEntries(fileSystem, photos, progress)
  const entries = [{ name: DOCUMENT_ENTRY_NAME, size: documentBytes.length }, ...photoEntries]
  const requiredByteCount = computeArchiveByteCount(entries)
  assertWithinLimit('entryCount', entries.length)
  assertWithinLimit('archiveByteCount', requiredByteCount)

  let photoCount
  const file = await writeExportFile({ fileSystem, format: 'zip', requiredByteCount, signal }, async writer => {
    const zipWriter = createZipWriter(writer)
    await zipWriter.addEntry(DOCUMENT_ENTRY_NAME, documentBytes)
    photoCount = await addPhotoEntries(zipWriter, fileSystem, photoEntries, progress)
    await zipWriter.finish()
  })
  const missingPhotoCount = photos.length - photoCount
  return { ...file, sakeCount: sakes.length, reviewCount: reviews.length, photoCount, missingPhotoCount }
}
