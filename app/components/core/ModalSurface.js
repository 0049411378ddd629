import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Modal, Portal, useTheme } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useModalRegistration } from '../../context/ModalContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight'
import { SPACING } from '../../style/tokens'

// PaperProvider ignores the reduced motion setting when it is given a theme, and overwrites that theme's scale.
const REDUCED_MOTION_THEME = { animation: { scale: 0 } }

/**
 * The Paper modal behind Dialog and Sheet. It stays above the keyboard. Without `onDismiss` it cannot be dismissed.
 * Its children render in a portal, outside the screen's navigation and form contexts.
 */
export function ModalSurface({ isVisible, title, onDismiss, isBottomAligned = false, style, children }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardHeight()
  const isMotionReduced = useReducedMotion()
  useModalRegistration(isVisible)
  useAnnouncement(isVisible && title)

  useEffect(() => {
    if (isVisible) Keyboard.dismiss()
  }, [isVisible])

  // A sheet's surface extends under the home indicator and the keyboard; a dialog is centered above them.
  const bottomInset = Math.max(keyboardHeight, insets.bottom)
  const wrapperStyle = isBottomAligned ? styles.bottomWrapper : [styles.centerWrapper, { marginBottom: bottomInset }]

  return (
    <Portal>
      <Modal
        visible={isVisible}
        theme={isMotionReduced ? REDUCED_MOTION_THEME : undefined}
        dismissable={Boolean(onDismiss)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={wrapperStyle}
        contentContainerStyle={[styles.surface, { backgroundColor: colors.surfaceRaised }, style]}
      >
        <View
          role='dialog'
          aria-modal
          aria-label={title}
          style={[styles.content, isBottomAligned && { paddingBottom: bottomInset }]}
        >
          {children}
        </View>
      </Modal>
    </Portal>
  )
}

const styles = StyleSheet.create({
  centerWrapper: { padding: SPACING.xl },
  bottomWrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: SPACING.xxl },
  surface: { width: '100%', maxWidth: 480, maxHeight: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, flexShrink: 1 },
})
