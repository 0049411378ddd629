import { PICKED_FILE_DIRECTORY, TEMPORARY_IMAGE_DIRECTORIES } from '../domain/cacheDirectories'
import { PHOTO_DIRECTORY } from '../domain/photoPaths'
import { EXPORT_DIRECTORY } from './exportFile'

const CACHE_DIRECTORIES = [EXPORT_DIRECTORY, PICKED_FILE_DIRECTORY, ...TEMPORARY_IMAGE_DIRECTORIES]

/** Deletes every record and every file that holds the user's notes or photos. Repeat it after a failure. */
export async function deleteAllData({ repository, fileSystem }) {
  // The cache goes first: on a full disk, the transaction needs the space.
  for (const directoryPath of CACHE_DIRECTORIES) {
    await fileSystem.deleteDirectory(fileSystem.getCacheUri(directoryPath))
  }
  await repository.deleteAllRecords()
  await fileSystem.deleteDirectory(fileSystem.getDocumentUri(PHOTO_DIRECTORY))
  await repository.compactDatabase()
}
