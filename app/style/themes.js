import { DarkTheme, DefaultTheme } from '@react-navigation/native'
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper'
import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS } from './tokens'

function createPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.sans, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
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
  light: createPaperTheme(MD3LightTheme, LIGHT_COLORS),
  dark: createPaperTheme(MD3DarkTheme, DARK_COLORS),
}

export const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, LIGHT_COLORS),
  dark: createNavigationTheme(DarkTheme, DARK_COLORS),
}
