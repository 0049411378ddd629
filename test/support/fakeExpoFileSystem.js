import { posix } from 'node:path'

// A stand-in for expo-file-system, written from its native source. It is asynchronous and throws where that is.

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' }

export const Paths = {
  document: 'file:///documents',
  cache: 'file:///cache',
  availableDiskSpace: 1024,
  join: (...parts) => parts.join('/'),
}

/** `files` maps each URI to its bytes. */
export const disk = { files: new Map(), directories: new Set(), isFull: false }

export function resetDisk() {
  Object.assign(disk, { files: new Map(), directories: new Set([Paths.document, Paths.cache]), isFull: false })
}

function assertCondition(condition, message) {
  if (!condition) throw new Error(message)
}

function waitForNativeThread() {
  return new Promise(resolve => setTimeout(resolve))
}

function openHandle(uri, mode) {
  let isOpen = true
  return {
    offset: 0,
    size: disk.files.get(uri).length,
    async readBytes(length) {
      await waitForNativeThread()
      assertCondition(isOpen && mode === FileMode.ReadOnly, 'Unable to read from the file handle')
      const bytes = disk.files.get(uri).slice(this.offset, this.offset + length)
      this.offset += bytes.length
      return bytes
    },
    async writeBytes(bytes) {
      await waitForNativeThread()
      assertCondition(isOpen && mode === FileMode.WriteOnly && !disk.isFull, 'Unable to write to the file handle')
      // The write-only mode does not truncate.
      const content = disk.files.get(uri)
      const endOffset = this.offset + bytes.length
      disk.files.set(uri, Uint8Array.of(...content.slice(0, this.offset), ...bytes, ...content.slice(endOffset)))
      this.offset = endOffset
    },
    close() {
      isOpen = false
    },
  }
}

export class File {
  constructor(uri) {
    this.uri = uri
    this.name = posix.basename(uri)
    this.parentDirectory = new Directory(posix.dirname(uri))
  }

  get exists() {
    return disk.files.has(this.uri)
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? 0
  }

  create({ overwrite } = {}) {
    assertCondition(this.parentDirectory.exists && (overwrite || !this.exists), `Unable to create ${this.uri}`)
    disk.files.set(this.uri, new Uint8Array())
  }

  delete() {
    assertCondition(disk.files.delete(this.uri), `uri '${this.uri}' does not exist`)
  }

  async copy(destination, { overwrite } = {}) {
    await waitForNativeThread()
    assertCondition(this.exists, `uri '${this.uri}' does not exist`)
    destination.create({ overwrite })
    assertCondition(!disk.isFull, `Unable to write to ${destination.uri}`)
    disk.files.set(destination.uri, disk.files.get(this.uri))
  }

  async move(destination, options) {
    await this.copy(destination, options)
    this.delete()
  }

  open(mode) {
    assertCondition(this.exists, `uri '${this.uri}' does not exist`)
    return openHandle(this.uri, mode)
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn()

  constructor(uri) {
    this.uri = uri
  }

  get exists() {
    return disk.directories.has(this.uri)
  }

  create({ intermediates, idempotent } = {}) {
    assertCondition(!this.uri.startsWith('content:'), 'Directory.create does not work with content:// uris')
    assertCondition(idempotent || !this.exists, 'directory already exists')
    const parentDirectory = new Directory(posix.dirname(this.uri))
    if (!this.exists && !parentDirectory.exists) {
      assertCondition(intermediates, 'directory could not be created')
      parentDirectory.create({ intermediates })
    }
    disk.directories.add(this.uri)
  }

  createFile(name) {
    assertCondition(!disk.isFull, 'file could not be created')
    const file = new File(`${this.uri}/${name}`)
    disk.files.set(file.uri, new Uint8Array())
    return file
  }

  list() {
    assertCondition(this.exists, `uri '${this.uri}' does not exist`)
    const isChild = uri => posix.dirname(uri) === this.uri
    return [
      ...[...disk.directories].filter(isChild).map(uri => new Directory(uri)),
      ...[...disk.files.keys()].filter(isChild).map(uri => new File(uri)),
    ]
  }

  delete() {
    this.list().forEach(entry => entry.delete())
    disk.directories.delete(this.uri)
  }
}
