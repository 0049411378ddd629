import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { ScreenFooter } from '../core/ScreenFooter'
import { ScreenScrollView } from '../core/ScreenScrollView'
import { Text } from '../core/Text'

/** One step of an export or import, which screen readers announce. `actions` are the Buttons in its footer. */
export function BackupStep({ icon, isError = false, title, message, actions, children }) {
  const { colors } = useTheme()
  useAnnouncement(`${title}\n${message}`)

  return (
    <>
      <ScreenScrollView hasFooter>
        <View style={styles.introduction}>
          <View
            style={[styles.iconCircle, { backgroundColor: colors[isError ? 'errorContainer' : 'primaryContainer'] }]}
          >
            <Icon name={icon} size={32} color={isError ? 'error' : 'primary'} />
          </View>
          <Text variant='title' role='heading' style={styles.centeredText}>
            {title}
          </Text>
          <Text color='textMuted' role={isError ? 'alert' : undefined} style={styles.centeredText}>
            {message}
          </Text>
        </View>
        {children}
      </ScreenScrollView>
      <ScreenFooter>{actions}</ScreenFooter>
    </>
  )
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  iconCircle: { width: 64, height: 64, borderRadius: 32, alignItems: 'center', justifyContent: 'center' },
  centeredText: { maxWidth: 360, textAlign: 'center' },
})
