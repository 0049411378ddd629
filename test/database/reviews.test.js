import { AROMA_CODES } from '../../app/domain/aromaTypes'
import { createFakeRepository } from '../support/fakeRepository'
import { insertDraft, insertReview, insertSake } from '../support/fixtures'

const DAY_MS = 24 * 60 * 60 * 1000

let repository
let sake

beforeEach(async () => {
  jest.useFakeTimers()
  repository = await createFakeRepository()
  sake = await insertSake(repository)
})

afterEach(() => jest.useRealTimers())

describe('saving', () => {
  test('stores every field', async () => {
    const values = {
      tastedOn: '2026-12-20',
      temperature: 'warm',
      place: 'Izakaya',
      foodPairing: 'Oden',
      condition: 'Tired',
      clarity: 'slightly_hazy',
      hue: 'amber',
      aromaIntensity: 1,
      aromaCodes: ['melon', 'rice'],
      sweetness: 2,
      acidityFelt: 3,
      umami: 4,
      aftertaste: 5,
      overall: 4,
      comment: '丸い味 🍶',
    }

    expect(await insertReview(repository, sake, values)).toMatchObject({ ...values, status: 'saved' })
  })

  test('replaces the aromas on an edit', async () => {
    const review = await insertReview(repository, sake, { aromaCodes: ['melon', 'rice'] })

    await repository.saveReview({ ...review, aromaCodes: ['pear'] })

    expect(await repository.getReview(review.id)).toMatchObject({ aromaCodes: ['pear'] })
  })

  test('rejects nine aromas', async () => {
    await expect(insertReview(repository, sake, { aromaCodes: AROMA_CODES.slice(0, 9) })).rejects.toThrow('too_big')
  })

  test('rejects a review without a selection or a comment', async () => {
    await expect(insertReview(repository, sake, { sweetness: null })).rejects.toThrow('a selection or a comment')
  })

  test('rejects a review of a deleted sake', async () => {
    await repository.deleteSake(sake.id)

    await expect(insertReview(repository, sake)).rejects.toThrow('FOREIGN KEY')
  })

  test.each([0, 1, 2, 3, 4, 5])('changes nothing when write %i of an edit fails', async skippedWriteCount => {
    const review = await insertReview(repository, sake, { aromaCodes: ['melon'] })
    repository.failNextWrite(skippedWriteCount)

    await expect(repository.saveReview({ ...review, sweetness: 5, aromaCodes: ['pear'] })).rejects.toThrow('full')

    expect(await repository.getReview(review.id)).toEqual(review)
  })
})

describe('a late autosave', () => {
  test.each(['createDraft', 'updateDraft'])('through %s does not overwrite a saved review', async methodName => {
    const review = await insertReview(repository, sake)

    await repository[methodName]({ ...review, sweetness: 5 })

    expect(await repository.getReview(review.id)).toEqual(review)
  })

  test('does not delete a saved review', async () => {
    const review = await insertReview(repository, sake)

    await repository.deleteDrafts([review.id])

    expect(await repository.getReview(review.id)).toEqual(review)
  })

  test('does not recreate a deleted draft', async () => {
    const draft = await insertDraft(repository, sake)
    await repository.deleteReview(draft.id)

    await repository.updateDraft(draft)

    expect(await repository.getReview(draft.id)).toBeNull()
  })
})

describe('order', () => {
  test('is by date, then by creation, newest first', async () => {
    await insertReview(repository, sake, { tastedOn: '2026-06-01', place: 'First in June' })
    jest.advanceTimersByTime(1)
    await insertReview(repository, sake, { tastedOn: '2026-06-01', place: 'Second in June' })
    await insertReview(repository, sake, { tastedOn: '2026-03-01', place: 'March' })

    const reviews = await repository.listReviews(sake.id)

    expect(reviews.map(review => review.place)).toEqual(['Second in June', 'First in June', 'March'])
  })

  test('makes the nearest earlier saved review the previous one', async () => {
    await insertReview(repository, sake, { tastedOn: '2026-01-01' })
    const expectedReview = await insertReview(repository, sake, { tastedOn: '2026-02-01' })
    await insertDraft(repository, sake, { tastedOn: '2026-03-01' })
    await insertReview(repository, sake, { tastedOn: '2026-05-01' })

    const review = await insertReview(repository, sake, { tastedOn: '2026-04-01' })

    expect(review.previousReviewId).toBe(expectedReview.id)
  })
})

describe('stale drafts', () => {
  test.each([
    [29, 0],
    [31, 1],
  ])('after %i days number %i', async (dayCount, expectedCount) => {
    await insertDraft(repository, sake)
    await insertReview(repository, sake)

    jest.advanceTimersByTime(dayCount * DAY_MS)

    expect(await repository.listStaleDrafts()).toHaveLength(expectedCount)
  })

  test('are aged from their last change', async () => {
    const draft = await insertDraft(repository, sake)
    jest.advanceTimersByTime(20 * DAY_MS)
    await repository.updateDraft(draft)

    jest.advanceTimersByTime(20 * DAY_MS)

    expect(await repository.listStaleDrafts()).toEqual([])
  })

  test.each([
    [29, 0],
    [31, 1],
  ])('%i days after "Keep" number %i', async (dayCount, expectedCount) => {
    const draft = await insertDraft(repository, sake)
    jest.advanceTimersByTime(31 * DAY_MS)
    await repository.postponeStaleDraftPrompt([draft.id])

    jest.advanceTimersByTime(dayCount * DAY_MS)

    expect(await repository.listStaleDrafts()).toHaveLength(expectedCount)
  })
})
