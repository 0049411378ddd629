import { upsertPhotos } from '../photoRows'
import { upsertReviews } from '../reviewRows'
import { upsertSakes } from '../sakeRows'

function runSingleBatch(records, insertBatch) {
  return insertBatch(records)
}

/**
 * Inserts validated records whose ids are new. `forEachBatch(records, insertBatch)` divides the work, and rolls all of
 * it back by throwing.
 */
export async function insertImportedRecords({ connection }, { sakes, reviews, photos }, forEachBatch = runSingleBatch) {
  await forEachBatch(sakes, batch => upsertSakes(connection, batch))
  await forEachBatch(reviews, batch => upsertReviews(connection, batch))
  await forEachBatch(photos, batch => upsertPhotos(connection, batch))
}

/** Keeps only the aroma list. The caller deletes the photo directory. */
export async function deleteAllRecords({ connection }) {
  // Children go first, so that no cascade has rows to search.
  for (const table of ['form_snapshot', 'photo', 'review_aroma', 'review', 'sake']) {
    await connection.runAsync(`DELETE FROM ${table}`)
  }
}
