import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { CORNER_RADIUS, MAX_CONTROL_FONT_SCALE, PHOTO_COLORS, SPACING } from '../../style/tokens'
import { Text } from '../core/Text'
import { PhotoButton } from './PhotoButton'

export const PHOTO_TILE_SIZE = 96

/** A square, pressable thumbnail of `photos[index]`. */
export function PhotoTile({ photos, index, isCover = false, onPress }) {
  const { t } = useTranslation()
  const badgeText = isCover && t('photo.cover')

  return (
    <PhotoButton
      photos={photos}
      index={index}
      badgeText={badgeText}
      onPress={onPress}
      style={styles.tile}
      imageStyle={styles.tile}
    >
      {isCover && (
        <View style={styles.badge}>
          <Text variant='captionBold' maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.badgeText}>
            {badgeText}
          </Text>
        </View>
      )}
    </PhotoButton>
  )
}

const styles = StyleSheet.create({
  tile: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE, borderRadius: CORNER_RADIUS },
  badge: {
    position: 'absolute',
    left: SPACING.xs,
    top: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: SPACING.sm,
    backgroundColor: PHOTO_COLORS.scrim,
  },
  badgeText: { color: PHOTO_COLORS.foreground },
})
