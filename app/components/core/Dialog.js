import { ScrollView, StyleSheet, View } from 'react-native'
import { SPACING } from '../../style/tokens'
import { ModalSurface } from './ModalSurface'
import { Text } from './Text'

/**
 * A centered question. `actions` are Buttons, stacked with the main one first, so that long labels always fit. An
 * error Banner belongs above them in `actions`, where it cannot be scrolled out of view.
 */
export function Dialog({ isVisible, title, message, onDismiss, actions, children }) {
  return (
    <ModalSurface isVisible={isVisible} title={title} onDismiss={onDismiss} style={styles.surface}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
        <Text variant='title' role='heading'>
          {title}
        </Text>
        {message && <Text color='textMuted'>{message}</Text>}
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </ModalSurface>
  )
}

const styles = StyleSheet.create({
  surface: { borderRadius: SPACING.xl },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.lg },
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
})
