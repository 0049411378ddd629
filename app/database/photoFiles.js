import { listPhotoFilePaths } from '../storage/listPhotoFilePaths'

/** Selects the `filePath` of each photo in each form snapshot. A caller may append a WHERE clause. */
export const SNAPSHOT_PHOTOS_SQL = `
  SELECT snapshot_photo.value ->> 'filePath' AS filePath
  FROM form_snapshot, json_each(values_json, '$.photos') AS snapshot_photo`

/** Deletes those of `filePaths` that neither a photo row nor a form snapshot refers to. */
export async function deleteUnreferencedFiles(connection, fileSystem, filePaths) {
  if (filePaths.length === 0) return

  const unreferencedFiles = await connection.getAllAsync(
    `SELECT DISTINCT candidate.value AS filePath FROM json_each(?) AS candidate
     WHERE NOT EXISTS (SELECT 1 FROM photo WHERE file_path = candidate.value)
       AND candidate.value NOT IN (${SNAPSHOT_PHOTOS_SQL})`,
    [JSON.stringify(filePaths)],
  )
  for (const { filePath } of unreferencedFiles) {
    await fileSystem.deleteFile(fileSystem.getDocumentUri(filePath))
  }
}

export async function deleteOrphanedPhotos(connection, fileSystem) {
  await deleteUnreferencedFiles(connection, fileSystem, await listPhotoFilePaths(fileSystem))
}
