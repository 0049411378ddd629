import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { createTestContext, pressButton, renderApp } from '../support/renderApp'

async function renderScreen(name, options) {
  const { services } = await createTestContext(options)
  await renderApp(services, { name })
}

describe('About', () => {
  test('shows the version', async () => {
    await renderScreen('About')

    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen()
  })

  test('shows the drink-responsibly note', async () => {
    await renderScreen('About')

    expect(screen.getByRole('heading', { name: 'Drink responsibly' })).toBeOnTheScreen()
    expect(screen.getByText(/not for drinking more/)).toBeOnTheScreen()
  })

  test('says that the notebook is stored on the phone', async () => {
    await renderScreen('About')

    expect(screen.getByText(/stored on this phone.*sends nothing/)).toBeOnTheScreen()
  })

  test('describes the system backup of its platform', async () => {
    const expectedText = Platform.select({ ios: /in iCloud .* can include/, android: /left out of cloud backups/ })

    await renderScreen('About')

    expect(screen.getByText(/backup/)).toHaveTextContent(expectedText)
  })

  test('is in Japanese on a Japanese phone', async () => {
    await renderScreen('About', { systemLocales: ['ja-JP'] })

    expect(screen.getByText(/20歳未満の飲酒/)).toBeOnTheScreen()
  })

  test('links to the licenses', async () => {
    await renderScreen('About')

    await pressButton(/^Licenses/)

    expect(await screen.findByRole('heading', { name: 'Open-source software' })).toBeOnTheScreen()
  })
})

describe('Licenses', () => {
  test.each([
    ['EB Garamond, OFL-1.1', /The EB Garamond Project Authors/, /^THE FONT SOFTWARE IS PROVIDED "AS IS"/],
    ['@babel/runtime, MIT', /Sebastian McKenzie/, /^THE SOFTWARE IS PROVIDED "AS IS"/],
  ])('opens the notice and terms of %s', async (rowName, expectedNotice, expectedLastParagraph) => {
    await renderScreen('Licenses')

    await pressButton(rowName)

    expect(await screen.findByText(expectedNotice)).toBeOnTheScreen()
    expect(screen.getByText(expectedLastParagraph)).toBeOnTheScreen()
  })

  test('renders only the rows near the viewport', async () => {
    await renderScreen('Licenses')

    await screen.findByRole('button', { name: 'EB Garamond, OFL-1.1' })

    expect(screen.queryByRole('button', { name: 'zod, MIT' })).not.toBeOnTheScreen()
  })
})
