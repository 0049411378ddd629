import { SCALE_VALUES, TASTING_CRITERIA } from './criteria'

export const MIN_LIKED_OVERALL = 4
export const MIN_LIKED_SAKE_COUNT = 3

/** The scales that describe a sake. The overall impression rates it instead. */
export const TASTE_SCALE_FIELDS = TASTING_CRITERIA.filter(
  ({ field, kind }) => kind === 'scale' && field !== 'overall',
).map(({ field }) => field)

/** `warmth` puts the serving temperature on the same scale: chilled is 1, warm is 5, and room temperature is unset. */
export const SCALE_TRAITS = [...TASTE_SCALE_FIELDS, 'warmth']

// 42 aromas offer more chances of a coincidence than 6 scales, so an aroma needs the higher z-score.
const SCALE_THRESHOLDS = { minZScore: 2.7, minDifference: (SCALE_VALUES.at(-1) - SCALE_VALUES[0]) / 10 }
const AROMA_THRESHOLDS = { minZScore: 3.1, minDifference: 1 / 10 }

const MAX_AROMA_TENDENCY_COUNT = 3
const MAX_AROMA_FACT_COUNT = 2
const MAX_FACT_COUNT = 3

/**
 * Returns the `difference` between the means of two samples, each `{ count, sum, squareSum }`, and its `zScore`. The
 * standard error is that of shuffling the sakes between the samples, so it is never zero where the means differ.
 */
function compareSamples(liked, others) {
  const count = liked.count + others.count
  const variance = (liked.squareSum + others.squareSum - (liked.sum + others.sum) ** 2 / count) / (count - 1)
  const difference = liked.sum / liked.count - others.sum / others.count
  return { difference, zScore: Math.abs(difference) / Math.sqrt(variance * (1 / liked.count + 1 / others.count)) }
}

/** Returns the result of compareSamples if it meets both thresholds, and null otherwise. */
function findSeparation(liked, others, { minZScore, minDifference }) {
  if (liked.count < MIN_LIKED_SAKE_COUNT || others.count < MIN_LIKED_SAKE_COUNT) return null
  const separation = compareSamples(liked, others)
  return Math.abs(separation.difference) >= minDifference && separation.zScore >= minZScore ? separation : null
}

function findScaleTendencies({ liked, others }) {
  return SCALE_TRAITS.flatMap(trait => {
    const separation = findSeparation(liked.scales[trait], others.scales[trait], SCALE_THRESHOLDS)
    return separation ? [{ trait, direction: separation.difference > 0 ? 'higher' : 'lower' }] : []
  })
}

function findAromaTendencies({ liked, others, aromas }) {
  // A sake with the aroma counts as 1, and a sake with only other aromas as 0.
  const createSample = (group, sum) => ({ count: group.sakeWithAromasCount, sum, squareSum: sum })

  return aromas
    .filter(({ likedCount }) => likedCount >= MIN_LIKED_SAKE_COUNT)
    .map(({ code, likedCount, otherCount }) => ({
      code,
      separation: findSeparation(createSample(liked, likedCount), createSample(others, otherCount), AROMA_THRESHOLDS),
    }))
    .filter(({ separation }) => separation !== null && separation.difference > 0)
    .sort((first, second) => second.separation.zScore - first.separation.zScore)
    .slice(0, MAX_AROMA_TENDENCY_COUNT)
    .map(({ code }) => code)
}

function compareSakeCounts(first, second) {
  return second.sakeCount - first.sakeCount
}

/** Returns the aromas that recur among the liked sakes, then the scale ends that most of them share. */
function listFacts({ liked, aromas }) {
  const aromaFacts = aromas
    .map(({ code, likedCount }) => ({ aromaCode: code, sakeCount: likedCount }))
    .filter(({ sakeCount }) => sakeCount > 1)
    .sort(compareSakeCounts)
  const scaleFacts = SCALE_TRAITS.flatMap(trait => [
    { trait, direction: 'lower', sakeCount: liked.scales[trait].lowCount },
    { trait, direction: 'higher', sakeCount: liked.scales[trait].highCount },
  ])
    .filter(({ sakeCount }) => sakeCount > liked.sakeCount / 2)
    .sort(compareSakeCounts)
  return [...aromaFacts.slice(0, MAX_AROMA_FACT_COUNT), ...scaleFacts].slice(0, MAX_FACT_COUNT)
}

/**
 * Returns the taste profile, or null below MIN_LIKED_SAKE_COUNT liked sakes. In `statistics`, `liked` and `others` are
 * `{ sakeCount, sakeWithAromasCount, scales }`, where `scales[trait]` is `{ count, sum, squareSum, lowCount, highCount }`
 * over the sakes' means, and `aromas` is a list of `{ code, likedCount, otherCount }`.
 */
export function computeTasteProfile(statistics) {
  const { liked, others } = statistics
  if (liked.sakeCount < MIN_LIKED_SAKE_COUNT) return null

  const getLikedMean = ({ count, sum }) => (count > 0 ? sum / count : null)
  return {
    ratedCount: liked.sakeCount + others.sakeCount,
    likedCount: liked.sakeCount,
    likedMeans: Object.fromEntries(TASTE_SCALE_FIELDS.map(field => [field, getLikedMean(liked.scales[field])])),
    facts: listFacts(statistics),
    tendencies: { scales: findScaleTendencies(statistics), aromaCodes: findAromaTendencies(statistics) },
  }
}
