import { createI18n } from '../../app/i18n/createI18n'
import {
  chooseImportFile,
  clickSettingsRow,
  confirmDeleteAll,
  createExportFile,
  downloadExportFile,
  openSettingsRow,
} from './backupActions'
import { callRepository, clickButton, getVisibleText, launchWithSampleData } from './previewActions'
import { expect, test } from './previewTest'

const { t } = createI18n('en-GB')

/** Returns all records, and the SHA-256 digest of every photo file by name. */
async function readNotebook(page) {
  const photoDigests = await page.evaluate(async () => {
    const { services, listPhotoFileNames } = globalThis.previewControls
    const digests = {}
    for (const fileName of await listPhotoFileNames()) {
      const blob = await services.fileSystem.readBlob(services.fileSystem.getDocumentUri(`photos/${fileName}`))
      digests[fileName] = new Uint8Array(await crypto.subtle.digest('SHA-256', await blob.arrayBuffer())).join()
    }
    return digests
  })
  return { ...(await callRepository(page, 'readNotebookSnapshot')), photoDigests }
}

test('acceptance check 10: export, delete all and import restore equal records and identical photo bytes', async ({
  page,
}) => {
  await launchWithSampleData(page)
  const notebook = await readNotebook(page)
  expect(notebook.photos).not.toEqual([])

  await openSettingsRow(page, t, 'settings.exportBackup')
  await createExportFile(page, t)
  const file = await downloadExportFile(page, t)
  await clickButton(page, 'Back')

  await clickSettingsRow(page, 'Delete all data')
  await confirmDeleteAll(page, t)
  await expect(page.getByText('All data has been deleted.')).toBeVisible()
  expect(await readNotebook(page)).toEqual({ sakes: [], reviews: [], photos: [], photoDigests: {} })

  await clickSettingsRow(page, 'Import a backup')
  await chooseImportFile(page, t, file)
  await clickButton(page, 'Add to my notebook')
  await clickButton(page, 'Open the notebook')

  await expect(getVisibleText(page, notebook.sakes[0].brandName).first()).toBeVisible()
  expect(await readNotebook(page)).toEqual(notebook)
})

test('shares a CSV file that starts with the UTF-8 byte order mark and the headers', async ({ page }) => {
  await launchWithSampleData(page)
  await openSettingsRow(page, t, 'settings.exportCsv')
  await createExportFile(page, t, 'csv')

  const file = await downloadExportFile(page, t)

  expect(file.name).toMatch(/^kikichoko-reviews-\d{4}-\d{2}-\d{2}\.csv$/)
  expect(file.buffer.toString()).toMatch(/^\ufeffDate,Brand name,Type,/)
})
