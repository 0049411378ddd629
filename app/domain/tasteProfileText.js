import { formatAroma, formatCriterionValue } from './labels'
import { formatList } from './listFormat'
import { MIN_LIKED_OVERALL, MIN_LIKED_SAKE_COUNT } from './tasteProfile'

function describeSake(t, scales, aromaCodes) {
  const traitPhrases = scales.map(({ trait, direction }) => t(`insights.tendency.trait.${trait}.${direction}`))
  const aromaNames = aromaCodes.map(code => formatAroma(t, code).toLowerCase())
  const values = {
    traits: formatList(t, traitPhrases, t('insights.tendency.lastTraitSeparator')),
    aromas: formatList(t, aromaNames, t('insights.tendency.lastAromaSeparator')),
  }

  if (scales.length === 0) return t('insights.tendency.aromas', values)
  return t(aromaCodes.length === 0 ? 'insights.tendency.traits' : 'insights.tendency.traitsAndAromas', values)
}

/** Returns the object of "You tend to like …" for a profile's `tendencies`, or null if there is none. */
export function describeTendencies(t, { scales, aromaCodes }) {
  const warmth = scales.find(({ trait }) => trait === 'warmth')
  const tasteScales = scales.filter(scale => scale !== warmth)
  const sake = tasteScales.length + aromaCodes.length > 0 ? describeSake(t, tasteScales, aromaCodes) : null
  if (!warmth) return sake

  const serving = t(`insights.tendency.trait.warmth.${warmth.direction}`)
  return t(sake ? 'insights.tendency.sakeAndServing' : 'insights.tendency.serving', { sake, serving })
}

/** Returns the word for one of a profile's `facts`: "Melon" or "A dry taste". */
export function formatFactSubject(t, { aromaCode, trait, direction }) {
  if (aromaCode) return t('insights.fact.aroma', { aroma: formatAroma(t, aromaCode) })
  return t(`insights.fact.${trait}.${direction}`)
}

/** Explains what the taste profile needs and what it will show. */
export function describePendingProfile(t) {
  return t('insights.profile.pendingMessage', {
    minCount: MIN_LIKED_SAKE_COUNT,
    likedWord: formatCriterionValue(t, 'overall', MIN_LIKED_OVERALL),
  })
}
