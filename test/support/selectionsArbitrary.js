import * as fc from 'fast-check'
import { AROMA_CODES, MAX_AROMA_COUNT } from '../../app/domain/aromaTypes'
import { SCALE_VALUES, TASTING_CRITERIA } from '../../app/domain/criteria'
import { TEMPERATURES } from '../../app/domain/vocabulary'

function createCriterionArbitrary({ kind, options = SCALE_VALUES }) {
  if (kind === 'aromas') return fc.shuffledSubarray(AROMA_CODES, { maxLength: MAX_AROMA_COUNT })
  return fc.option(fc.constantFrom(...options), { freq: 2 })
}

export const selectionsArbitrary = fc.record({
  temperature: fc.constantFrom(...TEMPERATURES),
  ...Object.fromEntries(TASTING_CRITERIA.map(criterion => [criterion.field, createCriterionArbitrary(criterion)])),
})
