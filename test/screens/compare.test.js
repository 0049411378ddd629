import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { LIGHT_COLORS } from '../../app/style/tokens'
import { insertNotebook } from '../support/notebookFixtures'
import { createTestContext, pressButton, pressControl, renderApp } from '../support/renderApp'

/** Inserts one sake whose reviews are dated 1 March, 2 March and so on. */
async function arrangeSake(valuesList) {
  const context = await createTestContext()
  const reviews = valuesList.map((values, index) => ({ tastedOn: `2026-03-0${index + 1}`, ...values }))
  const records = await insertNotebook(context.repository, [{ reviews }])
  return { ...context, sakeId: records.sakes[0].id, reviewIds: records.reviews.map(review => review.id) }
}

async function renderCompare(valuesList) {
  const { services, sakeId } = await arrangeSake(valuesList)
  await renderApp(services, { name: 'Compare', params: { sakeId } })
}

const FIVE_REVIEWS = [1, 2, 3, 4, 5].map(sweetness => ({ sweetness }))

const findRow = name => screen.findByRole('group', { name })
const toggleReview = date => pressControl('checkbox', new RegExp(`^${date}`))

test('acceptance check 6: Compare highlights the sweetness row and shows both dates and temperatures', async () => {
  const { services, sakeId } = await arrangeSake([
    { sweetness: 2, temperature: 'cool' },
    { sweetness: 4, temperature: 'warm' },
  ])
  await renderApp(services, { name: 'SakeDetail', params: { sakeId } })

  await pressButton('Compare')

  expect(await findRow(/^Sweetness, differs/)).toHaveStyle({ backgroundColor: LIGHT_COLORS.primaryContainer })
  expect(screen.getByText('1 Mar 2026')).toBeOnTheScreen()
  expect(screen.getByText('Cool 15°C')).toBeOnTheScreen()
  expect(screen.getByText('2 Mar 2026')).toBeOnTheScreen()
  expect(screen.getByText('Warm 45°C')).toBeOnTheScreen()
})

test('preselects the latest two saved reviews, oldest first', async () => {
  await renderCompare([{ sweetness: 1 }, { sweetness: 2 }, { sweetness: 4 }, { sweetness: 5, status: 'draft' }])

  expect(await findRow('Sweetness, differs. 2 Mar 2026: Dry. 3 Mar 2026: Sweet')).toBeOnTheScreen()
})

test('compares a review with the one before it', async () => {
  const { services, reviewIds } = await arrangeSake(FIVE_REVIEWS)
  await renderApp(services, { name: 'ReviewDetail', params: { reviewId: reviewIds[1] } })

  await pressButton('Compare with previous')

  expect(await screen.findByText('On 2 March you found it sweeter than on 1 March.')).toBeOnTheScreen()
})

test('shows an unset value as "Not noted" without a highlight', async () => {
  await renderCompare([{ umami: 4 }, { sweetness: 2 }])

  const row = await findRow('Umami. 1 Mar 2026: Rich. 2 Mar 2026: Not noted')

  expect(row).not.toHaveStyle({ backgroundColor: LIGHT_COLORS.primaryContainer })
})

test('underlines a differing aroma', async () => {
  await renderCompare([{ aromaCodes: ['rice'] }, { aromaCodes: ['melon', 'rice'] }])

  expect(await screen.findByText('Melon')).toHaveStyle({ textDecorationLine: 'underline' })
})

test('shows the food and the comment of each review', async () => {
  await renderCompare([{ sweetness: 2, foodPairing: 'Oden' }, { comment: 'Like spring water.' }])

  expect(await screen.findByText('Food: Oden')).toBeOnTheScreen()
  expect(screen.getByText('Like spring water.')).toBeOnTheScreen()
})

test('explains that one review cannot be compared', async () => {
  await renderCompare([{ sweetness: 2 }])

  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen()
})

test('falls back to the latest reviews when a chosen one has been deleted', async () => {
  const { services, repository, sakeId, reviewIds } = await arrangeSake(FIVE_REVIEWS)
  await repository.deleteReview(reviewIds[0])

  await renderApp(services, { name: 'Compare', params: { sakeId, reviewIds: reviewIds.slice(0, 2) } })

  expect(await screen.findByText('On 5 March you found it sweeter than on 4 March.')).toBeOnTheScreen()
})

describe('review picker', () => {
  beforeEach(async () => {
    await renderCompare(FIVE_REVIEWS)
    await pressButton('Choose reviews')
  })

  test('adds the chosen reviews in date order', async () => {
    await toggleReview('2 Mar')
    await toggleReview('1 Mar')

    await pressButton('Compare 4 reviews')

    expect(await findRow(/^Sweetness, differs. 1 Mar.*2 Mar.*4 Mar.*5 Mar/)).toBeOnTheScreen()
  })

  test('blocks a fifth review with a notice', async () => {
    await toggleReview('3 Mar')
    await toggleReview('2 Mar')

    await toggleReview('1 Mar')

    expect(screen.getByRole('checkbox', { name: /^1 Mar/ })).not.toBeChecked()
    expect(screen.getByText('You can compare up to 4 reviews. Uncheck one first.')).toBeOnTheScreen()
  })

  test('cannot confirm a single review', async () => {
    await toggleReview('5 Mar')

    expect(screen.getByRole('button', { name: 'Choose at least 2' })).toBeDisabled()
  })

  test('discards an unconfirmed choice', async () => {
    await toggleReview('1 Mar')
    await userEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1))
    await waitFor(() => expect(screen.queryByRole('checkbox', { name: /^1 Mar/ })).not.toBeOnTheScreen())

    await pressButton('Choose reviews')

    expect(await screen.findByRole('checkbox', { name: /^1 Mar/ })).not.toBeChecked()
  })
})

test('shows the values of a review after it is edited', async () => {
  const { services, sakeId, reviewIds } = await arrangeSake([{ sweetness: 2 }, { sweetness: 4 }])
  await renderApp(
    services,
    { name: 'Compare', params: { sakeId } },
    { name: 'ReviewEdit', params: { sakeId, reviewId: reviewIds[1] } },
  )
  await pressControl('tab', 'Taste')
  await pressControl('radio', 'Sweetness 5 of 5, Very sweet')
  await pressButton('Save')
  await screen.findByText('Impression')

  await pressButton('Back')

  expect(await findRow(/^Sweetness, differs.*Very sweet/)).toBeOnTheScreen()
})
