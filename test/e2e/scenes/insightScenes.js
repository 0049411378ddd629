import { simulateNotebook } from '../../support/simulatedNotebooks'
import { launchWithNotebook } from '../notebookActions'
import { clickButton, clickControl, launchApp, launchWithSampleData, setFault } from '../previewActions'

const PREFERENCES = { sweetness: -1.5, aromaIntensity: 1.5, umami: -1 }

async function openInsights({ page, t }, expectedHeadingKey = 'insights.map.title') {
  await clickControl(page, 'tab', t('common.tabs.Insights'))
  await page.getByRole('heading', { name: t(expectedHeadingKey) }).waitFor()
}

async function openSampleInsights(context) {
  await launchWithSampleData(context.page, context.language)
  await openInsights(context)
}

async function openSimulatedInsights(context, sakeCount, reviewsPerSake) {
  const notebook = simulateNotebook({ seed: 1, sakeCount, reviewsPerSake, preferences: PREFERENCES })
  await launchWithNotebook(context.page, notebook)
  await openInsights(context)
}

/** Opens the middle point, or the first whose name matches `name`. */
async function openMapPoint({ page, t }, name) {
  const points = page.getByRole('group', { name: t('insights.map.title') }).getByRole('button', { name })
  await points.nth(name ? 0 : Math.floor((await points.count()) / 2)).click()
  await page.getByRole('dialog').waitFor()
}

async function openTasteCard({ page, t }) {
  await clickButton(page, t('insights.profile.openCard'))
  await page.getByText(t('insights.card.hint')).waitFor()
}

export const INSIGHT_SCENES = [
  { name: 'insights', hasLongContent: true, open: openSampleInsights },
  {
    name: 'insights-empty',
    async open(context) {
      await launchApp(context.page)
      await openInsights(context, 'insights.empty.title')
    },
  },
  {
    name: 'insights-1-review',
    async open(context) {
      await launchWithNotebook(context.page, [{ reviews: [{ sweetness: 2 }] }])
      await openInsights(context)
    },
  },
  { name: 'insights-5-reviews', open: context => openSimulatedInsights(context, 5, 1) },
  { name: 'insights-50-reviews', open: context => openSimulatedInsights(context, 50, 1) },
  { name: 'insights-5000-reviews', hasLongContent: true, open: context => openSimulatedInsights(context, 2500, 2) },
  {
    name: 'insights-map-point',
    async open(context) {
      await openSampleInsights(context)
      await openMapPoint(context)
    },
  },
  {
    name: 'insights-map-point-long',
    async open(context) {
      await openSimulatedInsights(context, 500, 2)
      await openMapPoint(context, /\d\d/)
    },
  },
  {
    name: 'insights-error',
    async open(context) {
      await launchApp(context.page)
      await setFault(context.page, 'readsFail')
      await openInsights(context, 'common.errors.loadTitle')
    },
  },
  {
    name: 'taste-card',
    hasLongContent: true,
    async open(context) {
      await openSampleInsights(context)
      await openTasteCard(context)
    },
  },
  {
    name: 'taste-card-no-tendency',
    async open(context) {
      await openSimulatedInsights(context, 5, 1)
      await openTasteCard(context)
    },
  },
]
