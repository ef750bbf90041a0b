import type { DiveFields } from './types.ts';

/** Common cylinders by trade name, with their water capacity. */
export const TANK_PRESETS = [
  { name: 'AL63', tankL: 9 },
  { name: 'AL80', tankL: 11.1 },
  { name: 'AL100', tankL: 13.2 },
  { name: 'HP100', tankL: 12.9 },
  { name: 'HP120', tankL: 15.3 },
] as const;

/** Surface air consumption in L/min, taking `maxDepthM` as the average depth. Null without a tank and both pressures. */
export function calculateSac({
  startBar,
  endBar,
  tankL,
  durationMin,
  maxDepthM,
}: Pick<DiveFields, 'startBar' | 'endBar' | 'tankL' | 'durationMin' | 'maxDepthM'>): number | null {
  if (startBar === null || endBar === null || tankL === null) return null;
  return ((startBar - endBar) * tankL) / durationMin / (maxDepthM / 10 + 1);
}
