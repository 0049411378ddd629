import { AROMA_CODES, AROMA_CODES_BY_FAMILY } from '../../app/domain/aromaTypes'
import { SCALE_VALUES, TASTING_CRITERIA } from '../../app/domain/criteria'
import { GLOSSARY_ENTRIES } from '../../app/domain/glossaryEntries'
import { LABEL_NUMBER_RANGES } from '../../app/domain/limits'
import { CELSIUS_BY_TEMPERATURE, PREFECTURES, SAKE_TYPES, STYLE_CODES, TEMPERATURES } from '../../app/domain/vocabulary'
import { PREDICATE_BY_WORD_GROUP } from '../../app/domain/wordSuggestions'
import { createI18n, LANGUAGES } from '../../app/i18n/createI18n'

const AROMA_FAMILIES = Object.keys(AROMA_CODES_BY_FAMILY)
const CRITERION_FIELDS = TASTING_CRITERIA.map(({ field }) => field)
const SINGLE_VALUE_CRITERIA = TASTING_CRITERIA.filter(({ kind }) => kind !== 'aromas')
const ENTRY_IDS = GLOSSARY_ENTRIES.map(({ id }) => id)
const TEXT_FIELDS = ['brandName', 'brandNameReading', 'brewery', 'riceVariety', 'labelNotes']
const CHOICE_FIELDS = ['type', 'styleCodes', 'prefecture', 'temperature']

// In a key pattern, * stands for each of the values.
const KEY_PATTERNS = [
  ['vocabulary.type.*', SAKE_TYPES],
  ['vocabulary.style.*', STYLE_CODES],
  ['vocabulary.temperature.*', TEMPERATURES],
  ['vocabulary.prefecture.*', PREFECTURES],
  ['vocabulary.aromaFamily.*', AROMA_FAMILIES],
  ['vocabulary.aroma.*', AROMA_CODES],
  ['vocabulary.criterion.*.title', CRITERION_FIELDS],
  ['vocabulary.criterion.*.label', CRITERION_FIELDS],
  ['vocabulary.criterion.*.hint', CRITERION_FIELDS],
  ...SINGLE_VALUE_CRITERIA.flatMap(({ field, options = SCALE_VALUES }) => [
    [`vocabulary.criterion.${field}.values.*`, options],
    [`words.phrases.${field}.*`, options],
  ]),
  ['words.phrases.temperature.*', Object.keys(CELSIUS_BY_TEMPERATURE)],
  ['words.phrases.aromaCodes.*', AROMA_CODES],
  ['words.groups.*.word', Object.keys(PREDICATE_BY_WORD_GROUP)],
  ['glossary.*.summary', ENTRY_IDS],
  ['glossary.*.body', ENTRY_IDS],
]

describe.each(LANGUAGES)('%s', language => {
  const i18n = createI18n(language)

  test.each(KEY_PATTERNS)('has %s for every value', (keyPattern, values) => {
    const keys = values.map(value => keyPattern.replace('*', value))

    expect(keys.filter(key => !i18n.getResource(language, 'translation', key))).toEqual([])
  })
})

test.each([
  ['type', SAKE_TYPES],
  ['style', STYLE_CODES],
  ['temperature', TEMPERATURES],
  ['criterion', CRITERION_FIELDS],
  ['aromaFamily', AROMA_FAMILIES],
  ['aroma', ['solvent', 'pickles', 'sulfur', 'musty']],
  ['field', [...TEXT_FIELDS, ...CHOICE_FIELDS, ...Object.keys(LABEL_NUMBER_RANGES)]],
])('the glossary section %s has an entry for every value', (section, codes) => {
  expect(codes.filter(code => !ENTRY_IDS.includes(`${section}.${code}`))).toEqual([])
})
