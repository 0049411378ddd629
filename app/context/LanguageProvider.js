import { useMemo } from 'react'
import { I18nextProvider } from 'react-i18next'
import { createI18n, resolveLocale } from '../i18n/createI18n'
import { usePreferences } from './PreferencesContext'
import { useServices } from './ServicesContext'

export function LanguageProvider({ children }) {
  const { useSystemLocales } = useServices()
  const { preferences } = usePreferences()
  const locale = resolveLocale(preferences.language, useSystemLocales())
  const i18n = useMemo(() => createI18n(locale), [locale])

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
}
