const { defineConfig } = require('@playwright/test')
const which = require('which')

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome']

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean)
  if (!executablePath) throw new Error(`Set CHROMIUM_PATH: none of ${CHROMIUM_COMMANDS.join(', ')} is on PATH`)
  return executablePath
}

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90000,
  expect: { timeout: 15000 },
  projects: [
    { name: 'browser', testMatch: '*.spec.js' },
    { name: 'benchmark', testDir: 'benchmark', testMatch: 'interactions.js' },
    { name: 'screenshots', testMatch: 'screenshots.js' },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    launchOptions: { executablePath: findChromium() },
  },
})
