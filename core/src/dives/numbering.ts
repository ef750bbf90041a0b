import type { Dive } from './types.ts';

export type DiveSortKey = Pick<Dive, 'id' | 'startAt'>;

/** Logbook order: descending by (startAt, id), as PostgreSQL orders the same columns. */
export function compareNewestFirst(first: DiveSortKey, second: DiveSortKey): number {
  if (first.startAt !== second.startAt) return first.startAt > second.startAt ? -1 : 1;
  return first.id === second.id ? 0 : first.id > second.id ? -1 : 1;
}

/** The index that `dive` has, or would be inserted at, in newest-first `sortedDives`. */
export function findSortedIndex(sortedDives: readonly DiveSortKey[], dive: DiveSortKey): number {
  let lowIndex = 0;
  let highIndex = sortedDives.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (compareNewestFirst(sortedDives[middleIndex] as DiveSortKey, dive) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** The number that `dive` has in newest-first `sortedDives`, or would have once added. */
export function getDiveNumber(sortedDives: readonly DiveSortKey[], dive: DiveSortKey, priorDiveCount: number): number {
  const index = findSortedIndex(sortedDives, dive);
  return priorDiveCount + sortedDives.length - index + (sortedDives[index]?.id === dive.id ? 0 : 1);
}

/** Merges `addedDives` into a copy of newest-first `sortedDives`. Only `addedDives` are sorted. */
export function mergeSortedDives<Item extends DiveSortKey>(sortedDives: readonly Item[], addedDives: Item[]): Item[] {
  const sortedAddedDives = [...addedDives].sort(compareNewestFirst);
  if (sortedDives.length === 0) return sortedAddedDives;
  const segments: Item[][] = [];
  let startIndex = 0;
  for (const dive of sortedAddedDives) {
    const endIndex = findSortedIndex(sortedDives, dive);
    segments.push(sortedDives.slice(startIndex, endIndex), [dive]);
    startIndex = endIndex;
  }
  return segments.flat().concat(sortedDives.slice(startIndex));
}
