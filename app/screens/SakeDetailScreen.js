import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../components/core/Button'
import { RecordActions } from '../components/core/RecordActions'
import { RecordFallback } from '../components/core/RecordFallback'
import { Screen } from '../components/core/Screen'
import { ScreenFooter } from '../components/core/ScreenFooter'
import { ScreenHeader } from '../components/core/ScreenHeader'
import { ReviewList } from '../components/review/ReviewList'
import { SakeOverview } from '../components/sake/SakeOverview'
import { useRepository } from '../context/RepositoryContext'
import { REVIEW_PAGE_SIZE } from '../domain/limits'
import { usePageLimit } from '../hooks/usePageLimit'
import { useRepositoryQuery } from '../hooks/useRepositoryQuery'

export function SakeDetailScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { deleteSake } = useRepository()
  const { sakeId } = route.params
  const { limit, extendLimit } = usePageLimit(REVIEW_PAGE_SIZE, sakeId)

  const loadSake = useCallback(
    async repository => {
      const sake = await repository.getSake(sakeId)
      return sake && { sake, reviews: await repository.listReviews(sakeId, { limit }) }
    },
    [limit, sakeId],
  )
  const query = useRepositoryQuery(loadSake)
  if (!query.data) return <RecordFallback query={query} recordType='sake' />

  const { sake, reviews } = query.data
  const { brandName, brandNameReading, brewery, prefecture } = sake
  const addSimilarSake = () =>
    navigation.navigate('SakeEdit', { initialValues: { brandName, brandNameReading, brewery, prefecture } })

  return (
    <Screen>
      <ScreenHeader
        onBack={navigation.goBack}
        actions={
          <RecordActions
            title={brandName}
            onEdit={() => navigation.navigate('SakeEdit', { sakeId })}
            otherActions={[{ label: t('sake.detail.addSimilar'), icon: 'content-copy', onPress: addSimilarSake }]}
            deletion={{
              label: t('sake.detail.delete'),
              title: t('sake.detail.deleteTitle'),
              message: t('sake.detail.deleteMessage', { brandName }),
              onConfirm: () => deleteSake(sakeId).then(navigation.goBack),
            }}
          />
        }
      />
      <ReviewList
        reviews={reviews}
        onEndReached={() => extendLimit(reviews.length)}
        header={
          <SakeOverview
            sake={sake}
            hasReviewRows={reviews.length > 0}
            onCompare={() => navigation.navigate('Compare', { sakeId })}
          />
        }
      />
      <ScreenFooter>
        <Button icon='plus' label={t('sake.addReview')} onPress={() => navigation.navigate('ReviewEdit', { sakeId })} />
      </ScreenFooter>
    </Screen>
  )
}
