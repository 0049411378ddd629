import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { openRepository } from '../../app/database/repository'
import { PHOTO_DIRECTORY } from '../../app/domain/photoPaths'
import { openNodeConnection } from './nodeConnection'
import { createNodeFileSystem } from './nodeFileSystem'

/** Opens or creates a notebook on the disk under `rootDirectory`, and returns `{ connection, fileSystem, repository }`. */
export async function openDiskNotebook(rootDirectory) {
  const fileSystem = createNodeFileSystem(rootDirectory)
  await mkdir(fileSystem.getDocumentUri(PHOTO_DIRECTORY), { recursive: true })
  const connection = openNodeConnection(join(rootDirectory, 'kikichoko.db'))
  return {
    connection,
    fileSystem,
    repository: await openRepository({ openDatabase: async () => connection, fileSystem }),
  }
}
