import { isCriterionSet, TASTING_CRITERIA } from './criteria'

export const MIN_COMPARED_REVIEW_COUNT = 2
export const MAX_COMPARED_REVIEW_COUNT = 4

const MAX_CHANGE_COUNT = 3
const SCALE_CRITERIA = TASTING_CRITERIA.filter(({ kind }) => kind === 'scale')

function listUnsharedAromaCodes(aromaCodeSets) {
  return [...new Set(aromaCodeSets.flat())].filter(code => !aromaCodeSets.every(codes => codes.includes(code)))
}

/**
 * Returns one row per criterion, with its `field` and `kind`. Only reviews that noted the criterion take part in
 * `isComparable`, `isDifferent` and `differingAromaCodes`, because an unset value is unknown, not different.
 */
export function buildComparisonRows(reviews) {
  return TASTING_CRITERIA.map(criterion => {
    const { field, kind } = criterion
    const notedValues = reviews.filter(review => isCriterionSet(review, criterion)).map(review => review[field])
    const differingAromaCodes = kind === 'aromas' ? listUnsharedAromaCodes(notedValues) : []
    const isDifferent = kind === 'aromas' ? differingAromaCodes.length > 0 : new Set(notedValues).size > 1
    return { field, kind, isComparable: notedValues.length > 1, isDifferent, differingAromaCodes }
  })
}

/** Returns the largest changes between two reviews in descending order of `stepCount`. */
function listScaleChanges(earlier, later) {
  return SCALE_CRITERIA.filter(criterion => isCriterionSet(earlier, criterion) && isCriterionSet(later, criterion))
    .map(({ field }) => ({
      field,
      direction: later[field] > earlier[field] ? 'higher' : 'lower',
      stepCount: Math.abs(later[field] - earlier[field]),
    }))
    .filter(({ stepCount }) => stepCount > 0)
    .sort((first, second) => second.stepCount - first.stepCount)
    .slice(0, MAX_CHANGE_COUNT)
}

function countSteps({ changes }) {
  return changes.reduce((total, { stepCount }) => total + stepCount, 0)
}

/**
 * Returns `{ earlier, later, changes }` for the two of `reviews` (oldest first) that hold the largest change on a
 * scale, or null if no scale differs. A tie goes to the pair with more steps in total, and then to the later pair.
 */
export function findLargestChanges(reviews) {
  const pairs = reviews
    .flatMap((later, index) =>
      reviews.slice(0, index).map(earlier => ({ earlier, later, changes: listScaleChanges(earlier, later) })),
    )
    .filter(({ changes }) => changes.length > 0)
    .sort(
      (first, second) =>
        first.changes[0].stepCount - second.changes[0].stepCount || countSteps(first) - countSteps(second),
    )
  return pairs.at(-1) ?? null
}
