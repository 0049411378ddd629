import { Directory, File, FileMode, Paths } from 'expo-file-system'

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true })
}

/** The app's file operations. Every location is a URI from getDocumentUri, getCacheUri or a picker. */
export const fileSystem = {
  getDocumentUri: relativePath => Paths.join(Paths.document, relativePath),

  getCacheUri: relativePath => Paths.join(Paths.cache, relativePath),

  /** Returns the URI from which an image view loads the file at `relativePath` in the document directory. */
  getImageUri: relativePath => fileSystem.getDocumentUri(relativePath),

  getAvailableByteCount: () => Paths.availableDiskSpace,

  async hasFile(uri) {
    return new File(uri).exists
  },

  /** Returns null if the file does not exist. */
  async getFileSize(uri) {
    const file = new File(uri)
    return file.exists ? file.size : null
  },

  /** Returns an empty array if the directory does not exist. */
  async listFileNames(directoryUri) {
    const directory = new Directory(directoryUri)
    if (!directory.exists) return []
    return directory
      .list()
      .filter(entry => entry instanceof File)
      .map(file => file.name)
  },

  /** Does nothing if the file does not exist. */
  async deleteFile(uri) {
    const file = new File(uri)
    if (file.exists) file.delete()
  },

  /** Deletes the directory with its content. Does nothing if it does not exist. */
  async deleteDirectory(directoryUri) {
    const directory = new Directory(directoryUri)
    if (directory.exists) directory.delete()
  },

  /** Creates the destination's directory and replaces an existing file. */
  async moveFile(sourceUri, destinationUri) {
    const destination = new File(destinationUri)
    createParentDirectory(destination)
    await new File(sourceUri).move(destination, { overwrite: true })
  },

  /** Opens a file for random access. `read` returns fewer than `length` bytes only at the end of the file. */
  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly)
    return {
      size: handle.size,
      read(offset, length) {
        handle.offset = offset
        return handle.readBytes(length)
      },
      close: async () => handle.close(),
    }
  },

  /** Creates or truncates a file, and its directory. */
  async openWriter(uri) {
    const file = new File(uri)
    createParentDirectory(file)
    file.create({ overwrite: true })
    return fileSystem.openExistingWriter(uri)
  },

  /** Opens an empty file, such as one in a picked directory. Of the write calls, only writeBytes reports a full disk. */
  async openExistingWriter(uri) {
    const handle = new File(uri).open(FileMode.WriteOnly)
    return {
      write: bytes => handle.writeBytes(bytes),
      close: async () => handle.close(),
    }
  },
}
