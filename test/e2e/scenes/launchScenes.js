import { clickButton, launchApp, launchWithSampleData, relaunchApp, setFault, waitForAutosave } from '../previewActions'
import { getTextBox, openNewSakeForm, SAMPLE_BRAND_NAMES } from '../screenActions'

const FORTY_DAYS_MS = 40 * 24 * 60 * 60 * 1000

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
  {
    name: 'render-error',
    async open({ page, t, language }) {
      await launchWithSampleData(page, language)
      await page.evaluate(async () => {
        const connection = await globalThis.previewControls.services.openDatabase()
        await connection.execAsync("UPDATE sake SET brand_name = x'00'")
      })
      await relaunchApp(page)
      await page.getByText(t('common.errors.renderTitle')).waitFor()
    },
  },
  {
    name: 'unsaved-form-prompt',
    async open({ page, t, language }) {
      await launchApp(page)
      await openNewSakeForm({ page, t })
      await getTextBox(page, t('sake.field.brandName.label')).fill(SAMPLE_BRAND_NAMES[language])
      await waitForAutosave(page, 'SELECT 1 FROM form_snapshot')
      await relaunchApp(page)
      await page.getByRole('dialog').waitFor()
    },
  },
  {
    name: 'stale-drafts-prompt',
    async open({ page, language }) {
      await launchWithSampleData(page, language)
      await page.clock.setSystemTime(Date.now() + FORTY_DAYS_MS)
      await relaunchApp(page)
      await page.getByRole('dialog').waitFor()
    },
  },
]
