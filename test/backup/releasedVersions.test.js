import JSZip from 'jszip'
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { importArchive, readNotebook } from '../support/backupFixtures'
import { createFakeRepository } from '../support/fakeRepository'
import { openNodeConnection } from '../support/nodeConnection'

// The files in test/fixtures stand for what users hold. Add a directory for a new version, and never edit one.
// Version 1 holds one notebook in both forms. It uses every field and every code of that version.
const FIXTURE_DIRECTORY = resolve('test/fixtures/version1')
const ARCHIVE = readFileSync(join(FIXTURE_DIRECTORY, 'backup.zip'))
const DRAFT_ID = '00000000-0000-4000-8000-000000000003'

/** Reads the fixture's content with jszip alone, independently of the import. */
async function readExpectedNotebook() {
  const zip = await JSZip.loadAsync(ARCHIVE)
  const { sakes, reviews, reviewAromas, photos } = JSON.parse(await zip.file('backup.json').async('string'))
  const listAromaCodes = review => reviewAromas.filter(row => row.reviewId === review.id).map(row => row.aromaCode)
  const photoBytes = {}
  for (const photo of photos) {
    photoBytes[`${photo.id}.jpg`] = await zip.file(photo.filePath).async('array')
  }
  return {
    sakes,
    reviews: reviews.map(review => ({ ...review, aromaCodes: listAromaCodes(review) })),
    photos,
    photoBytes,
  }
}

test('the version 1 backup imports whole', async () => {
  const repository = await createFakeRepository()

  const { added } = await importArchive(repository, ARCHIVE)

  expect(added).toEqual({ sakeCount: 49, reviewCount: 11, photoCount: 3 })
  expect(await readNotebook(repository)).toMatchObject(await readExpectedNotebook())
})

describe('the version 1 database', () => {
  let workingDirectory
  let repository

  beforeEach(async () => {
    workingDirectory = mkdtempSync(join(tmpdir(), 'kikichoko-test-'))
    const databasePath = join(workingDirectory, 'kikichoko.db')
    copyFileSync(join(FIXTURE_DIRECTORY, 'kikichoko.db'), databasePath)
    repository = await createFakeRepository({ connection: openNodeConnection(databasePath) })
  })

  afterEach(async () => {
    await repository.connection.closeAsync()
    rmSync(workingDirectory, { recursive: true })
  })

  test('opens with every record', async () => {
    const { sakes, reviews, photos } = await readExpectedNotebook()

    expect(await repository.readNotebookSnapshot()).toMatchObject({ sakes, reviews, photos })
  })

  test('keeps the step of its draft', async () => {
    expect(await repository.getReview(DRAFT_ID)).toMatchObject({ status: 'draft', stepIndex: 2 })
  })

  test('keeps its form snapshot', async () => {
    expect(await repository.listFormSnapshots()).toMatchObject([{ values: { brandName: 'Unsaved' } }])
  })

  test('is searchable', async () => {
    expect(await repository.listSakes({ query: 'tsukinofune' })).toMatchObject([{ brandName: '月ノ舟' }])
  })
})
