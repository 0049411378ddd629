import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { toggleItem } from '../../domain/arrays'
import { formatPrefecture, formatType } from '../../domain/labels'
import { PREFECTURES, SAKE_TYPES } from '../../domain/vocabulary'
import { Button } from '../core/Button'
import { ButtonRow } from '../core/ButtonRow'
import { Chip } from '../core/Chip'
import { OptionSheet } from '../core/OptionSheet'

const FILTERS = {
  type: { codes: [...SAKE_TYPES, null], formatCode: formatType },
  prefecture: { codes: [...PREFECTURES, null], formatCode: formatPrefecture },
}

/** Filters by `field`, 'type' or 'prefecture'. The sheet offers the codes in `codeCounts`, and any that is selected. */
export function SakeFilterChip({ field, codeCounts, selectedCodes, onChange }) {
  const { t } = useTranslation()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const { codes, formatCode } = FILTERS[field]
  const title = t(`sake.field.${field}.label`)
  const sakeCountByCode = new Map(codeCounts.map(({ code, sakeCount }) => [code, sakeCount]))
  const options = codes
    .filter(code => sakeCountByCode.has(code) || selectedCodes.includes(code))
    .map(code => ({ value: code, label: formatCode(t, code), detail: String(sakeCountByCode.get(code) ?? 0) }))

  function getChipLabel() {
    if (selectedCodes.length === 0) return title
    const label = formatCode(t, selectedCodes[0])
    return selectedCodes.length === 1
      ? label
      : t('sake.list.filterSummary', { label, otherCount: selectedCodes.length - 1 })
  }

  const closeSheet = () => setIsSheetVisible(false)

  return (
    <>
      <Chip
        label={getChipLabel()}
        isSelected={selectedCodes.length > 0}
        accessibilityHint={selectedCodes.length > 0 ? title : undefined}
        trailingIcon='menu-down'
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        role='checkbox'
        options={options}
        selectedValues={selectedCodes}
        onSelect={code => onChange(toggleItem(selectedCodes, code))}
        onDismiss={closeSheet}
        footer={
          <ButtonRow>
            <Button variant='outlined' label={t('common.clear')} onPress={() => onChange([])} />
            <Button label={t('common.done')} onPress={closeSheet} />
          </ButtonRow>
        }
      />
    </>
  )
}
