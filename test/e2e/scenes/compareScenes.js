import { simulateNotebook } from '../../support/simulatedNotebooks'
import { launchWithNotebook, openFirstSake } from '../notebookActions'
import { clickButton, launchWithSampleData, setFault } from '../previewActions'

async function openCompare({ page, t }) {
  await openFirstSake(page)
  await clickButton(page, t('sake.detail.compare'))
  await page.getByText(t('compare.summary.title')).waitFor()
}

async function openSampleComparison(context) {
  await launchWithSampleData(context.page, context.language)
  await openCompare(context)
}

/** Opens the picker and adds `addedCount` reviews to the preselected two. */
async function addReviews({ page, t }, addedCount) {
  await clickButton(page, t('compare.picker.title'))
  for (let index = 0; index < addedCount; index += 1) {
    await page.getByRole('checkbox', { checked: false }).first().click()
  }
}

function createColumnScene(name, reviewCount) {
  return {
    name,
    hasLongContent: true,
    async open(context) {
      await openSampleComparison(context)
      await addReviews(context, reviewCount - 2)
      await clickButton(context.page, context.t('compare.picker.confirm', { reviewCount }))
      await context.page.getByRole('dialog').waitFor({ state: 'hidden' })
    },
  }
}

export const COMPARE_SCENES = [
  { name: 'compare', hasLongContent: true, open: openSampleComparison },
  createColumnScene('compare-three', 3),
  createColumnScene('compare-four', 4),
  {
    name: 'compare-not-noted',
    async open(context) {
      await launchWithNotebook(context.page, [
        {
          reviews: [
            { sweetness: 2, hue: 'yellow' },
            { sweetness: 2, umami: 4 },
          ],
        },
      ])
      await openCompare(context)
    },
  },
  {
    name: 'compare-picker',
    async open(context) {
      await openSampleComparison(context)
      await addReviews(context, 1)
    },
  },
  {
    name: 'compare-picker-limit',
    async open(context) {
      await launchWithNotebook(context.page, simulateNotebook({ seed: 1, sakeCount: 1, reviewsPerSake: 500 }))
      await openCompare(context)
      await addReviews(context, 3)
    },
  },
  {
    name: 'compare-error',
    async open({ page, language, t }) {
      await launchWithSampleData(page, language)
      await openFirstSake(page)
      await page.getByRole('button', { name: t('sake.detail.compare'), exact: true }).waitFor()
      await setFault(page, 'readsFail')
      await clickButton(page, t('sake.detail.compare'))
      await page.getByRole('heading', { name: t('common.errors.loadTitle') }).waitFor()
    },
  },
]
