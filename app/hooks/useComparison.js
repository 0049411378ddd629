import { useCallback } from 'react'
import { MIN_COMPARED_REVIEW_COUNT } from '../domain/comparison'
import { useRepositoryQuery } from './useRepositoryQuery'

/**
 * Returns the `sake` and the `reviews` to compare, oldest first, or null if the sake does not exist. The latest saved
 * reviews stand in if too few of `reviewIds` remain.
 */
export async function loadComparison(repository, sakeId, reviewIds = []) {
  const sake = await repository.getSake(sakeId)
  if (!sake) return null

  const chosenReviews = await repository.listComparedReviews(sakeId, reviewIds)
  const reviews =
    chosenReviews.length >= MIN_COMPARED_REVIEW_COUNT
      ? chosenReviews
      : await repository.listReviews(sakeId, { status: 'saved', limit: MIN_COMPARED_REVIEW_COUNT })
  return { sake, reviews: reviews.reverse() }
}

export function useComparison(sakeId, reviewIds) {
  return useRepositoryQuery(
    useCallback(repository => loadComparison(repository, sakeId, reviewIds), [reviewIds, sakeId]),
  )
}
