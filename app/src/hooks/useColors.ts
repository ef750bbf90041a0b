import { createContext, useContext } from 'react';
import { COLORS, type Colors, type ColorScheme } from '@/theme/tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Token values, for props that take no class name. */
export function useColors(): Colors {
  return COLORS[useContext(ColorSchemeContext)];
}
