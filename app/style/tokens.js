export const LIGHT_COLORS = {
  background: '#fafaf7',
  surface: '#efede3',
  surfaceRaised: '#ffffff',
  outline: '#dcd8c8',
  controlOutline: '#d3cebb',
  text: '#292521',
  textMuted: '#686350',
  primary: '#a8482a',
  onPrimary: '#ffffff',
  primaryContainer: '#f6e3da',
  // For fills beside a word. Its contrast of 3:1 is too low for text.
  accent: '#d97757',
  chart: '#27406b',
  error: '#b3261e',
  onError: '#ffffff',
  errorContainer: '#f9dedc',
  backdrop: 'rgba(28, 26, 23, 0.5)',
  textSelection: 'rgba(217, 119, 87, 0.35)',
  pressed: 'rgba(41, 37, 33, 0.1)',
  labelTints: ['#dfe5ef', '#f0dfc6', '#f3dcd8', '#dde5d3', '#e6e0ee', '#d8e7e5'],
  aromaFamilies: {
    fruity: '#a8482a',
    floral: '#a14a7a',
    'rice-grain': '#8a6d1b',
    dairy: '#4a6b94',
    aged: '#7d5230',
    'wood-herb': '#4c7042',
    other: '#686350',
  },
}

export const DARK_COLORS = {
  background: '#1c1a17',
  surface: '#2a2722',
  surfaceRaised: '#35312b',
  outline: '#443f36',
  controlOutline: '#635c4e',
  text: '#f2efe6',
  textMuted: '#b5ae98',
  primary: '#e8977a',
  onPrimary: '#1c1a17',
  primaryContainer: '#4a2f24',
  accent: '#e8977a',
  chart: '#9db4dd',
  error: '#f2b8b5',
  onError: '#1c1a17',
  errorContainer: '#4d2321',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  textSelection: 'rgba(232, 151, 122, 0.35)',
  pressed: 'rgba(242, 239, 230, 0.12)',
  labelTints: ['#323c4f', '#4d3f29', '#503633', '#36422f', '#40384f', '#2e4442'],
  aromaFamilies: {
    fruity: '#e8977a',
    floral: '#e0a0c2',
    'rice-grain': '#d9bd6a',
    dairy: '#9db4dd',
    aged: '#d1a47c',
    'wood-herb': '#a3c497',
    other: '#b5ae98',
  },
}

/** The tasting cup is white porcelain in both themes. */
export const CUP_COLORS = {
  porcelain: '#ffffff',
  rim: '#cdc8b4',
  ring: '#27406b',
  haze: '#f6f4ec',
  liquidByHue: {
    colorless: '#fbfcfd',
    pale_yellow: '#fbf6d8',
    yellow: '#f3e09a',
    amber: '#d1955a',
    other: '#f5dadd',
  },
}

/** The photo viewer and the controls drawn over a photo are dark in both themes. */
export const PHOTO_COLORS = {
  background: '#000000',
  foreground: '#ffffff',
  scrim: 'rgba(0, 0, 0, 0.65)',
}

export const FONT_FAMILIES = {
  serif: 'EBGaramond_500Medium',
  serifItalic: 'EBGaramond_400Regular_Italic',
  sans: 'AtkinsonHyperlegible_400Regular',
  sansBold: 'AtkinsonHyperlegible_700Bold',
}

export const TEXT_VARIANTS = {
  hero: { fontFamily: FONT_FAMILIES.serif, fontSize: 52, lineHeight: 64 },
  display: { fontFamily: FONT_FAMILIES.serif, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 25, lineHeight: 32 },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 22, lineHeight: 28 },
  quote: { fontFamily: FONT_FAMILIES.serifItalic, fontSize: 20, lineHeight: 28 },
  body: { fontFamily: FONT_FAMILIES.sans, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: FONT_FAMILIES.sansBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.sans, fontSize: 14, lineHeight: 20 },
  labelBold: { fontFamily: FONT_FAMILIES.sansBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.sans, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: FONT_FAMILIES.sansBold, fontSize: 12, lineHeight: 16 },
}

const SYSTEM_BOLD = { fontFamily: 'System', fontWeight: '700' }

/**
 * Japanese is set in the system font, upright. Its glyphs fill the line, so they are smaller to match EB Garamond, and
 * they take no weight from a bold font family.
 */
export const JAPANESE_TEXT_VARIANTS = {
  display: { fontSize: 26 },
  title: { fontSize: 21 },
  heading: { fontSize: 18 },
  quote: { fontFamily: FONT_FAMILIES.serif, fontSize: 17 },
  bodyBold: SYSTEM_BOLD,
  labelBold: SYSTEM_BOLD,
  captionBold: SYSTEM_BOLD,
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const CORNER_RADIUS = 12
export const MIN_TOUCH_SIZE = 48
export const ANIMATION_DURATION_MS = 200
export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.22)'

/** Caps the system text size in headers, tabs, buttons and banners, which cannot wrap or do not scroll. */
export const MAX_CONTROL_FONT_SCALE = 1.4

/** Titles are large already, so they stop near 40 dp, as on Android 14, and a word still fits on one line. */
export const MAX_TITLE_FONT_SCALES = { hero: 1.2, display: 1.3, title: 1.5, heading: 1.7 }

export const TAB_BAR_HEIGHT = 60

/** The bottom padding, besides the safe area, that lets a tab's content scroll clear of the floating tab bar. */
export const TAB_BAR_CLEARANCE = TAB_BAR_HEIGHT + SPACING.xxl
