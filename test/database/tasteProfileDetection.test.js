import { TASTE_SCALE_FIELDS } from '../../app/domain/tasteProfile'
import { createNotebookRepository } from '../support/notebookFixtures'
import { simulateNotebook } from '../support/simulatedNotebooks'

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1)

async function findTendencies(options) {
  const repository = await createNotebookRepository(simulateNotebook(options))
  return (await repository.getInsights()).tasteProfile.tendencies
}

async function measureRate(runTrial) {
  const outcomes = await Promise.all(SEEDS.map(runTrial))
  return outcomes.filter(Boolean).length / outcomes.length
}

test('reports a planted preference of 1.5 steps in at least 85% of notebooks', async () => {
  const detectionRate = await measureRate(async seed => {
    const field = TASTE_SCALE_FIELDS[seed % TASTE_SCALE_FIELDS.length]
    const [stepCount, expectedDirection] = seed % 2 === 0 ? [1.5, 'higher'] : [-1.5, 'lower']
    const { scales } = await findTendencies({ seed, sakeCount: 40, preferences: { [field]: stepCount } })
    return scales.some(({ trait, direction }) => trait === field && direction === expectedDirection)
  })

  expect(detectionRate).toBeGreaterThanOrEqual(0.85)
})

test.each([12, 40, 100])(
  'claims a tendency in at most 10%% of notebooks of %i randomly rated sakes',
  async sakeCount => {
    const falseClaimRate = await measureRate(async seed => {
      const { scales, aromaCodes } = await findTendencies({ seed, sakeCount })
      return scales.length + aromaCodes.length > 0
    })

    expect(falseClaimRate).toBeLessThanOrEqual(0.1)
  },
)
