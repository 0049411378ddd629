import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker'
import { Platform } from 'react-native'
import { imagePicker } from '../../app/services/imagePicker'

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}))

const CANCELED_RESULT = { canceled: true, assets: null }
const createResult = (...uris) => ({ canceled: false, assets: uris.map(uri => ({ uri })) })

afterEach(() => jest.resetAllMocks())

test.each([true, false])('reports a camera permission that is granted: %s', async granted => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted, canAskAgain: false })

  expect(await imagePicker.requestCameraPermission()).toBe(granted)
})

test('counts a refused storage permission as a denied camera only on Android 9', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28)
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false })

  expect(await imagePicker.requestCameraPermission()).toBe(Platform.select({ ios: true, android: false }))
})

test('returns the URI of a photo from the camera', async () => {
  launchCameraAsync.mockResolvedValue(createResult('file:///cache/a.jpg'))

  expect(await imagePicker.takePhoto()).toEqual(['file:///cache/a.jpg'])
})

test('returns no URI when the camera is canceled', async () => {
  launchCameraAsync.mockResolvedValue(CANCELED_RESULT)

  expect(await imagePicker.takePhoto()).toEqual([])
})

test('rejects on a device without a camera app', async () => {
  launchCameraAsync.mockRejectedValue(new Error('Failed to resolve activity to handle the intent'))

  await expect(imagePicker.takePhoto()).rejects.toThrow('Failed to resolve activity')
})

test.each([
  [3, true],
  [1, false],
])('limits the library selection to %i images', async (maxCount, allowsMultipleSelection) => {
  launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT)

  await imagePicker.pickPhotos(maxCount)

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['images'], selectionLimit: maxCount, allowsMultipleSelection }),
  )
})

test.each([
  ['a photo', createResult('file:///cache/a.jpg'), ['file:///cache/a.jpg']],
  ['no result', null, []],
  ['an error result', { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }, []],
])('reads %s that is pending after a relaunch', async (description, result, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(result)

  expect(await imagePicker.getPendingPhotos()).toEqual(expectedUris)
})
