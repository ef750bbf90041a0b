import { millisecondsInMinute } from 'date-fns/constants';
import { DIVE_RANGES } from './limits.ts';
import { findSortedIndex, type DiveSortKey } from './numbering.ts';
import type { SharedFacts } from './types.ts';

type DiveInterval = Pick<SharedFacts, 'startAt' | 'durationMin'>;

function getEndTime(dive: DiveInterval): number {
  return Date.parse(dive.startAt) + dive.durationMin * millisecondsInMinute;
}

/** The time that both dives were under water; 0 when one ends before or as the other starts. */
function getOverlapMs(first: DiveInterval, second: DiveInterval): number {
  const startTime = Math.max(Date.parse(first.startAt), Date.parse(second.startAt));
  return Math.max(0, Math.min(getEndTime(first), getEndTime(second)) - startTime);
}

/** The dive in newest-first `sortedDives` that overlaps `dive` for the longest time. */
export function findOverlappingDive<Candidate extends DiveInterval & DiveSortKey>(
  sortedDives: readonly Candidate[],
  dive: DiveInterval,
): Candidate | undefined {
  const maxDurationMs = DIVE_RANGES.durationMin.max * millisecondsInMinute;
  const earliestStartAt = new Date(Date.parse(dive.startAt) - maxDurationMs).toISOString();
  const endAt = new Date(getEndTime(dive)).toISOString();
  const findEarlierIndex = (startAt: string): number => findSortedIndex(sortedDives, { startAt, id: '' });
  return sortedDives
    .slice(findEarlierIndex(endAt), findEarlierIndex(earliestStartAt))
    .filter((other) => getOverlapMs(other, dive) > 0)
    .sort((first, second) => getOverlapMs(second, dive) - getOverlapMs(first, dive))[0];
}
