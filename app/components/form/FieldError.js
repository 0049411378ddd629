import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'

/** Renders nothing without a `message`. */
export function FieldError({ message }) {
  useAnnouncement(message)
  if (!message) return null

  return (
    <View style={styles.error}>
      <Icon name='alert-circle-outline' size={18} color='error' />
      <Text variant='label' color='error' role='alert' style={styles.message}>
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: SPACING.xs },
  message: { flex: 1 },
})
