import { screen, waitFor } from '@testing-library/react-native'
import { ReviewStep } from '../../app/components/review/ReviewStep'
import { insertReview, insertSake, writePhotoFixture } from '../support/fixtures'
import { fillField, pressTab } from '../support/formActions'
import { createTestContext, pressButton, renderApp } from '../support/renderApp'

// The real component, wrapped to count its renders.
jest.mock('../../app/components/review/ReviewStep', () => ({
  ReviewStep: jest.fn(jest.requireActual('../../app/components/review/ReviewStep').ReviewStep),
}))

let services
let repository
let sake

beforeEach(async () => {
  ;({ services, repository } = await createTestContext())
  sake = await insertSake(repository, { photos: [writePhotoFixture(services.fileSystem)] })
})

afterEach(() => jest.useRealTimers())

/** A card asks for the URI of its cover photo each time it renders. */
function spyOnCardRenders() {
  return jest.spyOn(services.fileSystem, 'getImageUri')
}

function waitForDraft(values) {
  return waitFor(async () => expect(await repository.listReviews(sake.id)).toMatchObject([values]))
}

test('a search keystroke does not re-render the cards', async () => {
  await renderApp(services)
  await screen.findByText('Test Brand')
  const cardRenders = spyOnCardRenders()
  jest.useFakeTimers()

  await fillField('Search', 'te')

  expect(cardRenders).not.toHaveBeenCalled()
})

test('an autosave does not re-render the list beneath the form', async () => {
  await renderApp(services)
  await pressButton('Add review of Test Brand')
  await screen.findByLabelText('Place')
  const cardRenders = spyOnCardRenders()

  await fillField('Place', 'Home')
  await waitForDraft({ place: 'Home' })

  expect(cardRenders).not.toHaveBeenCalled()
})

test('typing a comment does not re-render the rest of the form', async () => {
  await renderApp(services, { name: 'ReviewEdit', params: { sakeId: sake.id } })
  await pressTab('Comment')
  await fillField('In your own words', 'S')
  ReviewStep.mockClear()

  await fillField('In your own words', 'Soft')
  await waitForDraft({ comment: 'Soft' })

  expect(ReviewStep).not.toHaveBeenCalled()
})

test('Sake Detail renders only the first rows of a long history', async () => {
  await Promise.all(Array.from({ length: 200 }, () => insertReview(repository, sake)))

  await renderApp(services, { name: 'SakeDetail', params: { sakeId: sake.id } })

  await screen.findByText('200 reviews')
  expect(screen.getAllByText('14 Mar 2026').length).toBeLessThan(30)
})
