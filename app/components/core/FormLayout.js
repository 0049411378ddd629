import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACING } from '../../style/tokens'
import { ScreenFooter } from './ScreenFooter'

// Keeps the error or the row of suggestions under the focused field in view.
const FIELD_ACCESSORY_HEIGHT = 72

/** Scrolling fields above a `footer` that rides on the keyboard, so neither the focused field nor Save is covered. */
export function FormLayout({ footer, scrollViewRef, children }) {
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - insets.bottom + FIELD_ACCESSORY_HEIGHT}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg, paddingBottom: SPACING.xxl },
})
