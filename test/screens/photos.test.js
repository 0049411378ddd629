import { act, screen, waitFor } from '@testing-library/react-native'
import { listPhotoFilePaths } from '../../app/storage/listPhotoFilePaths'
import { writePickedImage } from '../support/fakeImageServices'
import { insertDraft, insertReview, insertSake, writePhotoFixture } from '../support/fixtures'
import { addPhotoFrom, fillField, pressTab } from '../support/formActions'
import { createTestContext, pressButton, renderApp } from '../support/renderApp'

let services
let repository
let fileSystem

beforeEach(async () => {
  ;({ services, repository } = await createTestContext())
  fileSystem = services.fileSystem
})

const pickImages = count => Array.from({ length: count }, () => writePickedImage(fileSystem))
const writePhotos = count => Array.from({ length: count }, () => writePhotoFixture(fileSystem))
const findPhotoTile = name => screen.findByRole('button', { name })

async function renderSakeEdit(photoCount = 0) {
  const sake = await insertSake(repository, { photos: writePhotos(photoCount) })
  await renderApp(services, { name: 'SakeEdit', params: { sakeId: sake.id } })
  return sake
}

async function saveAndListPhotos(sake) {
  await pressButton('Save')
  await screen.findByText('0 reviews')
  return (await repository.getSake(sake.id)).photos
}

/** Holds back the next encoding and returns the function that lets it finish. */
function delayNextEncoding() {
  const { promise, resolve } = Promise.withResolvers()
  const encodeJpeg = services.imageEncoder.encodeJpeg.getMockImplementation()
  services.imageEncoder.encodeJpeg.mockImplementationOnce(uri => promise.then(() => encodeJpeg(uri)))
  return () => act(async () => resolve())
}

describe('adding', () => {
  test('begins a sake with only a photo', async () => {
    await renderApp(services, { name: 'SakeEdit' })
    await pressButton('Can’t read the label?')
    await pressButton('Camera')
    await findPhotoTile('Photo 1 of 1, Cover')

    await pressButton('Save')

    await screen.findByText('0 reviews')
    expect(await repository.listSakes()).toMatchObject([
      { brandName: expect.stringMatching(/^Unnamed sake \d+ \w+ \d{4}$/), coverFilePath: expect.any(String) },
    ])
  })

  test('asks the library for no more than the free slots', async () => {
    await renderSakeEdit(2)

    await addPhotoFrom('Photo library')

    await findPhotoTile('Photo 3 of 3')
    expect(services.imagePicker.pickPhotos).toHaveBeenCalledWith(3)
  })

  test('stops at five photos when the picker returns more', async () => {
    services.imagePicker.pickPhotos.mockResolvedValue(pickImages(3))
    await renderSakeEdit(3)

    await addPhotoFrom('Photo library')

    await findPhotoTile('Photo 5 of 5')
    expect(screen.getByText(/The others were not added/)).toBeOnTheScreen()
    expect(fileSystem.files.size).toBe(5)
  })

  test('shows that it waits for a slow picker', async () => {
    services.imagePicker.pickPhotos.mockReturnValue(new Promise(() => {}))
    await renderSakeEdit()

    await addPhotoFrom('Photo library')

    expect(await screen.findByText('Adding…')).toBeOnTheScreen()
  })

  test('shows progress while photos are processed', async () => {
    services.imagePicker.pickPhotos.mockResolvedValue(pickImages(2))
    delayNextEncoding()
    await renderSakeEdit()

    await addPhotoFrom('Photo library')

    expect(await screen.findByText('Adding 1 of 2')).toBeOnTheScreen()
  })

  test('includes a photo that is still being processed when Save is pressed', async () => {
    const finishEncoding = delayNextEncoding()
    const sake = await renderSakeEdit()
    await addPhotoFrom('Camera')
    await screen.findByText('Adding 1 of 1')

    await pressButton('Save')
    await finishEncoding()

    await screen.findByText('0 reviews')
    expect((await repository.getSake(sake.id)).photos).toHaveLength(1)
  })

  test('stores a photo of a new review in its draft', async () => {
    const sake = await insertSake(repository)
    await renderApp(services, { name: 'ReviewEdit', params: { sakeId: sake.id } })
    await pressTab('Comment')

    await addPhotoFrom('Camera')

    await findPhotoTile('Photo 1 of 1')
    const [draft] = await repository.listReviews(sake.id)
    expect((await repository.getReview(draft.id)).photos).toHaveLength(1)
  })
})

describe('arranging', () => {
  test.each([
    ['Use as cover', [2, 0, 1]],
    ['Move earlier', [0, 2, 1]],
    ['Remove photo', [0, 1]],
  ])('"%s" on the third photo gives the order %j', async (action, expectedIndexes) => {
    const sake = await renderSakeEdit(3)
    await pressButton('Photo 3 of 3')

    await pressButton(action)

    expect(await saveAndListPhotos(sake)).toEqual(expectedIndexes.map(index => sake.photos[index]))
  })

  test('discarding keeps a removed photo and deletes an added one', async () => {
    const sake = await renderSakeEdit(1)
    await pressButton('Photo 1 of 1, Cover')
    await pressButton('Remove photo')
    await addPhotoFrom('Camera')
    await findPhotoTile('Photo 1 of 1, Cover')
    await pressButton('Close')

    await pressButton('Discard')

    await screen.findByText('Test Brand')
    expect(await listPhotoFilePaths(fileSystem)).toEqual([sake.photos[0].filePath])
  })

  test('discarding cancels a Save that waits for a photo', async () => {
    const finishEncoding = delayNextEncoding()
    const sake = await renderSakeEdit(1)
    await fillField('Brand name', 'Renamed')
    await addPhotoFrom('Camera')
    await pressButton('Save')
    await pressButton('Close')
    await pressButton('Discard')

    await finishEncoding()

    await waitFor(async () => expect(await listPhotoFilePaths(fileSystem)).toEqual([sake.photos[0].filePath]))
    expect(await repository.getSake(sake.id)).toEqual(sake)
  })

  test('a photo that finishes after its draft was closed does not write the draft', async () => {
    const finishEncoding = delayNextEncoding()
    const draft = await insertDraft(repository, await insertSake(repository), { comment: 'Old', stepIndex: 4 })
    await renderApp(services, { name: 'ReviewEdit', params: { sakeId: draft.sakeId, reviewId: draft.id } })
    await addPhotoFrom('Camera')
    await screen.findByText('Adding 1 of 1')
    await pressButton('Close')
    await pressButton('Discard')
    await screen.findByText('Draft')
    await repository.updateDraft({ ...draft, comment: 'New' })

    await finishEncoding()

    await waitFor(() => expect(fileSystem.files.size).toBe(0))
    expect(await repository.getReview(draft.id)).toMatchObject({ comment: 'New', photos: [] })
  })

  test('discarding deletes a photo that finishes afterwards', async () => {
    const finishEncoding = delayNextEncoding()
    await renderSakeEdit()
    await addPhotoFrom('Camera')
    await screen.findByText('Adding 1 of 1')
    await pressButton('Close')
    await pressButton('Discard')

    await finishEncoding()

    await waitFor(() => expect(fileSystem.files.size).toBe(0))
  })
})

test('opens the viewer at the photo pressed on Review Detail', async () => {
  const review = await insertReview(repository, await insertSake(repository), { photos: writePhotos(2) })
  await renderApp(services, { name: 'ReviewDetail', params: { reviewId: review.id } })

  await pressButton('Photo 2 of 2')

  expect(await screen.findByRole('button', { name: 'Next photo' })).toBeDisabled()
})
