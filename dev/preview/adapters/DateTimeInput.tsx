import { useContext, type ReactNode } from 'react';
import type { DateTimeInputProps } from '@/adapters/types';
import { ColorSchemeContext } from '@/hooks/useColors';
import { COLORS, FONT_FAMILIES, FONT_SIZES, RADII } from '@/theme/tokens';

export function DateTimeInput({ mode, value, onChange, accessibilityLabel }: DateTimeInputProps): ReactNode {
  const colorScheme = useContext(ColorSchemeContext);
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        colorScheme,
        boxSizing: 'border-box',
        width: '100%',
        height: 44,
        padding: '0 6px 0 12px',
        border: 0,
        borderRadius: RADII.input,
        background: 'transparent',
        color: COLORS[colorScheme].text,
        fontFamily: FONT_FAMILIES.normal,
        fontSize: FONT_SIZES.base.size,
      }}
    />
  );
}
