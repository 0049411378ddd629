import { PHOTO_DIRECTORY } from '../domain/photoPaths'
import { EXPORT_DIRECTORY } from './exportFile'

// The last three are where expo-document-picker, expo-image-picker and expo-image-manipulator leave their copies.
const CACHE_DIRECTORIES = [EXPORT_DIRECTORY, 'DocumentPicker', 'ImagePicker', 'ImageManipulator']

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
