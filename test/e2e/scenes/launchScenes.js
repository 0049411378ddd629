import { clickButton, launchApp, relaunchApp, setFault } from '../previewActions'

export const LAUNCH_SCENES = [
  {
    name: 'age-gate',
    async open({ page, t }) {
      await page.goto('/')
      await page.getByText(t('common.ageGate.question')).waitFor()
    },
  },
  {
    name: 'age-gate-declined',
    async open({ page, t }) {
      await page.goto('/')
      await clickButton(page, t('common.ageGate.decline'))
    },
  },
  {
    name: 'database-error',
    async open({ page, t }) {
      await launchApp(page)
      await setFault(page, 'databaseUnavailable')
      await relaunchApp(page)
      await page.getByText(t('common.errors.databaseTitle')).waitFor()
    },
  },
]
