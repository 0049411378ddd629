import { randomUUID } from 'node:crypto'
import { describeBackupFailure } from '../../app/backup/backupLabels'
import { inspectBackup } from '../../app/backup/importBackup'
import { BACKUP_LIMITS } from '../../app/backup/limits'
import { AROMA_CODES } from '../../app/domain/aromaTypes'
import { createI18n } from '../../app/i18n/createI18n'
import {
  createExportedNotebook,
  editArchive,
  editDocument,
  editDocumentText,
  EMPTY_NOTEBOOK,
  importArchive,
  readNotebook,
} from '../support/backupFixtures'
import { createFakeRepository } from '../support/fakeRepository'

const { t } = createI18n('en-GB')
const CENTRAL_SIGNATURE = 'PK\x01\x02'
const SIZE_OFFSET = 24

/** Imports `archive` into an empty notebook, expects no change, and returns the cause that the user reads. */
async function getRejectionMessage(archive) {
  const repository = await createFakeRepository()
  const error = await importArchive(repository, archive).catch(failure => failure)
  const { title, message } = describeBackupFailure(t, 'import', error)

  expect(title).toBe('File could not be read')
  expect(await readNotebook(repository)).toEqual(EMPTY_NOTEBOOK)
  return message
}

function patchBytes(archive, patchBuffer) {
  const buffer = Buffer.from(archive)
  patchBuffer(buffer)
  return buffer
}

test.each([
  ['an empty file', () => new Uint8Array(), /not a zip file/],
  ['the unzipped backup.json', () => Buffer.from('{"formatVersion":1}'), /not a zip file/],
  ['a truncated zip', archive => archive.subarray(0, -10), /damaged or incomplete/],
  [
    'a changed photo byte',
    archive => patchBytes(archive, bytes => bytes[bytes.indexOf('ffd9504b', 'hex')]--),
    /damaged/,
  ],
  ['a zip without backup.json', archive => editArchive(archive, zip => zip.remove('backup.json')), /does not contain/],
  ['another app’s backup.json', archive => editDocumentText(archive, () => '[]'), /does not contain/],
  ['two backups', archive => editArchive(archive, zip => zip.file('old/backup.json', '{}')), /more than one/],
  ['broken JSON', archive => editDocumentText(archive, text => text.slice(1)), /not valid JSON/],
  ['UTF-16 JSON', archive => editDocumentText(archive, text => Buffer.from(`\ufeff${text}`, 'utf16le')), /UTF-8/],
  ['Latin-1 JSON', archive => editDocumentText(archive, () => Buffer.from('{"a":"é"}', 'latin1')), /UTF-8/],
  ['a newer format', archive => editDocumentText(archive, () => '{"formatVersion":2}'), /Update the app/],
])('rejects %s and names the cause', async (description, createFile, expectedMessage) => {
  const { archive } = await createExportedNotebook()

  expect(await getRejectionMessage(await createFile(archive))).toMatch(expectedMessage)
})

test.each([
  ['not allowed: sakes[1].polishingRatio', ({ sakes }) => (sakes[1].polishingRatio = 120)],
  ['not allowed: sakes[0].brandName', ({ sakes }) => delete sakes[0].brandName],
  ['not allowed: reviews[0].tastedOn', ({ reviews }) => (reviews[0].tastedOn = '2026-02-30')],
  ['not allowed: reviews[0].status', ({ reviews }) => delete reviews[0].sweetness],
  ['not allowed: photos[0].id', ({ photos }) => (photos[0].id = '../kikichoko')],
  ['not allowed: reviewAromas[0].aromaCode', ({ reviewAromas }) => (reviewAromas[0].aromaCode = 'petrol')],
  ['not allowed: photos', document => delete document.photos],
  [
    'not allowed: reviews[0].aromas',
    document =>
      (document.reviewAromas = AROMA_CODES.slice(0, 9).map(aromaCode => ({
        reviewId: document.reviews[0].id,
        aromaCode,
      }))),
  ],
  ['twice in its backup.json: sakes[2]', ({ sakes }) => sakes.push({ ...sakes[0], id: sakes[0].id.toUpperCase() })],
  ['twice in its backup.json: reviewAromas[2]', ({ reviewAromas }) => reviewAromas.push(reviewAromas[0])],
  ['nor your notebook: reviews[0].sakeId', ({ reviews }) => (reviews[0].sakeId = randomUUID())],
  ['nor your notebook: reviewAromas[0].reviewId', ({ reviewAromas }) => (reviewAromas[0].reviewId = randomUUID())],
  ['nor your notebook: photos[0].ownerId', ({ photos }) => (photos[0].ownerId = randomUUID())],
])('rejects a document with the cause "%s"', async (expectedText, mutateDocument) => {
  const { archive } = await createExportedNotebook()

  expect(await getRejectionMessage(await editDocument(archive, mutateDocument))).toContain(expectedText)
})

// Only a size field changes, so reading the entry would report a damaged file instead.
describe('limits', () => {
  test('refuses a backup.json over 64 MiB without reading it', async () => {
    const { archive } = await createExportedNotebook()

    const file = patchBytes(archive, bytes =>
      bytes.writeUInt32LE(BACKUP_LIMITS.jsonByteCount + 1, bytes.indexOf(CENTRAL_SIGNATURE) + SIZE_OFFSET),
    )

    expect(await getRejectionMessage(file)).toBe('Its backup.json is over the limit of 64 MB.')
  })

  test('refuses a photo over 20 MiB without reading it', async () => {
    const { archive } = await createExportedNotebook()

    const file = patchBytes(archive, bytes =>
      bytes.writeUInt32LE(BACKUP_LIMITS.photoByteCount + 1, bytes.lastIndexOf(CENTRAL_SIGNATURE) + SIZE_OFFSET),
    )

    expect(await getRejectionMessage(file)).toBe('One of its photos is over the limit of 20 MB.')
  })

  test('refuses more than 60,000 entries without reading the directory', async () => {
    const { archive } = await createExportedNotebook()

    const file = patchBytes(archive, bytes => bytes.writeUInt16LE(BACKUP_LIMITS.entryCount + 1, bytes.length - 12))

    expect(await getRejectionMessage(file)).toBe('It contains more than the limit of 60,000 files.')
  })

  test('refuses a file over 4 GiB without reading it', async () => {
    const reader = { size: 4 * 1024 ** 3 + 1, read: jest.fn(), close: jest.fn() }

    await expect(inspectBackup({ fileSystem: { openReader: async () => reader } })).rejects.toMatchObject({
      reason: 'archiveByteCount',
    })

    expect(reader.read).not.toHaveBeenCalled()
  })

  test('rejects a deflated entry that is larger than its size field says', async () => {
    const { archive } = await createExportedNotebook()
    const deflatedArchive = await editArchive(archive, () => {}, { compression: 'DEFLATE' })

    const file = patchBytes(deflatedArchive, bytes =>
      bytes.writeUInt32LE(10, bytes.indexOf(CENTRAL_SIGNATURE) + SIZE_OFFSET),
    )

    expect(await getRejectionMessage(file)).toMatch(/damaged/)
  })
})
