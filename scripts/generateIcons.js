// Draws the app icons, the splash image and the preview's favicon into assets/.
const { chromium } = require('@playwright/test')
const path = require('node:path')
const { CUP_COLORS, LIGHT_COLORS } = require('../app/style/tokens')
const playwrightConfig = require('../playwright.config')

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets')

// Every drawing is centered on the origin. The cup's radius is 50, with the proportions of TastingCup.
function drawRings(color) {
  return `
    <circle r="26.5" fill="none" stroke="${color}" stroke-width="8" />
    <circle r="10.5" fill="none" stroke="${color}" stroke-width="7" />`
}

const CUP = `
  <linearGradient id="wall" x1="0.2" y1="0" x2="0.8" y2="1">
    <stop stop-color="${CUP_COLORS.rim}" />
    <stop offset="0.8" stop-color="${CUP_COLORS.haze}" />
  </linearGradient>
  <circle r="49.4" fill="${CUP_COLORS.porcelain}" stroke="${LIGHT_COLORS.outline}" stroke-width="0.8" />
  <circle r="45" fill="url(#wall)" />
  <circle r="39" fill="${CUP_COLORS.porcelain}" />
  <circle r="39" fill="${CUP_COLORS.liquidByHue.pale_yellow}" fill-opacity="0.35" />
  ${drawRings(CUP_COLORS.ring)}`

const CUP_WITH_SHADOW = `
  <filter id="blur" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="3" /></filter>
  <circle cx="2.5" cy="4.5" r="49" fill="${LIGHT_COLORS.text}" fill-opacity="0.35" filter="url(#blur)" />
  ${CUP}`

const CUP_OUTLINE = `<circle r="47" fill="none" stroke="white" stroke-width="6" />${drawRings('white')}`

// `cupFraction` is the cup's diameter over the image's width. An image without `backgroundColor` is transparent.
const IMAGES = [
  { fileName: 'icon.png', drawing: CUP_WITH_SHADOW, cupFraction: 0.74, backgroundColor: LIGHT_COLORS.accent },
  // iOS supplies the dark icon's background, and colors the tinted icon by its brightness.
  { fileName: 'icon-dark.png', drawing: CUP, cupFraction: 0.74 },
  { fileName: 'icon-tinted.png', drawing: CUP_OUTLINE, cupFraction: 0.74, backgroundColor: 'black' },
  // Android's launchers show the central two thirds of an adaptive icon.
  { fileName: 'adaptive-icon-foreground.png', drawing: CUP_WITH_SHADOW, cupFraction: 0.49 },
  { fileName: 'adaptive-icon-monochrome.png', drawing: CUP_OUTLINE, cupFraction: 0.44 },
  { fileName: 'splash-icon.png', drawing: CUP, cupFraction: 1 },
  { fileName: 'favicon.png', drawing: CUP, cupFraction: 1, size: 96 },
]

async function renderImage(page, { fileName, drawing, cupFraction, backgroundColor = 'transparent', size = 1024 }) {
  const width = 100 / cupFraction
  await page.setViewportSize({ width: size, height: size })
  await page.setContent(`
    <body style="margin: 0; background: ${backgroundColor}">
      <svg style="display: block" viewBox="${-width / 2} ${-width / 2} ${width} ${width}">${drawing}</svg>
    </body>`)
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true })
}

async function generateIcons() {
  const browser = await chromium.launch(playwrightConfig.use.launchOptions)
  const page = await browser.newPage()
  for (const image of IMAGES) await renderImage(page, image)
  await browser.close()
}

generateIcons()
