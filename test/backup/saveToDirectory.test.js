import { randomBytes } from 'node:crypto'
import { saveToDirectory } from '../../app/backup/saveToDirectory'
import { createFakeFileSystem } from '../support/fakeFileSystem'

const DESTINATION_URI = 'content://picked-directory/backup.zip'

function createContext(destinationUri = DESTINATION_URI) {
  const fileSystem = createFakeFileSystem()
  const bytes = randomBytes(2.5 * 1024 ** 2)
  const file = { uri: fileSystem.getCacheUri('backup.zip'), byteCount: bytes.length }
  fileSystem.files.set(file.uri, bytes)
  return { fileSystem, file, bytes, directoryPicker: { createFileInPickedDirectory: async () => destinationUri } }
}

test('copies a file of several chunks exactly', async () => {
  const context = createContext()

  expect(await saveToDirectory(context)).toBe(true)

  expect(context.bytes.equals(context.fileSystem.files.get(DESTINATION_URI))).toBe(true)
})

test('returns false when no directory is picked', async () => {
  expect(await saveToDirectory(createContext(null))).toBe(false)
})

test('deletes the partial copy after a failed write', async () => {
  const context = createContext()
  context.fileSystem.failNextWrite(1)

  await expect(saveToDirectory(context)).rejects.toThrow('Unable to write')

  expect([...context.fileSystem.files.keys()]).toEqual([context.file.uri])
})

test('deletes the partial copy after a cancellation', async () => {
  const context = createContext()
  const controller = new AbortController()

  const saving = saveToDirectory({ ...context, signal: controller.signal, onProgress: () => controller.abort() })

  await expect(saving).rejects.toMatchObject({ name: 'AbortError' })
  expect([...context.fileSystem.files.keys()]).toEqual([context.file.uri])
})
