import { createStore, del, entries, set } from 'idb-keyval'
import { isFaultEnabled } from '../faults'

const AVAILABLE_BYTE_COUNT = 64 * 1024 ** 3
const MISSING_IMAGE_URI = 'data:image/jpeg,'

/**
 * Implements app/services/fileSystem.js on IndexedDB. The `blob:` URIs that the browser's pickers and the image
 * encoder return can be read, moved and deleted like files in the cache directory.
 */
export async function createBrowserFileSystem() {
  const store = createStore('kikichoko-preview', 'files')
  const blobsByUri = new Map(await entries(store))
  const objectUrlsByBlob = new WeakMap()
  const getDocumentUri = relativePath => `preview://documents/${relativePath}`

  function throwIfStorageFull(uri) {
    if (isFaultEnabled('storageFull')) throw new Error(`Unable to write to ${uri}`)
  }

  function listUris(directoryUri) {
    return [...blobsByUri.keys()].filter(uri => uri.startsWith(`${directoryUri}/`))
  }

  async function readBlob(uri) {
    if (uri.startsWith('blob:')) return (await fetch(uri)).blob()
    if (!blobsByUri.has(uri)) throw new Error(`File does not exist: ${uri}`)
    return blobsByUri.get(uri)
  }

  async function writeBlob(uri, blob) {
    await set(uri, blob, store)
    blobsByUri.set(uri, blob)
  }

  async function deleteFile(uri) {
    if (uri.startsWith('blob:')) return URL.revokeObjectURL(uri)
    await del(uri, store)
    blobsByUri.delete(uri)
  }

  async function openWriter(uri) {
    const parts = []
    return {
      async write(bytes) {
        throwIfStorageFull(uri)
        parts.push(new Blob([bytes]))
      },
      close: () => writeBlob(uri, new Blob(parts)),
    }
  }

  return {
    deleteFile,
    getDocumentUri,
    readBlob,
    getCacheUri: relativePath => `preview://cache/${relativePath}`,
    getAvailableByteCount: () => (isFaultEnabled('storageFull') ? 0 : AVAILABLE_BYTE_COUNT),
    hasFile: async uri => blobsByUri.has(uri),
    getFileSize: async uri => blobsByUri.get(uri)?.size ?? null,

    getImageUri(relativePath) {
      const blob = blobsByUri.get(getDocumentUri(relativePath))
      if (!blob) return MISSING_IMAGE_URI
      if (!objectUrlsByBlob.has(blob)) objectUrlsByBlob.set(blob, URL.createObjectURL(blob))
      return objectUrlsByBlob.get(blob)
    },

    async listFileNames(directoryUri) {
      return listUris(directoryUri).map(uri => uri.slice(directoryUri.length + 1))
    },

    async deleteDirectory(directoryUri) {
      await Promise.all(listUris(directoryUri).map(deleteFile))
    },

    async moveFile(sourceUri, destinationUri) {
      throwIfStorageFull(destinationUri)
      await writeBlob(destinationUri, await readBlob(sourceUri))
      await deleteFile(sourceUri)
    },

    async openReader(uri) {
      const blob = await readBlob(uri)
      return {
        size: blob.size,
        read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close: async () => {},
      }
    },

    openWriter,
    openExistingWriter: openWriter,
  }
}
