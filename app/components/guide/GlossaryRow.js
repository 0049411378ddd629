import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { formatJapaneseTerm } from '../../domain/glossary'
import { MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

/** `caption` names the entry's section where no heading does. */
export function GlossaryRow({ entry, caption, onPress }) {
  const language = useTranslation().i18n.resolvedLanguage
  const { colors } = useTheme()
  const japaneseTerm = formatJapaneseTerm(entry, language)

  return (
    <Touchable
      aria-label={[entry.title, japaneseTerm, caption, entry.summary].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, { borderColor: colors.outline }]}
    >
      <View style={styles.text}>
        <View style={styles.names}>
          <Text variant='bodyBold'>{entry.title}</Text>
          <Text variant={language === 'ja' ? 'caption' : 'body'} color='primary' lang='ja'>
            {japaneseTerm}
          </Text>
          {caption && (
            <Text variant='caption' color='textMuted' style={styles.caption}>
              {caption}
            </Text>
          )}
        </View>
        <Text variant='label' color='textMuted'>
          {entry.summary}
        </Text>
      </View>
      <Icon name='chevron-right' size={20} color='textMuted' />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
  },
  text: { flex: 1, gap: 2 },
  caption: { marginLeft: 'auto' },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
})
