import { screen } from '@testing-library/react-native'
import { insertSake } from '../support/fixtures'
import { createTestContext, pressButton, relaunchApp, renderApp } from '../support/renderApp'

describe('age gate', () => {
  test('opens the notebook after the age is confirmed', async () => {
    const { services } = await createTestContext({ preferences: {} })
    await renderApp(services)

    await pressButton('Yes, I am')

    expect(await screen.findByText('No sake recorded yet')).toBeOnTheScreen()
  })

  test('does not ask again after a confirmation', async () => {
    const { services } = await createTestContext({ preferences: {} })
    await renderApp(services)
    await pressButton('Yes, I am')

    await relaunchApp(services)

    expect(await screen.findByText('No sake recorded yet')).toBeOnTheScreen()
  })

  test('shows the info screen after a refusal', async () => {
    const { services } = await createTestContext({ preferences: {} })
    await renderApp(services)

    await pressButton('No')

    expect(screen.getByText('This notebook is for adults')).toBeOnTheScreen()
  })

  test('does not store a refusal', async () => {
    const { services } = await createTestContext({ preferences: {} })
    await renderApp(services)
    await pressButton('No')

    await relaunchApp(services)

    expect(screen.getByRole('button', { name: 'Yes, I am' })).toBeOnTheScreen()
  })
})

describe('database failure', () => {
  test('shows an error instead of the empty list', async () => {
    const { services } = await createTestContext()
    services.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'))

    await renderApp(services)

    expect(screen.getByText('Your notebook could not be opened')).toBeOnTheScreen()
    expect(screen.queryByText('No sake recorded yet')).not.toBeOnTheScreen()
  })

  test('opens the existing notebook on Retry', async () => {
    const { services, repository } = await createTestContext()
    await insertSake(repository)
    services.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'))
    await renderApp(services)

    await pressButton('Retry')

    expect(await screen.findByText('Test Brand')).toBeOnTheScreen()
  })

  test('asks for an update when the database is from a newer release', async () => {
    const { services } = await createTestContext()
    await services.connection.execAsync('PRAGMA user_version = 999')

    await renderApp(services)

    expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen()
  })
})

test('recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const { services, repository } = await createTestContext()
  await insertSake(repository)
  await services.connection.execAsync("UPDATE sake SET brand_name = x'00'")
  await renderApp(services)
  await screen.findByText('Something went wrong')
  await services.connection.execAsync("UPDATE sake SET brand_name = 'Repaired'")

  await pressButton('Back to the notebook')

  expect(await screen.findByText('Repaired')).toBeOnTheScreen()
  consoleError.mockRestore()
})
