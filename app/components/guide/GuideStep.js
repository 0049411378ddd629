import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useOpenGlossaryEntry } from '../../context/GlossaryContext'
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Text } from '../core/Text'
import { GlossaryLinks } from './GlossaryLinks'

const BADGE_SIZE = 32

/** `name` is the step's key under `guide.steps` in the translations, and `entryIds` are its glossary entries. */
export function GuideStep({ name, number, illustration, entryIds }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const openGlossaryEntry = useOpenGlossaryEntry()
  const title = t(`guide.steps.${name}.title`)

  return (
    <View style={styles.step}>
      <View style={styles.header}>
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.primary }]}>
          <Text variant='bodyBold' color='onPrimary' maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {number}
          </Text>
        </View>
        <Text variant='title' role='heading' aria-label={t('guide.stepTitle', { number, title })} style={styles.title}>
          {title}
        </Text>
      </View>
      <View aria-hidden>
        <Card>{illustration}</Card>
      </View>
      <Text>{t(`guide.steps.${name}.body`)}</Text>
      <Text variant='quote' style={[styles.example, { borderColor: colors.accent }]}>
        {t(`guide.steps.${name}.example`)}
      </Text>
      <GlossaryLinks entryIds={entryIds} onOpenEntry={openGlossaryEntry} />
    </View>
  )
}

const styles = StyleSheet.create({
  step: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1 },
  example: { paddingLeft: SPACING.md, borderLeftWidth: 3 },
})
