import { randomUUID } from 'node:crypto'
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { deleteAllData } from '../../app/backup/deleteAllData'
import { AROMA_CODES } from '../../app/domain/aromaTypes'
import {
  createExportedNotebook,
  insertBackupFixture,
  readNotebook,
  writePickedArchive,
} from '../support/backupFixtures'
import { writePickedImage } from '../support/fakeImageServices'
import { createFakeRepository } from '../support/fakeRepository'
import { writePhotoFixture } from '../support/fixtures'
import { openNodeConnection } from '../support/nodeConnection'

function deleteAllDataOf(repository) {
  return deleteAllData({ repository, fileSystem: repository.fileSystem })
}

test('removes photos, cached exports and the temporary copies of the pickers', async () => {
  const { source, archive } = await createExportedNotebook()
  writePickedArchive(source.fileSystem, archive)
  writePickedImage(source.fileSystem)
  writePhotoFixture(source.fileSystem)
  source.fileSystem.files.set(source.fileSystem.getCacheUri('ImageManipulator/encoded.jpg'), Uint8Array.of(1))

  await deleteAllDataOf(source)

  expect([...source.fileSystem.files.keys()]).toEqual([])
})

test('removes the form snapshot of a sake that was never saved', async () => {
  const repository = await createFakeRepository()
  await repository.saveFormSnapshot({ formType: 'sake', recordId: randomUUID(), values: { brandName: 'Unsaved' } })

  await deleteAllDataOf(repository)

  expect(await repository.listFormSnapshots()).toEqual([])
})

test('keeps the aroma list', async () => {
  const { source } = await createExportedNotebook()

  await deleteAllDataOf(source)

  expect(await source.connection.getAllAsync('SELECT code FROM aroma_type')).toHaveLength(AROMA_CODES.length)
})

test('keeps every record and photo when the transaction fails', async () => {
  const { source, notebook } = await createExportedNotebook()
  source.failNextWrite(3)

  await expect(deleteAllDataOf(source)).rejects.toThrow('disk is full')

  expect(await readNotebook(source)).toEqual(notebook)
})

describe('on a database file', () => {
  let databaseDirectory
  beforeEach(() => {
    databaseDirectory = mkdtempSync(join(tmpdir(), 'kikichoko-test-'))
  })
  afterEach(() => rmSync(databaseDirectory, { recursive: true }))

  function readDatabaseFiles() {
    const fileNames = readdirSync(databaseDirectory)
    return fileNames.map(fileName => readFileSync(join(databaseDirectory, fileName), 'utf8')).join()
  }

  test('leaves no deleted text in the database or its write-ahead log', async () => {
    const connection = openNodeConnection(join(databaseDirectory, 'kikichoko.db'))
    const repository = await createFakeRepository({ connection })
    await insertBackupFixture(repository)
    const userText = /月ノ舟|yukishiro|メロンの香り/i
    expect(userText.test(readDatabaseFiles())).toBe(true)

    await deleteAllDataOf(repository)

    expect(userText.test(readDatabaseFiles())).toBe(false)
    await connection.closeAsync()
  })
})
