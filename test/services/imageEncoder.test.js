import { ImageManipulator } from 'expo-image-manipulator'
import { imageEncoder } from '../../app/services/imageEncoder'

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

const SAVED_IMAGE = { uri: 'file:///cache/encoded.jpg', width: 1200, height: 1600 }

let context
let image

beforeEach(() => {
  // As in the library, a released image can no longer be saved.
  image = {
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      await Promise.resolve()
      if (image.release.mock.calls.length > 0) throw new Error('This image was released')
      return { ...SAVED_IMAGE, base64: undefined }
    }),
  }
  context = { release: jest.fn(), renderAsync: jest.fn(async () => image) }
  ImageManipulator.manipulate.mockReturnValue(context)
})

test('returns the location and size of the encoded file', async () => {
  expect(await imageEncoder.encodeJpeg('file:///cache/a.heic')).toStrictEqual(SAVED_IMAGE)
})

test('decodes at no more than 1600 pixels on either edge', async () => {
  await imageEncoder.encodeJpeg('file:///cache/a.heic')

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('file:///cache/a.heic', {
    maxWidth: 1600,
    maxHeight: 1600,
  })
})

test('saves a JPEG at quality 0.8', async () => {
  await imageEncoder.encodeJpeg('file:///cache/a.heic')

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 })
})

test('releases the context when the image is unreadable', async () => {
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'))

  await expect(imageEncoder.encodeJpeg('file:///cache/a.heic')).rejects.toThrow('Could not load')

  expect(context.release).toHaveBeenCalled()
})

test('releases the bitmap when saving fails', async () => {
  image.saveAsync.mockRejectedValue(new Error('Writing image data to the file has failed'))

  await expect(imageEncoder.encodeJpeg('file:///cache/a.heic')).rejects.toThrow('has failed')

  expect(image.release).toHaveBeenCalled()
})
