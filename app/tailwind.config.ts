import path from 'node:path';
import type { Config } from 'tailwindcss';
import { COLORS, FONT_FAMILIES, FONT_SIZES, getColorVariable, RADII, toKebabCase } from './src/theme/tokens';

function mapValues<Value, Result>(
  record: Record<string, Value>,
  convert: (value: Value) => Result,
): Record<string, Result> {
  return Object.fromEntries(Object.entries(record).map(([name, value]) => [name, convert(value)]));
}

export default {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each Inter weight is its own family on phones, so font-bold selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: FONT_FAMILIES,
    fontSize: mapValues(FONT_SIZES, ({ size, lineHeight }): [string, string] => [`${size}px`, `${lineHeight}px`]),
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles take the placeholder colour from gray.400.
      gray: { 400: `var(${getColorVariable('textMuted')})` },
      ...Object.fromEntries(
        Object.keys(COLORS.light).map((name) => [toKebabCase(name), `var(${getColorVariable(name)})`]),
      ),
    },
    extend: { borderRadius: mapValues(RADII, (radius) => `${radius}px`) },
  },
} satisfies Config;
