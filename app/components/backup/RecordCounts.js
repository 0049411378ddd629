import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Text } from '../core/Text'

const COUNT_FIELDS = ['sakeCount', 'reviewCount', 'photoCount']

/** A card with the figures that `counts` has among COUNT_FIELDS, under a `title` and an optional `detail`. */
export function RecordCounts({ title, detail, counts }) {
  const { t } = useTranslation()

  return (
    <Card>
      <View>
        <Text variant='labelBold'>{title}</Text>
        {detail && (
          <Text variant='label' color='textMuted'>
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.figures}>
        {COUNT_FIELDS.filter(field => field in counts).map(field => {
          const figure = t('backup.counts.figure', { value: counts[field] })
          const label = t(`backup.counts.${field}`, { count: counts[field] })
          return (
            <View key={field} accessible role='group' aria-label={`${title}, ${figure} ${label}`} style={styles.figure}>
              <Text variant='display'>{figure}</Text>
              <Text variant='label' color='textMuted'>
                {label}
              </Text>
            </View>
          )
        })}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1, minWidth: 80 },
})
