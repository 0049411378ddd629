import { isStorageFullError } from '../../app/domain/errors'
import { createFakeRepository } from '../support/fakeRepository'
import { createSakeFixture, insertDraft, insertReview, insertSake } from '../support/fixtures'

let repository

beforeEach(async () => {
  repository = await createFakeRepository()
})

afterEach(() => jest.useRealTimers())

async function listBrandNames(options) {
  const sakes = await repository.listSakes(options)
  return sakes.map(sake => sake.brandName)
}

describe('saving', () => {
  test('stores every field', async () => {
    const values = createSakeFixture({
      brandName: "𠮷田'); DROP TABLE sake; --",
      brandNameReading: 'よしだ',
      type: 'junmai_ginjo',
      styleCodes: ['nama', 'yamahai'],
      brewery: '007',
      prefecture: 'ishikawa',
      polishingRatio: 50,
      sakeMeterValue: 0,
      acidity: 1.45,
      aminoAcidity: 1.1,
      alcoholPct: 15.5,
      riceVariety: '山田錦',
      labelNotes: 'Line one\nLine two',
    })

    await repository.saveSake(values)

    expect(await repository.getSake(values.id)).toMatchObject(values)
  })

  test('rejects a value outside its range', async () => {
    await expect(repository.saveSake(createSakeFixture({ polishingRatio: 120 }))).rejects.toThrow('polishingRatio')
  })

  test('keeps the reviews of an edited sake', async () => {
    const sake = await insertSake(repository)
    await insertReview(repository, sake)

    await repository.saveSake({ ...sake, brandName: 'Renamed' })

    expect(await repository.listReviews(sake.id)).toHaveLength(1)
  })

  test('advances only updatedAt on an edit', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-01T00:00:00Z') })
    const sake = await insertSake(repository)
    jest.setSystemTime(new Date('2027-01-02T00:00:00Z'))

    await repository.saveSake(sake)

    expect(await repository.getSake(sake.id)).toMatchObject({
      createdAt: '2027-01-01T00:00:00.000Z',
      updatedAt: '2027-01-02T00:00:00.000Z',
    })
  })

  test('creates one record from two concurrent saves', async () => {
    const values = createSakeFixture()

    await Promise.all([repository.saveSake(values), repository.saveSake(values)])

    expect(await listBrandNames()).toEqual(['Test Brand'])
  })

  test('does not roll back a concurrent save when another fails', async () => {
    repository.failNextWrite()

    await Promise.allSettled([
      insertSake(repository, { brandName: 'Failed' }),
      insertSake(repository, { brandName: 'Saved' }),
    ])

    expect(await listBrandNames()).toEqual(['Saved'])
  })

  test("recognizes SQLite's own disk-full error", async () => {
    await repository.connection.execAsync('PRAGMA max_page_count = 1')

    const error = await insertSake(repository, { labelNotes: '酒'.repeat(2000) }).catch(failure => failure)

    expect(isStorageFullError(error)).toBe(true)
  })
})

test('deleting a sake deletes its reviews, aromas and snapshots', async () => {
  const sake = await insertSake(repository)
  const review = await insertReview(repository, sake, { aromaCodes: ['melon'] })
  await repository.saveFormSnapshot({ formType: 'review', recordId: review.id, values: {} })

  await repository.deleteSake(sake.id)

  const rows = await repository.connection.getAllAsync(
    'SELECT id FROM review UNION ALL SELECT review_id FROM review_aroma UNION ALL SELECT record_id FROM form_snapshot',
  )
  expect(rows).toEqual([])
})

describe('duplicates', () => {
  test.each([
    [
      'another case and width',
      { brandName: 'Test Brand', brewery: 'Brewery A' },
      { brandName: 'ｔｅｓｔ  brand', brewery: 'brewery a' },
    ],
    ['two blank breweries', { brandName: 'ダッサイ' }, { brandName: 'だっさい' }],
  ])('match with %s', async (description, storedValues, newValues) => {
    const storedSake = await insertSake(repository, storedValues)

    expect(await repository.findDuplicateSake(createSakeFixture(newValues))).toMatchObject({ id: storedSake.id })
  })

  test('do not match with another brewery', async () => {
    await insertSake(repository, { brewery: 'Brewery A' })

    expect(await repository.findDuplicateSake(createSakeFixture({ brewery: 'Brewery B' }))).toBeNull()
  })

  test('exclude the sake being edited', async () => {
    expect(await repository.findDuplicateSake(await insertSake(repository))).toBeNull()
  })
})

describe('list', () => {
  test('excludes drafts from the count and the last review date', async () => {
    const sake = await insertSake(repository)
    await insertReview(repository, sake, { tastedOn: '2026-01-01' })
    await insertDraft(repository, sake, { tastedOn: '2026-06-01' })

    expect(await repository.listSakes()).toMatchObject([
      { reviewCount: 1, draftCount: 1, lastReviewedOn: '2026-01-01' },
    ])
  })

  test('sorts by last review, with unreviewed sakes at the end', async () => {
    await insertReview(repository, await insertSake(repository, { brandName: 'June' }), { tastedOn: '2026-06-01' })
    await insertReview(repository, await insertSake(repository, { brandName: 'March' }), { tastedOn: '2026-03-01' })
    await insertSake(repository, { brandName: 'Never' })

    expect(await listBrandNames({ sortOrder: 'lastReviewed' })).toEqual(['June', 'March', 'Never'])
  })

  test('sorts by name, using the reading where there is one', async () => {
    await insertSake(repository, { brandName: 'Yukishiro' })
    await insertSake(repository, { brandName: '獺祭', brandNameReading: 'Dassai' })
    await insertSake(repository, { brandName: 'aoi' })

    expect(await listBrandNames({ sortOrder: 'name' })).toEqual(['aoi', '獺祭', 'Yukishiro'])
  })

  test('sorts by creation, newest first', async () => {
    jest.useFakeTimers()
    await insertSake(repository, { brandName: 'First' })
    jest.advanceTimersByTime(1)
    await insertSake(repository, { brandName: 'Second' })

    expect(await listBrandNames({ sortOrder: 'created' })).toEqual(['Second', 'First'])
  })

  test('combines the type and prefecture filters', async () => {
    await insertSake(repository, { brandName: 'Both', type: 'junmai', prefecture: 'nara' })
    await insertSake(repository, { brandName: 'Type only', type: 'junmai', prefecture: 'akita' })
    await insertSake(repository, { brandName: 'Prefecture only', type: 'ginjo', prefecture: 'nara' })

    expect(await listBrandNames({ types: ['junmai', 'koshu'], prefectures: ['nara'] })).toEqual(['Both'])
  })

  test('filters an unspecified type apart from "other"', async () => {
    await insertSake(repository, { brandName: 'Unspecified' })
    await insertSake(repository, { brandName: 'Other', type: 'other' })

    expect(await listBrandNames({ types: [null] })).toEqual(['Unspecified'])
  })
})
