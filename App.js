import { useFonts } from 'expo-font'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ThemeProvider } from './app/components/core/ThemeProvider'
import { LanguageProvider } from './app/context/LanguageProvider'
import { PreferencesProvider } from './app/context/PreferencesContext'
import { ServicesContext } from './app/context/ServicesContext'
import { AppContent } from './app/navigation/AppContent'
import { FONT_ASSETS } from './app/style/fonts'

/** `initialNavigationState` opens the app on another screen than the Sake List. */
export function App({ services, initialNavigationState }) {
  // If a font fails to load, the app starts in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PreferencesProvider>
              <LanguageProvider>
                <ThemeProvider>
                  {(areFontsLoaded || fontError) && <AppContent initialNavigationState={initialNavigationState} />}
                </ThemeProvider>
              </LanguageProvider>
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  )
}
