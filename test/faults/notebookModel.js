import { MAX_PHOTO_COUNT } from '../../app/domain/limits'

// The expected state of a notebook: `sakes`, `reviews` and `snapshots`, each an object keyed by record id.
// Every record has `photoIds`. The model changes only after the app confirms an operation.

export function createModel() {
  return { sakes: {}, reviews: {}, snapshots: {} }
}

export function removeReview(model, reviewId) {
  delete model.reviews[reviewId]
  delete model.snapshots[reviewId]
}

export function removeSake(model, sakeId) {
  delete model.sakes[sakeId]
  delete model.snapshots[sakeId]
  Object.keys(model.reviews)
    .filter(reviewId => model.reviews[reviewId].sakeId === sakeId)
    .forEach(reviewId => removeReview(model, reviewId))
}

/** Adds the records that `model` lacks, and to the others the photos that they lack and have room for. */
export function mergeBackup(model, backupModel) {
  for (const collection of ['sakes', 'reviews']) {
    for (const [id, backupRecord] of Object.entries(backupModel[collection])) {
      const record = model[collection][id] ?? backupRecord
      const photoIds = [...new Set([...record.photoIds, ...backupRecord.photoIds])].slice(0, MAX_PHOTO_COUNT)
      model[collection][id] = { ...record, photoIds }
    }
  }
}

export function listReferencedPhotoIds({ sakes, reviews, snapshots }) {
  const records = [sakes, reviews, snapshots].flatMap(collection => Object.values(collection))
  return [...new Set(records.flatMap(record => record.photoIds))].sort()
}

/** Reads the stored notebook into the shape of the model. */
export async function readActualModel(repository) {
  const { sakes, reviews, photos } = await repository.readNotebookSnapshot()
  const snapshots = await repository.listFormSnapshots()
  const getPhotoIds = ownerId => photos.filter(photo => photo.ownerId === ownerId).map(photo => photo.id)

  return {
    sakes: Object.fromEntries(sakes.map(({ id, brandName }) => [id, { brandName, photoIds: getPhotoIds(id) }])),
    reviews: Object.fromEntries(
      reviews.map(({ id, sakeId, status, comment, aromaCodes }) => [
        id,
        { sakeId, status, comment, aromaCodes, photoIds: getPhotoIds(id) },
      ]),
    ),
    snapshots: Object.fromEntries(
      snapshots.map(({ recordId, values }) => [recordId, { photoIds: values.photos.map(photo => photo.id) }]),
    ),
  }
}
