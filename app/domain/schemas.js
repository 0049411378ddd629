import * as z from 'zod'
import { AROMA_CODES, MAX_AROMA_COUNT } from './aromaTypes'
import { SCALE_VALUES, TASTING_CRITERIA } from './criteria'
import {
  isWithinLength,
  LABEL_NUMBER_RANGES,
  MAX_BRAND_NAME_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_SHORT_TEXT_LENGTH,
  MIN_TASTING_DATE,
} from './limits'
import { PREFECTURES, SAKE_TYPES, STYLE_CODES, TEMPERATURES } from './vocabulary'

// These schemas guard every write and every import, so whatever is stored can be restored.

const idSchema = z.uuid().toLowerCase()
const timestampSchema = z.iso.datetime()

function createOptionalSchema(schema) {
  return schema.nullable().default(null)
}

function createTextSchema(maxLength) {
  return (
    z
      .string()
      // SQLite's text functions stop at a NUL character.
      .overwrite(text => text.replaceAll('\0', '').trim())
      .check(({ value, issues }) => {
        if (!isWithinLength(value, maxLength)) {
          issues.push({ code: 'too_big', origin: 'string', maximum: maxLength, inclusive: true, input: value })
        }
      })
  )
}

function createOptionalTextSchema(maxLength) {
  return createOptionalSchema(createTextSchema(maxLength).transform(text => text || null))
}

function createLabelNumberSchema({ min, max, step }) {
  const rangeSchema = z.number().min(min).max(max)
  return createOptionalSchema(step ? rangeSchema.multipleOf(step) : rangeSchema)
}

function createCodeSetSchema(codes) {
  return z.array(z.enum(codes)).overwrite(values => codes.filter(code => values.includes(code)))
}

function createCriterionSchema({ kind, options }) {
  return createOptionalSchema(kind === 'choice' ? z.enum(options) : z.literal(SCALE_VALUES))
}

const labelNumberShape = Object.fromEntries(
  Object.entries(LABEL_NUMBER_RANGES).map(([field, range]) => [field, createLabelNumberSchema(range)]),
)

const criterionShape = Object.fromEntries(
  TASTING_CRITERIA.filter(({ kind }) => kind !== 'aromas').map(criterion => [
    criterion.field,
    createCriterionSchema(criterion),
  ]),
)

export const sakeSchema = z.object({
  id: idSchema,
  brandName: createTextSchema(MAX_BRAND_NAME_LENGTH).min(1),
  brandNameReading: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
  type: createOptionalSchema(z.enum(SAKE_TYPES)),
  styleCodes: createOptionalSchema(createCodeSetSchema(STYLE_CODES)).transform(codes => codes ?? []),
  brewery: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
  prefecture: createOptionalSchema(z.enum(PREFECTURES)),
  ...labelNumberShape,
  riceVariety: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
  labelNotes: createOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})

export const reviewSchema = z.object({
  id: idSchema,
  sakeId: idSchema,
  status: z.enum(['draft', 'saved']),
  tastedOn: z.iso.date().refine(date => date >= MIN_TASTING_DATE, `tastedOn must be ${MIN_TASTING_DATE} or later`),
  temperature: createOptionalSchema(z.enum(TEMPERATURES)).transform(temperature => temperature ?? 'unknown'),
  place: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
  foodPairing: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
  condition: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
  ...criterionShape,
  comment: createOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})

export const reviewAromaSchema = z.object({
  reviewId: idSchema,
  aromaCode: z.enum(AROMA_CODES),
})

export const photoSchema = z.object({
  id: idSchema,
  ownerType: z.enum(['sake', 'review']),
  ownerId: idSchema,
  filePath: z.string(),
  width: z.int32().positive(),
  height: z.int32().positive(),
  position: z.int32().nonnegative(),
  createdAt: timestampSchema,
})

/** The `aromaCodes` of one review. */
export const aromaCodesSchema = createCodeSetSchema(AROMA_CODES).max(MAX_AROMA_COUNT)

/** The `photos` of one sake or review. The array index is the position, and the first photo is the cover. */
export const ownedPhotosSchema = z
  .array(photoSchema.omit({ ownerType: true, ownerId: true, position: true }))
  .max(MAX_PHOTO_COUNT)
