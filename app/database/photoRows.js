import { getPhotoFilePath } from '../domain/photoPaths'
import { ownedPhotosSchema } from '../domain/schemas'
import { buildSelectList, upsertRows } from './sql'

// A polymorphic owner cannot have a foreign key, so each owner type has its own nullable column.
const OWNER_COLUMNS = { sake: 'sake_id', review: 'review_id' }

const OWNED_PHOTO_SELECT_LIST = buildSelectList('photo', Object.keys(ownedPhotosSchema.element.shape))

export function listOwnedPhotos(connection, { ownerType, ownerId }) {
  return connection.getAllAsync(
    `SELECT ${OWNED_PHOTO_SELECT_LIST} FROM photo WHERE ${OWNER_COLUMNS[ownerType]} = ? ORDER BY position, id`,
    [ownerId],
  )
}

/** Writes `photos`, which are output of photoSchema. The stored path always derives from the id. */
export function upsertPhotos(connection, photos) {
  const rows = photos.map(({ ownerType, ownerId, ...photo }) => ({
    ...photo,
    filePath: getPhotoFilePath(photo.id),
    sakeId: ownerType === 'sake' ? ownerId : null,
    reviewId: ownerType === 'review' ? ownerId : null,
  }))
  return upsertRows(connection, { table: 'photo', keyFields: ['id'] }, rows)
}

/** Makes `photos` the complete, ordered photo list of `owner`, and releases the files of the previous list. */
export async function replaceOwnedPhotos({ connection, releaseFiles }, owner, photos) {
  const records = ownedPhotosSchema.parse(photos).map((photo, position) => ({ ...photo, ...owner, position }))
  releaseFiles(await listOwnedPhotos(connection, owner))
  await connection.runAsync(`DELETE FROM photo WHERE ${OWNER_COLUMNS[owner.ownerType]} = ?`, [owner.ownerId])
  await upsertPhotos(connection, records)
}
