import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'
import { useTheme } from 'react-native-paper'

/** A decorative Material Design icon. `color` is the name of a theme color, or a color value. */
export function Icon({ name, size = 24, color = 'text' }) {
  const { colors } = useTheme()
  return <MaterialDesignIcons name={name} size={size} color={colors[color] ?? color} aria-hidden />
}
