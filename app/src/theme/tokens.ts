const LIGHT_COLORS = {
  background: '#f4f9fc',
  surface: '#ffffff',
  border: '#d9e6ee',
  text: '#0e2230',
  textMuted: '#526776',
  primary: '#0a6c94',
  onPrimary: '#ffffff',
  primaryText: '#0a6c94',
  primaryContainer: '#e2f3fa',
  accent: '#c2410c',
  error: '#b91c1c',
  errorContainer: '#fde8e8',
  warning: '#854d0e',
  warningContainer: '#fef3c7',
  success: '#166534',
  successContainer: '#dcfce7',
  banner: '#344955',
  chart: '#1fa3c6',
  rating: '#d97706',
  scrim: '#07141d',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ColorScheme = 'light' | 'dark';
export type Colors = Record<ColorName, string>;

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    ...LIGHT_COLORS,
    background: '#07141d',
    surface: '#0f212d',
    border: '#243b4a',
    text: '#e6f0f5',
    textMuted: '#9bb2c0',
    primaryText: '#6fd0ee',
    primaryContainer: '#123546',
    error: '#fca5a5',
    errorContainer: '#451a1f',
    warning: '#fcd97d',
    warningContainer: '#3f300c',
    success: '#86efac',
    successContainer: '#113823',
    rating: '#fbbf24',
    scrim: '#000000',
  },
};

/** Backgrounds for initials. Each has a contrast of at least 4.5 with onPrimary. */
export const AVATAR_COLORS = ['#0a6c94', '#7c4dbd', '#0f766e', '#b4450f', '#be185d', '#4f46e5'];

export const FONT_FAMILIES = {
  normal: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const FONT_SIZES = {
  xs: { size: 11, lineHeight: 15 },
  sm: { size: 13, lineHeight: 18 },
  base: { size: 15, lineHeight: 21 },
  lg: { size: 18, lineHeight: 24 },
  xl: { size: 22, lineHeight: 28 },
  '2xl': { size: 28, lineHeight: 34 },
};

/** Limits on the system's text size: for body text, for titles, and for controls that cannot wrap or scroll. */
export const MAX_FONT_SCALES = { body: 2, title: 1.6, fixed: 1.3 };

export const RADII = { card: 22, button: 16, input: 14 };
export const SCREEN_PADDING = 16;

export function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

export function getColorVariable(colorName: string): string {
  return `--color-${toKebabCase(colorName)}`;
}
