import { screen } from '@testing-library/react-native'
import { fillField, pressCheckboxes, pressRadio, pressTab } from '../support/formActions'
import { createTestContext, pressButton, renderApp } from '../support/renderApp'

const NINE_AROMAS = ['Melon', 'Apple', 'Banana', 'Pear', 'White peach', 'Muscat grape', 'Pineapple', 'Lychee', 'Citrus']

const openConnection = jest.fn(() => {
  throw new TypeError('Network request failed')
})
Object.assign(globalThis, { fetch: openConnection, XMLHttpRequest: openConnection, WebSocket: openConnection })

test('acceptance check 11: a sake is added, reviewed and compared without the network', async () => {
  const { services } = await createTestContext()
  await renderApp(services, { name: 'SakeEdit' })

  await fillField('Brand name', 'Test Brand')
  await fillField('Polishing ratio', '120')
  await pressButton('Save')
  await screen.findByText('Enter a whole number from 1 to 100')
  await fillField('Polishing ratio', '50')
  await pressButton('Save')
  await pressButton('Add review')
  await pressTab('Taste')
  await pressRadio('Sweetness 2 of 5, Dry')
  await pressButton('Save')
  await screen.findByText('Impression')
  await pressButton('Back')
  await pressButton('Add review')
  await pressTab('Aroma')
  await pressCheckboxes(NINE_AROMAS)
  await screen.findByText(/up to 8 aromas/)
  await pressTab('Taste')
  await pressRadio('Sweetness 4 of 5, Sweet')
  await pressButton('Save')
  await pressButton('Compare with previous')

  expect(await screen.findByLabelText(/^Sweetness, differs/)).toBeOnTheScreen()
  expect(openConnection).not.toHaveBeenCalled()
})
