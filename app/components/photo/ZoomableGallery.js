import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { fitContainer, Gallery } from 'react-native-zoom-toolkit'
import { MissingPhoto } from './MissingPhoto'
import { PhotoImage } from './PhotoImage'

const getPhotoId = photo => photo.id

/** Fills its parent with `photos`, to swipe between and to pinch or double-tap. `ref` has `setIndex`. */
export function ZoomableGallery({ ref, photos, initialIndex, currentIndex, onIndexChange }) {
  const { t } = useTranslation()
  const [containerSize, setContainerSize] = useState(null)

  const renderPhoto = useCallback(
    (photo, index) => {
      const size = fitContainer(photo.width / photo.height, containerSize)
      return (
        <PhotoImage
          filePath={photo.filePath}
          // The neighboring photos are mounted off screen, where a screen reader must not stop.
          label={index === currentIndex ? t('photo.position', { number: index + 1, count: photos.length }) : undefined}
          // Downscaled to the view, the small print of a back label would blur when zoomed.
          allowDownscaling={false}
          fallback={<MissingPhoto style={size} />}
          style={size}
        />
      )
    },
    [containerSize, currentIndex, photos.length, t],
  )

  return (
    <View style={styles.container} onLayout={event => setContainerSize(event.nativeEvent.layout)}>
      {containerSize && (
        <Gallery
          ref={ref}
          data={photos}
          keyExtractor={getPhotoId}
          renderItem={renderPhoto}
          initialIndex={initialIndex}
          onIndexChange={onIndexChange}
          tapOnEdgeToItem={false}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
})
