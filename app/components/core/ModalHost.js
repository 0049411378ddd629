import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { ModalContext } from '../../context/ModalContext'

/**
 * Renders dialogs and sheets above `children`, and hides `children` from screen readers while one is open. Paper's
 * modal is an ordinary view in the same window, so TalkBack would otherwise continue into the screen behind it.
 */
export function ModalHost({ children }) {
  const [openModalCount, setOpenModalCount] = useState(0)
  const isCovered = openModalCount > 0

  return (
    <ModalContext value={setOpenModalCount}>
      <Portal.Host>
        {/* A collapsable view would be created on opening, which moves the native screens to a new parent. */}
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </ModalContext>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
})
