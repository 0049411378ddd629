// The selection and the family assignment are model-labelled, from common tasting vocabulary.
// A released code is permanent.
export const AROMA_CODES_BY_FAMILY = {
  fruity: ['melon', 'apple', 'banana', 'pear', 'peach', 'grape', 'pineapple', 'lychee', 'strawberry', 'citrus'],
  floral: ['white_flowers', 'cherry_blossom', 'lily', 'rose'],
  'rice-grain': ['rice', 'mochi', 'rice_flour', 'koji', 'rice_bran'],
  dairy: ['yogurt', 'cream', 'butter', 'cheese'],
  aged: ['honey', 'caramel', 'dried_fruit', 'nuts', 'soy_sauce', 'chocolate', 'shaoxing_wine'],
  'wood-herb': ['cedar', 'grass', 'herbs', 'spice'],
  other: ['mushroom', 'mineral', 'soda_candy', 'alcohol', 'solvent', 'pickles', 'sulfur', 'musty'],
}

export const AROMA_CODES = Object.values(AROMA_CODES_BY_FAMILY).flat()

export const MAX_AROMA_COUNT = 8

const AROMA_INDEX_BY_CODE = new Map(AROMA_CODES.map((code, index) => [code, index]))

/** Returns a copy of `aromaCodes` in catalog order. A review's aromas are a set and have no order of their own. */
export function sortAromaCodes(aromaCodes) {
  return [...aromaCodes].sort((first, second) => AROMA_INDEX_BY_CODE.get(first) - AROMA_INDEX_BY_CODE.get(second))
}
