import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { Touchable } from '../core/Touchable'
import { MissingPhoto } from './MissingPhoto'
import { PageIndicator } from './PageIndicator'
import { PhotoImage } from './PhotoImage'

const BACKDROP_BLUR_RADIUS = 24

function PhotoPages({ photos }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { Pager } = useServices()
  const [pageIndex, setPageIndex] = useState(0)

  return (
    <View>
      <Pager style={styles.pager} onPageSelected={event => setPageIndex(event.nativeEvent.position)}>
        {photos.map(({ id, filePath }, index) => (
          <View key={id} collapsable={false} style={styles.page}>
            <Touchable
              aria-label={t('photo.position', { number: index + 1, count: photos.length })}
              onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
              style={styles.page}
            >
              <PhotoImage
                filePath={filePath}
                fallback={null}
                blurRadius={BACKDROP_BLUR_RADIUS}
                style={styles.backdrop}
              />
              <PhotoImage
                filePath={filePath}
                contentFit='contain'
                fallback={<MissingPhoto style={styles.page} />}
                style={styles.page}
              />
            </Touchable>
          </View>
        ))}
      </Pager>
      {photos.length > 1 && <PageIndicator pageCount={photos.length} pageIndex={pageIndex} />}
    </View>
  )
}

/** Swipes between whole, uncropped photos. After an edit of `photos` it starts again at the cover. */
export function PhotoCarousel({ photos }) {
  return <PhotoPages key={photos.map(photo => photo.id).join()} photos={photos} />
}

const styles = StyleSheet.create({
  pager: { height: 260 },
  page: { width: '100%', height: '100%' },
  backdrop: { position: 'absolute', width: '100%', height: '100%', opacity: 0.45 },
})
