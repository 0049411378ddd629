import {
  chooseImportFile,
  clickSettingsRow,
  confirmDeleteAll,
  createExportFile,
  downloadExportFile,
  openSettingsRow,
  waitForHeading,
} from '../backupActions'
import { callRepository, clickButton, launchApp, launchWithSampleData, setFault } from '../previewActions'

/** Returns a scene that opens the Settings row `labelKey` on the sample notebook, and then runs `continueScene`. */
function createRowScene(name, labelKey, continueScene) {
  return {
    name,
    async open(context) {
      await launchWithSampleData(context.page, context.language)
      await openSettingsRow(context.page, context.t, labelKey)
      await continueScene?.(context)
    },
  }
}

function createExportScene(name, continueScene) {
  return createRowScene(name, 'settings.exportBackup', continueScene)
}

/** Returns a scene that previews a backup of the sample notebook after `deletedSakeCount` sakes were deleted. */
function createImportScene(name, deletedSakeCount, continueScene) {
  return createExportScene(name, async ({ page, t }) => {
    await createExportFile(page, t)
    const file = await downloadExportFile(page, t)
    const { sakes } = await callRepository(page, 'readNotebookSnapshot')
    for (const sake of sakes.slice(0, deletedSakeCount)) {
      await callRepository(page, 'deleteSake', sake.id)
    }
    await clickButton(page, t('common.back'))
    await clickSettingsRow(page, t('settings.importBackup'))
    await chooseImportFile(page, t, file)
    await page.getByText(file.name).waitFor()
    await continueScene?.({ page, t })
  })
}

function deleteFirstPhotoFile(page) {
  return page.evaluate(async () => {
    const { services, listPhotoFileNames } = globalThis.previewControls
    const [fileName] = await listPhotoFileNames()
    await services.fileSystem.deleteFile(services.fileSystem.getDocumentUri(`photos/${fileName}`))
  })
}

/** Starts an export that never gets past its third photo. */
async function startStalledExport({ page, t }) {
  await page.evaluate(() => {
    const { fileSystem } = globalThis.previewControls.services
    const { openReader } = fileSystem
    let readCount = 0
    fileSystem.openReader = uri => (++readCount < 3 ? openReader(uri) : new Promise(() => {}))
  })
  await clickButton(page, t('backup.export.zip.create'))
  await page.getByRole('progressbar', { name: t('backup.stage.writingPhotos') }).waitFor()
}

export const SETTINGS_SCENES = [
  {
    name: 'settings',
    hasLongContent: true,
    async open({ page, t }) {
      await launchApp(page)
      await clickButton(page, t('common.settings'))
    },
  },
  createRowScene('settings-appearance', 'settings.appearance.label'),
  createRowScene('settings-language', 'settings.language.label'),
  createRowScene('settings-delete-all', 'settings.deleteAll.label'),
  createRowScene('settings-delete-all-failed', 'settings.deleteAll.label', async ({ page, t }) => {
    await setFault(page, 'storageFull')
    await confirmDeleteAll(page, t)
    await page.getByRole('alert').waitFor()
  }),
  createRowScene('settings-deleted', 'settings.deleteAll.label', async ({ page, t }) => {
    await confirmDeleteAll(page, t)
    await page.getByText(t('settings.deleteAll.done')).waitFor()
  }),
  {
    name: 'export-empty',
    async open({ page, t }) {
      await launchApp(page)
      await openSettingsRow(page, t, 'settings.exportBackup')
      await waitForHeading(page, t('backup.export.emptyTitle'))
    },
  },
  createExportScene('export', ({ page, t }) => waitForHeading(page, t('backup.export.zip.heading'))),
  createExportScene('export-progress', startStalledExport),
  createExportScene('export-leave', async ({ page, t }) => {
    await startStalledExport({ page, t })
    await clickButton(page, t('common.back'))
    await waitForHeading(page, t('backup.progress.leaveTitle'))
  }),
  createExportScene('export-ready', ({ page, t }) => createExportFile(page, t)),
  createExportScene('export-saved-missing-photo', async ({ page, t }) => {
    await deleteFirstPhotoFile(page)
    await createExportFile(page, t)
    await clickButton(page, t('backup.export.save'))
    await page.getByText(t('backup.export.saved')).waitFor()
  }),
  createExportScene('export-storage-full', async ({ page, t }) => {
    await setFault(page, 'storageFull')
    await clickButton(page, t('backup.export.zip.create'))
    await waitForHeading(page, t('backup.failure.storageFullTitle'))
  }),
  createExportScene('export-over-limit', async ({ page, t }) => {
    await page.evaluate(() => {
      globalThis.previewControls.services.fileSystem.getFileSize = async () => 21 * 1024 ** 2
    })
    await clickButton(page, t('backup.export.zip.create'))
    await waitForHeading(page, t('backup.failure.limitTitle'))
  }),
  createRowScene('export-csv', 'settings.exportCsv', ({ page, t }) =>
    waitForHeading(page, t('backup.export.csv.heading')),
  ),
  createRowScene('export-csv-ready', 'settings.exportCsv', ({ page, t }) => createExportFile(page, t, 'csv')),
  createRowScene('import', 'settings.importBackup'),
  createRowScene('import-invalid', 'settings.importBackup', async ({ page, t }) => {
    await chooseImportFile(page, t, { name: 'backup.json', buffer: Buffer.from('{}') })
    await waitForHeading(page, t('backup.failure.inspectTitle'))
  }),
  createImportScene('import-nothing-new', 0),
  createImportScene('import-preview', 3),
  createImportScene('import-storage-full', 3, async ({ page, t }) => {
    await setFault(page, 'storageFull')
    await clickButton(page, t('backup.import.confirm'))
    await waitForHeading(page, t('backup.failure.storageFullTitle'))
  }),
  createImportScene('import-complete', 3, async ({ page, t }) => {
    await clickButton(page, t('backup.import.confirm'))
    await waitForHeading(page, t('backup.import.result.title'))
  }),
]
