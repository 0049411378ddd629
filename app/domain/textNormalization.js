import { toRomaji } from 'wanakana'

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60
const LATIN_DIACRITICS = /[\u0300-\u036f]/g
const KATAKANA_RUNS = /[ァ-ヶ]+/g
const KANA_RUNS = /[ぁ-ゖー]+/g

function convertKatakanaRun(katakanaRun) {
  let hiraganaRun = ''
  for (let index = 0; index < katakanaRun.length; index++) {
    hiraganaRun += String.fromCharCode(katakanaRun.charCodeAt(index) - KATAKANA_TO_HIRAGANA_OFFSET)
  }
  return hiraganaRun
}

/**
 * Removes the differences that search, suggestions and the duplicate check ignore: case, character width, Latin
 * diacritics, typographic quotes, repeated spaces, and hiragana against katakana. Dakuten are kept.
 */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_DIACRITICS, '')
    .normalize('NFC')
    .replace(KATAKANA_RUNS, convertKatakanaRun)
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
}

/**
 * Returns the romaji spellings of `normalizedText`, with long vowels written out (shuzou) and as labels print them
 * (shuzo). Returns an empty array if the text has no kana.
 */
export function getRomajiSpellings(normalizedText) {
  const longSpelling = normalizedText.replace(KANA_RUNS, kanaRun => toRomaji(kanaRun).replace(/['-]/g, ''))
  if (longSpelling === normalizedText) return []

  const shortSpelling = longSpelling.replace(/o[ou]/g, 'o').replace(/uu/g, 'u')
  return [...new Set([longSpelling, shortSpelling])].filter(Boolean)
}

/** Kana, kanji, and Japanese or full-width punctuation. */
export function hasJapaneseCharacter(text) {
  return /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/.test(text)
}
