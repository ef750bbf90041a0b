import { millisecondsInMinute } from 'date-fns/constants';
import { DIVE_RANGES } from './limits.ts';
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

/** The candidate that overlaps `dive` for the longest time. */
export function findOverlappingDive<Candidate extends DiveInterval>(
  candidates: readonly Candidate[],
  dive: DiveInterval,
): Candidate | undefined {
  // Comparing text first avoids parsing every timestamp of a large logbook.
  const maxDurationMs = DIVE_RANGES.durationMin.max * millisecondsInMinute;
  const earliestStartAt = new Date(Date.parse(dive.startAt) - maxDurationMs).toISOString();
  const endAt = new Date(getEndTime(dive)).toISOString();
  return candidates
    .filter((other) => other.startAt > earliestStartAt && other.startAt < endAt && getOverlapMs(other, dive) > 0)
    .sort((first, second) => getOverlapMs(second, dive) - getOverlapMs(first, dive))[0];
}
