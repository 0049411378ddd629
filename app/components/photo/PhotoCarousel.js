import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { CORNER_RADIUS, SPACING } from '../../style/tokens'
import { PageIndicator } from './PageIndicator'
import { PhotoButton } from './PhotoButton'

const PHOTO_HEIGHT = 208

function PhotoPages({ photos }) {
  const navigation = useNavigation()
  const { Pager } = useServices()
  const [pageIndex, setPageIndex] = useState(0)

  return (
    <View>
      <Pager style={styles.pager} onPageSelected={event => setPageIndex(event.nativeEvent.position)}>
        {photos.map(({ id, width, height }, index) => (
          <View key={id} collapsable={false} style={styles.page}>
            <PhotoButton
              photos={photos}
              index={index}
              onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
              style={styles.page}
              imageStyle={[styles.photo, { aspectRatio: width / height }]}
            />
          </View>
        ))}
      </Pager>
      {photos.length > 1 && <PageIndicator pageCount={photos.length} pageIndex={pageIndex} />}
    </View>
  )
}

/** Swipes between `photos`. After they are edited, it starts again at the cover. */
export function PhotoCarousel({ photos }) {
  return <PhotoPages key={photos.map(photo => photo.id).join()} photos={photos} />
}

const styles = StyleSheet.create({
  pager: { height: PHOTO_HEIGHT + 2 * SPACING.xl },
  page: { width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
  photo: { height: PHOTO_HEIGHT, maxWidth: '90%', borderRadius: CORNER_RADIUS },
})
