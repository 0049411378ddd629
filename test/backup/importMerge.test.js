import { inspectBackup } from '../../app/backup/importBackup'
import {
  createExportedNotebook,
  editArchive,
  editDocument,
  EMPTY_NOTEBOOK,
  importArchive,
  listUris,
  readNotebook,
  writePickedArchive,
} from '../support/backupFixtures'
import { createFakeRepository } from '../support/fakeRepository'
import { insertReview, writePhotoFixture } from '../support/fixtures'

const ALL_COUNTS = { sakeCount: 2, reviewCount: 3, photoCount: 3 }
const ZERO_COUNTS = { sakeCount: 0, reviewCount: 0, photoCount: 0 }

test('previews the counts without changing the notebook', async () => {
  const { archive } = await createExportedNotebook()
  const repository = await createFakeRepository()
  const { fileSystem } = repository

  const { summary } = await inspectBackup({ repository, fileSystem, uri: writePickedArchive(fileSystem, archive) })

  expect(summary).toMatchObject({ added: ALL_COUNTS, skipped: ZERO_COUNTS, hasChanges: true })
  expect(await readNotebook(repository)).toEqual(EMPTY_NOTEBOOK)
})

test('changes nothing when the same backup is imported twice', async () => {
  const { archive, notebook } = await createExportedNotebook()
  const repository = await createFakeRepository()
  await importArchive(repository, archive)

  const summary = await importArchive(repository, archive)

  expect(summary).toMatchObject({ added: ZERO_COUNTS, skipped: ALL_COUNTS, hasChanges: false })
  expect(await readNotebook(repository)).toEqual(notebook)
})

test('keeps newer entries and edits, and merges no aromas into an edited review', async () => {
  const { source, archive, sake, review } = await createExportedNotebook()
  await source.saveSake({ ...sake, brandName: 'Renamed' })
  await source.saveReview({ ...review, aromaCodes: ['honey'] })
  await insertReview(source, sake)
  const editedNotebook = await readNotebook(source)

  await importArchive(source, archive)

  expect(await readNotebook(source)).toEqual(editedNotebook)
})

test('adds a review and its photo under a skipped sake', async () => {
  const { source, archive, notebook, review } = await createExportedNotebook()
  await source.deleteReview(review.id)

  const summary = await importArchive(source, archive)

  expect(summary.added).toEqual({ sakeCount: 0, reviewCount: 1, photoCount: 1 })
  expect(await readNotebook(source)).toEqual(notebook)
})

test('accepts a review whose sake is only in the notebook', async () => {
  const { source, archive, notebook, review } = await createExportedNotebook()
  await source.deleteReview(review.id)

  await importArchive(source, await editDocument(archive, document => (document.sakes = [])))

  expect(await readNotebook(source)).toEqual(notebook)
})

test('appends photos after those on the phone and counts the ones beyond five', async () => {
  const { source, archive, sake } = await createExportedNotebook()
  const newerPhotos = Array.from({ length: 4 }, () => writePhotoFixture(source.fileSystem))
  await source.saveSake({ ...sake, photos: newerPhotos })

  const summary = await importArchive(source, archive)

  expect((await source.getSake(sake.id)).photos).toEqual([...newerPhotos, sake.photos[0]])
  expect(summary).toMatchObject({ added: { photoCount: 1 }, excessPhotoCount: 1 })
})

test('restores the file of a stored photo that is missing on the phone', async () => {
  const { source, archive, notebook, sake } = await createExportedNotebook()
  await source.fileSystem.deleteFile(source.fileSystem.getDocumentUri(sake.photos[0].filePath))

  const summary = await importArchive(source, archive)

  expect(summary).toMatchObject({ restoredPhotoCount: 1, skipped: { photoCount: 2 }, hasChanges: true })
  expect(await readNotebook(source)).toEqual(notebook)
})

test('imports and counts a photo record that has no entry', async () => {
  const { archive, sake } = await createExportedNotebook()
  const repository = await createFakeRepository()

  const summary = await importArchive(
    repository,
    await editArchive(archive, zip => zip.remove(sake.photos[0].filePath)),
  )

  expect(summary).toMatchObject({ added: ALL_COUNTS, missingPhotoCount: 1 })
  expect((await repository.getSake(sake.id)).photos).toEqual(sake.photos)
})

test('derives file names from ids, whatever path the document gives', async () => {
  const { source, archive } = await createExportedNotebook()
  const repository = await createFakeRepository()

  await importArchive(repository, await editDocument(archive, ({ photos }) => (photos[0].filePath = '../other.jpg')))

  expect(listUris(repository.fileSystem, 'documents').sort()).toEqual(listUris(source.fileSystem, 'documents').sort())
})

test('makes imported records searchable', async () => {
  const { archive } = await createExportedNotebook()
  const repository = await createFakeRepository()

  await importArchive(repository, archive)

  expect(await repository.listSakes({ query: 'めろん' })).toMatchObject([{ brandName: '月ノ舟' }])
})
