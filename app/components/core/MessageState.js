import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight'
import { SPACING } from '../../style/tokens'
import { Icon } from './Icon'
import { ScreenScrollView } from './ScreenScrollView'
import { TastingCup } from './TastingCup'
import { Text } from './Text'

/** Fills a screen for its empty, error or not-found state. The art is `icon` or the tasting cup; `children` are buttons. */
export function MessageState({ icon, title, message, bottomClearance = SPACING.lg, children }) {
  const { colors } = useTheme()
  // A search without results shows this state while its keyboard is open.
  const keyboardHeight = useKeyboardHeight()

  return (
    <ScreenScrollView
      bottomClearance={Math.max(bottomClearance, keyboardHeight)}
      contentContainerStyle={styles.content}
    >
      {icon ? (
        <View style={[styles.iconCircle, { backgroundColor: colors.surface }]}>
          <Icon name={icon} size={40} color='textMuted' />
        </View>
      ) : (
        <TastingCup size={112} hue='pale_yellow' />
      )}
      <Text variant='title' role='heading' style={styles.title}>
        {title}
      </Text>
      <Text color='textMuted' style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScreenScrollView>
  )
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xxl },
  iconCircle: { width: 88, height: 88, borderRadius: 44, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: SPACING.sm, textAlign: 'center' },
  message: { maxWidth: 320, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, gap: SPACING.xs, marginTop: SPACING.md },
})
