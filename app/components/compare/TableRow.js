import { StyleSheet, View } from 'react-native'
import { CORNER_RADIUS, SPACING } from '../../style/tokens'
import { COLUMN_GAP, ROW_PADDING } from './tableLayout'

/** Arranges an optional `label` and one cell per review in `layout`, a result of getTableLayout. */
export function TableRow({ layout, label, reviews, renderCell, style, ...props }) {
  const { labelWidth, isStacked } = layout

  return (
    <View style={[styles.row, labelWidth !== null && styles.horizontal, style]} {...props}>
      <View style={{ width: labelWidth }}>{label}</View>
      <View style={[styles.cells, !isStacked && styles.horizontal, labelWidth !== null && styles.fill]}>
        {reviews.map(review => (
          <View key={review.id} style={!isStacked && styles.fill}>
            {renderCell(review)}
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { columnGap: COLUMN_GAP, padding: ROW_PADDING, borderRadius: CORNER_RADIUS },
  cells: { columnGap: COLUMN_GAP, rowGap: SPACING.sm },
  horizontal: { flexDirection: 'row' },
  fill: { flex: 1 },
})
