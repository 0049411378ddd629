import { hasJapaneseCharacter } from './textNormalization'

// Spacing and punctuation follow the script of the text, since a comment may be in either language or both.

const LATIN_WORD_CHARACTER = /[0-9A-Za-zÀ-ɏ'’-]/
const LATIN_WORD_REMAINDER = new RegExp(`^${LATIN_WORD_CHARACTER.source}*`)
const SENTENCE_END = /(^|\n|[.!?…。！？]["”’)」』）]*)[ \u3000]*$/
const SENTENCE_REMAINDER = /^(\d\.\d|[^\n.!?…。！？])*[.!?…。！？]*["”’)」』）]*/
const CLAUSE_END = /[,;:、，：][ \u3000]*$/
const TRAILING_SPACES = /[ \u3000]+$/
const NO_SPACE_AFTER = /(^|[\s(“「『（、。])$/
const NO_SPACE_BEFORE = /^($|[\s.,;:!?…)”」』）、。！？])/

function capitalizeFirstLetter(text) {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** Inserts `punctuation` directly after the last word before `index`, or nothing, and then `phrase` with its spaces. */
function spliceText(text, index, punctuation, phrase) {
  const before = punctuation ? text.slice(0, index).replace(TRAILING_SPACES, '') : text.slice(0, index)
  const after = text.slice(before.length)
  const usesSpaces = !hasJapaneseCharacter(phrase)
  const leadingSpace = usesSpaces && !NO_SPACE_AFTER.test(before + punctuation) ? ' ' : ''
  const trailingSpace = usesSpaces && !phrase.endsWith(' ') && !NO_SPACE_BEFORE.test(after) ? ' ' : ''
  const textToCursor = before + punctuation + leadingSpace + phrase + trailingSpace

  return { text: textToCursor + after, cursorIndex: textToCursor.length }
}

function findWordEnd(text, index) {
  if (!LATIN_WORD_CHARACTER.test(text.charAt(index - 1))) return index
  return index + text.slice(index).match(LATIN_WORD_REMAINDER)[0].length
}

function findSentenceEnd(text, index) {
  if (SENTENCE_END.test(text.slice(0, index))) return index
  return index + text.slice(index).match(SENTENCE_REMAINDER)[0].length
}

function endsWithWord(text, word) {
  return text.toLowerCase().endsWith(word) && !LATIN_WORD_CHARACTER.test(text.charAt(text.length - word.length - 1))
}

/**
 * Inserts `word` at `cursorIndex`, or after the word that the cursor is in, and returns `{ text, cursorIndex }`.
 * A comma separates it from a directly preceding item of `listWords`.
 */
export function insertWord(text, cursorIndex, word, listWords) {
  const index = findWordEnd(text, cursorIndex)
  const before = text.slice(0, index).replace(TRAILING_SPACES, '')

  if (SENTENCE_END.test(before)) return spliceText(text, index, '', capitalizeFirstLetter(word))
  // "It reminds me of" and "like spring water" make "It reminds me of spring water".
  if (/\b(of|like)$/i.test(before)) return spliceText(text, index, '', word.replace(/^like /, ''))

  const comma = hasJapaneseCharacter(word) ? '、' : ','
  return spliceText(text, index, listWords.some(listWord => endsWithWord(before, listWord)) ? comma : '', word)
}

/**
 * Inserts `sentence` at `cursorIndex`, or after the sentence that the cursor is in, and returns
 * `{ text, cursorIndex }`. An unfinished sentence before it gets a full stop, unless it ends in a comma or a colon.
 */
export function insertSentence(text, cursorIndex, sentence) {
  const index = findSentenceEnd(text, cursorIndex)
  const before = text.slice(0, index)

  if (SENTENCE_END.test(before)) return spliceText(text, index, '', sentence)
  if (CLAUSE_END.test(before)) {
    const clause = sentence.replace(/^(?!I\b)[A-Z]/, letter => letter.toLowerCase())
    return spliceText(text, index, '', clause)
  }
  return spliceText(text, index, hasJapaneseCharacter(before.split('\n').at(-1)) ? '。' : '.', sentence)
}

/** Like insertSentence, for the opening words of a sentence. The cursor is left ready for the next word. */
export function insertStarter(text, cursorIndex, starter) {
  return insertSentence(text, cursorIndex, hasJapaneseCharacter(starter) ? starter : `${starter} `)
}
