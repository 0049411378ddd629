import { act, screen, waitFor } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { insertSake } from '../support/fixtures'
import { fillField, pressTab } from '../support/formActions'
import { createTestContext, pressButton, renderApp } from '../support/renderApp'

let services
let repository

beforeEach(async () => {
  ;({ services, repository } = await createTestContext())
})

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
}

async function renderReviewEdit(stepName) {
  await renderApp(services, { name: 'ReviewEdit', params: { sakeId: (await insertSake(repository)).id } })
  await pressTab(stepName)
}

test('goes back one step in Review Edit', async () => {
  await renderReviewEdit('Taste')

  await pressBackButton()

  expect(screen.getByRole('tab', { name: 'Aroma' })).toBeSelected()
})

test('leaves Review Edit from its first step', async () => {
  await renderReviewEdit('Context')

  await pressBackButton()

  expect(await screen.findByRole('heading', { name: 'Notebook' })).toBeOnTheScreen()
})

test('closes a sheet without changing the step', async () => {
  await renderReviewEdit('Comment')
  await pressButton('Add photo')

  await pressBackButton()

  await waitFor(() => expect(screen.queryByText('Photo library')).not.toBeOnTheScreen())
  expect(screen.getByRole('tab', { name: 'Comment' })).toBeSelected()
})

test('asks before discarding changes in Sake Edit', async () => {
  await renderApp(services, { name: 'SakeEdit' })
  await fillField('Brand name', 'Test Brand')

  await pressBackButton()

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})
