import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { toggleItem } from '../../domain/arrays'
import { MAX_COMPARED_REVIEW_COUNT, MIN_COMPARED_REVIEW_COUNT } from '../../domain/comparison'
import { formatDate, formatTemperature, joinDetails } from '../../domain/labels'
import { REVIEW_PAGE_SIZE } from '../../domain/limits'
import { usePageLimit } from '../../hooks/usePageLimit'
import { useRepositoryQuery } from '../../hooks/useRepositoryQuery'
import { SPACING } from '../../style/tokens'
import { Banner } from '../core/Banner'
import { Button } from '../core/Button'
import { ButtonRow } from '../core/ButtonRow'
import { OptionRow } from '../core/OptionRow'
import { Sheet } from '../core/Sheet'
import { Text } from '../core/Text'

const COUNT_LIMITS = { minCount: MIN_COMPARED_REVIEW_COUNT, maxCount: MAX_COMPARED_REVIEW_COUNT }

/**
 * Chooses among a sake's saved reviews, starting from `reviewIds`. Only `onConfirm` applies the choice. Unlike
 * FlashList, FlatList lets the sheet be as short as its rows.
 */
export function ReviewPickerSheet({ sakeId, reviewIds, isVisible, onConfirm, onDismiss }) {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const [editedIds, setEditedIds] = useState(null)
  const [isLimitNoticeVisible, setIsLimitNoticeVisible] = useState(false)
  const { limit, extendLimit } = usePageLimit(REVIEW_PAGE_SIZE)
  const query = useRepositoryQuery(
    useCallback(repository => repository.listReviews(sakeId, { status: 'saved', limit }), [limit, sakeId]),
  )
  const selectedIds = editedIds ?? reviewIds
  const canConfirm = selectedIds.length >= MIN_COMPARED_REVIEW_COUNT

  function changeSelection(nextIds) {
    const isOverLimit = nextIds.length > MAX_COMPARED_REVIEW_COUNT
    setIsLimitNoticeVisible(isOverLimit)
    if (isOverLimit) return
    haptics.playSelection()
    setEditedIds(nextIds)
  }

  function dismissSheet() {
    setEditedIds(null)
    setIsLimitNoticeVisible(false)
    onDismiss()
  }

  function confirmSelection() {
    onConfirm(selectedIds)
    dismissSheet()
  }

  const confirmLabel = canConfirm
    ? t('compare.picker.confirm', { reviewCount: selectedIds.length })
    : t('compare.picker.chooseMore', COUNT_LIMITS)
  const footer = (
    <>
      <Banner
        message={query.error && t('common.errors.loadTitle')}
        actionLabel={t('common.retry')}
        onAction={query.reload}
      />
      <Banner tone='notice' message={isLimitNoticeVisible && t('compare.picker.limit', COUNT_LIMITS)} />
      <ButtonRow>
        <Button variant='outlined' label={t('common.clear')} onPress={() => changeSelection([])} />
        <Button label={confirmLabel} disabled={!canConfirm} onPress={confirmSelection} />
      </ButtonRow>
    </>
  )

  return (
    <Sheet isVisible={isVisible} title={t('compare.picker.title')} onDismiss={dismissSheet} footer={footer}>
      <Text variant='label' color='textMuted' style={styles.hint}>
        {t('compare.picker.hint', COUNT_LIMITS)}
      </Text>
      <FlatList
        data={query.data}
        extraData={selectedIds}
        renderItem={({ item: review }) => (
          <OptionRow
            role='checkbox'
            label={formatDate(t, review.tastedOn)}
            description={joinDetails([formatTemperature(t, review.temperature), review.place])}
            isSelected={selectedIds.includes(review.id)}
            onPress={() => changeSelection(toggleItem(selectedIds, review.id))}
          />
        )}
        onEndReached={() => extendLimit(query.data?.length)}
        windowSize={5}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
})
