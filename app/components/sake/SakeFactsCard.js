import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'
import { formatLabelNumber } from '../../domain/labelNumber'
import { LABEL_NUMBER_FIELDS } from '../../domain/sakeForm'
import { SPACING, TEXT_VARIANTS } from '../../style/tokens'
import { Card } from '../core/Card'
import { TagList } from '../core/TagList'
import { Text } from '../core/Text'
import { FactLink } from './FactLink'

const MAX_SINGLE_ROW_COUNT = 4
const NUMBER_PADDING = 2
// A number's touch target extends downward, under its caption.
const CAPTION_OVERLAP = TEXT_VARIANTS.caption.lineHeight + NUMBER_PADDING

function NumberFacts({ sake, fields }) {
  const { t } = useTranslation()

  return (
    <View style={styles.numbers}>
      {fields.map(field => {
        const value = formatLabelNumber(field, sake[field])
        return (
          <View key={field} style={fields.length > MAX_SINGLE_ROW_COUNT ? styles.gridNumber : styles.number}>
            <FactLink
              label={`${t(`sake.field.${field}.label`)}, ${value}`}
              glossaryEntryId={`field.${field}`}
              style={styles.value}
            >
              <Text variant='heading'>{value}</Text>
            </FactLink>
            {/* Outside the button, whose name has the field's full label in place of the short one. */}
            <View aria-hidden style={styles.caption}>
              <Text variant='caption' color='textMuted'>
                {t(`sake.field.${field}.shortLabel`)}
              </Text>
            </View>
          </View>
        )
      })}
    </View>
  )
}

function WordFacts({ facts }) {
  return (
    <View style={styles.words}>
      {facts.map(({ text, glossaryEntryId }) => (
        <FactLink key={glossaryEntryId} label={text} glossaryEntryId={glossaryEntryId} style={styles.word}>
          <TagList labels={[text]} />
        </FactLink>
      ))}
    </View>
  )
}

/** The numbers, rice, styles and notes from the label. Renders nothing if the sake has none. */
export function SakeFactsCard({ sake }) {
  const { t } = useTranslation()
  const numberFields = LABEL_NUMBER_FIELDS.filter(field => sake[field] !== null)
  const wordFacts = sake.styleCodes.map(code => ({
    text: t(`vocabulary.style.${code}`),
    glossaryEntryId: `style.${code}`,
  }))
  if (sake.riceVariety) {
    wordFacts.unshift({
      text: t('sake.detail.riceFact', { riceVariety: sake.riceVariety }),
      glossaryEntryId: 'field.riceVariety',
    })
  }

  const sections = [
    numberFields.length > 0 && <NumberFacts sake={sake} fields={numberFields} />,
    wordFacts.length > 0 && <WordFacts facts={wordFacts} />,
    sake.labelNotes && (
      <Text variant='label' color='textMuted' selectable style={styles.notes}>
        {sake.labelNotes}
      </Text>
    ),
  ].filter(Boolean)
  if (sections.length === 0) return null

  return (
    <Card style={styles.card}>
      {sections.map((section, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold />}
          {section}
        </Fragment>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.md },
  number: { flexGrow: 1 },
  gridNumber: { minWidth: '31%' },
  value: { paddingTop: NUMBER_PADDING, paddingBottom: CAPTION_OVERLAP, marginBottom: -CAPTION_OVERLAP },
  caption: { paddingBottom: NUMBER_PADDING, pointerEvents: 'none' },
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  word: { paddingVertical: SPACING.xs },
  notes: { paddingVertical: SPACING.md },
})
