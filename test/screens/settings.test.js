import { screen } from '@testing-library/react-native'
import { EMPTY_NOTEBOOK, insertBackupFixture, readNotebook } from '../support/backupFixtures'
import { createTestContext, pressButton, pressControl, relaunchApp, renderApp } from '../support/renderApp'

async function renderSettings(preferences) {
  const context = await createTestContext({ preferences: { isAgeConfirmed: true, ...preferences } })
  await insertBackupFixture(context.repository)
  await renderApp(context.services, { name: 'Settings' })
  return context
}

async function typeConfirmation(user, text) {
  await pressButton('Delete all data')
  await user.type(await screen.findByLabelText('Type DELETE in capitals to confirm'), text)
}

test('applies and stores the chosen appearance', async () => {
  const { services } = await renderSettings()

  await pressButton('Appearance, Same as phone')
  await pressControl('radio', 'Dark')

  expect(services.systemAppearance.setColorScheme).toHaveBeenLastCalledWith('dark')
  expect(await services.keyValueStore.getItem('appearance')).toBe('"dark"')
})

test('switches the language at once', async () => {
  await renderSettings()

  await pressButton('Language, Same as phone')
  await pressControl('radio', '日本語')

  expect(await screen.findByRole('heading', { name: '設定' })).toBeOnTheScreen()
})

test('shows when the last backup was created', async () => {
  await renderSettings({ lastExportedAt: new Date(2026, 2, 14, 23, 30).toISOString() })

  expect(screen.getByRole('button', { name: 'Export a backup, Last created 14 Mar 2026' })).toBeOnTheScreen()
})

test.each([
  ['How to taste', 'How to taste'],
  ['Glossary', 'Glossary'],
  ['About Kikichoko', /^About/],
])('opens %s', async (rowName, expectedHeading) => {
  await renderSettings()

  await pressButton(rowName)

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen()
})

describe('delete all data', () => {
  test.each(['DELET', 'delete', 'DELETE ALL'])('stays disabled after %j', async text => {
    const { user } = await renderSettings()

    await typeConfirmation(user, text)

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled()
  })

  test.each(['DELETE', 'ＤＥＬＥＴＥ '])('empties the notebook after %j', async text => {
    const { user, repository } = await renderSettings()
    await typeConfirmation(user, text)

    await pressButton('Delete everything')

    expect(await screen.findByText('All data has been deleted.')).toBeOnTheScreen()
    expect(await readNotebook(repository)).toEqual(EMPTY_NOTEBOOK)
  })

  test('keeps the age confirmation', async () => {
    const { user, services } = await renderSettings()
    await typeConfirmation(user, 'DELETE')
    await pressButton('Delete everything')
    await screen.findByText('All data has been deleted.')

    await relaunchApp(services)

    expect(await screen.findByText('No sake recorded yet')).toBeOnTheScreen()
  })

  test('asks for the word again after Cancel', async () => {
    const { user } = await renderSettings()
    await typeConfirmation(user, 'DELETE')
    await pressButton('Cancel')

    await pressButton('Delete all data')

    expect(await screen.findByRole('button', { name: 'Delete everything' })).toBeDisabled()
  })

  test('says so when the storage is full', async () => {
    const { user, repository } = await renderSettings()
    await typeConfirmation(user, 'DELETE')
    repository.failNextWrite()

    await pressButton('Delete everything')

    expect(await screen.findByRole('alert')).toHaveTextContent(/storage is full/)
  })
})
