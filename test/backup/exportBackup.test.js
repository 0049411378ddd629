import JSZip from 'jszip'
import { exportBackup } from '../../app/backup/exportBackup'
import { BACKUP_LIMITS } from '../../app/backup/limits'
import { computeArchiveByteCount } from '../../app/backup/zip/zipWriter'
import { getTodayDateString } from '../../app/domain/dates'
import { StorageFullError } from '../../app/domain/errors'
import { exportArchive, importArchive, insertBackupFixture, listUris } from '../support/backupFixtures'
import { createFakeRepository } from '../support/fakeRepository'

async function createContext() {
  const repository = await createFakeRepository()
  return { repository, fileSystem: repository.fileSystem, ...(await insertBackupFixture(repository)) }
}

async function readDocument(archive) {
  const zip = await JSZip.loadAsync(archive)
  return JSON.parse(await zip.file('backup.json').async('string'))
}

afterEach(() => jest.restoreAllMocks())

test('names the file with the date and counts its content', async () => {
  const file = await exportBackup(await createContext())

  expect(file).toMatchObject({
    fileName: `kikichoko-backup-${getTodayDateString()}.zip`,
    sakeCount: 2,
    reviewCount: 3,
    photoCount: 3,
    missingPhotoCount: 0,
  })
})

test('writes a draft with the documented fields and none of the columns that serve only the app', async () => {
  const { repository } = await createContext()

  const { reviews } = await readDocument(await exportArchive(repository))

  expect(reviews).toContainEqual({
    id: expect.any(String),
    sakeId: expect.any(String),
    status: 'draft',
    tastedOn: '2026-03-14',
    temperature: 'unknown',
    createdAt: expect.any(String),
    updatedAt: expect.any(String),
  })
})

test('computes the exact size of the archive that it checks against the limit', async () => {
  const archive = await exportArchive((await createContext()).repository)
  const zipObjects = Object.values((await JSZip.loadAsync(archive)).files)

  const entries = await Promise.all(
    zipObjects.map(async zipObject => ({ name: zipObject.name, size: (await zipObject.async('uint8array')).length })),
  )

  expect(computeArchiveByteCount(entries)).toBe(archive.length)
})

test('reports a missing photo and exports the rest', async () => {
  const context = await createContext()
  await context.fileSystem.deleteFile(context.fileSystem.getDocumentUri(context.sake.photos[0].filePath))

  expect(await exportBackup(context)).toMatchObject({ photoCount: 2, missingPhotoCount: 1 })
})

test('keeps the records of its snapshot when a sake is deleted during the export', async () => {
  const { repository, sake } = await createContext()
  const onProgress = ({ stage }) => stage === 'writingPhotos' && repository.deleteSake(sake.id)

  const archive = await exportArchive(repository, { onProgress })

  const summary = await importArchive(await createFakeRepository(), archive)
  expect(summary.added).toEqual({ sakeCount: 2, reviewCount: 3, photoCount: 3 })
})

test('reports progress for each photo', async () => {
  const onProgress = jest.fn()

  await exportBackup({ ...(await createContext()), onProgress })

  expect(onProgress.mock.calls.flat().slice(-3)).toEqual(
    [0, 1, 2].map(completedCount => ({ stage: 'writingPhotos', completedCount, totalCount: 3 })),
  )
})

test.each([0, 1, 2, 3, 4])('leaves no partial file when the disk fills up at write %i', async writeIndex => {
  const context = await createContext()
  context.fileSystem.failNextWrite(writeIndex)

  await expect(exportBackup(context)).rejects.toThrow(StorageFullError)

  expect(listUris(context.fileSystem, 'cache')).toEqual([])
})

test('leaves no partial file when it is cancelled', async () => {
  const context = await createContext()
  const controller = new AbortController()
  const onProgress = ({ stage }) => stage === 'writingPhotos' && controller.abort()

  await expect(exportBackup({ ...context, onProgress, signal: controller.signal })).rejects.toMatchObject({
    name: 'AbortError',
  })

  expect(listUris(context.fileSystem, 'cache')).toEqual([])
})

test('does not start writing when the archive would not fit on the disk', async () => {
  const context = await createContext()
  jest.spyOn(context.fileSystem, 'getAvailableByteCount').mockReturnValue(100)
  const openWriter = jest.spyOn(context.fileSystem, 'openWriter')

  await expect(exportBackup(context)).rejects.toThrow(StorageFullError)

  expect(openWriter).not.toHaveBeenCalled()
})

test('replaces the cached backup of an earlier day', async () => {
  const context = await createContext()
  context.fileSystem.files.set(context.fileSystem.getCacheUri('exports/zip/earlier.zip'), Uint8Array.of(1))

  const { uri } = await exportBackup(context)

  expect(listUris(context.fileSystem, 'cache')).toEqual([uri])
})

test.each(Object.keys(BACKUP_LIMITS))('refuses before writing when the notebook is over %s', async limitName => {
  const context = await createContext()
  jest.replaceProperty(BACKUP_LIMITS, limitName, 3)
  const openWriter = jest.spyOn(context.fileSystem, 'openWriter')

  await expect(exportBackup(context)).rejects.toMatchObject({ reason: limitName })

  expect(openWriter).not.toHaveBeenCalled()
})

test('exports the notes without photos when the photos are over a limit', async () => {
  const { repository } = await createContext()
  jest.replaceProperty(BACKUP_LIMITS, 'entryCount', 3)

  const archive = await exportArchive(repository, { includePhotos: false })

  const summary = await importArchive(await createFakeRepository(), archive)
  expect(summary.added).toEqual({ sakeCount: 2, reviewCount: 3, photoCount: 0 })
})
