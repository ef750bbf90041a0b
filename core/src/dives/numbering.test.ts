import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDiveNumber, mergeSortedDives } from './numbering.ts';

const divesArbitrary = fc.uniqueArray(
  fc.record({ id: fc.uuid(), startAt: fc.nat(5).map((day) => new Date(day * 86_400_000).toISOString()) }),
  { selector: (dive) => dive.id, maxLength: 30 },
);

test('numbers follow (startAt, id) order and continue priorDiveCount, however the dives were added', () => {
  fc.assert(
    fc.property(divesArbitrary, fc.nat(10), fc.nat(2000), (dives, splitIndex, priorDiveCount) => {
      const sortedDives = mergeSortedDives(mergeSortedDives([], dives.slice(0, splitIndex)), dives.slice(splitIndex));
      expect(sortedDives).toHaveLength(dives.length);
      for (const dive of dives) {
        const rank = dives.filter((other) => other.startAt + other.id <= dive.startAt + dive.id).length;
        const otherDives = sortedDives.filter((other) => other !== dive);
        expect(getDiveNumber(sortedDives, dive, priorDiveCount)).toBe(priorDiveCount + rank);
        expect(getDiveNumber(otherDives, dive, priorDiveCount)).toBe(priorDiveCount + rank);
      }
    }),
  );
});
