import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useServices } from '../../context/ServicesContext'
import { AROMA_CODES_BY_FAMILY, MAX_AROMA_COUNT, sortAromaCodes } from '../../domain/aromaTypes'
import { toggleItem } from '../../domain/arrays'
import { formatAroma } from '../../domain/labels'
import { SPACING } from '../../style/tokens'
import { Chip } from '../core/Chip'
import { ChipGroup } from '../core/ChipGroup'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { CriterionField } from './CriterionField'

const FAMILY_ICONS = {
  fruity: 'food-apple-outline',
  floral: 'flower-outline',
  'rice-grain': 'barley',
  dairy: 'cheese',
  aged: 'timer-sand',
  'wood-herb': 'leaf',
  other: 'dots-horizontal-circle-outline',
}

export function AromaInput({ criterion: { field }, onLimitReached }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { haptics } = useServices()
  const { value: aromaCodes, onChange } = useController({ name: field }).field

  function toggleAroma(code) {
    const nextCodes = toggleItem(aromaCodes, code)
    if (nextCodes.length > MAX_AROMA_COUNT) return onLimitReached()
    haptics.playSelection()
    onChange(sortAromaCodes(nextCodes))
  }

  const countText = t('review.aromaCount', { selectedCount: aromaCodes.length, maxCount: MAX_AROMA_COUNT })
  return (
    <CriterionField field={field} valueText={countText}>
      {Object.entries(AROMA_CODES_BY_FAMILY).map(([family, codes]) => (
        <View key={family}>
          <View style={styles.family}>
            <Icon name={FAMILY_ICONS[family]} size={18} color={colors.aromaFamilies[family]} />
            <Text variant='labelBold' color='textMuted' role='heading'>
              {t(`vocabulary.aromaFamily.${family}`)}
            </Text>
          </View>
          <ChipGroup>
            {codes.map(code => (
              <Chip
                key={code}
                role='checkbox'
                label={formatAroma(t, code)}
                isSelected={aromaCodes.includes(code)}
                onPress={() => toggleAroma(code)}
              />
            ))}
          </ChipGroup>
        </View>
      ))}
    </CriterionField>
  )
}

const styles = StyleSheet.create({
  family: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: SPACING.xs },
})
