import { existsSync, statfsSync } from 'node:fs'
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises'
import { dirname, join } from 'node:path'

function createParentDirectory(path) {
  return mkdir(dirname(path), { recursive: true })
}

/** Implements app/services/fileSystem.js on the disk, under the existing `rootDirectory`. Its URIs are plain paths. */
export function createNodeFileSystem(rootDirectory) {
  const getDocumentUri = relativePath => join(rootDirectory, 'documents', relativePath)

  async function openWriter(path) {
    await createParentDirectory(path)
    const handle = await open(path, 'w')
    return { write: bytes => handle.writeFile(bytes), close: () => handle.close() }
  }

  return {
    getDocumentUri,
    getImageUri: getDocumentUri,
    getCacheUri: relativePath => join(rootDirectory, 'cache', relativePath),
    hasFile: async path => existsSync(path),
    getFileSize: async path => (existsSync(path) ? (await stat(path)).size : null),
    deleteFile: path => rm(path, { force: true }),
    deleteDirectory: path => rm(path, { force: true, recursive: true }),

    getAvailableByteCount() {
      const { bavail: blockCount, bsize: blockSize } = statfsSync(rootDirectory)
      return blockCount * blockSize
    },

    async listFileNames(directoryPath) {
      if (!existsSync(directoryPath)) return []
      const entries = await readdir(directoryPath, { withFileTypes: true })
      return entries.filter(entry => entry.isFile()).map(entry => entry.name)
    },

    async moveFile(sourcePath, destinationPath) {
      await createParentDirectory(destinationPath)
      await rename(sourcePath, destinationPath)
    },

    async openReader(path) {
      const handle = await open(path, 'r')
      return {
        size: (await handle.stat()).size,
        async read(offset, length) {
          const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset)
          return buffer.subarray(0, bytesRead)
        },
        close: () => handle.close(),
      }
    },

    openWriter,
    openExistingWriter: openWriter,
  }
}
