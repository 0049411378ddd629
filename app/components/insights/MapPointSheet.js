import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { formatMapPosition } from '../../domain/flavorMapText'
import { formatOrigin, formatType, joinDetails } from '../../domain/labels'
import { SAKE_PAGE_SIZE } from '../../domain/limits'
import { usePageLimit } from '../../hooks/usePageLimit'
import { useRepositoryQuery } from '../../hooks/useRepositoryQuery'
import { SPACING } from '../../style/tokens'
import { Banner } from '../core/Banner'
import { Icon } from '../core/Icon'
import { Sheet } from '../core/Sheet'
import { Text } from '../core/Text'
import { SakeButton } from '../sake/SakeButton'
import { MapLegendItem } from './MapLegendItem'

const THUMBNAIL_WIDTH = 40

function SakeRow({ sake, onPress }) {
  const { t } = useTranslation()
  const details = joinDetails([sake.type && formatType(t, sake.type), formatOrigin(t, sake)])
  const label = [sake.brandName, details, sake.isLiked && t('insights.map.liked')].filter(Boolean).join(', ')

  return (
    <SakeButton
      sake={sake}
      thumbnailWidth={THUMBNAIL_WIDTH}
      padding={SPACING.sm}
      aria-label={label}
      onPress={() => onPress(sake.id)}
    >
      <View style={styles.details}>
        <Text variant='heading' numberOfLines={2}>
          {sake.brandName}
        </Text>
        {details !== '' && (
          <Text variant='caption' color='textMuted' numberOfLines={2}>
            {details}
          </Text>
        )}
      </View>
      {sake.isLiked && <MapLegendItem isLiked />}
      <Icon name='chevron-right' size={20} color='textMuted' />
    </SakeButton>
  )
}

/** Lists the sakes behind `point`. Unlike FlashList, FlatList lets the sheet be as short as a single row. */
export function MapPointSheet({ point, isVisible, onDismiss }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { limit, extendLimit } = usePageLimit(SAKE_PAGE_SIZE)
  const query = useRepositoryQuery(
    useCallback(repository => repository.listMapPointSakes(point, limit), [limit, point]),
    { isLive: isVisible },
  )

  function openSake(sakeId) {
    onDismiss()
    navigation.navigate('SakeDetail', { sakeId })
  }

  return (
    <Sheet
      isVisible={isVisible && !query.isLoading}
      title={formatMapPosition(t, point)}
      onDismiss={onDismiss}
      footer={
        query.error && (
          <Banner message={t('common.errors.loadTitle')} actionLabel={t('common.retry')} onAction={query.reload} />
        )
      }
    >
      <FlatList
        data={query.data}
        renderItem={({ item }) => <SakeRow sake={item} onPress={openSake} />}
        onEndReached={() => extendLimit(query.data?.length)}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.sm },
  details: { flex: 1 },
})
