import { fileSystem } from '../../app/services/fileSystem'
import { disk, resetDisk } from '../support/fakeExpoFileSystem'

jest.mock('expo-file-system', () => require('../support/fakeExpoFileSystem'))

const FILE_URI = 'file:///cache/exports/zip/backup.zip'

async function writeFile(uri, ...chunks) {
  const writer = await fileSystem.openWriter(uri)
  for (const chunk of chunks) {
    await writer.write(Uint8Array.from(chunk))
  }
  await writer.close()
}

beforeEach(resetDisk)

test('resolves paths against the document and cache directories', () => {
  expect(fileSystem.getDocumentUri('photos/a.jpg')).toBe('file:///documents/photos/a.jpg')
  expect(fileSystem.getCacheUri('exports')).toBe('file:///cache/exports')
})

test('writes chunks in order and creates the missing directories', async () => {
  await writeFile(FILE_URI, [1, 2], [3])

  expect(disk.files.get(FILE_URI)).toEqual(Uint8Array.of(1, 2, 3))
})

test('truncates a longer file that it writes again', async () => {
  await writeFile(FILE_URI, [1, 2, 3])

  await writeFile(FILE_URI, [9])

  expect(disk.files.get(FILE_URI)).toEqual(Uint8Array.of(9))
})

test('rejects a write on a full disk', async () => {
  disk.isFull = true

  await expect(writeFile(FILE_URI, [1])).rejects.toThrow('Unable to write')
})

test('writes to an existing content URI, whose directory cannot be created', async () => {
  disk.files.set('content://tree/backup.zip', new Uint8Array())
  const writer = await fileSystem.openExistingWriter('content://tree/backup.zip')

  await writer.write(Uint8Array.of(1))

  expect(disk.files.get('content://tree/backup.zip')).toEqual(Uint8Array.of(1))
})

test('reads at any offset, and fewer bytes at the end of the file', async () => {
  await writeFile(FILE_URI, [1, 2, 3, 4])

  const reader = await fileSystem.openReader(FILE_URI)

  expect(reader.size).toBe(4)
  expect(await reader.read(3, 10)).toEqual(Uint8Array.of(4))
  expect(await reader.read(1, 2)).toEqual(Uint8Array.of(2, 3))
})

test('rejects a reader for a missing file', async () => {
  await expect(fileSystem.openReader(FILE_URI)).rejects.toThrow('does not exist')
})

test('tells a missing file from an empty one', async () => {
  await writeFile(FILE_URI)

  expect(await fileSystem.getFileSize(FILE_URI)).toBe(0)
  expect(await fileSystem.getFileSize('file:///cache/missing')).toBeNull()
})

test('has moved the file into a new directory once moveFile resolves', async () => {
  await writeFile(FILE_URI, [1])

  await fileSystem.moveFile(FILE_URI, 'file:///documents/photos/a.jpg')

  expect([...disk.files.keys()]).toEqual(['file:///documents/photos/a.jpg'])
})

test('replaces the destination of a move', async () => {
  await writeFile(FILE_URI, [1])
  await writeFile('file:///documents/a.jpg', [2])

  await fileSystem.moveFile(FILE_URI, 'file:///documents/a.jpg')

  expect(disk.files.get('file:///documents/a.jpg')).toEqual(Uint8Array.of(1))
})

test('lists files but not directories', async () => {
  await writeFile(FILE_URI)
  await writeFile('file:///cache/exports/reviews.csv')

  expect(await fileSystem.listFileNames('file:///cache/exports')).toEqual(['reviews.csv'])
})

test('lists nothing in a missing directory', async () => {
  expect(await fileSystem.listFileNames('file:///documents/photos')).toEqual([])
})

test('deletes a directory with its content and nothing else', async () => {
  await writeFile(FILE_URI)
  await writeFile('file:///cache/other')

  await fileSystem.deleteDirectory('file:///cache/exports')

  expect([...disk.files.keys()]).toEqual(['file:///cache/other'])
})

test.each(['deleteFile', 'deleteDirectory'])('%s ignores a missing target', async methodName => {
  await expect(fileSystem[methodName]('file:///cache/missing')).resolves.toBeUndefined()
})
