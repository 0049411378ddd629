import { RICE_VARIETIES } from './riceVarieties'
import { buildFieldSearchText, matchesTerm, parseSearchQuery } from './search'
import { normalizeSearchText } from './textNormalization'

const MAX_SUGGESTION_COUNT = 6

/** Returns the rice varieties as candidates, spelled for `language` and found by any of their spellings. */
export function getRiceCandidates(language) {
  return RICE_VARIETIES.map(({ romaji, kanji, kana }) => ({
    text: language === 'ja' ? kanji : romaji,
    keywords: `${romaji} ${kanji} ${kana}`,
  }))
}

/**
 * Returns the first of `candidates`, each `{ text, keywords? }`, that match `typedText`, without repetitions.
 * Returns none once `typedText` is exactly one of them.
 */
export function selectSuggestions(candidates, typedText) {
  if (candidates.some(({ text }) => text === typedText.trim())) return []

  const terms = parseSearchQuery(typedText)
  const seenTexts = new Set()
  const suggestions = []
  for (const candidate of candidates) {
    if (suggestions.length === MAX_SUGGESTION_COUNT) break
    const normalizedText = normalizeSearchText(candidate.text)
    if (seenTexts.has(normalizedText)) continue

    const searchText = buildFieldSearchText(`${candidate.text} ${candidate.keywords ?? ''}`)
    if (terms.every(term => matchesTerm(searchText, term))) {
      seenTexts.add(normalizedText)
      suggestions.push(candidate)
    }
  }
  return suggestions
}
