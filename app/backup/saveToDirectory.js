import { logCleanupFailure } from '../domain/errors'
import { closeAfter } from './fileAccess'
import { createProgressTracker } from './progress'

const CHUNK_BYTE_COUNT = 1024 ** 2

/**
 * Copies an exported `file` to a directory that the user picks. Returns false if they pick none. A failure or an abort
 * deletes the partial copy, which would otherwise pass for a backup.
 */
export async function saveToDirectory({ fileSystem, directoryPicker, file, onProgress, signal }) {
  const destinationUri = await directoryPicker.createFileInPickedDirectory(file)
  if (destinationUri === null) return false

  const progress = createProgressTracker({ onProgress, signal })
  const chunkCount = Math.ceil(file.byteCount / CHUNK_BYTE_COUNT)
  const offsets = Array.from({ length: chunkCount }, (value, chunkIndex) => chunkIndex * CHUNK_BYTE_COUNT)
  try {
    await closeAfter(await fileSystem.openReader(file.uri), async reader =>
      closeAfter(await fileSystem.openExistingWriter(destinationUri), writer =>
        progress.forEachItem('copying', offsets, async offset =>
          writer.write(await reader.read(offset, CHUNK_BYTE_COUNT)),
        ),
      ),
    )
    return true
  } catch (error) {
    await fileSystem.deleteFile(destinationUri).catch(logCleanupFailure)
    throw error
  }
}
