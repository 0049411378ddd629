import { useLocales } from 'expo-localization'

/** Returns the device's language tags in order of preference. Android changes them without restarting the app. */
export function useSystemLocales() {
  return useLocales().map(locale => locale.languageTag)
}
