import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { MIN_COMPARED_REVIEW_COUNT } from '../../domain/comparison'
import { SPACING } from '../../style/tokens'
import { Button } from '../core/Button'
import { Card } from '../core/Card'
import { Text } from '../core/Text'
import { SakeFactsCard } from './SakeFactsCard'
import { SakeHero } from './SakeHero'
import { SakeTitle } from './SakeTitle'

/** Everything on Sake Detail above the review rows. */
export function SakeOverview({ sake, hasReviewRows, onCompare }) {
  const { t } = useTranslation()
  const canCompare = sake.reviewCount >= MIN_COMPARED_REVIEW_COUNT

  return (
    <>
      <SakeHero sake={sake} />
      <View style={styles.content}>
        <SakeTitle sake={sake} />
        <SakeFactsCard sake={sake} />
        <View>
          <View style={styles.reviewHeader}>
            <Text variant='heading' role='heading'>
              {t('sake.reviewCount', { count: sake.reviewCount })}
            </Text>
            <Button
              variant='text'
              icon='compare-horizontal'
              label={t('sake.detail.compare')}
              disabled={!canCompare}
              onPress={onCompare}
              style={styles.compareButton}
            />
          </View>
          {!canCompare && (
            <Text variant='caption' color='textMuted' style={styles.compareReason}>
              {t('sake.detail.compareUnavailable')}
            </Text>
          )}
        </View>
        {!hasReviewRows && (
          <Card style={styles.emptyCard}>
            <Text variant='quote'>{t('sake.detail.noReviewsTitle')}</Text>
            <Text variant='label' color='textMuted'>
              {t('sake.detail.noReviewsMessage')}
            </Text>
          </Card>
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.xs },
  reviewHeader: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  compareButton: { marginRight: -SPACING.lg },
  compareReason: { marginTop: -SPACING.sm, marginBottom: SPACING.sm, textAlign: 'right' },
  emptyCard: { gap: SPACING.xs, marginBottom: SPACING.md },
})
