import { AROMA_CODES } from '../../../app/domain/aromaTypes'
import { clickButton, clickControl, setFault } from '../previewActions'
import { createLongestRecords } from './longestText'
import {
  clickFirstReviewRow,
  clickSakeCard,
  clickScalePoint,
  launchWithSake,
  openNewReview,
  openSampleSake,
  SAMPLE_BRAND_NAMES,
} from '../screenActions'

async function openSampleReview(context) {
  await openSampleSake(context)
  await clickFirstReviewRow(context.page)
}

async function openOnlyReview({ page, language }, sake, review) {
  await launchWithSake(page, sake, [review])
  await clickSakeCard(page, SAMPLE_BRAND_NAMES[language])
  await page.mouse.wheel(0, 5000)
  await clickFirstReviewRow(page)
}

function createStepScene(step) {
  return {
    name: `review-edit-${step}`,
    hasLongContent: ['context', 'aroma'].includes(step),
    async open(context) {
      await openSampleReview(context)
      await clickButton(context.page, context.t('common.edit'))
      await clickControl(context.page, 'tab', context.t(`review.steps.${step}`))
    },
  }
}

export const REVIEW_SCENES = [
  ...['context', 'color', 'aroma', 'taste', 'comment'].map(createStepScene),
  { name: 'review-edit-new', open: context => openNewReview(context, 'context') },
  {
    name: 'review-edit-aroma-limit',
    async open(context) {
      await openNewReview(context, 'aroma')
      for (const code of AROMA_CODES.slice(0, 9)) {
        await clickControl(context.page, 'checkbox', context.t(`vocabulary.aroma.${code}`))
      }
    },
  },
  {
    name: 'review-edit-incomplete',
    async open(context) {
      await openNewReview(context, 'color')
      await clickButton(context.page, context.t('common.save'))
    },
  },
  {
    name: 'review-edit-autosave-failure',
    async open(context) {
      await openNewReview(context, 'taste')
      await setFault(context.page, 'storageFull')
      await clickScalePoint(context, 'sweetness', 2)
      await context.page.getByText(context.t('common.errors.autosaveStorageFull')).waitFor()
    },
  },
  { name: 'review-detail', open: openSampleReview },
  {
    name: 'review-detail-sparse',
    open: context => openOnlyReview(context, { brandName: SAMPLE_BRAND_NAMES[context.language] }, { sweetness: 3 }),
  },
  {
    name: 'review-detail-longest-text',
    hasLongContent: true,
    open(context) {
      const { sake, review } = createLongestRecords(context.language)
      return openOnlyReview(context, sake, review)
    },
  },
  {
    name: 'review-detail-delete',
    async open(context) {
      await openSampleReview(context)
      await clickButton(context.page, context.t('common.moreActions'))
      await clickButton(context.page, context.t('review.detail.delete'))
    },
  },
]
