import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { formatDiveDateTime, formatUtcOffset, getDeviceUtcOffsetMin, toStartAt, toWallClock } from './diveTime.ts';

afterEach(() => void vi.unstubAllEnvs());

test('a dive logged at UTC+8 keeps its date and time when viewed and edited at UTC-7', () => {
  const wallClock = { date: '2026-08-09', time: '07:30' };
  vi.stubEnv('TZ', 'Asia/Makassar');
  const utcOffsetMin = getDeviceUtcOffsetMin(wallClock);
  const dive = { startAt: toStartAt(wallClock, utcOffsetMin), utcOffsetMin };
  expect(dive).toEqual({ startAt: '2026-08-08T23:30:00.000Z', utcOffsetMin: 480 });

  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(getDeviceUtcOffsetMin(wallClock)).toBe(-420);
  expect(formatDiveDateTime(dive)).toBe('9 Aug 2026 · 07:30');
  expect(toStartAt(toWallClock(dive), dive.utcOffsetMin)).toBe(dive.startAt);
});

test("formats a time inside the daylight saving gap of the device's time zone", () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(formatDiveDateTime({ startAt: '2026-03-08T02:30:00.000Z', utcOffsetMin: 0 })).toBe('8 Mar 2026 · 02:30');
});

test('toStartAt inverts toWallClock at any offset', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e7, max: 1e8 }), fc.integer({ min: -840, max: 840 }), (minute, utcOffsetMin) => {
      const startAt = new Date(minute * 60_000).toISOString();
      expect(toStartAt(toWallClock({ startAt, utcOffsetMin }), utcOffsetMin)).toBe(startAt);
    }),
  );
});

test.each([
  ['', '07:30'],
  ['2026-08-09', ''],
  ['2026-02-31', '07:30'],
])('date "%s" and time "%s" have no startAt', (date, time) => {
  expect(toStartAt({ date, time }, 0)).toBeNull();
});

test('formats UTC offsets', () => {
  expect([0, 180, -210, 345].map(formatUtcOffset)).toEqual(['UTC', 'UTC+3', 'UTC−3:30', 'UTC+5:45']);
});
