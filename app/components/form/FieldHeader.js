import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useOpenGlossaryEntry } from '../../context/GlossaryContext'
import { MIN_TOUCH_SIZE, SPACING, TEXT_VARIANTS } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

// The hint is one line high, so its touch target extends upward, over the title.
const HINT_TARGET_OVERLAP = MIN_TOUCH_SIZE - TEXT_VARIANTS.label.lineHeight

/** A field's title, with its current `valueText` at the right, over a hint that opens `glossaryEntryId` if given. */
export function FieldHeader({ title, titleVariant = 'heading', valueText, hint, glossaryEntryId }) {
  const { t } = useTranslation()
  const openGlossaryEntry = useOpenGlossaryEntry()
  const hintText = (
    <Text variant='label' color='textMuted' style={styles.hintText}>
      {hint}
    </Text>
  )

  return (
    <View>
      <View style={styles.titleRow}>
        <Text variant={titleVariant} role='heading' style={styles.title}>
          {title}
        </Text>
        {valueText && (
          <Text variant='bodyBold' color='primary'>
            {valueText}
          </Text>
        )}
      </View>
      {glossaryEntryId ? (
        <Touchable
          aria-label={hint}
          accessibilityHint={t('common.opensGlossary')}
          onPress={() => openGlossaryEntry(glossaryEntryId)}
          style={styles.hintTarget}
        >
          {hintText}
          <Icon name='help-circle-outline' size={18} color='textMuted' />
        </Touchable>
      ) : (
        hintText
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  hintTarget: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    marginTop: -HINT_TARGET_OVERLAP,
    paddingTop: HINT_TARGET_OVERLAP,
    borderRadius: SPACING.xs,
  },
  hintText: { flexGrow: 1, flexShrink: 1 },
})
