import { createNotebookRepository, createReviewedSakes } from '../support/notebookFixtures'
import { simulateNotebook } from '../support/simulatedNotebooks'

const NO_TENDENCIES = { scales: [], aromaCodes: [] }

async function getTasteProfile(notebook) {
  const repository = await createNotebookRepository(notebook)
  return (await repository.getInsights()).tasteProfile
}

/** Returns the tendencies of `sakeCount` liked sakes with `likedValues` and as many others with `otherValues`. */
async function getTendencies(sakeCount, likedValues, otherValues) {
  const profile = await getTasteProfile([
    ...createReviewedSakes(sakeCount, { overall: 5, ...likedValues }),
    ...createReviewedSakes(sakeCount, { overall: 2, ...otherValues }),
  ])
  return profile.tendencies
}

describe('taste profile', () => {
  test('counts a sake once, however often it is reviewed', async () => {
    const profile = await getTasteProfile([{ reviews: [{ overall: 5 }, { overall: 5 }, { overall: 5 }] }])

    expect(profile).toBeNull()
  })

  test('counts a sake as liked from a mean of 4', async () => {
    const profile = await getTasteProfile([
      ...createReviewedSakes(2, { overall: 4 }),
      { reviews: [{ overall: 5 }, { overall: 3 }] },
      { reviews: [{ overall: 4 }, { overall: 3 }] },
    ])

    expect(profile).toMatchObject({ likedCount: 3, ratedCount: 4 })
  })

  test('states recurring aromas, then the scale ends that most liked sakes share', async () => {
    const profile = await getTasteProfile([
      ...createReviewedSakes(3, { overall: 5, sweetness: 2, aromaCodes: ['melon'] }),
      ...createReviewedSakes(1, { overall: 4, sweetness: 5, aromaCodes: ['honey'] }),
    ])

    expect(profile.facts).toEqual([
      { aromaCode: 'melon', sakeCount: 3 },
      { trait: 'sweetness', direction: 'lower', sakeCount: 3 },
    ])
  })

  test.each([
    ['a scale', { sweetness: 2 }, { sweetness: 4 }, { scales: [{ trait: 'sweetness', direction: 'lower' }] }],
    ['an aroma', { aromaCodes: ['melon'] }, { aromaCodes: ['rice'] }, { aromaCodes: ['melon'] }],
    ['warmth', { temperature: 'hot' }, { temperature: 'cool' }, { scales: [{ trait: 'warmth', direction: 'higher' }] }],
  ])('claims %s that separates the liked sakes', async (_, likedValues, otherValues, expected) => {
    expect(await getTendencies(6, likedValues, otherValues)).toEqual({ ...NO_TENDENCIES, ...expected })
  })

  test.each([
    ['a trait that every sake has', { sweetness: 2, aromaCodes: ['melon'] }, { sweetness: 2, aromaCodes: ['melon'] }],
    ['a trait that only liked sakes noted', { sweetness: 5, aromaCodes: ['melon'] }, {}],
    ['chilled against room temperature', { temperature: 'cool' }, { temperature: 'room' }],
  ])('does not claim %s', async (_, likedValues, otherValues) => {
    expect(await getTendencies(20, likedValues, otherValues)).toEqual(NO_TENDENCIES)
  })

  test('does not claim a perfect separation of six sakes, which chance can produce', async () => {
    expect(await getTendencies(3, { sweetness: 1 }, { sweetness: 5 })).toEqual(NO_TENDENCIES)
  })

  test('does not claim a difference that is certain but too small to taste', async () => {
    const profile = await getTasteProfile(simulateNotebook({ seed: 1, sakeCount: 3000, preferences: { umami: 0.25 } }))

    expect(profile.tendencies).toEqual(NO_TENDENCIES)
  })
})

test('lists the liked sakes by their mean overall impression', async () => {
  const repository = await createNotebookRepository([
    { brandName: 'Liked', reviews: [{ overall: 4 }] },
    { brandName: 'Fine', reviews: [{ overall: 3 }] },
    { brandName: 'Loved', reviews: [{ overall: 5 }] },
  ])

  expect(await repository.listLikedSakes()).toMatchObject([{ brandName: 'Loved' }, { brandName: 'Liked' }])
})

test.each([1, 500])('getInsights runs two statements for %i sakes', async sakeCount => {
  const repository = await createNotebookRepository(simulateNotebook({ seed: 1, sakeCount }))
  const getAll = jest.spyOn(repository.connection, 'getAllAsync')
  const getFirst = jest.spyOn(repository.connection, 'getFirstAsync')

  await repository.getInsights()

  expect(getAll.mock.calls.length + getFirst.mock.calls.length).toBe(2)
})
