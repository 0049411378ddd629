import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import { Button } from '../components/core/Button'
import { RecordActions } from '../components/core/RecordActions'
import { RecordFallback } from '../components/core/RecordFallback'
import { Screen } from '../components/core/Screen'
import { ScreenFooter } from '../components/core/ScreenFooter'
import { ScreenHeader } from '../components/core/ScreenHeader'
import { ScreenScrollView } from '../components/core/ScreenScrollView'
import { Text } from '../components/core/Text'
import { PhotoGrid } from '../components/photo/PhotoGrid'
import { CriteriaCard } from '../components/review/CriteriaCard'
import { ReviewHeading } from '../components/review/ReviewHeading'
import { useRepository } from '../context/RepositoryContext'
import { formatDate } from '../domain/labels'
import { useRepositoryQuery } from '../hooks/useRepositoryQuery'
import { SPACING } from '../style/tokens'

const CARD_STEPS = ['aroma', 'taste', 'comment']

export function ReviewDetailScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { deleteReview } = useRepository()
  const { reviewId } = route.params
  const query = useRepositoryQuery(useCallback(repository => repository.getReview(reviewId), [reviewId]))
  if (!query.data) return <RecordFallback query={query} recordType='review' />

  const review = query.data
  const { sakeId, photos, previousReviewId } = review

  return (
    <Screen>
      <ScreenHeader
        title={review.brandName}
        onBack={navigation.goBack}
        actions={
          <RecordActions
            title={formatDate(t, review.tastedOn, 'long')}
            onEdit={() => navigation.navigate('ReviewEdit', { sakeId, reviewId })}
            deletion={{
              label: t('review.detail.delete'),
              title: t('review.detail.deleteTitle'),
              message: t('review.deleteMessage'),
              onConfirm: () => deleteReview(reviewId).then(navigation.goBack),
            }}
          />
        }
      />
      <ScreenScrollView hasFooter={previousReviewId !== null}>
        <ReviewHeading review={review} />
        {review.comment && (
          <Text variant='quote' selectable style={[styles.comment, { borderColor: colors.accent }]}>
            {review.comment}
          </Text>
        )}
        {photos.length > 0 && (
          <PhotoGrid
            photos={photos}
            onPressPhoto={initialIndex => navigation.navigate('PhotoViewer', { photos, initialIndex })}
          />
        )}
        {CARD_STEPS.map(step => (
          <CriteriaCard key={step} review={review} step={step} />
        ))}
      </ScreenScrollView>
      {previousReviewId && (
        <ScreenFooter>
          <Button
            variant='secondary'
            icon='compare-horizontal'
            label={t('review.detail.compareWithPrevious')}
            onPress={() => navigation.navigate('Compare', { sakeId, reviewIds: [previousReviewId, reviewId] })}
          />
        </ScreenFooter>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  comment: { marginVertical: SPACING.xs, paddingLeft: SPACING.md, borderLeftWidth: 3 },
})
