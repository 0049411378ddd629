import { addLibraryPhotos, createImageFile, deletePhotoFiles } from '../photoActions'
import { clickButton, launchApp, launchWithSampleData, relaunchApp, setFault } from '../previewActions'
import { clickSakeCard, openNewSakeForm, openSampleSake, SAMPLE_BRAND_NAMES } from '../screenActions'

async function openSourceSheet(context) {
  await launchApp(context.page)
  await openNewSakeForm(context)
  await clickButton(context.page, context.t('sake.edit.cannotReadLabel'))
}

async function addPhotosToSampleSake(context, createFiles) {
  const { page, t } = context
  await openSampleSake(context)
  await clickButton(page, t('common.edit'))
  await addLibraryPhotos(page, await createFiles(), { add: t('photo.add'), library: t('photo.library') })
  await page.getByRole('alert').waitFor()
  await page.getByRole('progressbar', { includeHidden: true }).waitFor({ state: 'detached' })
}

export const PHOTO_SCENES = [
  { name: 'photo-source-sheet', open: openSourceSheet },
  {
    name: 'photo-camera-denied',
    async open(context) {
      await openSourceSheet(context)
      await setFault(context.page, 'cameraDenied')
      await clickButton(context.page, context.t('photo.camera'))
    },
  },
  {
    name: 'photo-limit',
    open: context =>
      addPhotosToSampleSake(context, () =>
        Promise.all(
          ['tan', 'darkseagreen', 'lightsteelblue', 'thistle'].map(color => createImageFile(context.page, { color })),
        ),
      ),
  },
  {
    name: 'photo-unreadable',
    open: context =>
      addPhotosToSampleSake(context, () => [
        { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') },
      ]),
  },
  {
    name: 'photo-actions',
    async open(context) {
      await openSampleSake(context)
      await clickButton(context.page, context.t('common.edit'))
      await clickButton(context.page, context.t('photo.position', { number: 2, count: 2 }))
    },
  },
  {
    name: 'photo-viewer',
    async open(context) {
      await openSampleSake(context)
      await clickButton(context.page, context.t('photo.position', { number: 1, count: 2 }))
      await clickButton(context.page, context.t('photo.next'))
    },
  },
  {
    name: 'photo-missing',
    async open({ page, language }) {
      await launchWithSampleData(page, language)
      await deletePhotoFiles(page)
      await relaunchApp(page)
      await clickSakeCard(page, SAMPLE_BRAND_NAMES[language])
    },
  },
]
