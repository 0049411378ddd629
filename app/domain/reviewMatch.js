import { getAromaSearchText, matchesTerm } from './search'
import { normalizeSearchText } from './textNormalization'

const EXCERPT_LEADING_LENGTH = 12

function matchesAnyTerm(normalizedText, terms) {
  return terms.some(term => matchesTerm(normalizedText, term))
}

/** Returns `comment` from shortly before its first match, so that the match is visible on one line. */
function createExcerpt(comment, terms) {
  const characters = [...comment.replace(/\s+/g, ' ')]
  const normalizedComment = normalizeSearchText(comment)
  const matchIndexes = terms.flat().map(pattern => normalizedComment.indexOf(pattern))
  // Normalization rarely changes the length, and the leading context absorbs a small shift.
  const startIndex = Math.min(...matchIndexes.filter(index => index >= 0)) - EXCERPT_LEADING_LENGTH
  if (startIndex <= 0) return characters.join('')

  const leadingSpaceIndex = characters.slice(startIndex, startIndex + EXCERPT_LEADING_LENGTH).indexOf(' ')
  return `…${characters.slice(startIndex + leadingSpaceIndex + 1).join('')}`
}

/**
 * Returns the parts of a sake's reviews that match `terms`, as `{ aromaCodes, texts }`. Each term is taken from the
 * review that matches the most terms among those that match it.
 */
export function describeReviewMatch(reviews, terms) {
  const countMatches = review => terms.filter(term => matchesTerm(review.searchText, term)).length
  const rankedReviews = [...reviews].sort((first, second) => countMatches(second) - countMatches(first))
  const matchedReviews = new Set(terms.map(term => rankedReviews.find(review => matchesTerm(review.searchText, term))))

  const aromaCodes = new Set()
  const texts = new Set()
  for (const review of matchedReviews) {
    const isMatch = text => text !== null && matchesAnyTerm(normalizeSearchText(text), terms)
    review.aromaCodes
      .filter(code => matchesAnyTerm(getAromaSearchText(code), terms))
      .forEach(code => aromaCodes.add(code))
    if (isMatch(review.place)) texts.add(review.place)
    if (isMatch(review.foodPairing)) texts.add(review.foodPairing)
    if (isMatch(review.comment)) texts.add(createExcerpt(review.comment, terms))
  }
  return { aromaCodes: [...aromaCodes], texts: [...texts] }
}
