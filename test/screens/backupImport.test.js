import { act, screen, waitFor } from '@testing-library/react-native'
import {
  createExportedNotebook,
  EMPTY_NOTEBOOK,
  importArchive,
  insertBackupFixture,
  listUris,
  pauseFileOperation,
  readNotebook,
  writePickedArchive,
} from '../support/backupFixtures'
import { createTestContext, pressButton, renderApp } from '../support/renderApp'

function chooseFile({ documentPicker, fileSystem }, bytes) {
  documentPicker.pickFile.mockImplementationOnce(async () => ({
    uri: writePickedArchive(fileSystem, bytes),
    name: 'renamed backup',
  }))
  return pressButton('Choose a file')
}

async function renderImportScreen() {
  const context = await createTestContext()
  await renderApp(context.services, { name: 'BackupImport' })
  return { ...context, ...(await createExportedNotebook()) }
}

async function renderImportPreview() {
  const context = await renderImportScreen()
  await chooseFile(context.services, context.archive)
  await screen.findByText('Ready to import')
  return context
}

test('acceptance check 10: export, delete all and import restore equal records and identical photo bytes', async () => {
  const { services, repository, user } = await createTestContext()
  await insertBackupFixture(repository)
  const notebook = await readNotebook(repository)
  await renderApp(services, { name: 'Settings' })

  await pressButton(/^Export a backup/)
  await pressButton('Create backup')
  await pressButton('Share')
  const archive = services.fileSystem.files.get(services.sharing.shareFile.mock.lastCall[0].uri)
  await pressButton('Back')

  await pressButton('Delete all data')
  await user.type(await screen.findByLabelText('Type DELETE in capitals to confirm'), 'DELETE')
  await pressButton('Delete everything')
  await screen.findByText('All data has been deleted.')
  expect(await readNotebook(repository)).toEqual(EMPTY_NOTEBOOK)

  await pressButton(/^Import a backup/)
  await chooseFile(services, archive)
  await pressButton('Add to my notebook')
  await pressButton('Open the notebook')

  expect(await screen.findByText('Yukishiro')).toBeOnTheScreen()
  expect(await readNotebook(repository)).toEqual(notebook)
})

test('previews the counts before anything is added', async () => {
  const { repository } = await renderImportPreview()

  expect(screen.getByLabelText('To be added, 3 Reviews')).toBeOnTheScreen()
  expect(await readNotebook(repository)).toEqual(EMPTY_NOTEBOOK)
})

test('reports what was added and skipped', async () => {
  const { services, repository, archive, review } = await renderImportScreen()
  await importArchive(repository, archive)
  await repository.deleteReview(review.id)
  await chooseFile(services, archive)

  await pressButton('Add to my notebook')

  expect(await screen.findByLabelText('Added, 1 Review')).toBeOnTheScreen()
  expect(screen.getByLabelText('Skipped, 2 Sakes')).toBeOnTheScreen()
})

test('has nothing to add from a backup that was already imported', async () => {
  const { services, repository, archive } = await renderImportScreen()
  await importArchive(repository, archive)

  await chooseFile(services, archive)

  expect(await screen.findByText('Nothing new to add')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Add to my notebook' })).not.toBeOnTheScreen()
})

test('stays at the start when the picker is dismissed', async () => {
  await renderImportScreen()

  await pressButton('Choose a file')

  expect(await screen.findByText('Bring your notes back')).toBeOnTheScreen()
})

test('shows "File could not be read" with the cause, and deletes the picked copy', async () => {
  const { services, archive } = await renderImportScreen()

  await chooseFile(services, archive.subarray(0, 500))

  expect(await screen.findByRole('heading', { name: 'File could not be read' })).toBeOnTheScreen()
  expect(screen.getByRole('alert')).toHaveTextContent(/damaged or incomplete/)
  expect(listUris(services.fileSystem, 'cache')).toEqual([])
})

test('has its own message for a full disk, and Retry completes the import', async () => {
  const { repository, notebook } = await renderImportPreview()
  repository.failNextWrite()
  await pressButton('Add to my notebook')
  await screen.findByText('Not enough storage')

  await pressButton('Retry')

  await screen.findByText('Import complete')
  expect(await readNotebook(repository)).toEqual(notebook)
})

test('Cancel returns to the preview and changes nothing', async () => {
  const { services, repository } = await renderImportPreview()
  const resume = pauseFileOperation(services.fileSystem, 'moveFile')
  await pressButton('Add to my notebook')
  await screen.findByRole('progressbar', { name: 'Adding photos' })

  await pressButton('Cancel')
  await act(async () => resume())

  expect(await screen.findByText('Ready to import')).toBeOnTheScreen()
  expect(await readNotebook(repository)).toEqual(EMPTY_NOTEBOOK)
})

test('leaving during the import changes nothing and leaves no file', async () => {
  const { services, repository } = await renderImportPreview()
  const resume = pauseFileOperation(services.fileSystem, 'moveFile')
  await pressButton('Add to my notebook')
  await screen.findByRole('progressbar', { name: 'Adding photos' })

  await pressButton('Back')
  await pressButton('Stop')
  await act(async () => resume())

  await waitFor(() => expect([...services.fileSystem.files.keys()]).toEqual([]))
  expect(await readNotebook(repository)).toEqual(EMPTY_NOTEBOOK)
})
