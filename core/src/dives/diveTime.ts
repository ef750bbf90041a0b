import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { SharedFacts } from './types.ts';

type DiveTime = Pick<SharedFacts, 'startAt' | 'utcOffsetMin'>;

/** Local time at the site: YYYY-MM-DD and HH:mm. */
export interface WallClock {
  date: string;
  time: string;
}

/** Independent of the device's time zone. */
export function toWallClock({ startAt, utcOffsetMin }: DiveTime): WallClock {
  const shiftedText = new Date(Date.parse(startAt) + utcOffsetMin * millisecondsInMinute).toISOString();
  return { date: shiftedText.slice(0, 10), time: shiftedText.slice(11, 16) };
}

/** The `startAt` of a wall-clock time at `utcOffsetMin`; null when `date` or `time` is blank or invalid. */
export function toStartAt({ date, time }: WallClock, utcOffsetMin: number): string | null {
  const shiftedDate = parseISO(`${date}T${time}Z`);
  if (date === '' || time === '' || !isValid(shiftedDate)) return null;
  return new Date(shiftedDate.getTime() - utcOffsetMin * millisecondsInMinute).toISOString();
}

/** The UTC offset of the device's time zone at `wallClock`, or now when that is absent or invalid. */
export function getDeviceUtcOffsetMin(wallClock?: WallClock): number {
  const localDate = wallClock && parseISO(`${wallClock.date}T${wallClock.time}`);
  return 0 - Math.round((localDate && isValid(localDate) ? localDate : new Date()).getTimezoneOffset());
}

/** Formats the date at the site with a date-fns `datePattern` that has no time tokens. */
export function formatDiveDate(dive: DiveTime, datePattern = 'd MMM yyyy'): string {
  // Noon is never inside a daylight saving gap of the device's time zone.
  return format(parseISO(`${toWallClock(dive).date}T12:00`), datePattern);
}

/** For example "9 Aug 2026 · 07:30". */
export function formatDiveDateTime(dive: DiveTime, datePattern?: string): string {
  return `${formatDiveDate(dive, datePattern)} · ${toWallClock(dive).time}`;
}

/** For example "UTC+3", "UTC−7" or "UTC+5:45". */
export function formatUtcOffset(utcOffsetMin: number): string {
  if (utcOffsetMin === 0) return 'UTC';
  const hours = Math.floor(Math.abs(utcOffsetMin) / minutesInHour);
  const minutes = Math.abs(utcOffsetMin) % minutesInHour;
  return `UTC${utcOffsetMin < 0 ? '−' : '+'}${hours}${minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`}`;
}
