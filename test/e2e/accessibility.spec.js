import { AxeBuilder } from '@axe-core/playwright'
import { createI18n } from '../../app/i18n/createI18n'
import { waitForAnimations } from './previewActions'
import { expect, test } from './previewTest'
import { SCENES } from './scenes'

const { t } = createI18n('en-GB')

async function listSevereViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme })
  await waitForAnimations(page)
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
  return violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .flatMap(violation => violation.nodes.map(node => `${violation.id}: ${node.html} ${node.failureSummary}`))
}

for (const scene of SCENES) {
  test(`${scene.name} has no serious or critical axe violation`, async ({ page }) => {
    await scene.open({ page, language: 'en', t })

    expect(await listSevereViolations(page, 'light')).toEqual([])
    expect(await listSevereViolations(page, 'dark')).toEqual([])
  })
}
