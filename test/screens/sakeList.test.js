import { screen, waitFor } from '@testing-library/react-native'
import { insertReview, insertSake } from '../support/fixtures'
import { fillField, pressCheckbox, pressRadio } from '../support/formActions'
import { createTestContext, pressButton, relaunchApp, renderApp } from '../support/renderApp'

let services
let repository

beforeEach(async () => {
  ;({ services, repository } = await createTestContext())
  const sake = await insertSake(repository, {
    brandName: 'Yukishiro',
    type: 'junmai_ginjo',
    brewery: 'Kitazawa',
    prefecture: 'niigata',
  })
  await insertReview(repository, sake, { tastedOn: '2026-01-08', aromaCodes: ['melon'], place: 'Station bar' })
  await insertSake(repository, { brandName: 'Aoi Tori', type: 'daiginjo', prefecture: 'yamagata' })
})

function expectBrandNames(expectedNames) {
  const listBrandNames = () => screen.queryAllByText(/^(Yukishiro|Aoi Tori)$/).map(text => text.props.children)
  return waitFor(() => expect(listBrandNames()).toEqual(expectedNames))
}

test('shows the facts and the history of a sake on its card', async () => {
  await renderApp(services)

  const name = 'Yukishiro, Junmai ginjo, Kitazawa · Niigata, 1 review · 8 Jan 2026'
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen()
})

test('narrows the list to a search', async () => {
  await renderApp(services)

  await fillField('Search', 'yamagata')

  await expectBrandNames(['Aoi Tori'])
})

test('shows what matched in a review', async () => {
  await renderApp(services)

  await fillField('Search', 'melon station')

  expect(await screen.findByText('Melon · Station bar')).toBeOnTheScreen()
})

test('offers to add the query of a search without results', async () => {
  await renderApp(services)
  await fillField('Search', 'Tsubame')

  await pressButton('Add “Tsubame”')

  expect(await screen.findByLabelText('Brand name')).toHaveDisplayValue('Tsubame')
})

test('filters by prefecture', async () => {
  await renderApp(services)
  await pressButton('Prefecture')

  await pressCheckbox('Yamagata, 1')
  await pressButton('Done')

  await expectBrandNames(['Aoi Tori'])
})

test('clears filters that hide every result', async () => {
  await renderApp(services)
  await pressButton('Type')
  await pressCheckbox('Daiginjo, 1')
  await pressButton('Done')
  await fillField('Search', 'yuki')

  await pressButton('Clear filters')

  await expectBrandNames(['Yukishiro'])
})

test('keeps the sort order for the next launch', async () => {
  await renderApp(services)
  await pressButton('Sort by: Last reviewed')
  await pressRadio('Name')

  await relaunchApp(services)

  await expectBrandNames(['Aoi Tori', 'Yukishiro'])
})

test('starts a review from the shortcut on a card', async () => {
  await renderApp(services)

  await pressButton('Add review of Aoi Tori')

  expect(await screen.findByRole('tab', { name: 'Context' })).toBeSelected()
})

test('shows a failed query as an error with Retry, not as the empty list', async () => {
  jest
    .spyOn(services.connection, 'getAllAsync')
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockRejectedValueOnce(new Error('disk I/O error'))
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  await renderApp(services)

  await pressButton('Retry')

  await expectBrandNames(['Yukishiro', 'Aoi Tori'])
})
