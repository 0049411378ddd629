import { screen, userEvent, waitFor, within } from '@testing-library/react-native'
import { createTestContext, pressButton, renderApp } from '../support/renderApp'

async function renderScreen(name, options) {
  const { services, user } = await createTestContext(options)
  await renderApp(services, { name })
  return { user }
}

async function renderSearchResults(query) {
  const { user } = await renderScreen('Glossary')
  await user.paste(screen.getByRole('searchbox'), query)
}

describe('tasting guide', () => {
  test('opens from the empty list with its four steps', async () => {
    const { services } = await createTestContext()
    await renderApp(services)

    await pressButton('How to taste')

    const headings = await screen.findAllByRole('heading', { name: /^Step/ })
    expect(headings.map(heading => heading.props.children)).toEqual(['Look', 'Smell', 'Taste', 'Finish'])
  })

  test('presents spitting as normal', async () => {
    await renderScreen('TastingGuide')

    expect(screen.getByText(/Spitting is normal/)).toBeOnTheScreen()
  })

  test('explains a term of a step', async () => {
    await renderScreen('TastingGuide')

    await pressButton('Explain Umami')

    expect(await screen.findByText(/Umami is a basic taste/)).toBeOnTheScreen()
  })

  test('leads to the glossary', async () => {
    await renderScreen('TastingGuide')

    await pressButton('Open the glossary')

    expect(await screen.findByRole('heading', { name: 'Label and serving' })).toBeOnTheScreen()
  })
})

describe('glossary', () => {
  test('lists a term with its reading in Japanese', async () => {
    await renderScreen('Glossary', { systemLocales: ['ja-JP'] })

    expect(screen.getByRole('button', { name: /^生酛, きもと/ })).toBeOnTheScreen()
  })

  test('finds a term by the characters on a label', async () => {
    await renderSearchResults('原酒')

    expect(screen.getByRole('button', { name: /^Undiluted, 原酒/ })).toBeOnTheScreen()
    expect(screen.queryByText('Kimoto')).not.toBeOnTheScreen()
  })

  test('returns to every term from a search without results', async () => {
    await renderSearchResults('tequila')

    await pressButton('Show all words')

    expect(screen.getByRole('heading', { name: 'Label and serving' })).toBeOnTheScreen()
  })
})

describe('glossary sheet', () => {
  test.each([
    ['特定名称', /^Type, /, /^Junmai ginjo, 純米吟醸, Pure rice/],
    ['tsukuri', /^Style, /, /^Unpasteurized, 生酒, Never heated/],
    ['ondo', /^Temperature, /, /^Lukewarm 40°C, ぬる燗, Gently warm/],
    ['kaori', /^Aromas, /, /^Koji, 麹, Rice grown/],
  ])('lists the values of the entry found by %s', async (query, entryName, expectedValueName) => {
    await renderSearchResults(query)

    await pressButton(entryName)

    expect(await screen.findByRole('button', { name: expectedValueName })).toBeOnTheScreen()
  })

  test('opens a related entry', async () => {
    await renderSearchResults('kimoto')
    await pressButton(/^Kimoto/)

    await pressButton('Explain Yeast starter')

    expect(screen.getByRole('heading', { name: 'Yeast starter' })).toBeOnTheScreen()
  })

  test('goes back from a related entry', async () => {
    await renderSearchResults('kimoto')
    await pressButton(/^Kimoto/)
    await pressButton('Explain Yeast starter')

    await pressButton('Back to Kimoto')

    expect(screen.getByRole('heading', { name: 'Kimoto' })).toBeOnTheScreen()
  })

  test('keeps the input of the screen beneath it', async () => {
    await renderSearchResults('kimoto')
    await pressButton(/^Kimoto/)

    await userEvent.press(within(screen.getByLabelText('Kimoto')).getByRole('button', { name: 'Close' }))

    await waitFor(() => expect(screen.queryByRole('heading', { name: 'Kimoto' })).not.toBeOnTheScreen())
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('kimoto')
  })
})
