import {
  checkInvalidRatioIsRejected,
  checkNinthAromaIsBlocked,
  checkReviewIsSaved,
  checkSakeIsAdded,
  openSakeForm,
} from './acceptanceChecks'
import {
  callRepository,
  clickButton,
  clickControl,
  getVisibleText,
  launchApp,
  relaunchApp,
  waitForAutosave,
} from './previewActions'
import { expect, test } from './previewTest'
import { clickSakeCard, getTextBox, launchWithSake } from './screenActions'

const TEST_SAKE = { brandName: 'Test Brand', brewery: 'Brewery A' }

test('acceptance check 1: a fresh install shows the empty list and the Add button', async ({ page }) => {
  await launchApp(page)

  await expect(page.getByText('No sake recorded yet')).toBeVisible()
  await expect(page.getByText('Add sake')).toBeVisible()
})

test('acceptance check 2: an added sake appears as a card with 0 reviews', async ({ page }) => {
  await launchApp(page)

  await checkSakeIsAdded(page)
})

test('acceptance check 3: a polishing ratio of 120 shows an inline error and is not saved', async ({ page }) => {
  await launchApp(page)

  await checkInvalidRatioIsRejected(page)
})

test('acceptance check 4: a saved review shows its chips and is counted on Sake Detail', async ({ page }) => {
  await launchWithSake(page, TEST_SAKE)

  await checkReviewIsSaved(page)
})

test('acceptance check 5: a ninth aroma is blocked with a notice', async ({ page }) => {
  await launchWithSake(page, TEST_SAKE)

  await checkNinthAromaIsBlocked(page)
})

test('acceptance check 7: a draft survives a kill on step 3 with its entries and a badge', async ({ page }) => {
  await launchWithSake(page, TEST_SAKE)
  await clickButton(page, 'Add review of Test Brand')
  await getTextBox(page, 'Place').fill('Station bar')
  await clickControl(page, 'tab', 'Aroma')
  await clickControl(page, 'checkbox', 'Melon')
  await waitForAutosave(page, 'SELECT 1 FROM review_aroma')

  await relaunchApp(page)

  await expect(getVisibleText(page, 'Draft')).toBeVisible()
  await clickSakeCard(page, 'Test Brand')
  await clickButton(page, /Draft, Station bar, Melon$/)
  await expect(page.getByRole('checkbox', { name: 'Melon' })).toBeChecked()
})

test('acceptance check 11: checks 2 to 6 pass in airplane mode', async ({ page, context }) => {
  await launchApp(page)
  await context.setOffline(true)

  await checkSakeIsAdded(page)
  await checkInvalidRatioIsRejected(page)
  await checkReviewIsSaved(page)
  await checkNinthAromaIsBlocked(page)
  await clickButton(page, 'Next: Taste')
  await clickControl(page, 'radio', 'Sweetness 4 of 5, Sweet')
  await clickButton(page, 'Save')
  await clickButton(page, 'Compare with previous')

  await expect(page.getByLabel(/^Sweetness.*differ/i)).toBeVisible()
})

test('acceptance check 12: the same brand and brewery in lower case brings up the duplicate warning', async ({
  page,
}) => {
  await launchWithSake(page, TEST_SAKE)
  await openSakeForm(page, 'test brand')
  await getTextBox(page, 'Brewery').fill('brewery a')

  await clickButton(page, 'Save')

  await expect(page.getByRole('dialog', { name: 'Already in your notebook?' })).toContainText('Test Brand')
})

test('a review with two aromas and four taste scales takes ten taps from the list', async ({ page }) => {
  const sakeId = await launchWithSake(page, TEST_SAKE)

  await clickButton(page, 'Add review of Test Brand')
  await clickControl(page, 'tab', 'Aroma')
  await clickControl(page, 'checkbox', 'Melon')
  await clickControl(page, 'checkbox', 'Pear')
  await clickButton(page, 'Next: Taste')
  await clickControl(page, 'radio', 'Sweetness 2 of 5, Dry')
  await clickControl(page, 'radio', 'Acidity 3 of 5, Medium')
  await clickControl(page, 'radio', 'Umami 4 of 5, Rich')
  await clickControl(page, 'radio', 'Aftertaste 1 of 5, Short, clean')
  await clickButton(page, 'Save')

  await page.getByRole('button', { name: 'More actions' }).waitFor()
  await relaunchApp(page)
  expect(await callRepository(page, 'listReviews', sakeId)).toMatchObject([
    { status: 'saved', aromaCodes: ['melon', 'pear'], sweetness: 2, acidityFelt: 3, umami: 4, aftertaste: 1 },
  ])
})

test('the list keeps its scroll position after an edit', async ({ page }) => {
  await launchApp(page)
  await page.evaluate(async () => {
    const repository = await globalThis.previewControls.openRepository()
    for (let index = 0; index < 80; index++)
      await repository.saveSake({ id: crypto.randomUUID(), brandName: `Sake ${index}` })
  })
  await relaunchApp(page)
  const card = page.getByRole('button', { name: /^Sake 30, / })
  await page.getByRole('button', { name: /^Sake 78, / }).hover()
  await expect(async () => {
    await page.mouse.wheel(0, 300)
    await expect(card).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [0] })
  await card.click()
  await clickButton(page, 'Edit')
  await getTextBox(page, 'Brewery').fill('Kitazawa')

  await clickButton(page, 'Save')
  await clickButton(page, 'Back')

  await expect(page.getByRole('button', { name: /^Sake 30, .*Kitazawa/ })).toBeInViewport()
})

test('text composed with an IME survives an autosave', async ({ page }) => {
  await launchApp(page)
  await openSakeForm(page, '')
  const session = await page.context().newCDPSession(page)
  await session.send('Input.imeSetComposition', { text: 'だっさい', selectionStart: 4, selectionEnd: 4 })
  await waitForAutosave(page, 'SELECT 1 FROM form_snapshot')

  await session.send('Input.insertText', { text: '獺祭' })

  await expect(getTextBox(page, 'Brand name')).toHaveValue('獺祭')
})

for (const { timezoneId, now } of [
  { timezoneId: 'Asia/Tokyo', now: '2027-01-10T00:30:00+09:00' },
  { timezoneId: 'America/Los_Angeles', now: '2027-01-10T23:30:00-08:00' },
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId })

    test(`today's date is accepted and stays the same at ${now}`, async ({ page }) => {
      await page.clock.setSystemTime(new Date(now))
      await launchWithSake(page, TEST_SAKE)
      await clickButton(page, 'Add review of Test Brand')
      await clickControl(page, 'tab', 'Color')
      await clickControl(page, 'radio', 'Amber')

      await clickButton(page, 'Save')

      await expect(page.getByRole('heading', { name: '10 January 2027' })).toBeVisible()
    })
  })
}
