import * as fc from 'fast-check'
import { insertSentence, insertStarter, insertWord } from '../../app/domain/textInsertion'

const LIST_WORDS = ['crisp', 'round', 'なめらか']

function insertListWord(text, cursorIndex, word) {
  return insertWord(text, cursorIndex, word, LIST_WORDS)
}

/** In `markedText` and in the result, | marks the cursor. */
function insertAtMarker(insert, markedText, phrase) {
  const { text, cursorIndex } = insert(markedText.replace('|', ''), markedText.indexOf('|'), phrase)
  return `${text.slice(0, cursorIndex)}|${text.slice(cursorIndex)}`
}

test.each([
  ['|', 'silky', 'Silky|'],
  ['Very|', 'silky', 'Very silky|'],
  ['Very |', 'silky', 'Very silky|'],
  ['Dry.|', 'silky', 'Dry. Silky|'],
  ['Dry\n|', 'silky', 'Dry\nSilky|'],
  ['A |finish', 'silky', 'A silky |finish'],
  ['A| finish', 'silky', 'A silky| finish'],
  ['It was|.', 'silky', 'It was silky|.'],
  ['Dry (|)', 'silky', 'Dry (silky|)'],
  ['Ve|ry good', 'silky', 'Very silky| good'],
  ['Crisp|', 'silky', 'Crisp, silky|'],
  ['Crisp |and dry', 'silky', 'Crisp, silky| and dry'],
  ['All around|', 'silky', 'All around silky|'],
  ['It reminds me of |', 'like spring water', 'It reminds me of spring water|'],
  ['It was |', 'like spring water', 'It was like spring water|'],
  ['口当たりは|。', 'すっきり', '口当たりはすっきり|。'],
  ['なめらか|', 'すっきり', 'なめらか、すっきり|'],
])('insertWord turns %j and %j into %j', (markedText, word, expectedText) => {
  expect(insertAtMarker(insertListWord, markedText, word)).toBe(expectedText)
})

test.each([
  ['|', 'It was dry.', 'It was dry.|'],
  ['Lovely!|', 'It was dry.', 'Lovely! It was dry.|'],
  ['Lovely|', 'It was dry.', 'Lovely. It was dry.|'],
  ['|Lovely.', 'It was dry.', 'It was dry. |Lovely.'],
  ['Very |good at 15.5%. Nice.', 'It was dry.', 'Very good at 15.5%. It was dry.| Nice.'],
  ['At first,|', 'It was dry.', 'At first, it was dry.|'],
  ['At first,|', 'I tried it hot.', 'At first, I tried it hot.|'],
  ['おいしい|', '味わいは辛口。', 'おいしい。味わいは辛口。|'],
  ['「おいしい。」|', '味わいは辛口。', '「おいしい。」味わいは辛口。|'],
  ['おいしい。|', 'It was dry.', 'おいしい。It was dry.|'],
])('insertSentence turns %j and %j into %j', (markedText, sentence, expectedText) => {
  expect(insertAtMarker(insertSentence, markedText, sentence)).toBe(expectedText)
})

test.each([
  ['|', 'As it warmed,', 'As it warmed, |'],
  ['Crisp|', 'It reminds me of', 'Crisp. It reminds me of |'],
  ['すっきり|', 'たとえるなら、', 'すっきり。たとえるなら、|'],
])('insertStarter turns %j and %j into %j', (markedText, starter, expectedText) => {
  expect(insertAtMarker(insertStarter, markedText, starter)).toBe(expectedText)
})

test.each([
  ['insertWord', insertListWord],
  ['insertSentence', insertSentence],
  ['insertStarter', insertStarter],
])('%s only adds text, directly before the returned cursor', (_, insert) => {
  const tokensArbitrary = fc.array(fc.constantFrom('crisp', 'of', ' ', '.', ',', '\n', '酒', '。', '𠮷', '🍈'))

  fc.assert(
    fc.property(tokensArbitrary, tokensArbitrary, fc.constantFrom('silky', '繊細'), (before, after, phrase) => {
      const originalText = [...before, ...after].join('')

      const { text, cursorIndex } = insert(originalText, before.join('').length, phrase)

      const insertionIndex = cursorIndex - (text.length - originalText.length)
      expect(text.slice(0, insertionIndex) + text.slice(cursorIndex)).toBe(originalText)
    }),
    { seed: 1 },
  )
})
