import { DarkTheme, DefaultTheme, type Theme } from 'expo-router';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { COLORS, FONT_FAMILIES, type ColorScheme } from './tokens';

export function createPaperTheme(colorScheme: ColorScheme): MD3Theme {
  const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = COLORS[colorScheme];
  const { surface } = colors;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.normal, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primaryText,
      onPrimary: surface,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primaryText,
      secondary: colors.primaryText,
      secondaryContainer: colors.primaryContainer,
      background: colors.background,
      surface,
      surfaceVariant: colors.primaryContainer,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.error,
      inverseSurface: colors.banner,
      inverseOnSurface: colors.onPrimary,
      inversePrimary: COLORS.dark.primaryText,
      backdrop: `${colors.scrim}99`,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { primaryText, background, surface, text, border, accent } = COLORS[colorScheme];
  return {
    ...(colorScheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: { primary: primaryText, background, card: surface, text, border, notification: accent },
  };
}
