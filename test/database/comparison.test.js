import { createFakeRepository } from '../support/fakeRepository'
import { insertDraft, insertReview, insertSake } from '../support/fixtures'

test('skips chosen drafts and reviews of another sake', async () => {
  const repository = await createFakeRepository()
  const sake = await insertSake(repository)
  const earlierReview = await insertReview(repository, sake, { tastedOn: '2026-01-01' })
  const laterReview = await insertReview(repository, sake, { tastedOn: '2026-02-01' })
  await insertReview(repository, sake, { tastedOn: '2026-03-01' })
  const draft = await insertDraft(repository, sake)
  const otherReview = await insertReview(repository, await insertSake(repository))

  const { reviews } = await repository.getComparison(sake.id, [
    laterReview.id,
    draft.id,
    otherReview.id,
    earlierReview.id,
  ])

  expect(reviews).toMatchObject([{ id: earlierReview.id }, { id: laterReview.id }])
})
