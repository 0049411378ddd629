import { reviewSchema, sakeSchema } from '../../app/domain/schemas'
import { createFakeRepository } from './fakeRepository'
import { createReviewFixture, createSakeFixture } from './fixtures'

// A notebook is a list of sakes, each the fields of a sake plus its `reviews`. A review's unlisted criteria are unset.

const TIMESTAMPS = { createdAt: '2026-03-14T12:00:00.000Z', updatedAt: '2026-03-14T12:00:00.000Z' }

/** Returns `notebook` as the records that insertImportedRecords takes. */
export function buildNotebookRecords(notebook) {
  const sakes = notebook.map(sake => sakeSchema.parse({ ...createSakeFixture(sake), ...TIMESTAMPS }))
  const reviews = notebook.flatMap((sake, index) =>
    sake.reviews.map(({ aromaCodes = [], ...values }) => {
      const review = createReviewFixture({ sakeId: sakes[index].id, status: 'saved', sweetness: null, ...values })
      return { ...reviewSchema.parse({ ...TIMESTAMPS, ...review }), aromaCodes }
    }),
  )
  return { sakes, reviews, photos: [] }
}

/** Writes `notebook` in one transaction and returns its records. */
export async function insertNotebook(repository, notebook) {
  const records = buildNotebookRecords(notebook)
  await repository.insertImportedRecords(records)
  return records
}

export async function createNotebookRepository(notebook) {
  const repository = await createFakeRepository()
  await insertNotebook(repository, notebook)
  return repository
}

/** Returns a notebook of `sakeCount` sakes that each have the single review `review`. */
export function createReviewedSakes(sakeCount, review) {
  return Array.from({ length: sakeCount }, () => ({ reviews: [review] }))
}
