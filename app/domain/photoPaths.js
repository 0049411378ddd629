export const PHOTO_DIRECTORY = 'photos'

/** The iOS container path changes on app update, so the path is relative to the document directory. */
export function getPhotoFilePath(photoId) {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`
}
