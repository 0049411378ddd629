import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SCALE_VALUES } from '../../domain/criteria'
import { formatCriterionValue } from '../../domain/labels'
import { SPACING } from '../../style/tokens'
import { ScaleBar } from '../core/ScaleBar'
import { Text } from '../core/Text'
import { CupSwatches } from './CupSwatches'

/** Every value of a choice or scale `criterion`, pictured beside its word. */
export function CriterionValues({ criterion: { field, kind, options } }) {
  const { t } = useTranslation()

  if (kind === 'aromas') return null
  if (kind === 'choice') return <CupSwatches swatches={options.map(value => ({ field, value }))} cupSize={52} />

  return (
    <View style={styles.scale}>
      {SCALE_VALUES.map(value => (
        <View key={value} style={styles.row}>
          <ScaleBar value={value} style={styles.bar} />
          <Text variant='label' style={styles.word}>
            {formatCriterionValue(t, field, value)}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  scale: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bar: { width: 120 },
  word: { flex: 1 },
})
