import { normalizeText } from '../common/text.ts';
import { AIR_O2_PCT } from './limits.ts';
import type { DiveFieldsInput, SourceFactsInput } from './schemas.ts';
import type { Dive, DiveFields, DivePhoto, DiveValues, SharedFacts, SourceFacts } from './types.ts';

/** Trims each name and keeps the first of those that differ only in case or accents. */
function normalizeBuddyNames(names: string[]): string[] {
  const keys = names.map(normalizeText);
  return names.filter((name, index) => keys.indexOf(normalizeText(name)) === index).map((name) => name.trim());
}

/** Picks the shared facts of valid `input`, in canonical form. */
export function getSharedFacts(input: SourceFactsInput): SharedFacts {
  return {
    startAt: new Date(input.startAt).toISOString(),
    utcOffsetMin: input.utcOffsetMin,
    siteId: input.siteId ?? null,
    siteName: input.siteName?.trim() || null,
    maxDepthM: input.maxDepthM,
    durationMin: input.durationMin,
    waterTempC: input.waterTempC ?? null,
    visibilityM: input.visibilityM ?? null,
    gas: input.gas,
    o2Pct: input.gas === 'air' && input.o2Pct !== AIR_O2_PCT ? null : (input.o2Pct ?? null),
    tankL: input.tankL ?? null,
    speciesIds: [...new Set(input.speciesIds)].sort(),
  };
}

export function normalizeSourceFacts(input: SourceFactsInput): SourceFacts {
  return { ...getSharedFacts(input), photoKeys: [...new Set(input.photoKeys)] };
}

export function toSourceFacts(dive: SharedFacts & Pick<Dive, 'photos'>): SourceFacts {
  return normalizeSourceFacts({ ...dive, photoKeys: dive.photos.map((photo) => photo.storageKey) });
}

/** Picks the editable fields of valid `input`, in canonical form. A private dive is never on the feed. */
export function normalizeDiveFields(input: DiveFieldsInput): DiveFields {
  return {
    ...normalizeSourceFacts(input),
    startBar: input.startBar ?? null,
    endBar: input.endBar ?? null,
    weightKg: input.weightKg ?? null,
    suit: input.suit?.trim() || null,
    notes: input.notes ?? '',
    visibility: input.visibility,
    sharedToFeed: input.sharedToFeed === true && input.visibility !== 'private',
    buddyNames: normalizeBuddyNames(input.buddyNames ?? []),
  };
}

export function toDiveFields(values: DiveValues): DiveFields {
  return normalizeDiveFields({ ...values, photoKeys: values.photos.map((photo) => photo.storageKey) });
}

/** Keys that are absent from `knownPhotos` are dropped. */
export function toDiveValues(fields: DiveFieldsInput, knownPhotos: DivePhoto[]): DiveValues {
  const { photoKeys, ...otherFields } = normalizeDiveFields(fields);
  const photos = photoKeys.flatMap((key) => knownPhotos.find((photo) => photo.storageKey === key) ?? []);
  return { ...otherFields, photos };
}

export function areDiveFieldsEqual(first: DiveFields, second: DiveFields): boolean {
  return JSON.stringify(normalizeDiveFields(first)) === JSON.stringify(normalizeDiveFields(second));
}
