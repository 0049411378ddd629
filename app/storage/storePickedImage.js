import { getCurrentTimestamp } from '../domain/dates'
import { classifyFileError } from '../domain/errors'
import { getPhotoFilePath } from '../domain/photoPaths'

const JPEG_END_MARKER = [0xff, 0xd9]

/** On a full disk, Android's encoder can report a truncated file as a success. */
async function verifyCompleteJpeg(fileSystem, uri) {
  const reader = await fileSystem.openReader(uri)
  try {
    const lastBytes = await reader.read(Math.max(0, reader.size - JPEG_END_MARKER.length), JPEG_END_MARKER.length)
    if (!JPEG_END_MARKER.every((byte, index) => lastBytes[index] === byte)) {
      throw new Error(`JPEG of ${reader.size} bytes has no end marker: ${uri}`)
    }
  } finally {
    await reader.close()
  }
}

/**
 * Re-encodes the picker's temporary file at `sourceUri` into the photo directory and returns the entry for a `photos`
 * array. Picker output may be HEIC and keeps its location metadata. The temporary files are deleted in every case.
 */
export async function storePickedImage(sourceUri, { createId, fileSystem, imageEncoder }) {
  const id = createId()
  const filePath = getPhotoFilePath(id)
  const temporaryUris = [sourceUri]

  try {
    const { uri, width, height } = await imageEncoder.encodeJpeg(sourceUri)
    temporaryUris.push(uri)
    await verifyCompleteJpeg(fileSystem, uri)
    await fileSystem.moveFile(uri, fileSystem.getDocumentUri(filePath))
    return { id, filePath, width, height, createdAt: getCurrentTimestamp() }
  } catch (error) {
    throw classifyFileError(error, fileSystem)
  } finally {
    await Promise.allSettled(temporaryUris.map(uri => fileSystem.deleteFile(uri)))
  }
}
