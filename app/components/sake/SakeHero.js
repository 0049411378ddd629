import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { PhotoCarousel } from '../photo/PhotoCarousel'
import { getLabelTint, LabelTile } from './LabelTile'

/** The sake's photos, or its label tile, on its tint. */
export function SakeHero({ sake }) {
  const { colors } = useTheme()

  return (
    <View style={{ backgroundColor: getLabelTint(colors, sake.id) }}>
      {sake.photos.length > 0 ? (
        <PhotoCarousel photos={sake.photos} />
      ) : (
        <View style={styles.tile}>
          <LabelTile sake={sake} width={104} backgroundColor={colors.background} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { height: 188, alignItems: 'center', justifyContent: 'center' },
})
