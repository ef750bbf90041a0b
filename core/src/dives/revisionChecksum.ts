/** Keeps the sum over two million dives below Number.MAX_SAFE_INTEGER. */
export const REVISION_MODULUS = 2 ** 32;

/** The `revisionChecksum` of a logbook whose dives and tombstones are `versions`. */
export function calculateRevisionChecksum(versions: { revision: number }[]): number {
  return versions.reduce((sum, { revision }) => sum + (revision % REVISION_MODULUS) + 1, 0);
}
