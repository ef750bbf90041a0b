import type { FieldErrors } from '@shotline/core/common/errors';
import { getDeviceUtcOffsetMin, toStartAt, toWallClock, type WallClock } from '@shotline/core/dives/diveTime';
import type { DiveFields, DiveValues } from '@shotline/core/dives/types';
import type { Member } from '@shotline/core/members/types';
import type { UnitSystem } from '@shotline/core/units/units';
import { addMinutes } from 'date-fns/addMinutes';
import { getTaggedMembers } from '@/sync/dives/logbook';
import type { LocalDive } from '@/sync/dives/types';
import { refineFigureErrors, parseFigures, toFigureValues, type FigureValues } from './figureValues';

type UnconvertedValues = Pick<
  DiveValues,
  'siteId' | 'siteName' | 'notes' | 'photos' | 'speciesIds' | 'buddyNames' | 'visibility' | 'sharedToFeed'
>;

export interface DiveFormValues extends FigureValues, WallClock, UnconvertedValues {
  /** Null follows the device's time zone on the entered date. */
  utcOffsetMin: number | null;
  suit: string;
  taggedMembers: Member[];
  /** The edited version, so that a restored form neither overwrites a later edit unnoticed nor reverts a later tag change. */
  baseVersion?: Pick<LocalDive, 'updatedAt' | 'mutationId' | 'buddies'>;
}

const SURFACE_INTERVAL_MIN = 60;
const LAST_MINUTE_OF_DAY = '23:59';

export function getFormUtcOffsetMin(values: DiveFormValues): number {
  return values.utcOffsetMin ?? getDeviceUtcOffsetMin(values);
}

export function createEmptyFormValues(unitSystem: UnitSystem): DiveFormValues {
  return {
    ...toFigureValues({}, unitSystem),
    ...toWallClock({ startAt: new Date().toISOString(), utcOffsetMin: getDeviceUtcOffsetMin() }),
    utcOffsetMin: null,
    siteId: null,
    siteName: null,
    suit: '',
    notes: '',
    photos: [],
    speciesIds: [],
    taggedMembers: [],
    buddyNames: [],
    visibility: 'private',
    sharedToFeed: false,
  };
}

export function toFormValues(dive: LocalDive, unitSystem: UnitSystem): DiveFormValues {
  const { utcOffsetMin, siteId, siteName, notes, photos, speciesIds, buddyNames, visibility, sharedToFeed } = dive;
  return {
    ...toFigureValues(dive, unitSystem),
    ...toWallClock(dive),
    utcOffsetMin,
    siteId,
    siteName,
    suit: dive.suit ?? '',
    notes,
    photos,
    speciesIds,
    taggedMembers: getTaggedMembers(dive),
    buddyNames,
    visibility,
    sharedToFeed,
    baseVersion: { updatedAt: dive.updatedAt, mutationId: dive.mutationId, buddies: dive.buddies },
  };
}

/** Keeps the day, buddies, gas and gear of `previousDive`, and starts a surface interval after its end. */
export function createNextDiveValues(previousDive: LocalDive, unitSystem: UnitSystem): DiveFormValues {
  const { startAt, durationMin, utcOffsetMin, gas, o2Pct, tankL, weightKg, suit, buddies, buddyNames } = previousDive;
  const { date } = toWallClock(previousDive);
  const nextStart = toWallClock({
    startAt: addMinutes(startAt, durationMin + SURFACE_INTERVAL_MIN).toISOString(),
    utcOffsetMin,
  });
  return {
    ...createEmptyFormValues(unitSystem),
    ...toFigureValues({ gas, o2Pct, tankL, weightKg }, unitSystem),
    date,
    time: nextStart.date === date ? nextStart.time : LAST_MINUTE_OF_DAY,
    utcOffsetMin,
    suit: suit ?? '',
    taggedMembers: buddies.filter((buddy) => buddy.state !== 'removed').map((buddy) => buddy.user),
    buddyNames,
  };
}

/** The unvalidated fields. Values that are unchanged from `storedDive` keep their stored precision. */
export function parseFormValues(values: DiveFormValues, storedDive?: DiveValues): DiveFields {
  const { siteId, siteName, suit, notes, speciesIds, buddyNames, visibility, sharedToFeed } = values;
  const utcOffsetMin = getFormUtcOffsetMin(values);
  const startAt = toStartAt(values, utcOffsetMin) ?? '';
  const isStartUnchanged = storedDive && startAt === toStartAt(toWallClock(storedDive), storedDive.utcOffsetMin);
  return {
    ...parseFigures(values, storedDive),
    startAt: isStartUnchanged ? storedDive.startAt : startAt,
    utcOffsetMin,
    siteId,
    siteName,
    suit,
    notes,
    photoKeys: values.photos.map((photo) => photo.storageKey),
    speciesIds,
    buddyNames,
    visibility,
    sharedToFeed,
  };
}

/** Routes the `startAt` error to the date or time input, and converts limits to the form's units. */
export function refineFormErrors({ startAt, ...otherErrors }: FieldErrors, values: DiveFormValues): FieldErrors {
  const fieldErrors = refineFigureErrors(otherErrors, values);
  if (values.time === '') fieldErrors.time = { code: 'required' };
  if (values.date === '') fieldErrors.date = { code: 'required' };
  else if (startAt && values.time !== '') fieldErrors.date = { code: 'invalid' };
  return fieldErrors;
}
