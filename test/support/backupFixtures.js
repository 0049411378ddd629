import JSZip from 'jszip'
import { exportBackup } from '../../app/backup/exportBackup'
import { importBackup, inspectBackup } from '../../app/backup/importBackup'
import { createFakeRepository } from './fakeRepository'
import { insertDraft, insertReview, insertSake, writePhotoFixture } from './fixtures'

export const EMPTY_NOTEBOOK = { sakes: [], reviews: [], photos: [], photoBytes: {} }

/** Adds 2 sakes, 2 saved reviews, a draft and 3 photos, and returns the first `sake` and its first `review`. */
export async function insertBackupFixture(repository) {
  const writePhoto = () => writePhotoFixture(repository.fileSystem)
  const sake = await insertSake(repository, {
    brandName: '月ノ舟',
    type: 'junmai_ginjo',
    styleCodes: ['nama'],
    sakeMeterValue: -2.5,
    photos: [writePhoto(), writePhoto()],
  })
  const review = await insertReview(repository, sake, {
    aromaCodes: ['melon', 'rice'],
    comment: 'メロンの香り\n"Dry"',
    photos: [writePhoto()],
  })
  await insertReview(repository, sake, { tastedOn: '2026-04-01', sweetness: 4 })
  await insertDraft(repository, await insertSake(repository, { brandName: 'Yukishiro' }), { sweetness: null })
  return { sake, review }
}

/** Returns all records, and the bytes of every file in the photo directory by name. */
export async function readNotebook(repository) {
  const { fileSystem } = repository
  const fileNames = await fileSystem.listFileNames(fileSystem.getDocumentUri('photos'))
  const photoBytes = Object.fromEntries(
    fileNames.map(name => [name, [...fileSystem.files.get(fileSystem.getDocumentUri(`photos/${name}`))]]),
  )
  return { ...(await repository.readNotebookSnapshot()), photoBytes }
}

export async function exportArchive(repository, options) {
  const { uri } = await exportBackup({ repository, fileSystem: repository.fileSystem, ...options })
  return repository.fileSystem.files.get(uri)
}

/** Returns the `source` repository that insertBackupFixture filled, its `notebook`, and its exported `archive`. */
export async function createExportedNotebook() {
  const source = await createFakeRepository()
  const records = await insertBackupFixture(source)
  return { ...records, source, notebook: await readNotebook(source), archive: await exportArchive(source) }
}

/** Writes `archive` to the cache, as the document picker does, and returns its URI. */
export function writePickedArchive(fileSystem, archive) {
  const uri = fileSystem.getCacheUri('import/picked-file')
  fileSystem.files.set(uri, new Uint8Array(archive))
  return uri
}

/** Inspects and imports `archive`, and returns the summary. `options` are `onProgress` and `signal`. */
export async function importArchive(repository, archive, options) {
  const context = { repository, fileSystem: repository.fileSystem, ...options }
  const backup = await inspectBackup({ ...context, uri: writePickedArchive(repository.fileSystem, archive) })
  return importBackup({ ...context, backup })
}

/** Returns `archive` after `editZip(zip)` has changed its JSZip instance. */
export async function editArchive(archive, editZip, generateOptions) {
  const zip = await JSZip.loadAsync(archive)
  await editZip(zip)
  return zip.generateAsync({ type: 'uint8array', ...generateOptions })
}

/** Returns `archive` with `transformText(text)` as its backup.json. */
export function editDocumentText(archive, transformText) {
  return editArchive(archive, async zip =>
    zip.file('backup.json', transformText(await zip.file('backup.json').async('string'))),
  )
}

/** Returns `archive` after `mutateDocument(document)` has changed its parsed backup.json. */
export function editDocument(archive, mutateDocument) {
  return editDocumentText(archive, text => {
    const document = JSON.parse(text)
    mutateDocument(document)
    return JSON.stringify(document)
  })
}

/** Returns the URIs of all files of a fake file system in `directoryName`: 'cache' or 'documents'. */
export function listUris(fileSystem, directoryName) {
  return [...fileSystem.files.keys()].filter(uri => uri.includes(`/${directoryName}/`))
}

/** Makes every call of `fileSystem[methodName]` wait until the returned function is called. */
export function pauseFileOperation(fileSystem, methodName) {
  const operation = fileSystem[methodName]
  const { promise, resolve } = Promise.withResolvers()
  fileSystem[methodName] = (...args) => promise.then(() => operation(...args))
  return resolve
}
