import { randomUUID } from 'node:crypto'
import { storePickedImage } from '../../app/storage/storePickedImage'
import { StorageFullError } from '../../app/domain/errors'
import { createFakeFileSystem } from '../support/fakeFileSystem'
import { createFakeImageEncoder, writePickedImage } from '../support/fakeImageServices'

let fileSystem
let services

beforeEach(() => {
  fileSystem = createFakeFileSystem()
  services = { createId: randomUUID, fileSystem, imageEncoder: createFakeImageEncoder(fileSystem) }
})

const readText = photo => Buffer.from(fileSystem.files.get(fileSystem.getDocumentUri(photo.filePath))).toString()

test('leaves only the re-encoded file, under a relative path', async () => {
  const photo = await storePickedImage(writePickedImage(fileSystem), services)

  expect([...fileSystem.files.keys()]).toEqual([fileSystem.getDocumentUri(`photos/${photo.id}.jpg`)])
  expect(photo.filePath).toBe(`photos/${photo.id}.jpg`)
})

test('keeps two picked files with the same name distinct', async () => {
  const firstPhoto = await storePickedImage(
    writePickedImage(fileSystem, { fileName: 'a.jpg', content: 'front' }),
    services,
  )
  const secondPhoto = await storePickedImage(
    writePickedImage(fileSystem, { fileName: 'a.jpg', content: 'back' }),
    services,
  )

  expect([readText(firstPhoto), readText(secondPhoto)]).toEqual([
    expect.stringContaining('front'),
    expect.stringContaining('back'),
  ])
})

test('leaves no file when the image is unreadable', async () => {
  await expect(storePickedImage(writePickedImage(fileSystem, { content: '' }), services)).rejects.toThrow(
    'Could not load',
  )

  expect(fileSystem.files.size).toBe(0)
})

test('reports a full disk and leaves no file when the move fails', async () => {
  fileSystem.failNextWrite()

  await expect(storePickedImage(writePickedImage(fileSystem), services)).rejects.toThrow(StorageFullError)

  expect(fileSystem.files.size).toBe(0)
})

test('rejects a truncated JPEG that the encoder reports as a success', async () => {
  const truncatedUri = writePickedImage(fileSystem, { content: 'no end marker' })
  services.imageEncoder.encodeJpeg.mockResolvedValue({ uri: truncatedUri, width: 1200, height: 1600 })

  await expect(storePickedImage(writePickedImage(fileSystem), services)).rejects.toThrow('no end marker')

  expect(fileSystem.files.size).toBe(0)
})
