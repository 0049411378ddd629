import { act, screen, waitFor } from '@testing-library/react-native'
import { BACKUP_LIMITS } from '../../app/backup/limits'
import { insertBackupFixture, listUris, pauseFileOperation } from '../support/backupFixtures'
import { createTestContext, pressButton, renderApp } from '../support/renderApp'

async function renderExportScreen(format = 'zip') {
  const context = await createTestContext()
  const records = await insertBackupFixture(context.repository)
  await renderApp(context.services, { name: 'Settings' }, { name: 'BackupExport', params: { format } })
  return { ...context, ...records, fileSystem: context.services.fileSystem }
}

afterEach(() => jest.restoreAllMocks())

test('has nothing to export from an empty notebook', async () => {
  const { services } = await createTestContext()

  await renderApp(services, { name: 'BackupExport' })

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen()
})

test.each([
  ['zip', 'Create backup', 'application/zip'],
  ['csv', 'Create CSV file', 'text/csv'],
])('shares the created %s file', async (format, buttonName, mimeType) => {
  const { services, fileSystem } = await renderExportScreen(format)
  await pressButton(buttonName)

  await pressButton('Share')

  const [uri] = listUris(fileSystem, 'cache')
  expect(services.sharing.shareFile).toHaveBeenCalledWith(expect.objectContaining({ uri, mimeType }))
})

test.each([
  ['zip', 'Create backup', /^Export a backup, Last created/],
  ['csv', 'Create CSV file', 'Export a backup, No backup created yet'],
])('after a %s export and "%s", Settings reads %s', async (format, buttonName, expectedRowName) => {
  await renderExportScreen(format)
  await pressButton(buttonName)
  await screen.findByRole('button', { name: 'Share' })

  await pressButton('Back')

  expect(await screen.findByRole('button', { name: expectedRowName })).toBeOnTheScreen()
})

test('saves a copy to the picked directory', async () => {
  const { fileSystem } = await renderExportScreen()
  await pressButton('Create backup')

  await pressButton('Save to a folder')

  expect(await screen.findByText('Saved in the folder you chose.')).toBeOnTheScreen()
  expect(listUris(fileSystem, 'picked-directory')).toHaveLength(1)
})

test('offers only the share sheet where there is no directory picker', async () => {
  const { services } = await renderExportScreen()
  services.directoryPicker.isAvailable = false

  await pressButton('Create backup')

  expect(await screen.findByRole('button', { name: 'Save or share' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Save to a folder' })).not.toBeOnTheScreen()
})

test('says so when sharing fails', async () => {
  const { services } = await renderExportScreen()
  services.sharing.shareFile.mockRejectedValue(new Error('Failed to share the file'))
  await pressButton('Create backup')

  await pressButton('Share')

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be shared/)
})

test('reports a missing photo', async () => {
  const { fileSystem, sake } = await renderExportScreen()
  await fileSystem.deleteFile(fileSystem.getDocumentUri(sake.photos[0].filePath))

  await pressButton('Create backup')

  expect(await screen.findByText(/^1 photo was not found on this phone/)).toBeOnTheScreen()
})

test('has its own message for a full disk', async () => {
  const { fileSystem } = await renderExportScreen()
  fileSystem.failNextWrite()

  await pressButton('Create backup')

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen()
})

test('offers the notes without photos beyond a limit', async () => {
  await renderExportScreen()
  jest.replaceProperty(BACKUP_LIMITS, 'entryCount', 2)
  await pressButton('Create backup')
  await screen.findByText(/over the limit of 2 files/)

  await pressButton('Export without photos')

  expect(await screen.findByText('This backup has your notes but no photos.')).toBeOnTheScreen()
})

describe('while exporting', () => {
  async function startPausedExport() {
    const context = await renderExportScreen()
    const resume = pauseFileOperation(context.fileSystem, 'openReader')
    await pressButton('Create backup')
    await screen.findByRole('progressbar', { name: 'Packing photos' })
    return { ...context, resume: () => act(async () => resume()) }
  }

  test('keeps the screen awake', async () => {
    const { services } = await startPausedExport()

    expect(services.useKeepAwake).toHaveBeenCalled()
  })

  test('Cancel returns to the start and leaves no file', async () => {
    const { fileSystem, resume } = await startPausedExport()

    await pressButton('Cancel')
    await resume()

    expect(await screen.findByRole('button', { name: 'Create backup' })).toBeOnTheScreen()
    expect(listUris(fileSystem, 'cache')).toEqual([])
  })

  test('Back asks first, and Stop leaves no file', async () => {
    const { fileSystem, resume } = await startPausedExport()

    await pressButton('Back')
    await pressButton('Stop')
    await screen.findByRole('button', { name: 'Export a backup, No backup created yet' })
    await resume()

    await waitFor(() => expect(listUris(fileSystem, 'cache')).toEqual([]))
  })

  test('Keep going finishes the export', async () => {
    const { resume } = await startPausedExport()

    await pressButton('Back')
    await pressButton('Keep going')
    await resume()

    expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen()
  })
})
