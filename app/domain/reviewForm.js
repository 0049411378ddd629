import { getStepCriteria, isCriterionSet, REVIEW_STEPS, TASTING_CRITERIA } from './criteria'
import { getTodayDateString } from './dates'
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from './limits'
import { aromaCodesSchema, ownedPhotosSchema, reviewSchema } from './schemas'

export const REVIEW_TEXT_LIMITS = {
  place: MAX_SHORT_TEXT_LENGTH,
  foodPairing: MAX_SHORT_TEXT_LENGTH,
  condition: MAX_SHORT_TEXT_LENGTH,
  comment: MAX_LONG_TEXT_LENGTH,
}

function mapTextFields(getText) {
  return Object.fromEntries(Object.keys(REVIEW_TEXT_LIMITS).map(field => [field, getText(field)]))
}

/**
 * Turns the form's values into the argument of saveReview. `initialDate` is always accepted, because a review stored
 * in a time zone further east can be dated tomorrow here.
 */
export function createReviewFormSchema(initialDate) {
  return reviewSchema.omit({ status: true, createdAt: true, updatedAt: true }).extend({
    tastedOn: reviewSchema.shape.tastedOn.refine(
      date => date === initialDate || date <= getTodayDateString(),
      'future',
    ),
    aromaCodes: aromaCodesSchema,
    photos: ownedPhotosSchema,
  })
}

/** Returns the form's values for a stored review, or for a new one that has only `id`, `sakeId` and `tastedOn`. */
export function toReviewFormValues(review) {
  return {
    id: review.id,
    sakeId: review.sakeId,
    tastedOn: review.tastedOn,
    temperature: review.temperature ?? 'unknown',
    ...Object.fromEntries(
      TASTING_CRITERIA.map(({ field, kind }) => [field, review[field] ?? (kind === 'aromas' ? [] : null)]),
    ),
    ...mapTextFields(field => review[field] ?? ''),
    photos: review.photos ?? [],
    stepIndex: review.stepIndex ?? 0,
  }
}

/** A draft stores only valid fields: text is cut at its limit, and an invalid date falls back to `initialDate`. */
export function toDraftValues(values, formSchema, initialDate) {
  return {
    ...values,
    ...mapTextFields(field => [...values[field].trim()].slice(0, REVIEW_TEXT_LIMITS[field]).join('')),
    tastedOn: formSchema.shape.tastedOn.safeParse(values.tastedOn).success ? values.tastedOn : initialDate,
  }
}

/** Returns the index of the step that shows `field`. */
export function getFieldStepIndex(field) {
  return REVIEW_STEPS.indexOf(field === 'comment' ? 'comment' : 'context')
}

/** The context step always has a date. */
export function hasStepInput(values, step) {
  if (step === 'context') return true
  if (step === 'comment' && (values.comment.trim() !== '' || values.photos.length > 0)) return true
  return getStepCriteria(step).some(criterion => isCriterionSet(values, criterion))
}
