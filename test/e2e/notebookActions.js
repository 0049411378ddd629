import { buildNotebookRecords } from '../support/notebookFixtures'
import { launchApp, relaunchApp } from './previewActions'

/** Opens the app on `notebook`, a list of sakes with their `reviews`. */
export async function launchWithNotebook(page, notebook) {
  await launchApp(page)
  await page.evaluate(async records => {
    const repository = await globalThis.previewControls.openRepository()
    await repository.insertImportedRecords(records)
  }, buildNotebookRecords(notebook))
  await relaunchApp(page)
}

/** Opens the detail of the sake whose card is first in the list. */
export function openFirstSake(page) {
  return page.getByRole('button', { name: / · / }).first().click()
}
