import {
  formatJapaneseTerm,
  getGlossaryEntry,
  GLOSSARY_SECTIONS,
  listGlossaryEntries,
  searchGlossary,
} from '../../app/domain/glossary'
import { GLOSSARY_ENTRIES, RELATED_IDS_BY_ENTRY_ID } from '../../app/domain/glossaryEntries'
import { createI18n, LANGUAGES } from '../../app/i18n/createI18n'

const { t } = createI18n('en-GB')
const ENTRY_IDS = GLOSSARY_ENTRIES.map(({ id }) => id)
const MAX_TYPE_SUMMARY_LENGTH = 60

function searchIds(query, language = 'en') {
  return searchGlossary(createI18n(language).t, query).map(({ id }) => id)
}

describe('entries', () => {
  test('are each listed in exactly one section', () => {
    const listedIds = GLOSSARY_SECTIONS.flatMap(section => listGlossaryEntries(t, section)).map(({ id }) => id)

    expect(listedIds).toEqual([...new Set(ENTRY_IDS)])
  })

  test('link only to entries that exist', () => {
    expect(ENTRY_IDS).toEqual(expect.arrayContaining(Object.entries(RELATED_IDS_BY_ENTRY_ID).flat(2)))
  })

  test.each(LANGUAGES)('have a title in %s', language => {
    const i18n = createI18n(language)

    const titles = ENTRY_IDS.map(id => getGlossaryEntry(i18n.t, id).title)

    expect(titles.filter(title => /\w\.\w/.test(title))).toEqual([])
  })

  test('summarize each type briefly enough for the type picker', () => {
    expect(listGlossaryEntries(t, 'type').filter(({ summary }) => summary.length > MAX_TYPE_SUMMARY_LENGTH)).toEqual([])
  })

  test('reject an unknown id', () => {
    expect(() => getGlossaryEntry(t, 'type.beer')).toThrow('received type.beer')
  })
})

test.each([
  ['type.junmai', 'en', '純米'],
  ['type.junmai', 'ja', 'じゅんまい'],
  ['field.brewery', 'ja', '（製造者）'],
  ['term.kire', 'ja', ''],
])('accompanies %s in %s with %j', (entryId, language, expectedTerm) => {
  expect(formatJapaneseTerm(getGlossaryEntry(createI18n(language).t, entryId), language)).toBe(expectedTerm)
})

describe('search', () => {
  test.each([
    ['GINJO', 'en', 'type.ginjo'],
    ['ginjō', 'en', 'type.ginjo'],
    ['polishing', 'en', 'field.polishingRatio'],
    ['精米歩合', 'en', 'field.polishingRatio'],
    ['seimaibuai', 'en', 'field.polishingRatio'],
    ['nama', 'en', 'style.nama'],
    ['SMV', 'en', 'field.sakeMeterValue'],
    ['きもと', 'ja', 'style.kimoto'],
    ['ヤマハイ', 'ja', 'style.yamahai'],
    ['山田錦', 'ja', 'field.riceVariety'],
  ])('for %s in %s lists %s first', (query, language, expectedId) => {
    expect(searchIds(query, language)[0]).toBe(expectedId)
  })

  test('finds each term that a label runs together', () => {
    expect(searchIds('山廃純米原酒')).toEqual(['type.junmai', 'style.genshu', 'style.yamahai'])
  })

  test('finds nothing for an unknown word', () => {
    expect(searchIds('tequila')).toEqual([])
  })
})
