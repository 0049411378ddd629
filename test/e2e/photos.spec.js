import { openSakeForm } from './acceptanceChecks'
import { addLibraryPhotos, createImageFile } from './photoActions'
import {
  callRepository,
  clickButton,
  clickControl,
  launchApp,
  listPhotoFileNames,
  relaunchApp,
  setFault,
} from './previewActions'
import { expect, test } from './previewTest'
import { clickFirstReviewRow, clickSakeCard, launchWithSake } from './screenActions'

const LOCATION_TEXT = 'GPS 35.6812N 139.7671E'

/** Adds an Exif segment that asks for a quarter turn (orientation 6) and carries LOCATION_TEXT. */
function addExifSegment(file) {
  const tiffData = Buffer.from('4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000', 'hex')
  const payload = Buffer.concat([Buffer.from('Exif\0\0'), tiffData, Buffer.from(LOCATION_TEXT)])
  const segment = Buffer.concat([Buffer.of(0xff, 0xe1, 0, payload.length + 2), payload])
  return { ...file, buffer: Buffer.concat([file.buffer.subarray(0, 2), segment, file.buffer.subarray(2)]) }
}

/** Saves a sake with `file` as its photo, and returns the stored photo's row and bytes. */
async function storePhoto(page, file) {
  await openSakeForm(page, 'Test Brand')
  await addLibraryPhotos(page, [file])
  await page.getByRole('button', { name: 'Photo 1 of 1, Cover' }).waitFor()
  await clickButton(page, 'Save')
  await page.getByRole('heading', { name: '0 reviews' }).waitFor()

  const [{ id }] = await callRepository(page, 'listSakes')
  const [photo] = (await callRepository(page, 'getSake', id)).photos
  const bytes = await page.evaluate(async filePath => {
    const response = await fetch(globalThis.previewControls.services.fileSystem.getImageUri(filePath))
    return [...new Uint8Array(await response.arrayBuffer())]
  }, photo.filePath)
  return { ...photo, bytes: Buffer.from(bytes) }
}

test('acceptance check 8: a denied camera shows an explanation and a settings link, and the form stays usable', async ({
  page,
}) => {
  await launchApp(page)
  await setFault(page, 'cameraDenied')
  await openSakeForm(page, 'Test Brand')

  await clickButton(page, 'Add photo')
  await clickButton(page, 'Camera')

  await expect(page.getByRole('dialog')).toContainText('uses the camera only to take photos')
  await clickButton(page, 'Open settings')
  await clickButton(page, 'Save')
  await expect(page.getByRole('heading', { name: 'Test Brand' })).toBeVisible()
})

test('acceptance check 9: deleting a sake removes its reviews and photo files', async ({ page }) => {
  const sakeId = await launchWithSake(page, { brandName: 'Test Brand' }, [{ sweetness: 2 }, { sweetness: 4 }])
  const file = await createImageFile(page)
  await clickSakeCard(page, 'Test Brand')
  await clickButton(page, 'Edit')
  await addLibraryPhotos(page, [file, file])
  await clickButton(page, 'Save')
  await clickFirstReviewRow(page)
  await clickButton(page, 'Edit')
  await clickControl(page, 'tab', 'Comment')
  await addLibraryPhotos(page, [file])
  await clickButton(page, 'Save')
  await page.getByRole('button', { name: 'More actions' }).waitFor()
  await clickButton(page, 'Back')
  expect(await listPhotoFileNames(page)).toHaveLength(3)

  await clickButton(page, 'More actions')
  await clickButton(page, 'Delete sake')
  await clickButton(page, 'Delete')

  await expect(page.getByText('No sake recorded yet')).toBeVisible()
  expect(await callRepository(page, 'listReviews', sakeId)).toEqual([])
  expect(await listPhotoFileNames(page)).toEqual([])
})

test('a large photo is reduced to 1600 pixels on its long edge', async ({ page }) => {
  await launchApp(page)

  const photo = await storePhoto(page, await createImageFile(page, { width: 4000, height: 3000 }))

  expect(photo).toMatchObject({ width: 1600, height: 1200 })
})

test('a small PNG becomes a JPEG of the same size', async ({ page }) => {
  await launchApp(page)

  const photo = await storePhoto(page, await createImageFile(page, { width: 300, height: 200, mimeType: 'image/png' }))

  expect(photo).toMatchObject({ width: 300, height: 200 })
  expect(photo.bytes.toString('hex', 0, 2)).toBe('ffd8')
})

test('a photo is stored upright and without its metadata', async ({ page }) => {
  await launchApp(page)

  const photo = await storePhoto(page, addExifSegment(await createImageFile(page, { width: 800, height: 600 })))

  expect(photo).toMatchObject({ width: 600, height: 800 })
  expect(photo.bytes.includes(LOCATION_TEXT)).toBe(false)
})

test('a photo still loads after a relaunch', async ({ page }) => {
  await launchApp(page)
  await storePhoto(page, await createImageFile(page))

  await relaunchApp(page)

  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 600)
})
