import { MAX_PHOTO_COUNT } from '../domain/limits'
import { getPhotoFilePath } from '../domain/photoPaths'
import { createRecordError } from './backupDocument'

function assertParentsExist(backup, stored) {
  const idsByType = {
    sake: new Set([...stored.sakeIds, ...backup.sakes.map(sake => sake.id)]),
    review: new Set([...stored.reviewIds, ...backup.reviews.map(review => review.id)]),
  }

  function assertParents(collectionName, field, getParentType) {
    const index = backup[collectionName].findIndex(record => !idsByType[getParentType(record)].has(record[field]))
    if (index !== -1) throw createRecordError('missingParent', [collectionName, index, field], 'No record has this id')
  }
  assertParents('reviews', 'sakeId', () => 'sake')
  assertParents('reviewAromas', 'reviewId', () => 'review')
  assertParents('photos', 'ownerId', photo => photo.ownerType)
}

function selectNewRecords(records, storedIds) {
  const storedIdSet = new Set(storedIds)
  return records.filter(record => !storedIdSet.has(record.id))
}

/** Returns those of `newPhotos` that fit, positioned after their owner's stored photos, whose cover thus stays. */
function appendPhotos(newPhotos, storedPhotos) {
  const photoCountsByOwner = new Map()

  function takeNextPosition({ ownerType, ownerId }) {
    const ownerKey = `${ownerType} ${ownerId}`
    const position = photoCountsByOwner.get(ownerKey) ?? 0
    photoCountsByOwner.set(ownerKey, position + 1)
    return position
  }

  storedPhotos.forEach(takeNextPosition)
  return [...newPhotos]
    .sort((first, second) => first.position - second.position)
    .map(photo => ({ ...photo, filePath: getPhotoFilePath(photo.id), position: takeNextPosition(photo) }))
    .filter(photo => photo.position < MAX_PHOTO_COUNT)
}

/**
 * Decides what `backup` adds to a notebook. `stored` is the output of listRecordKeys plus `filePaths`, the set of
 * photo files on the phone. Returns the new `sakes`, `reviews` and `photos`, the stored photos whose file is
 * restored, and the `summary` that the user sees.
 */
export function planImport(backup, stored) {
  assertParentsExist(backup, stored)
  const hasEntry = photo => backup.photoEntriesById.has(photo.id)

  const sakes = selectNewRecords(backup.sakes, stored.sakeIds)
  const reviews = selectNewRecords(backup.reviews, stored.reviewIds)
  const storedPhotoIds = stored.photos.map(photo => photo.id)
  const newPhotos = selectNewRecords(backup.photos, storedPhotoIds)
  const photos = appendPhotos(newPhotos, stored.photos)
  const restoredPhotos = stored.photos.filter(photo => hasEntry(photo) && !stored.filePaths.has(photo.filePath))

  const summary = {
    added: { sakeCount: sakes.length, reviewCount: reviews.length, photoCount: photos.length },
    skipped: {
      sakeCount: backup.sakes.length - sakes.length,
      reviewCount: backup.reviews.length - reviews.length,
      photoCount: backup.photos.length - newPhotos.length - restoredPhotos.length,
    },
    restoredPhotoCount: restoredPhotos.length,
    missingPhotoCount: photos.filter(photo => !hasEntry(photo)).length,
    excessPhotoCount: newPhotos.length - photos.length,
    hasChanges: sakes.length + reviews.length + photos.length + restoredPhotos.length > 0,
  }
  return { sakes, reviews, photos, restoredPhotos, summary }
}
