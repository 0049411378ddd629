import * as fc from 'fast-check'
import { deleteAllData } from '../../app/backup/deleteAllData'
import { BackupError } from '../../app/backup/errors'
import { AROMA_CODES } from '../../app/domain/aromaTypes'
import { HUES, PREFECTURES, SAKE_TYPES, STYLE_CODES, TEMPERATURES } from '../../app/domain/vocabulary'
import {
  createExportedNotebook,
  EMPTY_NOTEBOOK,
  exportArchive,
  importArchive,
  readNotebook,
} from '../support/backupFixtures'
import { createFakeRepository } from '../support/fakeRepository'
import { insertDraft, insertReview, insertSake, writePhotoFixture } from '../support/fixtures'

const SEED = 20260314
const END_RECORD_SIGNATURE = [0x50, 0x4b, 0x05, 0x06]

const textArbitrary = fc.option(fc.string({ unit: 'binary', maxLength: 40 }))
const scaleArbitrary = fc.integer({ min: 1, max: 5 })
const photoBytesArbitrary = fc.array(
  fc.oneof(
    fc.uint8Array({ maxLength: 200 }),
    fc.uint8Array({ minLength: 30 }).map(bytes => Uint8Array.of(...END_RECORD_SIGNATURE, ...bytes)),
  ),
  { maxLength: 5 },
)
const reviewArbitrary = fc.record({
  isDraft: fc.boolean(),
  temperature: fc.constantFrom(...TEMPERATURES),
  hue: fc.option(fc.constantFrom(...HUES)),
  sweetness: scaleArbitrary,
  overall: fc.option(scaleArbitrary),
  aromaCodes: fc.subarray(AROMA_CODES, { maxLength: 8 }),
  place: textArbitrary,
  foodPairing: textArbitrary,
  comment: textArbitrary,
  photoBytes: photoBytesArbitrary,
})
const sakeArbitrary = fc.record({
  brandName: textArbitrary.map(text => `酒${text}`),
  type: fc.option(fc.constantFrom(...SAKE_TYPES)),
  styleCodes: fc.subarray(STYLE_CODES),
  prefecture: fc.option(fc.constantFrom(...PREFECTURES)),
  sakeMeterValue: fc.option(fc.integer({ min: -300, max: 300 }).map(tenths => tenths / 10)),
  acidity: fc.option(fc.double({ min: 0.5, max: 4, noNaN: true })),
  labelNotes: textArbitrary,
  photoBytes: photoBytesArbitrary,
  reviews: fc.array(reviewArbitrary, { maxLength: 3 }),
})

async function createRepositoryWith(sakes) {
  const repository = await createFakeRepository()
  const { fileSystem } = repository

  function writePhoto(bytes) {
    const photo = writePhotoFixture(fileSystem)
    fileSystem.files.set(fileSystem.getDocumentUri(photo.filePath), bytes)
    return photo
  }

  for (const { photoBytes, reviews, ...values } of sakes) {
    const sake = await insertSake(repository, { ...values, photos: photoBytes.map(writePhoto) })
    for (const { isDraft, ...review } of reviews) {
      const insert = isDraft ? insertDraft : insertReview
      await insert(repository, sake, { ...review, photos: review.photoBytes.map(writePhoto) })
    }
  }
  return repository
}

/** Imports `archive` into an empty notebook. Any error but a BackupError fails the test. */
async function tryImport(archive) {
  const repository = await createFakeRepository()
  const result = await importArchive(repository, archive).catch(error => {
    if (!(error instanceof BackupError)) throw error
    return error
  })
  return { isRejected: result instanceof BackupError, notebook: await readNotebook(repository) }
}

test('acceptance check 10: export, delete all and import restore equal records and identical photo bytes', async () => {
  const { source, notebook, archive } = await createExportedNotebook()
  await deleteAllData({ repository: source, fileSystem: source.fileSystem })
  expect(await readNotebook(source)).toEqual(EMPTY_NOTEBOOK)

  await importArchive(source, archive)

  expect(await readNotebook(source)).toEqual(notebook)
  expect(await source.countRecords()).toEqual({ sakeCount: 2, reviewCount: 3, photoCount: 3 })
})

test('restores any notebook exactly', async () => {
  const property = fc.asyncProperty(fc.array(sakeArbitrary, { maxLength: 3 }), async sakes => {
    const source = await createRepositoryWith(sakes)

    const result = await tryImport(await exportArchive(source))

    expect(result).toEqual({ isRejected: false, notebook: await readNotebook(source) })
  })
  await fc.assert(property, { seed: SEED, numRuns: 40 })
})

test('rejects an archive that is truncated anywhere, and changes nothing', async () => {
  const { archive } = await createExportedNotebook()

  const property = fc.asyncProperty(fc.nat(archive.length - 1), async length => {
    expect(await tryImport(archive.subarray(0, length))).toEqual({ isRejected: true, notebook: EMPTY_NOTEBOOK })
  })
  await fc.assert(property, { seed: SEED, numRuns: 60 })
})

test.each([
  ['anywhere', archive => archive.length],
  ['in the central directory', () => 360],
])('either rejects or exactly restores an archive with a corrupt byte %s', async (description, getRangeLength) => {
  const { archive, notebook } = await createExportedNotebook()
  const distanceArbitrary = fc.noBias(fc.integer({ min: 1, max: getRangeLength(archive) }))

  const property = fc.asyncProperty(distanceArbitrary, fc.integer({ min: 1, max: 255 }), async (distance, mask) => {
    const corruptArchive = archive.slice()
    corruptArchive[archive.length - distance] ^= mask

    expect([
      { isRejected: true, notebook: EMPTY_NOTEBOOK },
      { isRejected: false, notebook },
    ]).toContainEqual(await tryImport(corruptArchive))
  })
  await fc.assert(property, { seed: SEED, numRuns: 250 })
})
