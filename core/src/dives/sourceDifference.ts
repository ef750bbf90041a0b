import { MAX_DIVE_SPECIES } from './limits.ts';
import type { SharedFacts, SourceUpdate } from './types.ts';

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

interface SourceDifference {
  factNames: FactName[];
  /** The values that applying the difference gives the copy. */
  changes: Partial<SharedFacts>;
}

function isFactEqual(factName: FactName, first: SharedFacts, second: SharedFacts): boolean {
  if (factName === 'site' && first.siteId !== null) return first.siteId === second.siteId;
  return FACT_FIELDS[factName].every((field) => JSON.stringify(first[field]) === JSON.stringify(second[field]));
}

/** Applies the source's additions and removals, and keeps the species that the copy's owner added. */
function mergeSpeciesIds(copy: SharedFacts, { baseline, current }: Omit<SourceUpdate, 'owner'>): string[] {
  const keptIds = copy.speciesIds.filter((id) => current.speciesIds.includes(id) || !baseline.speciesIds.includes(id));
  const addedIds = current.speciesIds.filter((id) => !baseline.speciesIds.includes(id));
  return [...new Set([...keptIds, ...addedIds])].slice(0, MAX_DIVE_SPECIES).sort();
}

/** The facts that changed in the source since they were last reviewed and differ from the copy's; null when none. */
export function getSourceDifference(
  copy: SharedFacts & { sourceUpdate: Omit<SourceUpdate, 'owner'> | null },
): SourceDifference | null {
  if (!copy.sourceUpdate) return null;
  const { baseline, current } = copy.sourceUpdate;
  const proposedFacts = { ...current, speciesIds: mergeSpeciesIds(copy, copy.sourceUpdate) };
  const factNames = (Object.keys(FACT_FIELDS) as FactName[]).filter(
    (factName) => !isFactEqual(factName, baseline, current) && !isFactEqual(factName, copy, proposedFacts),
  );
  if (factNames.length === 0) return null;
  const changedFields = factNames.flatMap((factName) => FACT_FIELDS[factName]);
  return { factNames, changes: Object.fromEntries(changedFields.map((field) => [field, proposedFacts[field]])) };
}
