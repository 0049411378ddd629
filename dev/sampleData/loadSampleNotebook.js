import { getCurrentTimestamp, getOffsetTimestamp, toLocalDateString } from '../../app/domain/dates'
import { getPhotoFilePath } from '../../app/domain/photoPaths'
import { drawLabel } from './drawLabel'
import SAMPLE_SAKES from './sampleSakes.json'

/** Ids derive from positions in the sample, so loading it again replaces the same records. */
function createSampleId(sakeIndex, childIndex) {
  const prefix = ((sakeIndex + 1) * 7).toString(16).padStart(8, '0')
  return `${prefix}-0000-4000-8000-${String(childIndex).padStart(12, '0')}`
}

/** Replaces each `{ en, ja }` value of `record` with its text in `language`. */
function localizeRecord(record, language) {
  return Object.fromEntries(Object.entries(record).map(([field, value]) => [field, value[language] ?? value]))
}

async function drawLabelPhoto(id, sake, label, side) {
  return {
    id,
    filePath: getPhotoFilePath(id),
    createdAt: getCurrentTimestamp(),
    ...(await drawLabel(sake, label, side)),
  }
}

async function writePhotoFile(fileSystem, { filePath, bytes }) {
  const writer = await fileSystem.openWriter(fileSystem.getDocumentUri(filePath))
  await writer.write(bytes)
  await writer.close()
}

/** Adds a taster's notebook of invented brands and breweries, written in `language`, with dates relative to today. */
export async function loadSampleNotebook(repository, fileSystem, language) {
  for (const [sakeIndex, { label, reviews, ...sake }] of SAMPLE_SAKES.entries()) {
    const sakeId = createSampleId(sakeIndex, 0)
    const photos = await Promise.all(
      (label?.sides ?? []).map((side, sideIndex) =>
        drawLabelPhoto(createSampleId(sakeIndex, 100 + sideIndex), sake, label, side),
      ),
    )
    // The rows go first, because the running app's orphan cleanup would delete a file that has none yet.
    await repository.saveSake({ ...localizeRecord(sake, language), id: sakeId, photos })
    for (const photo of photos) await writePhotoFile(fileSystem, photo)

    for (const [reviewIndex, { daysAgo, isDraft, ...review }] of reviews.entries()) {
      const writeReview = isDraft ? repository.createDraft : repository.saveReview
      await writeReview({
        ...localizeRecord(review, language),
        id: createSampleId(sakeIndex, 1 + reviewIndex),
        sakeId,
        tastedOn: toLocalDateString(new Date(getOffsetTimestamp(-daysAgo))),
      })
    }
  }
}
