import { buildComparisonRows, findLargestChanges } from './comparison'
import { formatDate, formatTemperature, joinDetails } from './labels'
import { formatList } from './listFormat'

/** Names a review among those compared. The temperature tells apart the reviews of one day. */
export function formatReviewName(t, { tastedOn, temperature }) {
  return joinDetails([formatDate(t, tastedOn), temperature !== 'unknown' && formatTemperature(t, temperature)])
}

function describeScaleChanges(t, { earlier, later, changes }) {
  const phrases = changes.map(({ field, direction }) => t(`compare.summary.change.${field}.${direction}`))
  const isSameYear = earlier.tastedOn.slice(0, 4) === later.tastedOn.slice(0, 4)
  const dateStyle = isSameYear ? 'dayMonth' : 'long'

  return t(earlier.tastedOn === later.tastedOn ? 'compare.summary.sameDay' : 'compare.summary.differentDays', {
    changes: formatList(t, phrases, t('compare.summary.lastChangeSeparator')),
    earlierDate: formatDate(t, earlier.tastedOn, dateStyle),
    laterDate: formatDate(t, later.tastedOn, dateStyle),
  })
}

/** Returns the "What changed" sentence for `reviews`, oldest first. It states differences and never their cause. */
export function describeComparison(t, reviews) {
  const largestChanges = findLargestChanges(reviews)
  if (largestChanges) return describeScaleChanges(t, largestChanges)

  const rows = buildComparisonRows(reviews)
  const differingLabels = rows
    .filter(({ isDifferent }) => isDifferent)
    .map(({ field }) => t(`vocabulary.criterion.${field}.label`).toLowerCase())
  if (differingLabels.length > 0) {
    const criteria = formatList(t, differingLabels, t('compare.summary.lastCriterionSeparator'))
    return t('compare.summary.otherCriteria', { criteria })
  }
  return t(rows.some(({ isComparable }) => isComparable) ? 'compare.summary.same' : 'compare.summary.notComparable')
}
