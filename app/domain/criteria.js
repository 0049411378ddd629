import { CLARITIES, HUES } from './vocabulary'

export const SCALE_VALUES = [1, 2, 3, 4, 5]

export const REVIEW_STEPS = ['context', 'color', 'aroma', 'taste', 'comment']

/**
 * The tasting criteria in tasting order. `field` is the review's property and the key under `vocabulary.criterion` in
 * the translations. A 'choice' holds one of `options`, a 'scale' one of SCALE_VALUES, and 'aromas' an array of codes.
 */
export const TASTING_CRITERIA = [
  { field: 'clarity', step: 'color', kind: 'choice', options: CLARITIES },
  { field: 'hue', step: 'color', kind: 'choice', options: HUES },
  { field: 'aromaIntensity', step: 'aroma', kind: 'scale' },
  { field: 'aromaCodes', step: 'aroma', kind: 'aromas' },
  { field: 'sweetness', step: 'taste', kind: 'scale' },
  { field: 'acidityFelt', step: 'taste', kind: 'scale' },
  { field: 'umami', step: 'taste', kind: 'scale' },
  { field: 'aftertaste', step: 'taste', kind: 'scale' },
  { field: 'overall', step: 'comment', kind: 'scale' },
]

export function getStepCriteria(step) {
  return TASTING_CRITERIA.filter(criterion => criterion.step === step)
}

export function isCriterionSet(review, { field, kind }) {
  return kind === 'aromas' ? review[field].length > 0 : review[field] !== null
}

/** A review can be saved once it has a selection or a comment. Context and photos alone leave it a draft. */
export function isReviewComplete(review) {
  return TASTING_CRITERIA.some(criterion => isCriterionSet(review, criterion)) || Boolean(review.comment?.trim())
}
