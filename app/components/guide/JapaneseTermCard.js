import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { formatJapaneseTerm } from '../../domain/glossary'
import { SPACING } from '../../style/tokens'
import { Card } from '../core/Card'
import { Text } from '../core/Text'

/** The term in characters large enough to compare with a label, and how to say it. */
export function JapaneseTermCard({ entry }) {
  const language = useTranslation().i18n.resolvedLanguage

  // A Japanese title already shows the characters, so only the reading is added.
  if (entry.title.includes(entry.japanese)) {
    const reading = formatJapaneseTerm(entry, language)
    return (
      reading !== '' && (
        <Text variant='label' color='primary'>
          {reading}
        </Text>
      )
    )
  }

  return (
    <Card style={styles.card}>
      <Text variant='display' lang='ja' accessibilityLanguage='ja' style={styles.text}>
        {entry.japanese}
      </Text>
      <Text variant='label' color='textMuted' style={styles.text}>
        {language === 'ja' ? entry.kana : entry.romaji}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.md },
  text: { textAlign: 'center' },
})
