import { createI18n } from '../../app/i18n/createI18n'
import { waitForAnimations } from './previewActions'
import { test } from './previewTest'
import { SCENES } from './scenes'

const LOCALES = { en: 'en-GB', ja: 'ja-JP' }
const COLOR_SCHEMES = ['light', 'dark']
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
]
const TALL_VIEWPORT = { width: 390, height: 2200 }

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(language, () => {
    test.use({ locale, deviceScaleFactor: 2, hasTouch: true })

    for (const scene of SCENES) {
      test(scene.name, async ({ page }) => {
        await scene.open({ page, language, t: createI18n(locale).t })
        // The pointer would leave a hover state on the last control, which a phone never shows.
        await page.mouse.move(0, 0)

        for (const viewport of scene.hasLongContent ? [...VIEWPORTS, TALL_VIEWPORT] : VIEWPORTS) {
          await page.setViewportSize(viewport)
          for (const colorScheme of COLOR_SCHEMES) {
            await page.emulateMedia({ colorScheme })
            await waitForAnimations(page)
            const variant = `${language}-${colorScheme}-${viewport.width}x${viewport.height}`
            await page.screenshot({ path: `screenshots/${variant}/${scene.name}.png`, animations: 'disabled' })
          }
        }
      })
    }
  })
}
