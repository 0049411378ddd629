import * as z from 'zod'
import englishVocabulary from '../i18n/en/vocabulary.json'
import japaneseVocabulary from '../i18n/ja/vocabulary.json'
import { parseLabelNumber } from './labelNumber'
import { isWithinLength, LABEL_NUMBER_RANGES, MAX_LONG_TEXT_LENGTH } from './limits'
import { ownedPhotosSchema, sakeSchema } from './schemas'
import { buildDuplicateKey } from './search'

const TEXT_FIELDS = ['brandName', 'brandNameReading', 'brewery', 'riceVariety', 'labelNotes']
export const LABEL_NUMBER_FIELDS = Object.keys(LABEL_NUMBER_RANGES)

function createNumberTextSchema(field) {
  return z
    .string()
    .transform((text, context) => {
      const { value, errorCode } = parseLabelNumber(text, LABEL_NUMBER_RANGES[field])
      if (errorCode) context.issues.push({ code: 'custom', message: errorCode, input: text })
      return value
    })
    .pipe(sakeSchema.shape[field])
}

/** Turns the form's values, in which numbers are text as typed, into the argument of saveSake. */
export const sakeFormSchema = sakeSchema.omit({ createdAt: true, updatedAt: true }).extend({
  ...Object.fromEntries(LABEL_NUMBER_FIELDS.map(field => [field, createNumberTextSchema(field)])),
  photos: ownedPhotosSchema,
})

/** Returns the form's values for a stored sake, or for a new one that has an `id` and any prefilled fields. */
export function toSakeFormValues(sake) {
  return {
    id: sake.id,
    type: sake.type ?? null,
    styleCodes: sake.styleCodes ?? [],
    prefecture: sake.prefecture ?? null,
    photos: sake.photos ?? [],
    ...Object.fromEntries([...TEXT_FIELDS, ...LABEL_NUMBER_FIELDS].map(field => [field, String(sake[field] ?? '')])),
  }
}

/** Returns the key under `sake.edit.errors` for the validation `error` of the number field `field`. */
export function getNumberErrorCode(field, error) {
  if (error.message === 'multiple') return 'multiple'
  if (LABEL_NUMBER_RANGES[field].step === 1) return 'wholeNumber'
  if (error.message === 'format') return 'format'
  return error.type === 'not_multiple_of' ? 'oneDecimal' : 'range'
}

/** Returns `labelNotes` with `note` on a new line, or null if the result would exceed the field's limit. */
export function appendLabelNote(labelNotes, note) {
  const extendedNotes = [labelNotes.trimEnd(), note].filter(Boolean).join('\n')
  return isWithinLength(extendedNotes, MAX_LONG_TEXT_LENGTH) ? extendedNotes : null
}

function isUnnamed({ brandName }) {
  return [englishVocabulary, japaneseVocabulary].some(({ unnamedSake }) => brandName.startsWith(unnamedSake))
}

/** `storedSake` is null for a new sake. An edit is checked only if it changes the brand name or the brewery. */
export function shouldCheckForDuplicate(sake, storedSake) {
  if (isUnnamed(sake)) return false
  return storedSake === null || buildDuplicateKey(sake) !== buildDuplicateKey(storedSake)
}
