import { useTranslation } from 'react-i18next'
import { PixelRatio, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { formatCriterionValue, formatType, joinDetails } from '../../domain/labels'
import { describeTendencies, formatFactSubject } from '../../domain/tasteProfileText'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { ScaleBar } from '../core/ScaleBar'
import { TastingCup } from '../core/TastingCup'
import { Text } from '../core/Text'
import { BilingualText } from './BilingualText'

const MIN_SCALE_COLUMN_WIDTH = 76

function Section({ titleKey, children }) {
  const { i18n } = useTranslation()
  const { colors } = useTheme()

  return (
    <View style={[styles.section, { borderColor: colors.outline }]}>
      <Text variant='captionBold' color='primary' role='heading'>
        {['ja', 'en'].map(language => i18n.getFixedT(language)(titleKey)).join('\n')}
      </Text>
      {children}
    </View>
  )
}

function ScaleRow({ field, value }) {
  const columnStyle = { flexGrow: 1, flexBasis: MIN_SCALE_COLUMN_WIDTH * PixelRatio.getFontScale() }

  return (
    <View accessible style={[styles.row, styles.wrappingRow]}>
      <BilingualText
        format={t => t(`vocabulary.criterion.${field}.label`)}
        japaneseVariant='label'
        englishVariant='caption'
        style={columnStyle}
      />
      <ScaleBar value={value} style={columnStyle} />
      <BilingualText
        format={t => formatCriterionValue(t, field, value)}
        englishVariant='caption'
        textAlign='right'
        style={columnStyle}
      />
    </View>
  )
}

function describeTaste(t, profile) {
  const description = describeTendencies(t, profile.tendencies)
  return description ? t('insights.card.tendency', { description }) : t('insights.card.noTendency')
}

/** The taste `profile` and the best `likedSakes`, worded for the staff of a shop. */
export function TasteCard({ profile, likedSakes }) {
  const { i18n } = useTranslation()
  const { ratedCount, likedCount, facts } = profile
  const notedMeans = Object.entries(profile.likedMeans).filter(([, mean]) => mean !== null)
  const formatTypeNames = type => ['ja', 'en'].map(language => formatType(i18n.getFixedT(language), type))

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <TastingCup size={52} hue='pale_yellow' />
        <BilingualText format={t => t('insights.card.heading')} japaneseVariant='title' style={styles.column} />
      </View>
      <Card backgroundColor='primaryContainer'>
        <BilingualText
          format={t => describeTaste(t, profile)}
          japaneseVariant='title'
          englishVariant='quote'
          style={styles.sentence}
        />
      </Card>
      <Section titleKey='insights.card.favorites'>
        {likedSakes.map(sake => (
          <View key={sake.id} accessible>
            <Text variant='heading'>{sake.brandName}</Text>
            {Boolean(sake.type || sake.brewery) && (
              <Text variant='label' color='textMuted'>
                {joinDetails([sake.type && formatTypeNames(sake.type).join(' '), sake.brewery])}
              </Text>
            )}
          </View>
        ))}
      </Section>
      {notedMeans.length > 0 && (
        <Section titleKey='insights.card.scales'>
          {notedMeans.map(([field, mean]) => (
            <ScaleRow key={field} field={field} value={Math.round(mean)} />
          ))}
        </Section>
      )}
      {facts.length > 0 && (
        <Section titleKey='insights.card.facts'>
          {facts.map(fact => (
            <View key={fact.aromaCode ?? fact.trait} accessible style={styles.row}>
              <BilingualText format={t => formatFactSubject(t, fact)} style={styles.column} />
              <Text variant='heading'>
                {i18n.t('insights.card.factCount', { sakeCount: fact.sakeCount, likedCount })}
              </Text>
            </View>
          ))}
        </Section>
      )}
      <BilingualText
        format={t => t('insights.card.sampleSize', { ratedCount, likedCount })}
        japaneseVariant='caption'
        englishVariant='caption'
        textAlign='center'
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  sentence: { gap: SPACING.sm },
  section: { gap: SPACING.sm, paddingBottom: SPACING.lg, borderBottomWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wrappingRow: { flexWrap: 'wrap' },
  column: { flex: 1 },
})
