import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';
import { RADII } from '@/theme/tokens';

const mergeClasses = extendTailwindMerge({ extend: { theme: { borderRadius: Object.keys(RADII) } } });

export function cn(...classValues: ClassValue[]): string {
  return mergeClasses(clsx(classValues));
}
