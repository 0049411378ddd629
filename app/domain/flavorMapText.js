import { formatCriterionValue } from './labels'

/** Returns where a point lies on the flavor map, in words: "Soft aroma, rich". */
export function formatMapPosition(t, { aromaLevel, richnessLevel }) {
  return t('insights.map.position', {
    aroma: formatCriterionValue(t, 'aromaIntensity', aromaLevel),
    richness: t(`insights.map.richness.${richnessLevel}`),
  })
}
