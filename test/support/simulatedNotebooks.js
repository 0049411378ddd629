import seedrandom from 'seedrandom'
import { AROMA_CODES } from '../../app/domain/aromaTypes'
import { TASTE_SCALE_FIELDS } from '../../app/domain/tasteProfile'
import { SAKE_TYPES, TEMPERATURES } from '../../app/domain/vocabulary'

/** Returns a scale value from a normal distribution around `mean` with a standard deviation of one step. */
function drawScaleValue(random, mean) {
  const noise = Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random())
  return Math.min(5, Math.max(1, Math.round(mean + noise)))
}

/** Earlier items are drawn more often, as a few aromas and types dominate a real notebook. */
function drawItem(random, items) {
  return items[Math.floor(random() ** 2 * items.length)]
}

/**
 * Returns a notebook in which every second sake is liked. `preferences` maps a scale to the number of steps by which
 * the liked sakes lie above the others. Everything else is independent of the rating.
 */
export function simulateNotebook({ seed, sakeCount, reviewsPerSake = 1, preferences = {} }) {
  const random = seedrandom(seed)

  function drawReview(isLiked, reviewIndex) {
    const getMean = field => 3 + ((isLiked ? 1 : -1) * (preferences[field] ?? 0)) / 2
    const aromaCodes = Array.from({ length: 1 + Math.floor(random() * 6) }, () => drawItem(random, AROMA_CODES))
    return {
      ...Object.fromEntries(TASTE_SCALE_FIELDS.map(field => [field, drawScaleValue(random, getMean(field))])),
      tastedOn: new Date(Date.UTC(2024, 0, 1 + reviewIndex)).toISOString().slice(0, 10),
      overall: isLiked ? 4 + Math.floor(random() * 2) : 1 + Math.floor(random() * 3),
      temperature: drawItem(random, TEMPERATURES),
      aromaCodes: [...new Set(aromaCodes)],
    }
  }

  return Array.from({ length: sakeCount }, (_, sakeIndex) => ({
    brandName: `Sake ${sakeIndex + 1}`,
    type: drawItem(random, SAKE_TYPES),
    reviews: Array.from({ length: reviewsPerSake }, (_, reviewIndex) => drawReview(sakeIndex % 2 === 0, reviewIndex)),
  }))
}
