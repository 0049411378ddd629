import { DarkTheme, DefaultTheme } from '@react-navigation/native'
import { configureFonts } from 'react-native-paper'
import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS } from './tokens'

// PaperProvider supplies the other properties. Importing MD3LightTheme or MD3DarkTheme would bundle all of Paper,
// because its Babel plugin has no direct path for them.
function createPaperTheme(colors, { dark }) {
  return {
    dark,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.sans, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...colors,
      onPrimaryContainer: colors.text,
      secondary: colors.textMuted,
      onSecondary: colors.background,
      secondaryContainer: colors.surface,
      onSecondaryContainer: colors.text,
      tertiary: colors.chart,
      onTertiary: colors.background,
      tertiaryContainer: colors.surface,
      onTertiaryContainer: colors.text,
      onErrorContainer: colors.text,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: colors.outline,
      onSurfaceVariant: colors.textMuted,
      surfaceDisabled: colors.outline,
      onSurfaceDisabled: colors.textMuted,
      outlineVariant: colors.outline,
      shadow: '#000000',
      scrim: '#000000',
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.primaryContainer,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surfaceRaised,
        level4: colors.surfaceRaised,
        level5: colors.surfaceRaised,
      },
    },
  }
}

function createNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.primary,
    },
  }
}

export const PAPER_THEMES = {
  light: createPaperTheme(LIGHT_COLORS, { dark: false }),
  dark: createPaperTheme(DARK_COLORS, { dark: true }),
}

export const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, LIGHT_COLORS),
  dark: createNavigationTheme(DarkTheme, DARK_COLORS),
}
