import { randomUUID } from 'node:crypto'
import {
  callRepository,
  clickButton,
  clickControl,
  launchApp,
  launchWithSampleData,
  relaunchApp,
} from './previewActions'

export const SAMPLE_BRAND_NAMES = { en: 'Yukishiro', ja: '雪代' }

export function clickSakeCard(page, brandName) {
  return page
    .getByRole('button', { name: new RegExp(`^${brandName}.*, `) })
    .first()
    .click()
}

/** Opens the sample sake that has photos, every fact and four reviews. */
export async function openSampleSake({ page, t, language }) {
  await launchWithSampleData(page, language)
  await clickSakeCard(page, SAMPLE_BRAND_NAMES[language])
  await page.getByRole('button', { name: t('sake.addReview'), exact: true }).waitFor()
}

export async function openNewSakeForm({ page, t }) {
  await page
    .getByRole('button', { name: t('sake.add'), exact: true })
    .first()
    .click()
  await getTextBox(page, t('sake.field.brandName.label')).waitFor()
}

/** Opens a new review of the sample sake at `step`. */
export async function openNewReview({ page, t, language }, step) {
  await launchWithSampleData(page, language)
  await clickButton(page, t('sake.addReviewOf', { brandName: SAMPLE_BRAND_NAMES[language] }))
  await clickControl(page, 'tab', t(`review.steps.${step}`))
}

/** Launches a notebook that holds only `sake` and its `reviews`, and returns the sake's id. */
export async function launchWithSake(page, sake, reviews = []) {
  const sakeId = randomUUID()
  await launchApp(page)
  await callRepository(page, 'saveSake', { id: sakeId, ...sake })
  for (const review of reviews) {
    await callRepository(page, 'saveReview', { id: randomUUID(), sakeId, tastedOn: '2026-09-23', ...review })
  }
  await relaunchApp(page)
  return sakeId
}

export function getTextBox(page, name) {
  return page.getByRole('textbox', { name, exact: true })
}

export function clickScalePoint({ page, t }, field, value) {
  const title = t(`vocabulary.criterion.${field}.title`)
  const word = t(`vocabulary.criterion.${field}.values.${value}`)
  return clickControl(page, 'radio', t('review.scalePoint', { title, value, word }))
}

export function clickFirstReviewRow(page) {
  return page
    .getByRole('button', { name: /^(\d+ \w+ \d{4}|\d{4}年\d+月\d+日)/ })
    .first()
    .click()
}
