import { getTodayDateString } from '../domain/dates'
import { classifyFileError, logCleanupFailure } from '../domain/errors'
import { closeAfter } from './fileAccess'
import { assertStorageAvailable } from './limits'

export const EXPORT_DIRECTORY = 'exports'

const EXPORT_FORMATS = {
  zip: { baseName: 'kikichoko-backup', mimeType: 'application/zip' },
  csv: { baseName: 'kikichoko-reviews', mimeType: 'text/csv' },
}

/**
 * Creates a dated file of `format` in the cache, has `writeContent(writer)` fill it, and returns its
 * `{ uri, fileName, mimeType, byteCount }`. A failure leaves no partial file. The file stays until the next export of
 * its format, because the app that receives it may read it long after the share sheet has closed.
 */
export async function writeExportFile({ fileSystem, format, requiredByteCount = 0, signal }, writeContent) {
  const { baseName, mimeType } = EXPORT_FORMATS[format]
  const fileName = `${baseName}-${getTodayDateString()}.${format}`
  const directoryPath = `${EXPORT_DIRECTORY}/${format}`
  const uri = fileSystem.getCacheUri(`${directoryPath}/${fileName}`)

  await fileSystem.deleteDirectory(fileSystem.getCacheUri(directoryPath))
  assertStorageAvailable(fileSystem, requiredByteCount)
  try {
    await closeAfter(await fileSystem.openWriter(uri), writeContent)
    signal?.throwIfAborted()
    return { uri, fileName, mimeType, byteCount: await fileSystem.getFileSize(uri) }
  } catch (error) {
    const failure = signal?.aborted ? error : classifyFileError(error, fileSystem)
    await fileSystem.deleteFile(uri).catch(logCleanupFailure)
    throw failure
  }
}
