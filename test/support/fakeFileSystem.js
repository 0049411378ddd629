const AVAILABLE_BYTE_COUNT = 64 * 1024 ** 3

/**
 * Returns an in-memory implementation of app/services/fileSystem.js. `files` maps each URI to its bytes.
 * `failNextWrite(skippedWriteCount)` makes one later write or move fail as on a full disk.
 */
export function createFakeFileSystem({ containerUri = 'file:///container', files = new Map() } = {}) {
  let writesUntilFailure = Infinity

  function throwIfWriteFails(uri) {
    writesUntilFailure -= 1
    if (writesUntilFailure === 0) throw new Error(`Unable to write to ${uri}`)
  }

  function getBytes(uri) {
    if (!files.has(uri)) throw new Error(`File does not exist: ${uri}`)
    return files.get(uri)
  }

  const getDocumentUri = relativePath => `${containerUri}/documents/${relativePath}`

  async function openWriter(uri) {
    files.set(uri, new Uint8Array())
    return {
      async write(bytes) {
        throwIfWriteFails(uri)
        files.set(uri, new Uint8Array(Buffer.concat([getBytes(uri), bytes])))
      },
      close: async () => {},
    }
  }

  return {
    files,
    failNextWrite(skippedWriteCount = 0) {
      writesUntilFailure = skippedWriteCount + 1
    },

    getDocumentUri,
    getImageUri: getDocumentUri,
    getCacheUri: relativePath => `${containerUri}/cache/${relativePath}`,
    getAvailableByteCount: () => (writesUntilFailure === 0 ? 0 : AVAILABLE_BYTE_COUNT),
    hasFile: async uri => files.has(uri),
    getFileSize: async uri => files.get(uri)?.length ?? null,

    async listFileNames(directoryUri) {
      return [...files.keys()]
        .filter(uri => uri.startsWith(`${directoryUri}/`))
        .map(uri => uri.slice(directoryUri.length + 1))
        .filter(fileName => !fileName.includes('/'))
    },

    async deleteFile(uri) {
      files.delete(uri)
    },

    async deleteDirectory(directoryUri) {
      for (const uri of files.keys()) {
        if (uri.startsWith(`${directoryUri}/`)) files.delete(uri)
      }
    },

    async moveFile(sourceUri, destinationUri) {
      throwIfWriteFails(destinationUri)
      files.set(destinationUri, getBytes(sourceUri))
      files.delete(sourceUri)
    },

    async openReader(uri) {
      const bytes = getBytes(uri)
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => {},
      }
    },

    openWriter,
    openExistingWriter: openWriter,
  }
}
