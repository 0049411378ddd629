import { screen } from '@testing-library/react-native'
import { insertDraft, insertSake } from '../support/fixtures'
import { createReviewedSakes, insertNotebook } from '../support/notebookFixtures'
import { createTestContext, pressButton, pressControl, renderApp } from '../support/renderApp'

const DRY_PREFERENCE = [
  ...createReviewedSakes(6, { overall: 5, sweetness: 2 }),
  ...createReviewedSakes(7, { overall: 2, sweetness: 4 }),
]

async function renderInsights(notebook) {
  const context = await createTestContext()
  await insertNotebook(context.repository, notebook)
  await renderApp(context.services)
  await pressControl('tab', 'Insights')
  return context
}

const findFigure = name => screen.findByRole('group', { name })

test('updates the averages after a review is edited', async () => {
  await renderInsights(createReviewedSakes(1, { sweetness: 2 }))
  await findFigure(/2\.0/)
  await pressControl('tab', 'Notebook')
  await pressButton(/^Test Brand, /)
  await pressButton(/^14 Mar 2026/)
  await pressButton('Edit')
  await pressControl('tab', 'Taste')
  await pressControl('radio', 'Sweetness 5 of 5, Very sweet')
  await pressButton('Save')
  await screen.findByText('Impression')
  await pressButton('Back')
  await pressButton('Back')

  await pressControl('tab', 'Insights')

  expect(await findFigure(/5\.0/)).toBeOnTheScreen()
})

test('shows the empty state while there are only drafts', async () => {
  const { services, repository } = await createTestContext()
  await insertDraft(repository, await insertSake(repository))
  await renderApp(services)

  await pressControl('tab', 'Insights')

  expect(await screen.findByText('Nothing to look back on yet')).toBeOnTheScreen()
})

test('shows an average to one decimal', async () => {
  await renderInsights([{ reviews: [{ sweetness: 2 }, { sweetness: 2 }, { sweetness: 3 }, { umami: 1 }] }])

  expect(await findFigure('Avg. sweetness, 2.3 of 5')).toHaveTextContent(/^2\.3/)
})

test('shows a dash for an average without values', async () => {
  await renderInsights(createReviewedSakes(1, { sweetness: 2 }))

  expect(await findFigure('Avg. acidity, Not noted')).toHaveTextContent(/^–/)
})

test('counts a sake without a type as not specified', async () => {
  await renderInsights(createReviewedSakes(2, { sweetness: 2 }))

  expect(await findFigure('Not specified, 2 sakes')).toBeOnTheScreen()
})

test('shows the less frequent aromas on request', async () => {
  await renderInsights(createReviewedSakes(1, { aromaCodes: ['melon', 'apple', 'pear', 'rice', 'koji', 'honey'] }))

  await pressButton('Show all 6')

  expect(await findFigure('Honey, 1 review')).toBeOnTheScreen()
})

test('loads again on Retry after a failed read', async () => {
  const { services, repository } = await createTestContext()
  await insertNotebook(repository, DRY_PREFERENCE)
  await renderApp(services)
  await screen.findByRole('searchbox')
  jest.spyOn(services.connection, 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'))
  await pressControl('tab', 'Insights')

  await pressButton('Retry')

  expect(await findFigure('Sakes, 13')).toBeOnTheScreen()
})

describe('flavor map', () => {
  const NOTEBOOK = [
    { brandName: 'Shiratsuyu', reviews: [{ aromaIntensity: 4, umami: 2, aftertaste: 2, overall: 5 }] },
    { brandName: 'Iwakage', reviews: [{ aromaIntensity: 4, umami: 2 }] },
    { brandName: 'Umi Nari', reviews: [{ sweetness: 2 }] },
  ]
  const POINT_NAME = 'Pronounced aroma, light: 2 sakes, 1 liked'

  test('lists the sakes of a point', async () => {
    await renderInsights(NOTEBOOK)

    await pressButton(POINT_NAME)

    expect(await screen.findByRole('button', { name: 'Shiratsuyu, Liked' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Iwakage' })).toBeOnTheScreen()
  })

  test('says how many sakes it cannot place', async () => {
    await renderInsights(NOTEBOOK)

    expect(await screen.findByText(/^1 sake is not shown/)).toBeOnTheScreen()
  })

  test('updates after one of its sakes is deleted', async () => {
    await renderInsights(NOTEBOOK)
    await pressButton(POINT_NAME)
    await pressButton('Shiratsuyu, Liked')

    await pressButton('More actions')
    await pressButton('Delete sake')
    await pressButton('Delete')

    expect(await screen.findByRole('button', { name: 'Pronounced aroma, light: 1 sake, 0 liked' })).toBeOnTheScreen()
  })
})

describe('taste profile', () => {
  test('explains what will appear below three liked sakes', async () => {
    await renderInsights(createReviewedSakes(2, { overall: 5 }))

    expect(await screen.findByText(/^Once 3 sakes have an overall impression of “Liked it”/)).toBeOnTheScreen()
  })

  test('states a fact and no tendency for a few liked sakes', async () => {
    await renderInsights([
      ...createReviewedSakes(3, { overall: 5, aromaCodes: ['melon'] }),
      ...createReviewedSakes(1, { overall: 4 }),
    ])

    expect(await screen.findByText('Melon in 3 of your 4 favorites')).toBeOnTheScreen()
    expect(screen.queryByText(/You tend to like/)).not.toBeOnTheScreen()
  })

  test('states a tendency with its sample size', async () => {
    await renderInsights(DRY_PREFERENCE)

    expect(await screen.findByText('You tend to like drier sake.')).toBeOnTheScreen()
    expect(screen.getByText('Your taste so far · from 13 sakes you rated')).toBeOnTheScreen()
  })

  test('opens a taste card in Japanese and English', async () => {
    await renderInsights(DRY_PREFERENCE)

    await pressButton('Show my taste card')

    expect(await screen.findByText('辛口寄りのお酒が好みです。')).toBeOnTheScreen()
    expect(screen.getByText('I tend to like drier sake.')).toBeOnTheScreen()
  })
})
