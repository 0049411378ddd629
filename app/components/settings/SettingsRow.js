import { StyleSheet } from 'react-native'
import { List, useTheme } from 'react-native-paper'
import { SPACING } from '../../style/tokens'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'

export function SettingsRow({ icon, label, description, isDestructive = false, onPress }) {
  const { colors } = useTheme()

  const renderDescription = () => (
    <Text variant='label' color='textMuted'>
      {description}
    </Text>
  )

  return (
    <List.Item
      role='button'
      aria-label={[label, description].filter(Boolean).join(', ')}
      title={() => <Text color={isDestructive ? 'error' : 'text'}>{label}</Text>}
      description={description && renderDescription}
      left={() => <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      right={() => !isDestructive && <Icon name='chevron-right' color='textMuted' />}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={styles.item}
      containerStyle={styles.content}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({
  item: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  content: { alignItems: 'center' },
})
