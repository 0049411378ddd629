import * as fc from 'fast-check'
import { createNotebookRepository } from '../support/notebookFixtures'

// The expected figures are calculated here from the notebook's plain objects, without the app's SQL or constants.

const SCALE_FIELDS = ['aromaIntensity', 'sweetness', 'acidityFelt', 'umami', 'aftertaste']
const AROMAS = ['melon', 'rice', 'rice_bran', 'honey']
const TYPES = ['junmai', 'ginjo', 'other', null]
const WARMTH_BY_TEMPERATURE = { snow_chilled: 1, cool: 1, room: null, sun_warm: 5, hot: 5, unknown: null }

const scaleArbitrary = fc.constantFrom(null, 1, 2, 3, 4, 5)
const reviewArbitrary = fc.record({
  ...Object.fromEntries(SCALE_FIELDS.map(field => [field, scaleArbitrary])),
  overall: fc.constantFrom(null, 2, 3, 4, 5, 5),
  status: fc.constantFrom('saved', 'saved', 'saved', 'draft'),
  temperature: fc.constantFrom(...Object.keys(WARMTH_BY_TEMPERATURE)),
  aromaCodes: fc.subarray(AROMAS),
})
const notebookArbitrary = fc.array(
  fc.record({ type: fc.constantFrom(...TYPES), reviews: fc.array(reviewArbitrary, { maxLength: 4 }) }),
  { maxLength: 25, size: 'max' },
)

function computeMean(values) {
  const notedValues = values.filter(value => value !== null)
  return notedValues.length === 0 ? null : notedValues.reduce((sum, value) => sum + value) / notedValues.length
}

function summarizeSake(sake) {
  const reviews = sake.reviews.filter(review => review.status === 'saved')
  const means = Object.fromEntries(
    [...SCALE_FIELDS, 'overall'].map(field => [field, computeMean(reviews.map(review => review[field]))]),
  )
  return {
    ...means,
    reviews,
    type: sake.type,
    warmth: computeMean(reviews.map(review => WARMTH_BY_TEMPERATURE[review.temperature])),
    richness: computeMean([means.umami, means.aftertaste]),
    aromaCodes: reviews.flatMap(review => review.aromaCodes),
    isLiked: means.overall >= 4,
  }
}

function countCodes(codes, values) {
  return codes
    .map(code => ({ code, count: values.filter(value => value === code).length }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count)
}

function getLevel(mean) {
  const roundedMean = Number(mean.toFixed(6))
  return [true, roundedMean > 1.5, roundedMean > 2.5, roundedMean >= 3.5, roundedMean >= 4.5].filter(Boolean).length
}

function listMapPoints(sakes) {
  const placedSakes = sakes.filter(sake => sake.aromaIntensity !== null && sake.richness !== null)
  const cells = Map.groupBy(placedSakes, sake => `${getLevel(sake.aromaIntensity)}${getLevel(sake.richness)}`)
  return [...cells.keys()].sort().map(key => ({
    aromaLevel: Number(key[0]),
    richnessLevel: Number(key[1]),
    aromaIntensity: matchNumber(computeMean(cells.get(key).map(sake => sake.aromaIntensity))),
    richness: matchNumber(computeMean(cells.get(key).map(sake => sake.richness))),
    sakeCount: cells.get(key).length,
    likedCount: cells.get(key).filter(sake => sake.isLiked).length,
  }))
}

function matchesFact(sake, { aromaCode, trait, direction }) {
  if (aromaCode) return sake.aromaCodes.includes(aromaCode)
  return sake[trait] !== null && (direction === 'lower' ? sake[trait] <= 2.5 : sake[trait] >= 3.5)
}

function describeProfile(sakes, reportedFacts) {
  const likedSakes = sakes.filter(sake => sake.isLiked)
  if (likedSakes.length < 3) return null
  return expect.objectContaining({
    ratedCount: sakes.filter(sake => sake.overall !== null).length,
    likedCount: likedSakes.length,
    likedMeans: Object.fromEntries(
      SCALE_FIELDS.map(field => [field, matchNumber(computeMean(likedSakes.map(sake => sake[field])))]),
    ),
    facts: reportedFacts.map(fact => ({
      ...fact,
      sakeCount: likedSakes.filter(sake => matchesFact(sake, fact)).length,
    })),
  })
}

function matchNumber(value) {
  return value === null ? null : expect.closeTo(value, 5)
}

/** Calls `assertNotebook` with the repository, its insights and the summarized sakes of each generated notebook. */
function forEachNotebook(assertNotebook) {
  const property = fc.asyncProperty(notebookArbitrary, async notebook => {
    const repository = await createNotebookRepository(notebook)
    await assertNotebook({ repository, insights: await repository.getInsights(), sakes: notebook.map(summarizeSake) })
  })
  return fc.assert(property, { seed: 20260314, numRuns: 60 })
}

test('the totals and averages match an independent calculation', () =>
  forEachNotebook(({ insights, sakes }) => {
    const reviews = sakes.flatMap(sake => sake.reviews)

    expect(insights).toMatchObject({
      sakeCount: sakes.length,
      reviewCount: reviews.length,
      averageSweetness: matchNumber(computeMean(reviews.map(review => review.sweetness))),
      averageAcidity: matchNumber(computeMean(reviews.map(review => review.acidityFelt))),
    })
  }))

test('the type counts match an independent calculation', () =>
  forEachNotebook(({ insights, sakes }) => {
    const types = sakes.map(sake => sake.type)

    expect(insights.typeCounts).toEqual(countCodes(TYPES, types))
  }))

test('the aroma counts match an independent calculation', () =>
  forEachNotebook(({ insights, sakes }) => {
    const aromaCodes = sakes.flatMap(sake => sake.aromaCodes)

    expect(insights.aromaCounts).toEqual(countCodes(AROMAS, aromaCodes))
  }))

test('the map points match an independent calculation', () =>
  forEachNotebook(({ insights, sakes }) => {
    expect(insights.mapPoints).toEqual(listMapPoints(sakes))
  }))

test('each map point lists as many sakes and liked sakes as it counts', () =>
  forEachNotebook(async ({ repository, insights: { mapPoints } }) => {
    const sakeLists = await Promise.all(mapPoints.map(point => repository.listMapPointSakes(point)))

    expect(mapPoints).toMatchObject(
      sakeLists.map(sakes => ({ sakeCount: sakes.length, likedCount: sakes.filter(sake => sake.isLiked).length })),
    )
  }))

test('the figures of the taste profile match an independent calculation', () =>
  forEachNotebook(({ insights: { tasteProfile }, sakes }) => {
    expect(tasteProfile).toEqual(describeProfile(sakes, tasteProfile?.facts ?? []))
  }))
