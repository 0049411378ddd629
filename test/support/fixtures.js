import { randomUUID } from 'node:crypto'
import { getPhotoFilePath } from '../../app/domain/photoPaths'

export function createSakeFixture(overrides) {
  return { id: randomUUID(), brandName: 'Test Brand', ...overrides }
}

export function createReviewFixture(overrides) {
  return { id: randomUUID(), tastedOn: '2026-03-14', sweetness: 2, ...overrides }
}

/** Saves a sake and returns it as stored. */
export async function insertSake(repository, overrides) {
  const sake = createSakeFixture(overrides)
  await repository.saveSake(sake)
  return repository.getSake(sake.id)
}

/** Saves a review of `sake` and returns it as stored. */
export async function insertReview(repository, sake, overrides) {
  const review = createReviewFixture({ sakeId: sake.id, ...overrides })
  await repository.saveReview(review)
  return repository.getReview(review.id)
}

/** Creates a draft of `sake` and returns it as stored. */
export async function insertDraft(repository, sake, overrides) {
  const draft = createReviewFixture({ sakeId: sake.id, ...overrides })
  await repository.createDraft(draft)
  return repository.getReview(draft.id)
}

/** Writes a photo file with unique bytes to a fake file system and returns the entry for a `photos` array. */
export function writePhotoFixture(fileSystem) {
  const id = randomUUID()
  const filePath = getPhotoFilePath(id)
  const jpegBytes = Uint8Array.of(0xff, 0xd8, ...Buffer.from(id), 0xff, 0xd9)
  fileSystem.files.set(fileSystem.getDocumentUri(filePath), jpegBytes)
  return { id, filePath, width: 1200, height: 1600, createdAt: '2026-03-14T12:00:00.000Z' }
}
