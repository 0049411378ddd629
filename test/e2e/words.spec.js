import { createI18n } from '../../app/i18n/createI18n'
import { clickButton, clickControl, getVisibleText, launchApp } from './previewActions'
import { expect, test } from './previewTest'
import { clickScalePoint, getTextBox, openNewReview, openNewSakeForm } from './screenActions'

const { t } = createI18n('en-GB')

test('a beginner goes from the empty list to a saved two-sentence comment without typing it', async ({ page }) => {
  await launchApp(page)
  await openNewSakeForm({ page, t })
  await getTextBox(page, 'Brand name').fill('Test Brand')
  await clickButton(page, 'Save')
  await clickButton(page, 'Add review')
  await clickControl(page, 'tab', 'Taste')
  await clickScalePoint({ page, t }, 'umami', 4)
  await page.getByRole('button', { name: t('vocabulary.criterion.umami.hint') }).click()
  await page.getByText('Umami is a basic taste').waitFor()
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click()
  await clickControl(page, 'tab', 'Comment')
  await clickButton(page, 'Start from my selections')
  await clickButton(page, 'It reminds me of…')
  await clickButton(page, 'like a rich broth')

  await clickButton(page, 'Save review')

  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor()
  await expect(getVisibleText(page, 'It had rich umami. It reminds me of a rich broth')).toBeVisible()
})

test('typing continues after a word that was inserted at the cursor', async ({ page }) => {
  await openNewReview({ page, t, language: 'en' }, 'comment')
  const commentBox = getTextBox(page, 'In your own words')
  await commentBox.pressSequentially('A finish.')
  await commentBox.press('Home')
  await commentBox.press('ArrowRight')

  await clickButton(page, 'crisp')
  await commentBox.pressSequentially(', dry')

  await expect(commentBox).toHaveValue('A crisp, dry finish.')
})
