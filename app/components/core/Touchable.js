import { TouchableRipple, useTheme } from 'react-native-paper'

/** A pressable area with the platform's press feedback, clipped to its corners. It takes any number of children. */
export function Touchable({ role = 'button', children, ...props }) {
  const { colors } = useTheme()
  return (
    <TouchableRipple role={role} borderless rippleColor={colors.pressed} underlayColor={colors.pressed} {...props}>
      <>{children}</>
    </TouchableRipple>
  )
}
