// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules'
import { createInstance } from 'i18next'
import { englishTranslation } from './en'
import { japaneseTranslation } from './ja'

export const LANGUAGES = ['en', 'ja']

const DEFAULT_LOCALES = { en: 'en-GB', ja: 'ja-JP' }

function getLanguage(locale) {
  return locale.split('-')[0]
}

/**
 * Returns the locale for text and dates. `languagePreference` is 'system' or one of LANGUAGES, and `systemLocales` are
 * the device's language tags in order of preference. A matching device locale supplies the regional date format.
 */
export function resolveLocale(languagePreference, systemLocales) {
  const language =
    languagePreference === 'system'
      ? (systemLocales.map(getLanguage).find(candidate => LANGUAGES.includes(candidate)) ?? 'en')
      : languagePreference
  return systemLocales.find(locale => getLanguage(locale) === language) ?? DEFAULT_LOCALES[language]
}

/** Returns an initialized i18next instance. Its `language` is `locale`, and its `resolvedLanguage` 'en' or 'ja'. */
export function createI18n(locale) {
  const i18n = createInstance()
  i18n.init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: englishTranslation }, ja: { translation: japaneseTranslation } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  })
  return i18n
}
