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

async function writeLabelPhoto(fileSystem, id, { bytes, width, height }) {
  const filePath = getPhotoFilePath(id)
  const writer = await fileSystem.openWriter(fileSystem.getDocumentUri(filePath))
  await writer.write(bytes)
  await writer.close()
  return { id, filePath, width, height, createdAt: getCurrentTimestamp() }
}

/** Adds a taster's notebook of invented brands and breweries, written in `language`, with dates relative to today. */
export async function loadSampleNotebook(repository, fileSystem, language) {
  for (const [sakeIndex, { label, reviews, ...sake }] of SAMPLE_SAKES.entries()) {
    const sakeId = createSampleId(sakeIndex, 0)
    const photos = []
    for (const [sideIndex, side] of (label?.sides ?? []).entries()) {
      const image = await drawLabel(sake, label, side)
      photos.push(await writeLabelPhoto(fileSystem, createSampleId(sakeIndex, 100 + sideIndex), image))
    }
    await repository.saveSake({ ...localizeRecord(sake, language), id: sakeId, photos })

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
