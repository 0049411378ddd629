import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { SORT_ORDERS } from '../../domain/preferences'
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { OptionSheet } from '../core/OptionSheet'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

/** `isCompact` leaves only the icon, to make room for the labels of active filters. */
export function SakeSortButton({ sortOrder, isCompact, onChange }) {
  const { t } = useTranslation()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const formatSortOrder = value => t(`sake.list.sortOrder.${value}`)

  function selectSortOrder(value) {
    setIsSheetVisible(false)
    onChange(value)
  }

  return (
    <>
      <Touchable
        aria-label={t('sake.list.sortLabel', { sortOrder: formatSortOrder(sortOrder) })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Icon name='swap-vertical' size={18} color='textMuted' />
        {!isCompact && (
          <Text variant='label' color='textMuted'>
            {formatSortOrder(sortOrder)}
          </Text>
        )}
      </Touchable>
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('sake.list.sortTitle')}
        options={SORT_ORDERS.map(value => ({ value, label: formatSortOrder(value) }))}
        selectedValues={[sortOrder]}
        onSelect={selectSortOrder}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginLeft: 'auto',
    borderRadius: CORNER_RADIUS,
  },
})
