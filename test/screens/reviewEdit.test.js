import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getTodayDateString } from '../../app/domain/dates'
import { insertDraft, insertReview, insertSake } from '../support/fixtures'
import { changeAppState, delayWrites, fillField, pressRadio, pressTab } from '../support/formActions'
import { createTestContext, pressButton, relaunchApp, renderApp } from '../support/renderApp'

const DRY = 'Sweetness 2 of 5, Dry'
const SWEET = 'Sweetness 4 of 5, Sweet'

let services
let repository
let sake

beforeEach(async () => {
  ;({ services, repository } = await createTestContext())
  sake = await insertSake(repository)
})

async function renderReviewEdit(stepName, review) {
  await renderApp(services, { name: 'ReviewEdit', params: { sakeId: sake.id, reviewId: review?.id } })
  await pressTab(stepName)
}

function expectStoredReviews(expectedReviews) {
  return waitFor(async () => expect(await repository.listReviews(sake.id)).toMatchObject(expectedReviews))
}

async function chooseDate(date) {
  await pressButton(/^Date, /)
  await fireEvent(screen.getByTestId('date-picker'), 'change', date)
}

describe('input', () => {
  test('defaults to today and an unknown temperature', async () => {
    await renderReviewEdit('Color')
    await pressRadio('Amber')

    await pressButton('Save')

    await expectStoredReviews([
      { status: 'saved', tastedOn: getTodayDateString(), temperature: 'unknown', hue: 'amber' },
    ])
  })

  test('clears a selection on a second tap', async () => {
    await renderReviewEdit('Taste')
    await pressRadio(DRY)

    await pressRadio(DRY)

    expect(screen.getByRole('radio', { name: DRY })).not.toBeChecked()
  })

  test('plays a haptic on a selection', async () => {
    await renderReviewEdit('Taste')

    await pressRadio(DRY)

    expect(services.haptics.playSelection).toHaveBeenCalledTimes(1)
  })

  test('keeps a selection while other steps are shown', async () => {
    await renderReviewEdit('Taste')
    await pressRadio(DRY)
    await pressButton('Back')

    await pressButton('Next: Taste')

    expect(screen.getByRole('radio', { name: DRY })).toBeChecked()
  })

  test('stores the local day of a chosen date', async () => {
    await renderReviewEdit('Context')

    await chooseDate(new Date(2026, 11, 20, 23, 30))

    await expectStoredReviews([{ tastedOn: '2026-12-20' }])
  })

  test('returns to the date when Save finds it in the future', async () => {
    await renderReviewEdit('Context')
    await chooseDate(new Date(2999, 0, 1))
    await pressTab('Taste')
    await pressRadio(DRY)

    await pressButton('Save')

    expect(await screen.findByText('Choose today or an earlier date')).toBeOnTheScreen()
  })

  test('offers the place of an earlier review from the same day', async () => {
    await insertReview(repository, await insertSake(repository), {
      tastedOn: getTodayDateString(),
      place: 'Station bar',
    })
    await renderReviewEdit('Context')

    await pressButton('Station bar')

    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Station bar')
  })

  test('says why context alone stays a draft', async () => {
    await renderReviewEdit('Context')
    await fillField('Place', 'Home')

    await pressButton('Save')

    expect(await screen.findByText(/Until then it stays a draft/)).toBeOnTheScreen()
    await expectStoredReviews([{ status: 'draft', place: 'Home' }])
  })
})

describe('draft', () => {
  test('is not created by opening, browsing and leaving the form', async () => {
    await renderReviewEdit('Taste')

    await pressButton('Close')

    await screen.findByText('0 reviews')
    expect(await repository.listReviews(sake.id)).toEqual([])
  })

  test('is removed when its only input is cleared', async () => {
    await renderReviewEdit('Taste')
    await pressRadio(DRY)
    await expectStoredReviews([{ sweetness: 2 }])

    await pressRadio(DRY)

    await expectStoredReviews([])
  })

  test('is written at once when the app goes to the background', async () => {
    await renderReviewEdit('Context')
    await fillField('Place', 'Home')

    await changeAppState('background')

    expect(await repository.listReviews(sake.id)).toMatchObject([{ place: 'Home' }])
  })

  test('shows its badge on the list after the form is closed', async () => {
    await renderReviewEdit('Taste')
    await pressRadio(DRY)

    await pressButton('Close')

    expect(await screen.findByText('Draft')).toBeOnTheScreen()
  })

  test('is kept when it is reopened with only a date', async () => {
    const draft = await insertDraft(repository, sake, { sweetness: null })

    await renderReviewEdit('Color', draft)

    await expectStoredReviews([{ id: draft.id, tastedOn: draft.tastedOn }])
  })

  test('is closed only once by a double tap', async () => {
    await renderApp(services, { name: 'SakeDetail', params: { sakeId: sake.id } })
    await pressButton('Add review')
    await fillField('Place', 'Home')
    const finishWrites = delayWrites(services.connection)

    await pressButton('Close')
    await pressButton('Close')
    await finishWrites()

    expect(await screen.findByRole('button', { name: 'Delete draft' })).toBeOnTheScreen()
  })

  test('reopens at its step', async () => {
    const draft = await insertDraft(repository, sake, { stepIndex: 3 })

    await renderApp(services, { name: 'ReviewEdit', params: { sakeId: sake.id, reviewId: draft.id } })

    expect(await screen.findByRole('tab', { name: 'Taste' })).toBeSelected()
  })

  test('becomes the saved review', async () => {
    const draft = await insertDraft(repository, sake)
    await renderReviewEdit('Comment', draft)

    await pressButton('Save review')

    await expectStoredReviews([{ id: draft.id, status: 'saved' }])
  })

  test('asks before leaving with a comment that is too long to store', async () => {
    await renderReviewEdit('Comment')
    await fillField('In your own words', 'a'.repeat(2001))
    await screen.findByText('Use 2,000 characters or fewer')

    await pressButton('Close')

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })
})

describe('on a full disk', () => {
  beforeEach(async () => {
    await renderReviewEdit('Taste')
    services.connection.setStorageFull(true)
    await pressRadio(DRY)
    await screen.findByText(/your latest changes are not stored yet/)
  })

  test('Retry stores the draft once there is space', async () => {
    services.connection.setStorageFull(false)

    await pressButton('Retry')

    await expectStoredReviews([{ status: 'draft', sweetness: 2 }])
    expect(screen.queryByText(/not stored yet/)).not.toBeOnTheScreen()
  })

  test('leaving asks first', async () => {
    await pressButton('Close')

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })

  test('Save keeps the form and its values', async () => {
    await pressButton('Save')

    expect(await screen.findByText(/Nothing here is lost/)).toBeOnTheScreen()
    expect(screen.getByRole('radio', { name: DRY })).toBeChecked()
  })
})

describe('saved review', () => {
  let review

  beforeEach(async () => {
    review = await insertReview(repository, sake, { sweetness: 2 })
    await renderReviewEdit('Taste', review)
  })

  const waitForSnapshot = () => waitFor(async () => expect(await repository.listFormSnapshots()).toHaveLength(1))

  test('stays unchanged until Save', async () => {
    await pressRadio(SWEET)

    await waitForSnapshot()

    expect(await repository.getReview(review.id)).toEqual(review)
  })

  test('is updated by Save', async () => {
    await pressRadio(SWEET)

    await pressButton('Save')

    await expectStoredReviews([{ id: review.id, status: 'saved', sweetness: 4 }])
  })

  test('cannot be emptied', async () => {
    await pressRadio(DRY)

    await pressButton('Save')

    expect(await screen.findByText('A saved review needs at least one selection or a comment.')).toBeOnTheScreen()
  })

  test('continues at its step after the app is killed', async () => {
    await pressRadio(SWEET)
    await waitForSnapshot()
    await relaunchApp(services)

    await pressButton('Continue')

    expect(await screen.findByRole('radio', { name: SWEET })).toBeChecked()
  })
})
