import { screen, waitFor } from '@testing-library/react-native'
import { insertDraft, insertReview, insertSake, writePhotoFixture } from '../support/fixtures'
import { fillField } from '../support/formActions'
import { createTestContext, pressButton, renderApp } from '../support/renderApp'

let services
let repository

beforeEach(async () => {
  ;({ services, repository } = await createTestContext())
})

const getSakeRoute = sake => ({ name: 'SakeDetail', params: { sakeId: sake.id } })
const getReviewRoute = review => ({ name: 'ReviewDetail', params: { reviewId: review.id } })

describe('Sake Detail', () => {
  test('shows a sake meter value of zero as a fact', async () => {
    await renderApp(services, getSakeRoute(await insertSake(repository, { sakeMeterValue: 0 })))

    expect(await screen.findByRole('button', { name: 'Sake meter value, ±0' })).toBeOnTheScreen()
  })

  test('lists reviews newest first', async () => {
    const sake = await insertSake(repository)
    await insertReview(repository, sake, { tastedOn: '2026-03-01' })
    await insertReview(repository, sake, { tastedOn: '2026-05-01' })

    await renderApp(services, getSakeRoute(sake))

    const dates = await screen.findAllByText(/^1 \w+ 2026$/)
    expect(dates.map(date => date.props.children)).toEqual(['1 May 2026', '1 Mar 2026'])
  })

  test('disables Compare with a reason below two saved reviews', async () => {
    const sake = await insertSake(repository)
    await insertReview(repository, sake)
    await insertDraft(repository, sake)

    await renderApp(services, getSakeRoute(sake))

    expect(await screen.findByRole('button', { name: 'Compare' })).toBeDisabled()
    expect(screen.getByText('Compare needs two saved reviews.')).toBeOnTheScreen()
  })

  test('shows an edit after Save', async () => {
    await renderApp(services, getSakeRoute(await insertSake(repository)))
    await pressButton('Edit')
    await fillField('Brand name', 'Renamed')

    await pressButton('Save')

    expect(await screen.findByRole('heading', { name: 'Renamed' })).toBeOnTheScreen()
  })

  test('copies the brand, brewery and prefecture, and nothing else, to a similar sake', async () => {
    const photos = [writePhotoFixture(services.fileSystem)]
    const sake = await insertSake(repository, { brewery: 'Kitazawa', prefecture: 'niigata', type: 'junmai', photos })
    await insertReview(repository, sake)
    await renderApp(services, getSakeRoute(sake))
    await pressButton('More actions')
    await pressButton('Add a similar sake')

    await pressButton('Save')
    await pressButton('Save anyway')

    await screen.findByText('0 reviews')
    const [similarSake] = await repository.listSakes({ types: [null] })
    expect(similarSake).toMatchObject({
      brandName: 'Test Brand',
      brewery: 'Kitazawa',
      prefecture: 'niigata',
      coverFilePath: null,
      reviewCount: 0,
    })
  })

  test('deletes a draft from its row', async () => {
    const sake = await insertSake(repository)
    await insertDraft(repository, sake)
    await renderApp(services, getSakeRoute(sake))

    await pressButton('Delete draft')
    await pressButton('Delete')

    expect(await screen.findByText('What did you notice?')).toBeOnTheScreen()
  })

  test('reports a failed deletion', async () => {
    await renderApp(services, getSakeRoute(await insertSake(repository)))
    await pressButton('More actions')
    await pressButton('Delete sake')
    jest.spyOn(services.connection, 'runAsync').mockRejectedValueOnce(new Error('disk I/O error'))

    await pressButton('Delete')

    expect(await screen.findByText('This could not be deleted. Please try again.')).toBeOnTheScreen()
  })

  test('leads back to the list from a sake that no longer exists', async () => {
    await renderApp(services, getSakeRoute({ id: services.createId() }))

    await pressButton('Back to the notebook')

    expect(await screen.findByText('No sake recorded yet')).toBeOnTheScreen()
  })
})

describe('Review Detail', () => {
  test('labels the color choices and shows the comment', async () => {
    const values = { clarity: 'cloudy', hue: 'amber', comment: 'Like baked pudding.' }

    await renderApp(services, getReviewRoute(await insertReview(repository, await insertSake(repository), values)))

    expect(await screen.findAllByText(/^(Clarity: Cloudy|Hue: Amber|Like baked pudding\.)$/)).toHaveLength(3)
  })

  test('shows each unset scale as not noted', async () => {
    const review = await insertReview(repository, await insertSake(repository), { sweetness: 2 })

    await renderApp(services, getReviewRoute(review))

    expect(await screen.findAllByText('Not noted')).toHaveLength(5)
  })

  test('offers no comparison for the first review', async () => {
    await renderApp(services, getReviewRoute(await insertReview(repository, await insertSake(repository))))

    await screen.findByText('14 March 2026')
    expect(screen.queryByText('Compare with previous')).not.toBeOnTheScreen()
  })

  test('returns to the updated Sake Detail after a deletion', async () => {
    const sake = await insertSake(repository)
    await renderApp(services, getSakeRoute(sake), getReviewRoute(await insertReview(repository, sake)))

    await pressButton('More actions')
    await pressButton('Delete review')
    await pressButton('Delete')

    expect(await screen.findByText('0 reviews')).toBeOnTheScreen()
  })

  test('shows the not-found state for a deleted review', async () => {
    await renderApp(services, getReviewRoute({ id: services.createId() }))

    expect(await screen.findByText('This review is no longer here')).toBeOnTheScreen()
  })
})

describe('prompt for old drafts', () => {
  let sake

  beforeEach(async () => {
    sake = await insertSake(repository)
    await insertDraft(repository, sake)
    await insertDraft(repository, sake)
    await services.connection.execAsync("UPDATE review SET updated_at = '2020-01-01T00:00:00.000Z'")
    await renderApp(services)
    await screen.findByText('Delete 2 old drafts?')
  })

  test('deletes them on request', async () => {
    await pressButton('Delete')

    await waitFor(async () => expect(await repository.listReviews(sake.id)).toEqual([]))
  })

  test('keeps them and postpones the question', async () => {
    await pressButton('Keep')

    await waitFor(async () => expect(await repository.listStaleDrafts()).toEqual([]))
    expect(await repository.listReviews(sake.id)).toHaveLength(2)
  })
})
