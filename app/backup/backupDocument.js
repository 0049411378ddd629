import * as z from 'zod'
import { isReviewComplete } from '../domain/criteria'
import { getCurrentTimestamp } from '../domain/dates'
import { aromaCodesSchema, photoSchema, reviewAromaSchema, reviewSchema, sakeSchema } from '../domain/schemas'
import { BackupError } from './errors'

export const DOCUMENT_ENTRY_NAME = 'backup.json'
const FORMAT_VERSION = 1

const RECORD_SCHEMAS = {
  sakes: sakeSchema,
  reviews: reviewSchema,
  reviewAromas: reviewAromaSchema,
  photos: photoSchema,
}

const versionSchema = z.object({ formatVersion: z.int().positive() })

/** Returns the bytes of backup.json for the output of readNotebookSnapshot. Null fields are omitted. */
export function encodeBackupDocument({ sakes, reviews, photos }) {
  const document = {
    formatVersion: FORMAT_VERSION,
    exportedAt: getCurrentTimestamp(),
    sakes,
    reviews: reviews.map(({ aromaCodes, ...review }) => review),
    reviewAromas: reviews.flatMap(({ id, aromaCodes }) => aromaCodes.map(aromaCode => ({ reviewId: id, aromaCode }))),
    photos,
  }
  return new TextEncoder().encode(JSON.stringify(document, (key, value) => value ?? undefined))
}

function parseJson(bytes) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))
  } catch (error) {
    throw new BackupError('invalidJson', `${DOCUMENT_ENTRY_NAME} is not UTF-8 JSON: ${error.message}`, { cause: error })
  }
}

/** `path` locates the value in the document, as in ['sakes', 3, 'brandName']. */
export function createRecordError(reason, path, message) {
  const location = z.core.toDotPath(path)
  return new BackupError(reason, `${location}: ${message}`, { details: { location } })
}

function parseValue(schema, value, path) {
  const { data, error } = schema.safeParse(value)
  if (error) throw createRecordError('invalidValue', [...path, ...error.issues[0].path], error.issues[0].message)
  return data
}

async function parseCollection(document, collectionName, progress) {
  const values = document[collectionName]
  if (!Array.isArray(values)) throw createRecordError('invalidValue', [collectionName], 'Expected an array')

  const recordsByKey = new Map()
  await progress.forEachBatch('checkingNotes', values, (batch, startIndex) => {
    batch.forEach((value, batchIndex) => {
      const path = [collectionName, startIndex + batchIndex]
      const record = parseValue(RECORD_SCHEMAS[collectionName], value, path)
      const key = record.id ?? `${record.reviewId} ${record.aromaCode}`
      if (recordsByKey.has(key)) throw createRecordError('repeatedId', path, `Key ${key} is repeated`)
      recordsByKey.set(key, record)
    })
  })
  return [...recordsByKey.values()]
}

async function attachAromaCodes(reviews, reviewAromas, progress) {
  const aromaCodesByReviewId = new Map(reviews.map(review => [review.id, []]))
  reviewAromas.forEach(({ reviewId, aromaCode }) => aromaCodesByReviewId.get(reviewId)?.push(aromaCode))

  await progress.forEachBatch('checkingNotes', reviews, (batch, startIndex) => {
    batch.forEach((review, batchIndex) => {
      const path = ['reviews', startIndex + batchIndex]
      review.aromaCodes = parseValue(aromaCodesSchema, aromaCodesByReviewId.get(review.id), [...path, 'aromas'])
      if (review.status === 'saved' && !isReviewComplete(review)) {
        throw createRecordError('invalidValue', [...path, 'status'], 'A saved review needs a selection or a comment')
      }
    })
  })
}

/** Validates the bytes of backup.json and returns its `exportedAt` and records. Each review has its `aromaCodes`. */
export async function decodeBackupDocument(bytes, progress) {
  const document = parseJson(bytes)
  const formatVersion = versionSchema.safeParse(document).data?.formatVersion
  if (!formatVersion) throw new BackupError('noBackup', `${DOCUMENT_ENTRY_NAME} has no valid formatVersion`)
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError('newerVersion', `formatVersion must be at most ${FORMAT_VERSION}, received ${formatVersion}`)
  }

  const records = { exportedAt: parseValue(z.iso.datetime(), document.exportedAt, ['exportedAt']) }
  for (const collectionName of Object.keys(RECORD_SCHEMAS)) {
    records[collectionName] = await parseCollection(document, collectionName, progress)
  }
  await attachAromaCodes(records.reviews, records.reviewAromas, progress)
  return records
}
