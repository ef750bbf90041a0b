import { MAX_DIVE_PHOTOS, MAX_DIVE_SPECIES } from './limits.ts';
import type { DivePhoto, SharedFacts, SourceUpdate } from './types.ts';

/** Fields that are compared and applied together. */
const FACT_FIELDS = {
  time: ['startAt', 'utcOffsetMin'],
  site: ['siteId', 'siteName'],
  maxDepthM: ['maxDepthM'],
  durationMin: ['durationMin'],
  waterTempC: ['waterTempC'],
  visibilityM: ['visibilityM'],
  gas: ['gas', 'o2Pct'],
  tankL: ['tankL'],
  species: ['speciesIds'],
} as const satisfies Record<string, (keyof SharedFacts)[]>;

type FactName = keyof typeof FACT_FIELDS;

interface CopyValues extends SharedFacts {
  photos: DivePhoto[];
}

function isFactEqual(factName: FactName, first: SharedFacts, second: SharedFacts): boolean {
  if (factName === 'site' && first.siteId !== null) return first.siteId === second.siteId;
  return FACT_FIELDS[factName].every((field) => JSON.stringify(first[field]) === JSON.stringify(second[field]));
}

/** Applies the source's additions and removals, and keeps the species that the copy's owner added. */
function mergeSpeciesIds(copy: SharedFacts, { baseline, current }: SourceUpdate): string[] {
  const keptIds = copy.speciesIds.filter((id) => current.speciesIds.includes(id) || !baseline.speciesIds.includes(id));
  const addedIds = current.speciesIds.filter((id) => !baseline.speciesIds.includes(id));
  return [...new Set([...keptIds, ...addedIds])].slice(0, MAX_DIVE_SPECIES).sort();
}

/** The source's new photos that fit in the copy. A photo removed from the source stays in the copy. */
function listAddedPhotos(copy: CopyValues, { owner, baseline, photos }: SourceUpdate): DivePhoto[] {
  const knownKeys = [...baseline.photoKeys, ...copy.photos.map((photo) => photo.storageKey)];
  return photos
    .filter((photo) => !knownKeys.includes(photo.storageKey))
    .slice(0, MAX_DIVE_PHOTOS - copy.photos.length)
    .map((photo) => ({ ...photo, photographer: owner }));
}

/** The values that the source's unreviewed changes would give the copy; null when it has them all. */
export function getSourceDifference(
  copy: CopyValues & { sourceUpdate: SourceUpdate | null },
): Partial<CopyValues> | null {
  if (!copy.sourceUpdate) return null;
  const { baseline, current } = copy.sourceUpdate;
  const proposedFacts = { ...current, speciesIds: mergeSpeciesIds(copy, copy.sourceUpdate) };
  const changedFields = (Object.keys(FACT_FIELDS) as FactName[])
    .filter((factName) => !isFactEqual(factName, baseline, current) && !isFactEqual(factName, copy, proposedFacts))
    .flatMap((factName) => FACT_FIELDS[factName]);
  const addedPhotos = listAddedPhotos(copy, copy.sourceUpdate);
  if (changedFields.length === 0 && addedPhotos.length === 0) return null;
  return {
    ...Object.fromEntries(changedFields.map((field) => [field, proposedFacts[field]])),
    ...(addedPhotos.length > 0 && { photos: [...copy.photos, ...addedPhotos] }),
  };
}
