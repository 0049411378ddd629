import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useOpenGlossaryEntry } from '../../context/GlossaryContext'
import { MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { Touchable } from '../core/Touchable'

/** A fact on Sake Detail that opens its glossary entry. */
export function FactLink({ label, glossaryEntryId, style, children }) {
  const { t } = useTranslation()
  const openGlossaryEntry = useOpenGlossaryEntry()

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('common.opensGlossary')}
      onPress={() => openGlossaryEntry(glossaryEntryId)}
      style={[styles.link, style]}
    >
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: SPACING.xs,
  },
})
