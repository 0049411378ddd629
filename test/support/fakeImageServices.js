import { randomUUID } from 'node:crypto'

/** Writes an image to the cache directory, as a picker does, and returns its URI. */
export function writePickedImage(fileSystem, { fileName = 'IMG_0001.HEIC', content = randomUUID() } = {}) {
  const uri = fileSystem.getCacheUri(`ImagePicker/${randomUUID()}/${fileName}`)
  fileSystem.files.set(uri, new Uint8Array(Buffer.from(content)))
  return uri
}

/** The camera and the library each return one new image, unless a test replaces the mock's result. */
export function createFakeImagePicker(fileSystem) {
  return {
    requestCameraPermission: jest.fn(async () => true),
    takePhoto: jest.fn(async () => [writePickedImage(fileSystem)]),
    pickPhotos: jest.fn(async () => [writePickedImage(fileSystem)]),
    getPendingPhotos: jest.fn(async () => []),
  }
}

/** Wraps the source's bytes in JPEG markers. An empty or missing source is unreadable. */
export function createFakeImageEncoder(fileSystem) {
  return {
    encodeJpeg: jest.fn(async sourceUri => {
      const sourceBytes = fileSystem.files.get(sourceUri)
      if (!sourceBytes?.length) throw new Error(`Could not load the image: ${sourceUri}`)
      const uri = fileSystem.getCacheUri(`ImageManipulator/${randomUUID()}.jpg`)
      fileSystem.files.set(uri, Uint8Array.of(0xff, 0xd8, ...sourceBytes, 0xff, 0xd9))
      return { uri, width: 1200, height: 1600 }
    }),
  }
}
