import { randomBytes, randomUUID } from 'node:crypto'
import { writeFileSync, writeSync } from 'node:fs'
import { join } from 'node:path'
import { exportBackup } from '../../app/backup/exportBackup'
import { importBackup, inspectBackup } from '../../app/backup/importBackup'
import { getCurrentTimestamp } from '../../app/domain/dates'
import { getPhotoFilePath } from '../../app/domain/photoPaths'
import { openDiskNotebook } from '../support/diskNotebook'

// Saves and imports until it is killed. Arguments: the working directory and the number of sakes in a backup.
// It prints "ready", then the brand name of each confirmed save and import. The sakes of a backup share one name.

const MAX_ROUND_COUNT = 100
const SAVES_PER_ROUND = 5
const [workingDirectory, backupSakeCount] = process.argv.slice(2)

function printLine(text) {
  writeSync(process.stdout.fd, `${text}\n`)
}

async function saveReviewedSake({ repository, fileSystem }, brandName) {
  const [sakeId, photoId] = [randomUUID(), randomUUID()]
  const photo = {
    id: photoId,
    filePath: getPhotoFilePath(photoId),
    width: 3,
    height: 4,
    createdAt: getCurrentTimestamp(),
  }
  writeFileSync(fileSystem.getDocumentUri(photo.filePath), randomBytes(2000))
  await repository.saveSake({ id: sakeId, brandName, photos: [photo] })
  await repository.saveReview({ id: randomUUID(), sakeId, tastedOn: '2026-03-14', aromaCodes: ['melon', 'rice'] })
}

async function createBackup(brandName) {
  const sourceNotebook = await openDiskNotebook(join(workingDirectory, brandName))
  for (let count = 0; count < backupSakeCount; count++) await saveReviewedSake(sourceNotebook, brandName)
  return (await exportBackup(sourceNotebook)).uri
}

async function runRounds() {
  const notebook = await openDiskNotebook(join(workingDirectory, 'notebook'))
  await notebook.repository.ensureOrphanedPhotosDeleted()
  const importName = `import-${randomUUID()}`
  const uri = await createBackup(importName)
  printLine('ready')

  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    for (let count = 0; count < SAVES_PER_ROUND; count++) {
      const brandName = `save-${randomUUID()}`
      await saveReviewedSake(notebook, brandName)
      printLine(brandName)
    }
    await importBackup({ ...notebook, backup: await inspectBackup({ ...notebook, uri }) })
    printLine(importName)
  }
}

runRounds()
