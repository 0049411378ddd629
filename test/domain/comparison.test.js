import { buildComparisonRows } from '../../app/domain/comparison'
import { describeComparison } from '../../app/domain/comparisonText'
import { createI18n } from '../../app/i18n/createI18n'
import { buildNotebookRecords } from '../support/notebookFixtures'

const { t } = createI18n('en-GB')

/** The reviews are dated 1 March, 2 March and so on. */
function createReviews(valuesList) {
  const reviews = valuesList.map((values, index) => ({ tastedOn: `2026-03-0${index + 1}`, ...values }))
  return buildNotebookRecords([{ reviews }]).reviews
}

function getRow(field, values) {
  return buildComparisonRows(createReviews(values.map(value => ({ [field]: value })))).find(row => row.field === field)
}

describe('buildComparisonRows', () => {
  test.each([
    ['sweetness', [2, 4], true],
    ['sweetness', [2, 2], false],
    ['sweetness', [2, null], false],
    ['sweetness', [2, null, 3], true],
    ['hue', ['amber', 'yellow'], true],
    [
      'aromaCodes',
      [
        ['melon', 'rice'],
        ['rice', 'melon'],
      ],
      false,
    ],
    ['aromaCodes', [['melon'], []], false],
    ['aromaCodes', [['melon'], ['melon', 'rice']], true],
  ])('%s with the values %j has isDifferent %s', (field, values, expected) => {
    expect(getRow(field, values).isDifferent).toBe(expected)
  })

  test('marks the aromas that some review with aromas lacks', () => {
    const row = getRow('aromaCodes', [['rice', 'koji'], [], ['melon', 'rice']])

    expect(row.differingAromaCodes).toEqual(['koji', 'melon'])
  })
})

describe('describeComparison', () => {
  test.each([
    [
      'the three largest changes, largest first',
      [
        { aromaIntensity: 2, sweetness: 4, umami: 5, aftertaste: 3 },
        { aromaIntensity: 3, sweetness: 2, umami: 1, aftertaste: 1 },
      ],
      'On 2 March you found it lighter in umami, drier and shorter in finish than on 1 March.',
    ],
    [
      'no change for a value that one side lacks',
      [{ sweetness: 2, umami: 5 }, { sweetness: 3 }],
      'On 2 March you found it sweeter than on 1 March.',
    ],
    [
      'the pair with the largest change',
      [{ sweetness: 3 }, { sweetness: 1 }, { sweetness: 5 }, { sweetness: 4 }],
      'On 3 March you found it sweeter than on 2 March.',
    ],
    [
      'the years where they differ',
      [{ tastedOn: '2025-03-02', overall: 2 }, { overall: 4 }],
      'On 2 March 2026 you found it more to your taste than on 2 March 2025.',
    ],
    [
      'the order of two reviews on one day',
      [{ tastedOn: '2026-03-02', acidityFelt: 4 }, { acidityFelt: 2 }],
      'On 2 March you found it less acidic than earlier that day.',
    ],
    [
      'the other criteria where no scale differs',
      [
        { hue: 'yellow', aromaCodes: ['rice'] },
        { hue: 'amber', aromaCodes: ['honey'] },
      ],
      'These reviews differ in hue and aromas.',
    ],
    [
      'that nothing changed',
      [{ sweetness: 2 }, { sweetness: 2, umami: 4 }],
      'Everything you noted more than once stayed the same.',
    ],
    [
      'that no criterion is shared',
      [{ sweetness: 2 }, { umami: 4 }],
      'These reviews noted different things, so there is nothing to set side by side.',
    ],
  ])('states %s', (_, valuesList, expectedSentence) => {
    expect(describeComparison(t, createReviews(valuesList))).toBe(expectedSentence)
  })

  test('states the changes in Japanese', () => {
    const reviews = createReviews([
      { sweetness: 4, aftertaste: 2 },
      { sweetness: 2, aftertaste: 3 },
    ])

    expect(describeComparison(createI18n('ja-JP').t, reviews)).toBe(
      '3月2日は、3月1日と比べて「辛口寄り、余韻が長め」という印象でした。',
    )
  })
})
