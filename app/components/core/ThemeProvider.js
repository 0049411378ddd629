import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { usePreferences } from '../../context/PreferencesContext'
import { useServices } from '../../context/ServicesContext'
import { PAPER_THEMES } from '../../style/themes'
import { Icon } from './Icon'

const PAPER_SETTINGS = { icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} /> }

/** Applies the appearance preference to the app and to the system's own views. */
export function ThemeProvider({ children }) {
  const { systemAppearance } = useServices()
  const { appearance } = usePreferences().preferences
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const theme = PAPER_THEMES[appearance === 'system' ? systemScheme : appearance]

  useEffect(() => {
    systemAppearance.setColorScheme(appearance)
  }, [appearance, systemAppearance])

  useEffect(() => {
    systemAppearance.setBackgroundColor(theme.colors.background)
  }, [systemAppearance, theme])

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  )
}
