import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { SCALE_VALUES } from '../../domain/criteria'
import { BarFill } from './BarFill'

/** Five segments, filled up to `value`; null fills none. It is decorative, so show the value's word beside it. */
export function ScaleBar({ value, style }) {
  const { colors } = useTheme()

  return (
    <View aria-hidden style={[styles.bar, style]}>
      {SCALE_VALUES.map(segmentValue => (
        <View key={segmentValue} style={[styles.segment, { backgroundColor: colors.controlOutline }]}>
          {value !== null && segmentValue <= value && <BarFill fraction={1} />}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 7, borderRadius: 4 },
})
