import { TASTING_CRITERIA } from './criteria'
import { formatAroma, formatCriterionValue } from './labels'

const KEY_SELECTION_COUNT = 3

/** Words a selection so that it is clear without its criterion's title: "Soft aroma", "Medium sweetness". */
export function formatSelection(t, field, value) {
  if (field === 'aromaCodes') return formatAroma(t, value)
  return t(`review.selection.${field}`, { word: formatCriterionValue(t, field, value), context: String(value) })
}

/** Returns up to three `{ field, value }`: sweetness, aroma intensity and the first aroma, then others to fill a gap. */
export function getKeySelections(review) {
  const [firstAroma = null, ...otherAromas] = review.aromaCodes
  const keySelections = [
    { field: 'sweetness', value: review.sweetness },
    { field: 'aromaIntensity', value: review.aromaIntensity },
    { field: 'aromaCodes', value: firstAroma },
  ]
  const otherSelections = TASTING_CRITERIA.filter(({ field }) => !keySelections.some(key => key.field === field)).map(
    ({ field }) => ({ field, value: review[field] }),
  )
  return [...keySelections, ...otherAromas.map(value => ({ field: 'aromaCodes', value })), ...otherSelections]
    .filter(({ value }) => value !== null)
    .slice(0, KEY_SELECTION_COUNT)
}
