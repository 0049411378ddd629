import { expect } from '@playwright/test'

async function waitForControls(page) {
  await page.waitForFunction(() => globalThis.previewControls)
}

/** Opens the app as a fresh install and confirms the age. */
export async function launchApp(page) {
  await page.goto('/')
  await page.getByRole('button', { name: /^(Yes, I am|はい)$/ }).click()
  await page.getByRole('heading', { name: /^(No sake recorded yet|まだ記録がありません)$/ }).waitFor()
}

/** Reloads the page, which ends the app with no chance to write, as the system does. */
export async function relaunchApp(page) {
  await page.reload()
  await waitForControls(page)
}

/** Opens the app with the sample notebook in `language`. */
export async function launchWithSampleData(page, language = 'en') {
  await launchApp(page)
  await page.evaluate(sampleLanguage => globalThis.previewControls.loadSampleData(sampleLanguage), language)
  await relaunchApp(page)
}

/** Calls a repository method in the page. The app shows the result of a write after relaunchApp. */
export function callRepository(page, methodName, ...args) {
  return page.evaluate(
    async call => {
      const repository = await globalThis.previewControls.openRepository()
      return repository[call.methodName](...call.args)
    },
    { methodName, args },
  )
}

/** `name` is one of the fault switches in dev/faults.js. */
export function setFault(page, name, isEnabled = true) {
  return page.evaluate(fault => globalThis.previewControls.setFault(fault.name, fault.isEnabled), { name, isEnabled })
}

export function listPhotoFileNames(page) {
  return page.evaluate(() => globalThis.previewControls.listPhotoFileNames())
}

/** A string `name` must match exactly. */
export function clickControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).click()
}

export function clickButton(page, name) {
  return clickControl(page, 'button', name)
}

/** Screens beneath the top one stay in the DOM, hidden, so text queries must filter by visibility. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true })
}

const LONGEST_ANIMATION_MS = 450

/** Reanimated and Paper animate from JavaScript, so the browser has no animation to wait on. */
export function waitForAnimations(page) {
  return page.waitForTimeout(LONGEST_ANIMATION_MS)
}

/** Waits until `sql` selects a committed row. */
export async function waitForAutosave(page, sql) {
  const selectRow = () =>
    page.evaluate(async query => {
      const connection = await globalThis.previewControls.services.openDatabase()
      const row = await connection.getFirstAsync(query)
      return (await connection.isInTransactionAsync()) ? null : row
    }, sql)
  await expect.poll(selectRow).not.toBeNull()
}
