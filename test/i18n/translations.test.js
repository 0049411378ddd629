import { globSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { englishTranslation } from '../../app/i18n/en'
import { japaneseTranslation } from '../../app/i18n/ja'

const PROJECT_DIRECTORY = path.join(__dirname, '../..')
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/
const INTERPOLATION_VARIABLE = /\{\{\s*(\w+)/g
const LITERAL_KEY = /\bt\(\s*['`]([\w.+-]+)['`]/g

/** Returns `[key, text]` for every string in `node`. */
function listMessages(node, keyPath = []) {
  if (typeof node === 'string') return [[keyPath.join('.'), node]]
  return Object.entries(node).flatMap(([name, child]) => listMessages(child, [...keyPath, name]))
}

/** Maps each key, without its plural suffix, to the sorted names of the variables in all its plural forms. */
function indexVariableNames(messages) {
  const namesByKey = new Map()
  for (const [key, text] of messages) {
    const baseKey = key.replace(PLURAL_SUFFIX, '')
    const names = [...text.matchAll(INTERPOLATION_VARIABLE)].map(match => match[1])
    namesByKey.set(baseKey, [...new Set([...(namesByKey.get(baseKey) ?? []), ...names])].sort())
  }
  return namesByKey
}

function listLiteralKeys() {
  return globSync(['App.js', 'app/**/*.js'], { cwd: PROJECT_DIRECTORY }).flatMap(filePath => {
    const source = readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8')
    return [...source.matchAll(LITERAL_KEY)].map(match => ({ filePath, key: match[1] }))
  })
}

const MESSAGES = { en: listMessages(englishTranslation), ja: listMessages(japaneseTranslation) }
const VARIABLE_NAMES = { en: indexVariableNames(MESSAGES.en), ja: indexVariableNames(MESSAGES.ja) }

// Without a count, the suffix _other is an i18next context: the enum value 'other'.
const PLURAL_KEYS = MESSAGES.en
  .filter(([key, text]) => PLURAL_SUFFIX.test(key) && (!key.endsWith('_other') || text.includes('{{count')))
  .map(([key]) => key)

test.each([
  ['en', 'ja'],
  ['ja', 'en'],
])('every key in %s is also in %s', (sourceLanguage, targetLanguage) => {
  const missingKeys = [...VARIABLE_NAMES[sourceLanguage].keys()].filter(key => !VARIABLE_NAMES[targetLanguage].has(key))

  expect(missingKeys).toEqual([])
})

test('a key has the same interpolation variables in both languages', () => {
  expect(Object.fromEntries(VARIABLE_NAMES.ja)).toEqual(Object.fromEntries(VARIABLE_NAMES.en))
})

describe.each(['en', 'ja'])('%s', language => {
  // i18next treats an empty string as missing and falls back to English.
  test('has no empty message', () => {
    expect(MESSAGES[language].filter(([, text]) => text === '')).toEqual([])
  })

  test('has every plural form that the language needs', () => {
    const keys = MESSAGES[language].map(([key]) => key)
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()

    const missingKeys = PLURAL_KEYS.flatMap(key =>
      pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)),
    ).filter(key => !keys.includes(key))

    expect(missingKeys).toEqual([])
  })
})

describe('literal keys in the source', () => {
  test('are found by the scan', () => {
    expect(listLiteralKeys()).toContainEqual(expect.objectContaining({ key: 'common.close' }))
  })

  test('each name a message or a group of messages', () => {
    const keys = [...VARIABLE_NAMES.en.keys()]

    const missingKeys = listLiteralKeys().filter(({ key }) => !keys.some(name => `${name}.`.startsWith(`${key}.`)))

    expect(missingKeys).toEqual([])
  })
})
