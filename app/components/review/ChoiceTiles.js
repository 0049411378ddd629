import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { CORNER_RADIUS, SPACING } from '../../style/tokens'
import { useIsLargeText } from '../../style/useIsLargeText'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

/** A grid of radios. Each of `options` is `{ value, label, accessibleLabel?, art }`; `art` is drawn above the label. */
export function ChoiceTiles({ title, options, selectedValue, onSelect }) {
  const { colors } = useTheme()
  const columnCount = useIsLargeText() ? 2 : 3

  return (
    <View role='radiogroup' aria-label={title} style={styles.grid}>
      {options.map(({ value, label, accessibleLabel = label, art }) => {
        const isSelected = value === selectedValue
        const tileColors = isSelected
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.surface }
        return (
          <View key={value} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <Touchable
              role='radio'
              aria-label={accessibleLabel}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.tile, tileColors]}
            >
              <Text variant={isSelected ? 'labelBold' : 'label'} style={styles.label}>
                {label}
              </Text>
              {art}
            </Touchable>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    // The label precedes the art in the tree, as it does in a name such as "Cool 15°C".
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: CORNER_RADIUS,
  },
  label: { textAlign: 'center' },
})
