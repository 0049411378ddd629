export const MAX_BRAND_NAME_LENGTH = 80
export const MAX_SHORT_TEXT_LENGTH = 200
export const MAX_LONG_TEXT_LENGTH = 2000
export const MAX_PHOTO_COUNT = 5
export const MIN_TASTING_DATE = '1900-01-01'
export const STALE_DRAFT_AGE_DAYS = 30
export const SAKE_PAGE_SIZE = 30
export const REVIEW_PAGE_SIZE = 20

/** The numbers printed on a label. `step` is the required precision, where the field has one. */
export const LABEL_NUMBER_RANGES = {
  polishingRatio: { min: 1, max: 100, step: 1 },
  sakeMeterValue: { min: -30, max: 30, step: 0.1 },
  acidity: { min: 0.5, max: 4 },
  aminoAcidity: { min: 0.5, max: 4 },
  alcoholPct: { min: 5, max: 22 },
}

/** Counts code points, so that a kanji outside the Basic Multilingual Plane, such as 𠮷, is one character. */
export function isWithinLength(text, maxLength) {
  return text.length <= maxLength || [...text].length <= maxLength
}
