import { classifyFileError, logCleanupFailure } from '../domain/errors'
import { PHOTO_DIRECTORY } from '../domain/photoPaths'
import { listPhotoFilePaths } from '../storage/listPhotoFilePaths'
import { BackupError } from './errors'
import { closeAfter } from './fileAccess'
import { assertStorageAvailable } from './limits'
import { planImport } from './planImport'
import { createProgressTracker } from './progress'
import { readBackupArchive } from './readBackupArchive'
import { readVerifiedZipEntry } from './zip/zipReader'

// A photo gets its name only once it is complete. If the app ends before that, the next launch deletes this orphan.
const PARTIAL_PHOTO_PATH = `${PHOTO_DIRECTORY}/import.partial`

async function createImportPlan(repository, fileSystem, backup) {
  await repository.ensureOrphanedPhotosDeleted()
  const filePaths = new Set(await listPhotoFilePaths(fileSystem))
  return planImport(backup, { ...(await repository.listRecordKeys()), filePaths })
}

/**
 * Validates the archive at `uri` and changes nothing. Returns the `backup` for importBackup, whose `summary` previews
 * the result. Rejects with a BackupError if the file is not a valid backup.
 */
export async function inspectBackup({ repository, fileSystem, uri, onProgress, signal }) {
  const progress = createProgressTracker({ onProgress, signal })
  const content = await closeAfter(await fileSystem.openReader(uri), reader => readBackupArchive(reader, progress))
  const { summary } = await createImportPlan(repository, fileSystem, content)
  return { ...content, uri, summary }
}

async function writePhotoFiles(fileSystem, { uri, photoEntriesById }, photos, progress) {
  const photosWithEntry = photos.filter(photo => photoEntriesById.has(photo.id))
  const byteCount = photosWithEntry.reduce((sum, photo) => sum + photoEntriesById.get(photo.id).size, 0)
  assertStorageAvailable(fileSystem, byteCount)

  const partialUri = fileSystem.getDocumentUri(PARTIAL_PHOTO_PATH)
  await closeAfter(await fileSystem.openReader(uri), reader =>
    progress.forEachItem('addingPhotos', photosWithEntry, async photo => {
      const bytes = await readVerifiedZipEntry(reader, photoEntriesById.get(photo.id))
      await closeAfter(await fileSystem.openWriter(partialUri), writer => writer.write(bytes))
      await fileSystem.moveFile(partialUri, fileSystem.getDocumentUri(photo.filePath))
    }),
  )
}

async function deleteWrittenFiles(repository, fileSystem, { photos, restoredPhotos }) {
  await repository.discardPhotoFiles([...photos, { filePath: PARTIAL_PHOTO_PATH }])
  // discardPhotoFiles would keep these, because their rows exist.
  for (const photo of restoredPhotos) {
    await fileSystem.deleteFile(fileSystem.getDocumentUri(photo.filePath))
  }
}

/**
 * Merges `backup`, the result of inspectBackup, into the notebook and returns the summary. Files are written before
 * the one transaction that adds the records, and a failure or an abort deletes them again.
 */
export async function importBackup({ repository, fileSystem, backup, onProgress, signal }) {
  const progress = createProgressTracker({ onProgress, signal })
  const plan = await createImportPlan(repository, fileSystem, backup)
  try {
    await writePhotoFiles(fileSystem, backup, [...plan.photos, ...plan.restoredPhotos], progress)
    await repository.insertImportedRecords(plan, (records, insertBatch) =>
      progress.forEachBatch('addingNotes', records, insertBatch),
    )
    return plan.summary
  } catch (error) {
    const failure = error instanceof BackupError || signal?.aborted ? error : classifyFileError(error, fileSystem)
    await deleteWrittenFiles(repository, fileSystem, plan).catch(logCleanupFailure)
    throw failure
  }
}
