export interface DiveTotals {
  diveCount: number;
  bottomTimeMin: number;
  /** Null when `diveCount` is 0. */
  maxDepthM: number | null;
}

export function calculateDiveTotals(dives: readonly { durationMin: number; maxDepthM: number }[]): DiveTotals {
  const totals: DiveTotals = { diveCount: dives.length, bottomTimeMin: 0, maxDepthM: null };
  for (const { durationMin, maxDepthM } of dives) {
    totals.bottomTimeMin += durationMin;
    totals.maxDepthM = Math.max(totals.maxDepthM ?? 0, maxDepthM);
  }
  return totals;
}
