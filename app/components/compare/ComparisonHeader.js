import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { MAX_COMPARED_REVIEW_COUNT } from '../../domain/comparison'
import { formatTemperature } from '../../domain/labels'
import { Text } from '../core/Text'
import { TableRow } from './TableRow'

/** The date, temperature and place of each review. It is opaque, because the rows scroll beneath it. */
export function ComparisonHeader({ reviews, layout }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  // In four columns only some dates would wrap, which would misalign the lines below them.
  const dateKey = reviews.length === MAX_COMPARED_REVIEW_COUNT ? 'compare.table.twoLineDate' : 'compare.table.date'

  return (
    <View style={[styles.header, { backgroundColor: colors.background, borderColor: colors.outline }]}>
      <TableRow
        layout={layout}
        reviews={reviews}
        renderCell={review => (
          <View accessible>
            <Text variant={`${layout.textVariant}Bold`}>{t(dateKey, { date: new Date(review.tastedOn) })}</Text>
            <Text variant='caption' color='textMuted'>
              {formatTemperature(t, review.temperature)}
            </Text>
            {review.place !== null && (
              <Text variant='caption' color='textMuted' numberOfLines={2}>
                {review.place}
              </Text>
            )}
          </View>
        )}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
})
