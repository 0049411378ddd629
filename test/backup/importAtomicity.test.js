import { isStorageFullError } from '../../app/domain/errors'
import { createExportedNotebook, exportArchive, importArchive, readNotebook } from '../support/backupFixtures'
import { insertReview, insertSake, writePhotoFixture } from '../support/fixtures'

// The import below writes and moves 3 files, and runs 4 statements and a COMMIT.
const FILE_WRITE_COUNT = 6
const DATABASE_WRITE_COUNT = 5
const PROGRESS_STEP_COUNT = 16

const listIndexes = count => [...Array(count).keys()]

/** Returns a notebook to which `archive` adds a sake, a review and two photos, and restores one photo file. */
async function createPartialNotebook() {
  const { source: repository, sake } = await createExportedNotebook()
  const { fileSystem } = repository
  const deletedSake = await insertSake(repository, { photos: [writePhotoFixture(fileSystem)] })
  await insertReview(repository, deletedSake, { aromaCodes: ['pear'], photos: [writePhotoFixture(fileSystem)] })
  const completeNotebook = await readNotebook(repository)
  const archive = await exportArchive(repository)

  await repository.deleteSake(deletedSake.id)
  await fileSystem.deleteFile(fileSystem.getDocumentUri(sake.photos[0].filePath))
  return { repository, archive, completeNotebook, notebook: await readNotebook(repository) }
}

test('the tables in this file cover every step of the import', async () => {
  const { repository, archive, completeNotebook } = await createPartialNotebook()
  repository.fileSystem.failNextWrite(FILE_WRITE_COUNT)
  repository.failNextWrite(DATABASE_WRITE_COUNT)
  const onProgress = jest.fn()

  await importArchive(repository, archive, { onProgress })

  expect(onProgress).toHaveBeenCalledTimes(PROGRESS_STEP_COUNT)
  expect(await readNotebook(repository)).toEqual(completeNotebook)
})

test.each(listIndexes(FILE_WRITE_COUNT))('a full disk at file write %i changes nothing', async writeIndex => {
  const { repository, archive, notebook } = await createPartialNotebook()
  repository.fileSystem.failNextWrite(writeIndex)

  const error = await importArchive(repository, archive).catch(failure => failure)

  expect(isStorageFullError(error)).toBe(true)
  expect(await readNotebook(repository)).toEqual(notebook)
})

test.each(listIndexes(DATABASE_WRITE_COUNT))('a full disk at database write %i changes nothing', async writeIndex => {
  const { repository, archive, notebook } = await createPartialNotebook()
  repository.failNextWrite(writeIndex)

  const error = await importArchive(repository, archive).catch(failure => failure)

  expect(isStorageFullError(error)).toBe(true)
  expect(await readNotebook(repository)).toEqual(notebook)
})

test.each(listIndexes(PROGRESS_STEP_COUNT))('a cancellation at step %i changes nothing', async stepIndex => {
  const { repository, archive, notebook } = await createPartialNotebook()
  const controller = new AbortController()
  const onProgress = jest.fn(() => onProgress.mock.calls.length > stepIndex && controller.abort())

  await expect(importArchive(repository, archive, { onProgress, signal: controller.signal })).rejects.toMatchObject({
    name: 'AbortError',
  })

  expect(await readNotebook(repository)).toEqual(notebook)
})

test('a second attempt after a failure restores everything', async () => {
  const { repository, archive, completeNotebook } = await createPartialNotebook()
  repository.failNextWrite(DATABASE_WRITE_COUNT - 1)
  await expect(importArchive(repository, archive)).rejects.toThrow('disk is full')

  await importArchive(repository, archive)

  expect(await readNotebook(repository)).toEqual(completeNotebook)
})
