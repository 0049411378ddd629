import { StyleSheet, View } from 'react-native'
import { CORNER_RADIUS, SPACING } from '../../style/tokens'
import { Touchable } from '../core/Touchable'
import { LABEL_ASPECT_RATIO } from './LabelTile'
import { SakeThumbnail } from './SakeThumbnail'

/** A pressable row with the thumbnail of `sake` before `children`. Other props go to the Touchable. */
export function SakeButton({ sake, thumbnailWidth, padding, style, ...props }) {
  const spacing = {
    minHeight: thumbnailWidth / LABEL_ASPECT_RATIO + 2 * padding,
    paddingVertical: padding,
    paddingRight: padding,
    paddingLeft: padding + thumbnailWidth + SPACING.md,
  }

  return (
    <View style={styles.container}>
      <Touchable style={[styles.button, spacing, style]} {...props} />
      {/* Outside the button, because a label tile's initial is not part of the button's name. */}
      <View style={[styles.thumbnail, { left: padding }]}>
        <SakeThumbnail sake={sake} width={thumbnailWidth} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, borderRadius: CORNER_RADIUS },
  thumbnail: { position: 'absolute', pointerEvents: 'none' },
})
