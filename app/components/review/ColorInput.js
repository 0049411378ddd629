import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatCriterionValue } from '../../domain/labels'
import { useSelectionField } from '../../hooks/useSelectionField'
import { SPACING } from '../../style/tokens'
import { TastingCup } from '../core/TastingCup'
import { ChoiceTiles } from './ChoiceTiles'
import { CriterionField } from './CriterionField'

/** Clarity or hue, each option drawn in the tasting cup. */
export function ColorInput({ criterion: { field, options } }) {
  const { t } = useTranslation()
  const { value, select } = useSelectionField(field)

  const tiles = options.map(option => ({
    value: option,
    label: formatCriterionValue(t, field, option),
    art: (
      <View style={styles.swatch}>
        <TastingCup size={68} {...{ [field]: option }} />
      </View>
    ),
  }))

  return (
    <CriterionField field={field}>
      <ChoiceTiles
        title={t(`vocabulary.criterion.${field}.title`)}
        options={tiles}
        selectedValue={value}
        onSelect={select}
      />
    </CriterionField>
  )
}

const styles = StyleSheet.create({
  swatch: { marginVertical: SPACING.xs },
})
