import { screen, waitFor } from '@testing-library/react-native'
import { listPhotoFilePaths } from '../../app/storage/listPhotoFilePaths'
import { writePickedImage } from '../support/fakeImageServices'
import { insertSake, writePhotoFixture } from '../support/fixtures'
import { addPhotoFrom, fillField, pressTab } from '../support/formActions'
import { createTestContext, pressButton, relaunchApp, renderApp } from '../support/renderApp'

let services
let repository
let fileSystem

beforeEach(async () => {
  ;({ services, repository } = await createTestContext())
  fileSystem = services.fileSystem
})

describe('failures leave the form intact', () => {
  test.each([
    [
      'no camera',
      () => services.imagePicker.takePhoto.mockRejectedValue(new Error('No camera')),
      /camera could not be opened/,
    ],
    [
      'an unreadable image',
      () => services.imagePicker.takePhoto.mockResolvedValue(['file:///missing']),
      /could not be read/,
    ],
    ['a full disk', () => fileSystem.failNextWrite(), /storage is full, so the photo was not added/],
  ])('with %s', async (description, injectFault, expectedMessage) => {
    injectFault()
    await renderApp(services, { name: 'SakeEdit', params: { sakeId: (await insertSake(repository)).id } })
    await fillField('Brewery', 'Kitazawa')

    await addPhotoFrom('Camera')

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
    expect(screen.getByLabelText('Brewery')).toHaveDisplayValue('Kitazawa')
  })

  test('with a canceled picker, which leaves no message and no draft', async () => {
    services.imagePicker.pickPhotos.mockResolvedValue([])
    const sake = await insertSake(repository)
    await renderApp(services, { name: 'ReviewEdit', params: { sakeId: sake.id } })
    await pressTab('Comment')

    await addPhotoFrom('Photo library')

    await waitFor(() => expect(services.imagePicker.pickPhotos).toHaveBeenCalled())
    await waitFor(async () => expect(await repository.listReviews(sake.id)).toEqual([]))
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })
})

describe('when the system ends the app', () => {
  async function relaunchDuringCamera(pendingUris = [writePickedImage(fileSystem)]) {
    services.imagePicker.takePhoto.mockReturnValue(new Promise(() => {}))
    await addPhotoFrom('Camera')
    await waitFor(() => expect(services.imagePicker.takePhoto).toHaveBeenCalled())
    services.imagePicker.getPendingPhotos.mockResolvedValue(pendingUris)
    await relaunchApp(services)
  }

  test('during the camera, Sake Edit returns with its values and the photo', async () => {
    await renderApp(services, { name: 'SakeEdit' })
    await fillField('Brand name', 'Half typ')

    await relaunchDuringCamera()

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1, Cover' })).toBeOnTheScreen()
    expect(screen.getByLabelText('Brand name')).toHaveDisplayValue('Half typ')
  })

  test('during the camera, a review without other input returns with the photo', async () => {
    await renderApp(services, { name: 'ReviewEdit', params: { sakeId: (await insertSake(repository)).id } })
    await pressTab('Comment')

    await relaunchDuringCamera()

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen()
  })

  test('during the camera, the form says so if no photo is pending', async () => {
    await renderApp(services, { name: 'SakeEdit' })

    await relaunchDuringCamera([])

    expect(await screen.findByText(/^The app was closed before a photo arrived/)).toBeOnTheScreen()
  })

  test('during the system settings, Sake Edit returns with its values', async () => {
    services.imagePicker.requestCameraPermission.mockResolvedValue(false)
    await renderApp(services, { name: 'SakeEdit' })
    await fillField('Brand name', 'Half typ')
    await addPhotoFrom('Camera')
    await pressButton('Open settings')
    await waitFor(() => expect(services.openSystemSettings).toHaveBeenCalled())

    await relaunchApp(services)

    expect(await screen.findByLabelText('Brand name')).toHaveDisplayValue('Half typ')
  })
})

test('deletes an orphaned file after the first screen is up', async () => {
  const orphanedPhoto = writePhotoFixture(fileSystem)

  await renderApp(services)

  await screen.findByText('No sake recorded yet')
  expect(await listPhotoFilePaths(fileSystem)).toEqual([orphanedPhoto.filePath])
  await waitFor(async () => expect(await listPhotoFilePaths(fileSystem)).toEqual([]))
})
