import { sortAromaCodes } from './aromaTypes'
import { formatList } from './listFormat'
import { insertSentence } from './textInsertion'

const MAX_AROMAS_PER_SENTENCE = 4

function formatPhrase(t, field, value) {
  return value === null || value === 'unknown' ? '' : t(`words.phrases.${field}.${value}`)
}

function formatAromaList(t, aromaCodes) {
  const names = aromaCodes.map(code => formatPhrase(t, 'aromaCodes', code))
  return formatList(t, names, t('words.lastAromaSeparator'))
}

// Each combination of phrases has its own template, such as 'clarity+hue', so each language supplies its own grammar.
function formatSentence(t, phraseByName) {
  const templateName = Object.keys(phraseByName)
    .filter(name => phraseByName[name] !== '')
    .join('+')
  return templateName && t(`words.sentences.${templateName}`, phraseByName)
}

/** Returns `selections` as prose in tasting order, or an empty string if nothing is selected. */
export function describeSelections(t, selections) {
  const getPhrase = field => formatPhrase(t, field, selections[field])
  const flavors = ['acidityFelt', 'umami'].map(getPhrase).filter(Boolean)
  const aromaCodes = sortAromaCodes(selections.aromaCodes)
  const splitIndex = aromaCodes.length > MAX_AROMAS_PER_SENTENCE ? Math.ceil(aromaCodes.length / 2) : aromaCodes.length

  return [
    { temperature: getPhrase('temperature') },
    { clarity: getPhrase('clarity'), hue: getPhrase('hue') },
    { aromaIntensity: getPhrase('aromaIntensity'), aromas: formatAromaList(t, aromaCodes.slice(0, splitIndex)) },
    { moreAromas: formatAromaList(t, aromaCodes.slice(splitIndex)) },
    { sweetness: getPhrase('sweetness'), flavors: formatList(t, flavors, t('words.lastFlavorSeparator')) },
    { aftertaste: getPhrase('aftertaste') },
    { overall: getPhrase('overall') },
  ]
    .map(phraseByName => formatSentence(t, phraseByName))
    .filter(Boolean)
    .reduce((text, sentence) => insertSentence(text, text.length, sentence).text, '')
}
