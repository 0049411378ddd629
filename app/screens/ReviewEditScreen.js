import { useCallback } from 'react'
import { RecordFallback } from '../components/core/RecordFallback'
import { ReviewForm } from '../components/review/ReviewForm'
import { useServices } from '../context/ServicesContext'
import { getTodayDateString } from '../domain/dates'
import { toReviewFormValues } from '../domain/reviewForm'
import { useRepositoryQuery } from '../hooks/useRepositoryQuery'

async function loadNewReview(repository, sakeId, reviewId) {
  const sake = await repository.getSake(sakeId)
  if (!sake) return null

  const values = toReviewFormValues({ id: reviewId, sakeId, tastedOn: getTodayDateString() })
  return { brandName: sake.brandName, status: null, baselineValues: values, initialValues: values }
}

async function loadStoredReview(repository, reviewId) {
  const review = await repository.getReview(reviewId)
  if (!review) return null

  const snapshot = await repository.getFormSnapshot(reviewId)
  const baselineValues = toReviewFormValues(review)
  return {
    brandName: review.brandName,
    status: review.status,
    baselineValues,
    initialValues: snapshot?.values ?? baselineValues,
  }
}

/** Route parameters: `sakeId`, and the `reviewId` of a draft or a saved review unless the review is new. */
export function ReviewEditScreen({ route }) {
  const { createId } = useServices()
  const { sakeId, reviewId } = route.params

  const loadFormOptions = useCallback(
    repository => (reviewId ? loadStoredReview(repository, reviewId) : loadNewReview(repository, sakeId, createId())),
    [createId, reviewId, sakeId],
  )
  const query = useRepositoryQuery(loadFormOptions, { isLive: false })

  if (!query.data) return <RecordFallback query={query} recordType={reviewId ? 'review' : 'sake'} />
  // A second navigation to this screen replaces its parameters, and with them the whole form.
  return <ReviewForm key={query.data.initialValues.id} {...query.data} />
}
