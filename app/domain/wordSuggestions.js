import { AROMA_CODES_BY_FAMILY } from './aromaTypes'
import { getTemperatureGroup } from './vocabulary'

const PAGE_SIZE_BY_KIND = { word: 4, comparison: 1, starter: 2 }

const isLow = scaleValue => scaleValue !== null && scaleValue <= 2
const isHigh = scaleValue => scaleValue !== null && scaleValue >= 4

const AROMA_FAMILY_PREDICATES = Object.fromEntries(
  Object.entries(AROMA_CODES_BY_FAMILY).map(([family, familyCodes]) => [
    family,
    ({ aromaCodes }) => aromaCodes.some(code => familyCodes.includes(code)),
  ]),
)

/** Each key is a group under `words.groups` in the translations. Earlier groups are suggested first. */
export const PREDICATE_BY_WORD_GROUP = {
  dry: ({ sweetness }) => isLow(sweetness),
  sweet: ({ sweetness }) => isHigh(sweetness),
  lowUmami: ({ umami }) => isLow(umami),
  highUmami: ({ umami }) => isHigh(umami),
  lowAcidity: ({ acidityFelt }) => isLow(acidityFelt),
  highAcidity: ({ acidityFelt }) => isHigh(acidityFelt),
  ...AROMA_FAMILY_PREDICATES,
  shortAftertaste: ({ aftertaste }) => isLow(aftertaste),
  longAftertaste: ({ aftertaste }) => isHigh(aftertaste),
  quietAroma: ({ aromaIntensity }) => isLow(aromaIntensity),
  strongAroma: ({ aromaIntensity }) => isHigh(aromaIntensity),
  disliked: ({ overall }) => isLow(overall),
  liked: ({ overall }) => isHigh(overall),
  hazy: ({ clarity }) => clarity === 'slightly_hazy' || clarity === 'cloudy',
  golden: ({ hue }) => hue === 'yellow' || hue === 'amber',
  chilled: ({ temperature }) => getTemperatureGroup(temperature) === 'chilled',
  warmed: ({ temperature }) => getTemperatureGroup(temperature) === 'warmed',
}

function getGroupTexts(t, group, kind) {
  return t(`words.groups.${group}.${kind}`, { returnObjects: true })
}

/** Returns the first item of each list, then the second of each, and so on. */
function interleaveLists(lists) {
  const maxLength = Math.max(0, ...lists.map(list => list.length))
  return Array.from({ length: maxLength }, (_, index) => lists.flatMap(list => list.slice(index, index + 1))).flat()
}

function rankTexts(t, selections, kind) {
  const matchingGroups = Object.keys(PREDICATE_BY_WORD_GROUP).filter(group =>
    PREDICATE_BY_WORD_GROUP[group](selections),
  )
  const matchingTexts = interleaveLists(matchingGroups.map(group => getGroupTexts(t, group, kind)))
  const generalTexts = getGroupTexts(t, 'general', kind)
  // A general starter fits any sake, so starters alternate. A general word may not, so it follows the matching ones.
  const rankedTexts =
    kind === 'starter' ? interleaveLists([generalTexts, matchingTexts]) : [...matchingTexts, ...generalTexts]
  return [...new Set(rankedTexts)]
}

function formatSuggestionLabel(kind, text) {
  return kind === 'starter' ? `${text.replace(/[,、]$/, '')}…` : text
}

/**
 * Returns page `pageIndex` of the suggestions for `selections`, each `{ kind, text, label }`. `kind` is 'word',
 * 'comparison' or 'starter'. Pages wrap around, so any non-negative `pageIndex` is valid.
 */
export function suggestWords(t, selections, pageIndex) {
  return Object.entries(PAGE_SIZE_BY_KIND).flatMap(([kind, pageSize]) => {
    const texts = rankTexts(t, selections, kind)
    return Array.from({ length: pageSize }, (_, offset) => {
      const text = texts[(pageIndex * pageSize + offset) % texts.length]
      return { kind, text, label: formatSuggestionLabel(kind, text) }
    })
  })
}

/** Returns the words and comparisons of every group. */
export function listDescriptiveWords(t) {
  return Object.values(t('words.groups', { returnObjects: true })).flatMap(group => [
    ...group.word,
    ...group.comparison,
  ])
}
