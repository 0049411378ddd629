import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Comparison } from '../components/compare/Comparison'
import { ReviewPickerSheet } from '../components/compare/ReviewPickerSheet'
import { Button } from '../components/core/Button'
import { IconButton } from '../components/core/IconButton'
import { MessageState } from '../components/core/MessageState'
import { QueryFallback } from '../components/core/QueryFallback'
import { Screen } from '../components/core/Screen'
import { ScreenHeader } from '../components/core/ScreenHeader'
import { MIN_COMPARED_REVIEW_COUNT } from '../domain/comparison'
import { useRepositoryQuery } from '../hooks/useRepositoryQuery'
import { useIsLargeText } from '../style/useIsLargeText'

/** Route params: `{ sakeId, reviewIds? }`. Without `reviewIds`, the latest two saved reviews are compared. */
export function CompareScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { sakeId, reviewIds } = route.params
  const query = useRepositoryQuery(
    useCallback(repository => repository.getComparison(sakeId, reviewIds), [reviewIds, sakeId]),
  )
  const [isPickerVisible, setIsPickerVisible] = useState(false)
  const isLargeText = useIsLargeText()

  if (!query.data || query.data.reviews.length < MIN_COMPARED_REVIEW_COUNT) {
    return (
      <Screen>
        <ScreenHeader title={t('compare.title')} onBack={navigation.goBack} />
        {query.data ? (
          <MessageState
            icon='compare-horizontal'
            title={t('compare.tooFew.title')}
            message={t('compare.tooFew.message')}
          />
        ) : (
          <QueryFallback query={query} recordType='sake' />
        )}
      </Screen>
    )
  }

  const { sake, reviews } = query.data
  const pickerButtonProps = { label: t('compare.picker.title'), onPress: () => setIsPickerVisible(true) }
  return (
    <Screen>
      <ScreenHeader
        title={t('compare.title')}
        onBack={navigation.goBack}
        actions={
          isLargeText ? (
            <IconButton icon='format-list-checks' color='primary' {...pickerButtonProps} />
          ) : (
            <Button variant='text' {...pickerButtonProps} />
          )
        }
      />
      <Comparison brandName={sake.brandName} reviews={reviews} />
      <ReviewPickerSheet
        sakeId={sakeId}
        reviewIds={reviews.map(review => review.id)}
        isVisible={isPickerVisible}
        onConfirm={chosenIds => navigation.setParams({ reviewIds: chosenIds })}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </Screen>
  )
}
