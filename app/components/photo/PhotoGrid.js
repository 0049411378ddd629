import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../style/tokens'
import { PhotoTile } from './PhotoTile'

/** Wraps the tiles of `photos`, then `children`, into rows. `hasCover` marks the first photo. */
export function PhotoGrid({ photos, hasCover = false, onPressPhoto, children }) {
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photos={photos}
          index={index}
          isCover={hasCover && index === 0}
          onPress={() => onPressPhoto(index)}
        />
      ))}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
})
