import { listPhotoFilePaths } from '../../app/storage/listPhotoFilePaths'
import { createFakeFileSystem } from '../support/fakeFileSystem'
import { createFakeRepository } from '../support/fakeRepository'
import { createSakeFixture, insertDraft, insertReview, insertSake, writePhotoFixture } from '../support/fixtures'

let repository
let fileSystem

beforeEach(async () => {
  repository = await createFakeRepository()
  fileSystem = repository.fileSystem
})

afterEach(() => jest.restoreAllMocks())

const writePhoto = () => writePhotoFixture(fileSystem)
const getFilePaths = photos => photos.map(photo => photo.filePath).sort()

function saveSnapshot(recordId, photos) {
  return repository.saveFormSnapshot({ formType: 'sake', recordId, values: { photos } })
}

test('stores the order of photos and makes the first the cover', async () => {
  const [firstPhoto, secondPhoto] = [writePhoto(), writePhoto()]
  const sake = await insertSake(repository, { photos: [firstPhoto, secondPhoto] })

  await repository.saveSake({ ...sake, photos: [secondPhoto, firstPhoto] })

  expect(await repository.listSakes()).toMatchObject([{ coverFilePath: secondPhoto.filePath }])
})

test('rejects a sixth photo', async () => {
  await expect(insertSake(repository, { photos: Array.from({ length: 6 }, writePhoto) })).rejects.toThrow('too_big')
})

test('finds a photo after the absolute path of the document directory changes', async () => {
  const sake = await insertSake(repository, { photos: [writePhoto()] })
  const files = new Map([...fileSystem.files].map(([uri, bytes]) => [uri.replace('/container/', '/updated/'), bytes]))
  const movedFileSystem = createFakeFileSystem({ containerUri: 'file:///updated', files })

  const relaunchedRepository = await createFakeRepository({
    connection: repository.connection,
    fileSystem: movedFileSystem,
  })
  await relaunchedRepository.ensureOrphanedPhotosDeleted()

  const { photos } = await relaunchedRepository.getSake(sake.id)
  expect(await movedFileSystem.hasFile(movedFileSystem.getImageUri(photos[0].filePath))).toBe(true)
})

describe('an edit', () => {
  test('deletes the file of a removed photo when it is saved', async () => {
    const [keptPhoto, removedPhoto] = [writePhoto(), writePhoto()]
    const sake = await insertSake(repository, { photos: [keptPhoto, removedPhoto] })

    await repository.saveSake({ ...sake, photos: [keptPhoto] })

    expect(await listPhotoFilePaths(fileSystem)).toEqual([keptPhoto.filePath])
  })

  test('keeps removed photos and deletes added ones when it is discarded', async () => {
    const storedPhotos = [writePhoto(), writePhoto()]
    const sake = await insertSake(repository, { photos: storedPhotos })
    await saveSnapshot(sake.id, [storedPhotos[0], writePhoto()])

    await repository.deleteFormSnapshot(sake.id)

    expect(await listPhotoFilePaths(fileSystem)).toEqual(getFilePaths(storedPhotos))
  })

  test('keeps an added photo across autosaves and the save', async () => {
    const sake = createSakeFixture({ photos: [writePhoto()] })
    await saveSnapshot(sake.id, sake.photos)
    await saveSnapshot(sake.id, sake.photos)

    await repository.saveSake(sake)

    expect(await listPhotoFilePaths(fileSystem)).toEqual(getFilePaths(sake.photos))
  })

  test.each([0, 1, 2, 3, 4])(
    'leaves rows and files matching after write %i fails and the app relaunches',
    async skippedWriteCount => {
      const sake = await insertSake(repository, { photos: [writePhoto()] })
      repository.failNextWrite(skippedWriteCount)
      await expect(repository.saveSake({ ...sake, photos: [writePhoto()] })).rejects.toThrow('full')

      const relaunchedRepository = await createFakeRepository(repository)
      await relaunchedRepository.ensureOrphanedPhotosDeleted()

      expect(await relaunchedRepository.getSake(sake.id)).toEqual(sake)
      expect(await listPhotoFilePaths(fileSystem)).toEqual(getFilePaths(sake.photos))
    },
  )
})

describe('deletion', () => {
  test('of a review removes only its own files', async () => {
    const sake = await insertSake(repository, { photos: [writePhoto()] })
    const review = await insertReview(repository, sake, { photos: [writePhoto()] })

    await repository.deleteReview(review.id)

    expect(await listPhotoFilePaths(fileSystem)).toEqual(getFilePaths(sake.photos))
  })

  test('of a draft removes its files', async () => {
    const draft = await insertDraft(repository, await insertSake(repository), { photos: [writePhoto()] })

    await repository.deleteDrafts([draft.id])

    expect(await listPhotoFilePaths(fileSystem)).toEqual([])
  })

  test('of a sake removes the files of its unsaved edit', async () => {
    const sake = await insertSake(repository)
    await saveSnapshot(sake.id, [writePhoto()])

    await repository.deleteSake(sake.id)

    expect(await listPhotoFilePaths(fileSystem)).toEqual([])
  })

  test('keeps the files when the transaction fails', async () => {
    const sake = await insertSake(repository, { photos: [writePhoto()] })
    repository.failNextWrite(1)

    await expect(repository.deleteSake(sake.id)).rejects.toThrow('full')

    expect(await listPhotoFilePaths(fileSystem)).toEqual(getFilePaths(sake.photos))
  })

  test('stands when a file cannot be deleted', async () => {
    const sake = await insertSake(repository, { photos: [writePhoto()] })
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    jest.spyOn(fileSystem, 'deleteFile').mockRejectedValue(new Error('Permission denied'))

    await repository.deleteSake(sake.id)

    expect(await repository.getSake(sake.id)).toBeNull()
  })
})

describe('orphan cleanup', () => {
  test('deletes only files that no record, draft or snapshot refers to', async () => {
    const photos = [writePhoto(), writePhoto(), writePhoto()]
    await insertDraft(repository, await insertSake(repository, { photos: [photos[0]] }), { photos: [photos[1]] })
    await saveSnapshot(createSakeFixture().id, [photos[2]])
    writePhoto()

    await repository.ensureOrphanedPhotosDeleted()

    expect(await listPhotoFilePaths(fileSystem)).toEqual(getFilePaths(photos))
  })

  test('deletes nothing when its query fails', async () => {
    const sake = await insertSake(repository, { photos: [writePhoto()] })
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    jest.spyOn(repository.connection, 'getAllAsync').mockRejectedValue(new Error('disk I/O error'))

    await repository.ensureOrphanedPhotosDeleted()

    expect(await listPhotoFilePaths(fileSystem)).toEqual(getFilePaths(sake.photos))
  })

  test('spares a file written after it ran', async () => {
    await repository.ensureOrphanedPhotosDeleted()
    const uncommittedPhoto = writePhoto()

    await repository.ensureOrphanedPhotosDeleted()

    expect(await listPhotoFilePaths(fileSystem)).toEqual([uncommittedPhoto.filePath])
  })
})
