import { launchApp, launchWithSampleData } from '../previewActions'

export const SAKE_SCENES = [
  { name: 'list-empty', open: ({ page }) => launchApp(page) },
  {
    name: 'list',
    async open({ page, language }) {
      await launchWithSampleData(page, language)
      await page.getByRole('searchbox').waitFor()
    },
  },
]
