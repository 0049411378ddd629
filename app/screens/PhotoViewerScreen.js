import { StatusBar } from 'expo-status-bar'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '../components/core/IconButton'
import { Text } from '../components/core/Text'
import { ZoomableGallery } from '../components/photo/ZoomableGallery'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { MAX_CONTROL_FONT_SCALE, PHOTO_COLORS, SPACING } from '../style/tokens'

/** Route parameters: `photos` and `initialIndex`. */
export function PhotoViewerScreen({ navigation, route }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { photos, initialIndex } = route.params
  const [index, setIndex] = useState(initialIndex)
  const galleryRef = useRef(null)
  const position = t('photo.position', { number: index + 1, count: photos.length })
  useAnnouncement(position)

  function renderStepButton(icon, label, nextIndex) {
    const isDisabled = !photos[nextIndex]
    return (
      <IconButton
        icon={icon}
        label={label}
        color={PHOTO_COLORS.foreground}
        disabled={isDisabled}
        onPress={() => galleryRef.current.setIndex(nextIndex)}
        style={isDisabled && styles.disabled}
      />
    )
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style='light' />
      <View style={styles.bar}>
        <IconButton
          icon='close'
          label={t('common.close')}
          color={PHOTO_COLORS.foreground}
          onPress={navigation.goBack}
        />
        <Text variant='label' maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={[styles.text, styles.hint]}>
          {t('photo.zoomHint')}
        </Text>
      </View>
      <ZoomableGallery
        ref={galleryRef}
        photos={photos}
        initialIndex={initialIndex}
        currentIndex={index}
        onIndexChange={setIndex}
      />
      {photos.length > 1 && (
        <View style={styles.bar}>
          {renderStepButton('chevron-left', t('photo.previous'), index - 1)}
          <Text maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.text}>
            {position}
          </Text>
          {renderStepButton('chevron-right', t('photo.next'), index + 1)}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PHOTO_COLORS.background },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: SPACING.xs },
  text: { color: PHOTO_COLORS.foreground },
  hint: { flexShrink: 1, paddingRight: SPACING.md, opacity: 0.8 },
  disabled: { opacity: 0.3 },
})
