import { readFile } from 'node:fs/promises'
import { clickButton } from './previewActions'

/** A row's accessible name continues with its description, so `label` matches the start of the name. */
export function clickSettingsRow(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label}`) }).click()
}

export async function openSettingsRow(page, t, labelKey) {
  await clickButton(page, t('common.settings'))
  await clickSettingsRow(page, t(labelKey))
}

export function waitForHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).waitFor()
}

/** Creates the file on the open export screen. `format` is 'zip' or 'csv'. */
export async function createExportFile(page, t, format = 'zip') {
  await clickButton(page, t(`backup.export.${format}.create`))
  await waitForHeading(page, t(`backup.export.${format}.readyTitle`))
}

/** Shares the created file, which the preview downloads, and returns its `{ name, buffer }`. */
export async function downloadExportFile(page, t) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, t('backup.export.share'))])
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) }
}

/** Picks `file`, a `{ name, buffer }`, on the open import screen. */
export async function chooseImportFile(page, t, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, t('backup.import.choose'))])
  await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' })
}

/** Confirms the open dialog. */
export async function confirmDeleteAll(page, t) {
  await page.getByRole('textbox').pressSequentially('DELETE')
  await clickButton(page, t('settings.deleteAll.confirm'))
}
