import { clickButton } from './previewActions'

/** Returns a file for the browser's picker: an image of `width` by `height` pixels, drawn in the page. */
export async function createImageFile(
  page,
  { width = 600, height = 800, color = 'teal', mimeType = 'image/jpeg' } = {},
) {
  const dataUrl = await page.evaluate(
    image => {
      const canvas = Object.assign(document.createElement('canvas'), { width: image.width, height: image.height })
      const context = canvas.getContext('2d')
      context.fillStyle = image.color
      context.fillRect(0, 0, image.width, image.height)
      return canvas.toDataURL(image.mimeType)
    },
    { width, height, color, mimeType },
  )
  return { name: 'IMG_0001.jpg', mimeType, buffer: Buffer.from(dataUrl.split(',')[1], 'base64') }
}

export async function addLibraryPhotos(page, files, labels = { add: 'Add photo', library: 'Photo library' }) {
  await clickButton(page, labels.add)
  const fileChooser = page.waitForEvent('filechooser')
  await clickButton(page, labels.library)
  await (await fileChooser).setFiles(files)
}

export function deletePhotoFiles(page) {
  return page.evaluate(async () => {
    const { services, listPhotoFileNames } = globalThis.previewControls
    for (const fileName of await listPhotoFileNames()) {
      await services.fileSystem.deleteFile(services.fileSystem.getDocumentUri(`photos/${fileName}`))
    }
  })
}
