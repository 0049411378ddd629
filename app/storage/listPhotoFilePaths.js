import { PHOTO_DIRECTORY } from '../domain/photoPaths'

/** Returns the sorted paths, relative to the document directory, of the files in the photo directory. */
export async function listPhotoFilePaths(fileSystem) {
  const fileNames = await fileSystem.listFileNames(fileSystem.getDocumentUri(PHOTO_DIRECTORY))
  return fileNames.map(fileName => `${PHOTO_DIRECTORY}/${fileName}`).sort()
}
