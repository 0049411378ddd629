import { GLOSSARY_ENTRIES } from './glossaryEntries'
import { formatAroma, formatTemperature, formatType } from './labels'
import { buildFieldSearchText, matchesTerm, parseSearchQuery } from './search'
import { normalizeSearchText } from './textNormalization'

// An entry has the same title as the field or value that it explains.
const TITLE_FORMATTERS = {
  field: (t, code) => (code === 'temperature' ? t('glossary.field.temperature.title') : t(`sake.field.${code}.label`)),
  type: formatType,
  style: (t, code) => t(`vocabulary.style.${code}`),
  temperature: formatTemperature,
  criterion: (t, code) => t(`vocabulary.criterion.${code}.label`),
  aromaFamily: (t, code) => t(`vocabulary.aromaFamily.${code}`),
  aroma: formatAroma,
  term: (t, code) => t(`glossary.term.${code}.title`),
}

export const GLOSSARY_SECTIONS = Object.keys(TITLE_FORMATTERS)

function translateEntry(t, entry) {
  const [section, code] = entry.id.split('.')
  return {
    ...entry,
    section,
    code,
    title: TITLE_FORMATTERS[section](t, code),
    summary: t(`glossary.${entry.id}.summary`),
    body: t(`glossary.${entry.id}.body`),
  }
}

export function getGlossaryEntry(t, entryId) {
  const entry = GLOSSARY_ENTRIES.find(candidate => candidate.id === entryId)
  if (!entry) throw new RangeError(`entryId must be the id of a glossary entry, received ${entryId}`)
  return translateEntry(t, entry)
}

export function listGlossaryEntries(t, section) {
  return GLOSSARY_ENTRIES.filter(entry => entry.id.startsWith(`${section}.`)).map(entry => translateEntry(t, entry))
}

/** Returns the Japanese that accompanies the title of `entry`: the term in English, and its reading in Japanese. */
export function formatJapaneseTerm({ title, japanese, kana }, language) {
  if (language !== 'ja') return japanese
  // A label's word for the same thing is bracketed, to tell it from a reading.
  if (!title.includes(japanese)) return `（${japanese}）`
  return normalizeSearchText(japanese) === kana ? '' : kana
}

// A lower rank is a better match, and -1 is no match.
function rankEntry(entry, normalizedQuery, terms) {
  const names = [entry.title, entry.japanese, entry.kana, entry.romaji]
  const nameText = names.map(buildFieldSearchText).join('')
  const fullText = `${nameText} ${normalizeSearchText(`${entry.summary} ${entry.body}`)}`

  return [
    names.map(normalizeSearchText).includes(normalizedQuery),
    terms.every(term => matchesTerm(nameText, term)),
    // Labels run terms together, as in 山廃純米原酒.
    entry.japanese.length > 1 && normalizedQuery.includes(normalizeSearchText(entry.japanese)),
    terms.every(term => matchesTerm(fullText, term)),
  ].indexOf(true)
}

/** Returns the entries that match `query`. Matches in a name come before matches in an explanation. */
export function searchGlossary(t, query) {
  const normalizedQuery = normalizeSearchText(query)
  const terms = parseSearchQuery(query)

  return GLOSSARY_ENTRIES.map(entry => translateEntry(t, entry))
    .map(entry => ({ entry, rank: rankEntry(entry, normalizedQuery, terms) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry)
}
