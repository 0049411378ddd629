import { StyleSheet } from 'react-native'
import { MIN_TOUCH_SIZE } from '../../style/tokens'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export function IconButton({ icon, label, color, size, onPress, style, ...props }) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
