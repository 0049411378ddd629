import * as fc from 'fast-check'
import { listDescriptiveWords, suggestWords } from '../../app/domain/wordSuggestions'
import { createI18n, LANGUAGES } from '../../app/i18n/createI18n'
import { createSelections } from '../support/selections'
import { selectionsArbitrary } from '../support/selectionsArbitrary'

const { t } = createI18n('en-GB')

function listLabels(overrides, pageIndex = 0) {
  return suggestWords(t, createSelections(overrides), pageIndex).map(({ label }) => label)
}

test('suggests words, a comparison and starters when nothing is selected', () => {
  expect(listLabels({})).toEqual([
    'smooth',
    'crisp',
    'delicate',
    'fresh',
    'like spring water',
    'It reminds me of…',
    'As it warmed…',
  ])
})

test.each([
  [{ sweetness: 1 }, 'firm'],
  [{ sweetness: 5 }, 'luscious'],
  [{ acidityFelt: 4 }, 'tangy'],
  [{ umami: 4 }, 'like a rich broth'],
  [{ aromaCodes: ['yogurt'] }, 'creamy'],
  [{ aftertaste: 5 }, 'lingering'],
  [{ clarity: 'cloudy' }, 'milky'],
  [{ temperature: 'hot' }, 'As it cooled…'],
  [{ overall: 1 }, 'What didn’t suit me was…'],
])('for %j suggests "%s"', (overrides, expectedLabel) => {
  expect(listLabels(overrides)).toContain(expectedLabel)
})

test('treats the middle of a scale like no selection', () => {
  expect(listLabels({ sweetness: 3, temperature: 'room' })).toEqual(listLabels({}))
})

test('suggests a word for each selection before a second word for any', () => {
  expect(listLabels({ sweetness: 5, umami: 5, aftertaste: 5 }).slice(0, 3)).toEqual(['luscious', 'savory', 'lingering'])
})

test('repeats nothing on the second page', () => {
  expect(listLabels({}, 1).filter(label => listLabels({}, 0).includes(label))).toEqual([])
})

describe.each(LANGUAGES)('%s', language => {
  const i18n = createI18n(language)

  test('has at least 80 distinct words', () => {
    expect(new Set(listDescriptiveWords(i18n.t)).size).toBeGreaterThanOrEqual(80)
  })

  test('fills any page with distinct suggestions', () => {
    fc.assert(
      fc.property(selectionsArbitrary, fc.nat(100), (selections, pageIndex) => {
        expect(new Set(suggestWords(i18n.t, selections, pageIndex).map(({ text }) => text)).size).toBe(7)
      }),
      { seed: 1 },
    )
  })
})
