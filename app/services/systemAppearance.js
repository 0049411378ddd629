import { setBackgroundColorAsync } from 'expo-system-ui'
import { Appearance } from 'react-native'

export const systemAppearance = {
  /** Applies 'system', 'light' or 'dark' to native views such as the date picker and the navigation bar. */
  setColorScheme: appearance => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),

  /** Colors the root view, which shows during screen transitions. */
  setBackgroundColor: setBackgroundColorAsync,
}
