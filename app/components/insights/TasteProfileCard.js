import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { joinDetails } from '../../domain/labels'
import { describePendingProfile, describeTendencies, formatFactSubject } from '../../domain/tasteProfileText'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Text } from '../core/Text'
import { CardLink } from './CardLink'

function PendingProfileCard() {
  const { t } = useTranslation()

  return (
    <Card backgroundColor='primaryContainer'>
      <Text variant='quote'>{t('insights.profile.pendingTitle')}</Text>
      <Text variant='label' color='textMuted'>
        {describePendingProfile(t)}
      </Text>
    </Card>
  )
}

/** `profile` is the result of computeTasteProfile. Without a tendency, its first fact leads. */
export function TasteProfileCard({ profile }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const navigation = useNavigation()
  if (!profile) return <PendingProfileCard />

  const { ratedCount, likedCount } = profile
  const description = describeTendencies(t, profile.tendencies)
  const facts = profile.facts.map(fact =>
    t(fact.sakeCount === likedCount ? 'insights.profile.sharedFact' : 'insights.profile.fact', {
      subject: formatFactSubject(t, fact),
      sakeCount: fact.sakeCount,
      likedCount,
    }),
  )
  const [headline = t('insights.profile.noFacts', { likedCount }), ...details] = description
    ? [t('insights.profile.tendency', { description }), ...facts]
    : facts

  return (
    <Card backgroundColor='primaryContainer' style={styles.card}>
      <Text variant='caption' color='textMuted' role='heading'>
        {joinDetails([t('insights.profile.title'), t('insights.profile.sampleSize', { ratedCount })])}
      </Text>
      <Text variant='quote' style={styles.headline}>
        {headline}
      </Text>
      {details.map(detail => (
        <View key={detail} style={styles.row}>
          <View style={[styles.bullet, { backgroundColor: colors.primary }]} />
          <Text variant='label' style={styles.rowText}>
            {detail}
          </Text>
        </View>
      ))}
      {!description && (
        <Text variant='caption' color='textMuted' style={styles.note}>
          {t('insights.profile.noTendency')}
        </Text>
      )}
      <CardLink
        icon='translate'
        label={t('insights.profile.openCard')}
        onPress={() => navigation.navigate('TasteCard')}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  headline: { marginBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  rowText: { flex: 1 },
  bullet: { width: SPACING.xs, height: SPACING.xs, marginTop: SPACING.sm, borderRadius: SPACING.xs },
  note: { marginTop: SPACING.xs },
})
