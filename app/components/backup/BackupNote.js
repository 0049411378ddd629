import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'

export function BackupNote({ icon, text }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={20} color='textMuted' />
      <Text variant='label' color='textMuted' style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
})
