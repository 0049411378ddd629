import { TASTING_CRITERIA } from '../../app/domain/criteria'

/** Returns the temperature and the tasting criteria, unset except for `overrides`. */
export function createSelections(overrides) {
  const unsetCriteria = TASTING_CRITERIA.map(({ field, kind }) => [field, kind === 'aromas' ? [] : null])
  return { temperature: 'unknown', ...Object.fromEntries(unsetCriteria), ...overrides }
}
