import { clickSettingsRow } from '../backupActions'
import { clickButton, launchApp } from '../previewActions'

async function openAbout({ page, t }) {
  await launchApp(page)
  await clickButton(page, t('common.settings'))
  await clickButton(page, t('settings.about'))
  await page.getByRole('heading', { name: t('about.responsibility.title') }).waitFor()
}

async function openLicenses({ page, t }) {
  await openAbout({ page, t })
  await clickSettingsRow(page, t('about.licenses.title'))
  await page.getByRole('heading', { name: t('about.licenses.fonts') }).waitFor()
}

export const ABOUT_SCENES = [
  { name: 'about', open: openAbout, hasLongContent: true },
  { name: 'licenses', open: openLicenses },
  {
    name: 'license-text',
    async open({ page, t }) {
      await openLicenses({ page, t })
      await clickSettingsRow(page, 'EB Garamond')
      await page.getByRole('dialog').waitFor()
    },
  },
]
