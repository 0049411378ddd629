import { callRepository, clickButton, launchApp, launchWithSampleData, relaunchApp, setFault } from '../previewActions'
import { createLongestRecords } from './longestText'
import {
  clickSakeCard,
  getTextBox,
  launchWithSake,
  openNewSakeForm,
  openSampleSake,
  SAMPLE_BRAND_NAMES,
} from '../screenActions'

async function openList({ page, language }) {
  await launchWithSampleData(page, language)
  await page.getByRole('searchbox').waitFor()
}

async function openListWithFault({ page }, faultName) {
  await launchApp(page)
  await setFault(page, faultName)
  await relaunchApp(page)
}

async function openTypeFilter({ page, t, language }) {
  await openList({ page, language })
  await clickButton(page, t('sake.field.type.label'))
  await page.getByRole('checkbox', { name: new RegExp(`^${t('vocabulary.type.junmai_ginjo')}`) }).click()
}

async function openEmptyForm(context) {
  await launchApp(context.page)
  await openNewSakeForm(context)
}

async function openLongestSake({ page, language }) {
  const { sake, review } = createLongestRecords(language)
  await launchWithSake(page, sake, [review])
  await page.getByRole('searchbox').waitFor()
}

function fillField({ page, t }, name, text) {
  return getTextBox(page, t(`sake.field.${name}.label`)).fill(text)
}

function openPicker({ page, t }, name) {
  return clickButton(page, `${t(`sake.field.${name}.label`)}, ${t('vocabulary.notSpecified')}`)
}

const LIST_SCENES = [
  { name: 'list-empty', open: ({ page }) => launchApp(page) },
  { name: 'list', open: openList },
  { name: 'list-longest-text', open: openLongestSake },
  {
    name: 'list-loading',
    async open(context) {
      await openListWithFault(context, 'readsStall')
      await context.page.getByRole('progressbar').waitFor()
    },
  },
  {
    name: 'list-error',
    async open(context) {
      await openListWithFault(context, 'readsFail')
      await context.page.getByText(context.t('common.errors.loadTitle')).waitFor()
    },
  },
  {
    name: 'list-review-match',
    async open(context) {
      await openList(context)
      await context.page
        .getByRole('searchbox')
        .fill({ en: 'that melon one at the station bar', ja: 'メロン 駅前' }[context.language])
    },
  },
  {
    name: 'list-no-results',
    async open(context) {
      await openList(context)
      await context.page.getByRole('searchbox').fill({ en: 'Tsubame', ja: 'つばめ' }[context.language])
      await context.page.getByText(context.t('sake.list.noResultsTitle')).waitFor()
    },
  },
  {
    name: 'list-filter-sheet',
    open: openTypeFilter,
  },
  {
    name: 'list-filtered',
    async open(context) {
      await openTypeFilter(context)
      await clickButton(context.page, context.t('common.done'))
    },
  },
  {
    name: 'list-sort-sheet',
    async open(context) {
      const { page, t } = context
      await openList(context)
      await clickButton(page, t('sake.list.sortLabel', { sortOrder: t('sake.list.sortOrder.lastReviewed') }))
    },
  },
]

const EDIT_SCENES = [
  { name: 'sake-edit-new', open: openEmptyForm, hasLongContent: true },
  {
    name: 'sake-edit-existing',
    hasLongContent: true,
    async open(context) {
      await openSampleSake(context)
      await clickButton(context.page, context.t('common.edit'))
    },
  },
  {
    name: 'sake-edit-errors',
    hasLongContent: true,
    async open(context) {
      await openEmptyForm(context)
      await fillField(context, 'brandName', SAMPLE_BRAND_NAMES[context.language])
      await fillField(context, 'sakeMeterValue', '-70')
      await fillField(context, 'alcoholPct', '15〜16度')
      await fillField(context, 'polishingRatio', '120')
      await clickButton(context.page, context.t('common.save'))
    },
  },
  {
    name: 'sake-edit-suggestions',
    async open(context) {
      await openList(context)
      await openNewSakeForm(context)
      await getTextBox(context.page, context.t('sake.field.brewery.label')).focus()
      await context.page
        .getByRole('button', { name: /Takamine|高嶺/ })
        .evaluate(chip => chip.scrollIntoView({ block: 'center' }))
    },
  },
  {
    name: 'sake-edit-type-picker',
    async open(context) {
      await openEmptyForm(context)
      await openPicker(context, 'type')
    },
  },
  {
    name: 'sake-edit-prefecture-picker',
    async open(context) {
      await openEmptyForm(context)
      await openPicker(context, 'prefecture')
      await context.page.getByRole('searchbox').fill('yama')
    },
  },
  {
    name: 'sake-edit-duplicate',
    async open(context) {
      await openList(context)
      await openNewSakeForm(context)
      await fillField(context, 'brandName', SAMPLE_BRAND_NAMES[context.language])
      await fillField(context, 'brewery', { en: 'kitazawa shuzo', ja: '北沢酒造' }[context.language])
      await clickButton(context.page, context.t('common.save'))
    },
  },
  {
    name: 'sake-edit-discard',
    async open(context) {
      await openEmptyForm(context)
      await fillField(context, 'brandName', SAMPLE_BRAND_NAMES[context.language])
      await clickButton(context.page, context.t('common.close'))
    },
  },
  {
    name: 'sake-edit-storage-full',
    async open(context) {
      await openEmptyForm(context)
      await setFault(context.page, 'storageFull')
      await fillField(context, 'brandName', SAMPLE_BRAND_NAMES[context.language])
      await clickButton(context.page, context.t('common.save'))
    },
  },
]

const DETAIL_SCENES = [
  { name: 'sake-detail', open: openSampleSake, hasLongContent: true },
  {
    name: 'sake-detail-draft',
    hasLongContent: true,
    async open(context) {
      await openList(context)
      await clickSakeCard(context.page, '月ノ舟')
    },
  },
  {
    name: 'sake-detail-no-reviews',
    async open({ page, language }) {
      await launchWithSake(page, { brandName: SAMPLE_BRAND_NAMES[language] })
      await clickSakeCard(page, SAMPLE_BRAND_NAMES[language])
    },
  },
  {
    name: 'sake-detail-longest-text',
    hasLongContent: true,
    async open(context) {
      await openLongestSake(context)
      await clickSakeCard(context.page, SAMPLE_BRAND_NAMES[context.language])
    },
  },
  {
    name: 'sake-detail-not-found',
    async open({ page, language }) {
      const sakeId = await launchWithSake(page, { brandName: SAMPLE_BRAND_NAMES[language] })
      await page.getByRole('searchbox').waitFor()
      await callRepository(page, 'deleteSake', sakeId)
      await clickSakeCard(page, SAMPLE_BRAND_NAMES[language])
    },
  },
  {
    name: 'sake-detail-actions',
    async open(context) {
      await openSampleSake(context)
      await clickButton(context.page, context.t('common.moreActions'))
    },
  },
  {
    name: 'sake-detail-delete',
    async open(context) {
      await openSampleSake(context)
      await clickButton(context.page, context.t('common.moreActions'))
      await clickButton(context.page, context.t('sake.detail.delete'))
    },
  },
]

export const SAKE_SCENES = [...LIST_SCENES, ...EDIT_SCENES, ...DETAIL_SCENES]
