import type { ColorName } from '@/theme/tokens';

/** Background and content colour pairs with a contrast of at least 4.5. */
export const TONES = {
  info: { backgroundClass: 'bg-primary-container', color: 'primaryText' },
  primary: { backgroundClass: 'bg-primary', color: 'onPrimary' },
  warning: { backgroundClass: 'bg-warning-container', color: 'warning' },
  success: { backgroundClass: 'bg-success-container', color: 'success' },
  error: { backgroundClass: 'bg-error-container', color: 'error' },
  inverse: { backgroundClass: 'bg-text', color: 'surface' },
} satisfies Record<string, { backgroundClass: string; color: ColorName }>;

export type Tone = keyof typeof TONES;
