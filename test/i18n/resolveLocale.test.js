import { createI18n, resolveLocale } from '../../app/i18n/createI18n'

test.each([
  ['follows the system language', 'system', ['ja-JP', 'en-US'], 'ja-JP'],
  ['keeps the system region', 'system', ['en-US'], 'en-US'],
  ['skips an unsupported system language', 'system', ['fr-FR', 'ja-JP'], 'ja-JP'],
  ['falls back to English', 'system', ['fr-FR'], 'en-GB'],
  ['falls back to English without system locales', 'system', [], 'en-GB'],
  ['prefers the chosen language to the system language', 'ja', ['en-US'], 'ja-JP'],
  ['takes the region of the chosen language from the system', 'en', ['ja-JP', 'en-AU'], 'en-AU'],
])('%s', (_, languagePreference, systemLocales, expectedLocale) => {
  expect(resolveLocale(languagePreference, systemLocales)).toBe(expectedLocale)
})

test('a regional locale uses the messages of its language', () => {
  expect(createI18n('ja-US').t('common.save')).toBe('保存')
})
