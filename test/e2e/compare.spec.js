import { simulateNotebook } from '../support/simulatedNotebooks'
import { launchWithNotebook, openFirstSake } from './notebookActions'
import { clickButton, getVisibleText } from './previewActions'
import { expect, test } from './previewTest'

const TRANSPARENT = 'rgba(0, 0, 0, 0)'

test('acceptance check 6: Compare highlights the sweetness row and shows both dates and temperatures', async ({
  page,
}) => {
  const reviews = [
    { tastedOn: '2026-03-01', temperature: 'cool', sweetness: 2, umami: 3 },
    { tastedOn: '2026-03-02', temperature: 'warm', sweetness: 4, umami: 3 },
  ]
  await launchWithNotebook(page, [{ reviews }])
  await openFirstSake(page)

  await clickButton(page, 'Compare')

  await expect(page.getByRole('group', { name: /^Sweetness, differs/ })).not.toHaveCSS('background-color', TRANSPARENT)
  await expect(page.getByRole('group', { name: /^Umami\./ })).toHaveCSS('background-color', TRANSPARENT)
  await expect(getVisibleText(page, '1 Mar 2026')).toBeVisible()
  await expect(getVisibleText(page, 'Cool 15°C')).toBeVisible()
  await expect(getVisibleText(page, '2 Mar 2026')).toBeVisible()
  await expect(getVisibleText(page, 'Warm 45°C')).toBeVisible()
})

test('the review picker scrolls to the oldest of 500 reviews without mounting them all', async ({ page }) => {
  await launchWithNotebook(page, simulateNotebook({ seed: 1, sakeCount: 1, reviewsPerSake: 500 }))
  await openFirstSake(page)
  await clickButton(page, 'Compare')
  await clickButton(page, 'Choose reviews')
  await page.getByRole('checkbox').nth(3).hover()

  await expect(async () => {
    await page.mouse.wheel(0, 5000)
    await expect(page.getByRole('checkbox', { name: /^1 Jan 2024/ })).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [0] })

  expect(await page.getByRole('checkbox').count()).toBeLessThan(150)
})
