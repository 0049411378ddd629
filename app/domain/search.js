import englishVocabulary from '../i18n/en/vocabulary.json'
import japaneseVocabulary from '../i18n/ja/vocabulary.json'
import { getRomajiSpellings, normalizeSearchText } from './textNormalization'

const MAX_SEARCH_TERM_COUNT = 12

// Punctuation ends a word. Romaji names are often hyphenated where the kana reading has no break: Kaga-no-tsuki, かがのつき.
const WORD_SEPARATOR = /[ \-・、。,;]|[.!?]+(?= |$)/

// Dropped from longer queries, so that "that melon one at the station bar" searches for its three nouns.
const STOP_WORDS = new Set(['a', 'an', 'and', 'at', 'from', 'in', 'of', 'one', 'that', 'the', 'with'])

function indexLabels(group) {
  return Object.fromEntries(
    Object.entries(englishVocabulary[group]).map(([code, englishLabel]) => [
      code,
      normalizeSearchText(`${englishLabel} ${japaneseVocabulary[group][code]}`),
    ]),
  )
}

// Both languages are indexed, so that stored search text does not depend on the interface language.
const SEARCH_TEXT_BY_TYPE = indexLabels('type')
const SEARCH_TEXT_BY_PREFECTURE = indexLabels('prefecture')
const SEARCH_TEXT_BY_AROMA = indexLabels('aroma')

function getSpellings(text) {
  const normalizedText = normalizeSearchText(text)
  const unspacedText = normalizedText.replace(/[ -]/g, '')
  return [normalizedText, unspacedText, ...getRomajiSpellings(normalizedText)]
}

// The leading space lets a pattern that starts with a space match the first word.
function joinSearchText(parts) {
  return ` ${[...new Set(parts)].filter(Boolean).join(' ')}`
}

/** Returns the text in which a search term's patterns are looked up for `text`, one free-text value. */
export function buildFieldSearchText(text) {
  return joinSearchText(getSpellings(text))
}

export function buildSakeSearchText({ brandName, brandNameReading, brewery, riceVariety, type, prefecture }) {
  const spellings = [brandName, brandNameReading, brewery, riceVariety].filter(Boolean).flatMap(getSpellings)
  return joinSearchText([...spellings, SEARCH_TEXT_BY_TYPE[type], SEARCH_TEXT_BY_PREFECTURE[prefecture]])
}

export function buildReviewSearchText({ place, foodPairing, comment, aromaCodes }) {
  const freeText = normalizeSearchText([place, foodPairing, comment].join(' '))
  return joinSearchText([freeText, ...aromaCodes.map(getAromaSearchText)])
}

export function getAromaSearchText(aromaCode) {
  return SEARCH_TEXT_BY_AROMA[aromaCode]
}

export function buildSortKey({ brandName, brandNameReading }) {
  return normalizeSearchText(brandNameReading ?? brandName)
}

/** Two sakes with the same key are duplicates. Normalized text contains no line break. */
export function buildDuplicateKey({ brandName, brewery }) {
  return `${normalizeSearchText(brandName)}\n${normalizeSearchText(brewery ?? '')}`
}

/**
 * Splits `query` into terms. A term is an array of patterns, and matches a search text that contains any of them.
 * The romaji of a kana word matches only at the start of a word, or "あ" would match every name with an "a".
 */
export function parseSearchQuery(query) {
  const words = [...new Set(normalizeSearchText(query).split(WORD_SEPARATOR))].filter(Boolean)
  const contentWords = words.filter(word => !STOP_WORDS.has(word))
  return (contentWords.length > 0 ? contentWords : words)
    .slice(0, MAX_SEARCH_TERM_COUNT)
    .map(word => [word, ...getRomajiSpellings(word).map(spelling => ` ${spelling}`)])
}

/** Reviews are prose, not names, so a term matches them only as it was typed. */
export function getReviewTerm([typedPattern]) {
  return [typedPattern]
}

export function matchesTerm(searchText, term) {
  return term.some(pattern => searchText.includes(pattern))
}
