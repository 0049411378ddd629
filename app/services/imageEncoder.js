import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

const MAX_EDGE_PIXELS = 1600
const JPEG_QUALITY = 0.8

export const imageEncoder = {
  /**
   * Writes an upright JPEG without metadata to the cache directory and returns its `{ uri, width, height }`.
   * The size limits of `manipulate` downsample while decoding and, unlike `resize`, never upscale.
   */
  async encodeJpeg(sourceUri) {
    const context = ImageManipulator.manipulate(sourceUri, { maxWidth: MAX_EDGE_PIXELS, maxHeight: MAX_EDGE_PIXELS })
    let image
    try {
      image = await context.renderAsync()
      const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      return { uri, width, height }
    } finally {
      image?.release()
      context.release()
    }
  },
}
