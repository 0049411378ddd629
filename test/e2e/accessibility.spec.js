import { AxeBuilder } from '@axe-core/playwright'
import { createI18n } from '../../app/i18n/createI18n'
import { MIN_TOUCH_SIZE } from '../../app/style/tokens'
import { waitForAnimations } from './previewActions'
import { expect, test } from './previewTest'
import { SCENES } from './scenes'

const { t } = createI18n('en-GB')

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'tab', 'textbox', 'searchbox']

async function listSevereViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme })
  await waitForAnimations(page)
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
  return violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .flatMap(violation => violation.nodes.map(node => `${violation.id}: ${node.html} ${node.failureSummary}`))
}

async function listUndersizedControls(page) {
  const enabledControls = CONTROL_ROLES.map(role => page.getByRole(role, { disabled: false })).reduce(
    (union, locator) => union.or(locator),
  )
  const sizes = await enabledControls.evaluateAll(controls =>
    controls.map(control => ({ name: control.ariaLabel, width: control.offsetWidth, height: control.offsetHeight })),
  )
  return sizes.filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_SIZE)
}

// Controls that share a row are narrowest on the smallest phone.
test.use({ viewport: { width: 360, height: 640 } })

for (const scene of SCENES) {
  test(`${scene.name} has no serious or critical axe violation and no undersized control`, async ({ page }) => {
    await scene.open({ page, language: 'en', t })

    expect(await listSevereViolations(page, 'light')).toEqual([])
    expect(await listSevereViolations(page, 'dark')).toEqual([])
    expect(await listUndersizedControls(page)).toEqual([])
  })
}
