import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatCriterionValue } from '../../domain/labels'
import { SPACING } from '../../style/tokens'
import { TastingCup } from '../core/TastingCup'
import { Text } from '../core/Text'

/** A labeled cup for each of `swatches`, a `{ field, value }` of clarity or hue. */
export function CupSwatches({ swatches, cupSize }) {
  const { t } = useTranslation()

  return (
    <View style={styles.row}>
      {swatches.map(({ field, value }) => (
        <View key={value} style={styles.swatch}>
          <TastingCup size={cupSize} {...{ [field]: value }} />
          <Text variant='caption' color='textMuted'>
            {formatCriterionValue(t, field, value)}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: SPACING.sm },
  swatch: { alignItems: 'center', gap: SPACING.xs },
})
