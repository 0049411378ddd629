import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { CORNER_RADIUS, MAX_CONTROL_FONT_SCALE, SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { PHOTO_TILE_SIZE } from './PhotoTile'

function formatProgress(t, { index, count }) {
  return count === null ? t('photo.waiting') : t('photo.progress', { number: index + 1, count })
}

/** While `progress` is set, the tile shows it and cannot be pressed. */
export function AddPhotoTile({ progress, onPress }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const progressLabel = progress && formatProgress(t, progress)
  const label = progressLabel ?? t('photo.add')
  useAnnouncement(progressLabel)

  return (
    <Touchable
      aria-label={label}
      disabled={progress !== null}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      {progress ? (
        <ActivityIndicator color={colors.primary} aria-hidden />
      ) : (
        <Icon name='camera-outline' color='textMuted' />
      )}
      <Text variant='label' color='textMuted' maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: CORNER_RADIUS,
  },
  label: { textAlign: 'center' },
})
