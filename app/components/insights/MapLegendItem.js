import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../style/tokens'
import { Text } from '../core/Text'
import { MapMarker } from './MapMarker'

export function MapLegendItem({ isLiked }) {
  const { t } = useTranslation()

  return (
    <View style={styles.item}>
      <MapMarker radius={6} sakeCount={1} likedCount={isLiked ? 1 : 0} />
      <Text variant='caption' color='textMuted'>
        {t(isLiked ? 'insights.map.liked' : 'insights.map.others')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
})
