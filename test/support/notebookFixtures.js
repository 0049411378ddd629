import { upsertReviews } from '../../app/database/reviewRows'
import { upsertSakes } from '../../app/database/sakeRows'
import { reviewSchema, sakeSchema } from '../../app/domain/schemas'
import { createFakeRepository } from './fakeRepository'
import { createSakeFixture, createReviewFixture } from './fixtures'

const TIMESTAMPS = { createdAt: '2026-03-14T12:00:00.000Z', updatedAt: '2026-03-14T12:00:00.000Z' }

/** Writes `sakes`, each the fields of a sake plus its `reviews`, in bulk. A review's unlisted criteria are unset. */
export async function insertNotebook(connection, sakes) {
  const sakeRecords = sakes.map(sake => sakeSchema.parse({ ...createSakeFixture(sake), ...TIMESTAMPS }))
  const reviewRecords = sakes.flatMap(({ reviews }, index) =>
    reviews.map(({ aromaCodes = [], ...values }) => {
      const review = createReviewFixture({ sakeId: sakeRecords[index].id, status: 'saved', sweetness: null, ...values })
      return { ...reviewSchema.parse({ ...review, ...TIMESTAMPS }), aromaCodes }
    }),
  )
  await upsertSakes(connection, sakeRecords)
  await upsertReviews(connection, reviewRecords)
}

/** Returns a fake repository that holds `sakes`, as insertNotebook takes them. */
export async function createNotebookRepository(sakes) {
  const repository = await createFakeRepository()
  await insertNotebook(repository.connection, sakes)
  return repository
}

/** Returns `count` sakes that each have the single review `review`. */
export function createReviewedSakes(count, review) {
  return Array.from({ length: count }, () => ({ reviews: [review] }))
}
