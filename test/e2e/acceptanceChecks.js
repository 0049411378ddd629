import { expect } from '@playwright/test'
import { callRepository, clickButton, clickControl, getVisibleText } from './previewActions'
import { getTextBox } from './screenActions'

// Acceptance checks 2 to 5. Each starts on the screen where the previous one ends.

const EIGHT_AROMAS = ['Melon', 'Apple', 'Banana', 'Pear', 'White peach', 'Muscat grape', 'Pineapple', 'Lychee']

export async function openSakeForm(page, brandName) {
  await page.getByRole('button', { name: 'Add sake', exact: true }).first().click()
  await getTextBox(page, 'Brand name').fill(brandName)
}

export async function checkSakeIsAdded(page) {
  await openSakeForm(page, 'Test Brand')
  await clickButton(page, 'Type, Not specified')
  await page.getByRole('radio', { name: /^Junmai ginjo/ }).click()
  await getTextBox(page, 'Polishing ratio').fill('50')
  await clickButton(page, 'Save')
  await expect(getVisibleText(page, '50%')).toBeVisible()
  await clickButton(page, 'Back')

  await expect(page.getByRole('button', { name: 'Test Brand, Junmai ginjo, 0 reviews' })).toBeVisible()
}

export async function checkInvalidRatioIsRejected(page) {
  await openSakeForm(page, 'Invalid Brand')
  await getTextBox(page, 'Polishing ratio').fill('120')
  await clickButton(page, 'Save')

  await expect(page.getByText('Enter a whole number from 1 to 100')).toBeVisible()
  expect(await callRepository(page, 'listSakes', { query: 'invalid' })).toEqual([])
  await clickButton(page, 'Close')
  await clickButton(page, 'Discard')
}

export async function checkReviewIsSaved(page) {
  await page.getByRole('button', { name: /^Test Brand, / }).click()
  await clickButton(page, 'Add review')
  await clickControl(page, 'radio', 'Cool 15°C')
  await clickControl(page, 'tab', 'Aroma')
  await clickControl(page, 'checkbox', 'Melon')
  await clickControl(page, 'checkbox', 'Rice')
  await clickButton(page, 'Next: Taste')
  await clickControl(page, 'radio', 'Sweetness 2 of 5, Dry')
  await clickButton(page, 'Save')

  await expect(getVisibleText(page, /^(Cool 15°C|Melon|Rice|Dry)$/)).toHaveText(['Cool 15°C', 'Melon', 'Rice', 'Dry'])
  await clickButton(page, 'Back')
  await expect(page.getByRole('heading', { name: '1 review' })).toBeVisible()
}

export async function checkNinthAromaIsBlocked(page) {
  await clickButton(page, /^Add review/)
  await clickControl(page, 'tab', 'Aroma')
  for (const aroma of EIGHT_AROMAS) await clickControl(page, 'checkbox', aroma)
  await clickControl(page, 'checkbox', 'Citrus')

  await expect(page.getByRole('alert')).toHaveText('You can choose up to 8 aromas. Remove one to add another.')
  await expect(page.getByRole('checkbox', { name: 'Citrus' })).not.toBeChecked()
}
