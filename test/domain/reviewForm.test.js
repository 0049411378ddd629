import { randomUUID } from 'node:crypto'
import { isReviewComplete } from '../../app/domain/criteria'
import { createReviewFormSchema, toDraftValues, toReviewFormValues } from '../../app/domain/reviewForm'
import { formatSelection, getKeySelections } from '../../app/domain/reviewSummary'
import { createI18n } from '../../app/i18n/createI18n'

const TODAY = '2027-01-10'

function createValues(overrides) {
  return { ...toReviewFormValues({ id: randomUUID(), sakeId: randomUUID(), tastedOn: TODAY }), ...overrides }
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }))
afterEach(() => jest.useRealTimers())

describe('date', () => {
  test.each([
    ['today', true, TODAY],
    ['the first day of 1900', true, '1900-01-01'],
    ['tomorrow', false, '2027-01-11'],
    ['the last day of 1899', false, '1899-12-31'],
    ['a day that does not exist', false, '2026-02-30'],
  ])('accepts %s: %s', (description, isExpected, tastedOn) => {
    expect(createReviewFormSchema('2026-06-01').safeParse(createValues({ tastedOn })).success).toBe(isExpected)
  })

  test('accepts a stored date that is tomorrow in this time zone', () => {
    const tastedOn = '2027-01-11'

    expect(createReviewFormSchema(tastedOn).safeParse(createValues({ tastedOn })).success).toBe(true)
  })
})

test.each([
  ['a color', true, { hue: 'amber' }],
  ['an aroma', true, { aromaCodes: ['melon'] }],
  ['the overall impression', true, { overall: 1 }],
  ['a comment', true, { comment: 'Soft' }],
  ['a blank comment', false, { comment: '  ' }],
  ['context', false, { temperature: 'cool', place: 'Home', foodPairing: 'Tofu', condition: 'Tired' }],
  ['a photo', false, { photos: [{}] }],
])('a review with only %s is complete: %s', (description, isExpected, overrides) => {
  expect(isReviewComplete(createValues(overrides))).toBe(isExpected)
})

describe('draft values', () => {
  const schema = createReviewFormSchema(TODAY)

  test('keep an overlong comment up to its limit', () => {
    expect(toDraftValues(createValues({ comment: 'a'.repeat(2001) }), schema, TODAY).comment).toBe('a'.repeat(2000))
  })

  test('replace a future date with the initial date', () => {
    expect(toDraftValues(createValues({ tastedOn: '2030-01-01' }), schema, TODAY).tastedOn).toBe(TODAY)
  })
})

describe('key selections', () => {
  const { t } = createI18n('en-GB')

  test.each([
    [
      'sweetness, intensity and the first aroma',
      { sweetness: 2, aromaIntensity: 3, aromaCodes: ['melon', 'rice'], umami: 4 },
      ['Dry', 'Moderate aroma', 'Melon'],
    ],
    [
      'other selections in a gap',
      { sweetness: 3, umami: 4, overall: 5 },
      ['Medium sweetness', 'Rich umami', 'Loved it'],
    ],
    ['nothing without a selection', { comment: 'Soft' }, []],
  ])('are %s', (description, overrides, expectedLabels) => {
    const selections = getKeySelections(createValues(overrides))

    expect(selections.map(({ field, value }) => formatSelection(t, field, value))).toEqual(expectedLabels)
  })
})
