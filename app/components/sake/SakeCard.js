import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { formatAroma, formatDate, formatOrigin, formatType, joinDetails } from '../../domain/labels'
import { MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { DraftBadge } from '../core/DraftBadge'
import { Icon } from '../core/Icon'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'
import { SakeButton } from './SakeButton'

const THUMBNAIL_WIDTH = 60

function formatReviewMatch(t, { aromaCodes, texts }) {
  return joinDetails([...aromaCodes.map(code => formatAroma(t, code)), ...texts])
}

/** `sake` is a row of the repository's listSakes. */
export const SakeCard = memo(function SakeCard({ sake, onOpen, onAddReview }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const type = formatType(t, sake.type)
  const origin = formatOrigin(t, sake)
  const match = sake.reviewMatch && formatReviewMatch(t, sake.reviewMatch)
  const history = joinDetails([
    t('sake.reviewCount', { count: sake.reviewCount }),
    sake.lastReviewedOn && formatDate(t, sake.lastReviewedOn),
  ])
  const hasDraft = sake.draftCount > 0
  const labelParts = [sake.brandName, type, origin, history, hasDraft && t('common.draft'), match]

  return (
    <View style={styles.container}>
      <SakeButton
        sake={sake}
        thumbnailWidth={THUMBNAIL_WIDTH}
        padding={SPACING.md}
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint={match ? t('sake.list.matchedIn', { match }) : undefined}
        onPress={() => onOpen(sake.id)}
        style={[styles.card, { backgroundColor: colors.surface }]}
      >
        <View style={styles.details}>
          <Text variant='heading' numberOfLines={2}>
            {sake.brandName}
          </Text>
          <Text variant={sake.type ? 'labelBold' : 'label'} color={sake.type ? 'primary' : 'textMuted'}>
            {type}
          </Text>
          {origin !== '' && (
            <Text variant='label' color='textMuted' numberOfLines={2}>
              {origin}
            </Text>
          )}
          <View style={styles.history}>
            <Text variant='caption' color='textMuted'>
              {history}
            </Text>
            {hasDraft && <DraftBadge />}
          </View>
          {Boolean(match) && (
            <View style={styles.match}>
              <Icon name='text-search' size={16} color='chart' />
              <Text variant='labelBold' color='chart' numberOfLines={1} style={styles.details}>
                {match}
              </Text>
            </View>
          )}
        </View>
      </SakeButton>
      <IconButton
        icon='pencil-plus-outline'
        size={22}
        color='textMuted'
        label={t('sake.addReviewOf', { brandName: sake.brandName })}
        onPress={() => onAddReview(sake.id)}
        style={styles.shortcut}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginBottom: SPACING.md },
  card: { paddingRight: MIN_TOUCH_SIZE },
  details: { flex: 1 },
  history: { minHeight: 20, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  match: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.xs },
  shortcut: { position: 'absolute', right: 0 },
})
