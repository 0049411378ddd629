import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { SPACING } from '../../style/tokens'
import { Text } from '../core/Text'

export const LABEL_ASPECT_RATIO = 0.76

export function getLabelTint(colors, sakeId) {
  return colors.labelTints[parseInt(sakeId.slice(0, 8), 16) % colors.labelTints.length]
}

/** Stands in for a label photo: the brand's first character on a tint derived from the sake's id. */
export function LabelTile({ sake, width, backgroundColor }) {
  const { colors } = useTheme()
  const [firstCharacter] = sake.brandName.match(/[\p{L}\p{N}]/u) ?? sake.brandName

  return (
    <View
      aria-hidden
      style={[styles.tile, { width, backgroundColor: backgroundColor ?? getLabelTint(colors, sake.id) }]}
    >
      <View style={[styles.frame, { borderColor: colors.pressed }]}>
        <Text variant='display' allowFontScaling={false} style={{ fontSize: width * 0.5, lineHeight: width * 0.7 }}>
          {firstCharacter.toUpperCase()}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { aspectRatio: LABEL_ASPECT_RATIO, padding: SPACING.xs, borderRadius: SPACING.sm },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', borderWidth: 1.5, borderRadius: SPACING.xs },
})
