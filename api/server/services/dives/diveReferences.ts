import type { DiveFields } from '@shotline/core/dives/types';
import {
  lockSurvivingSite,
  lockSurvivingSpecies,
  type LockedReferences,
} from '../../repositories/dives/diveReferences.ts';
import { filterAttachableKeys } from '../../repositories/photos.ts';
import type { LogbookWrite } from './logbookWrite.ts';

// A write can arrive weeks after it was made, so a stale reference is redirected or dropped and never refused.

/** A dive whose site is unknown keeps `siteName` as typed text. References in `locked` need no query. */
export async function resolveSiteAndSpecies(
  { transaction }: LogbookWrite,
  fields: DiveFields,
  locked?: LockedReferences,
): Promise<DiveFields> {
  const lockedSite = locked?.site?.id === fields.siteId ? locked.site : undefined;
  const areSpeciesLocked = fields.speciesIds.every((speciesId) => locked?.speciesIds.includes(speciesId));
  const [site, speciesIds] = await Promise.all([
    fields.siteId === null ? undefined : (lockedSite ?? lockSurvivingSite(transaction, fields.siteId)),
    areSpeciesLocked ? fields.speciesIds : lockSurvivingSpecies(transaction, fields.speciesIds),
  ]);
  return { ...fields, siteId: site?.id ?? null, siteName: site?.name ?? fields.siteName, speciesIds };
}

/** Keeps the photos that are the caller's uploads or among `permittedKeys`. */
export async function resolvePhotos(
  { transaction, userId }: LogbookWrite,
  diveId: string,
  fields: DiveFields,
  permittedKeys: string[],
): Promise<DiveFields> {
  const uncheckedKeys = fields.photoKeys.filter((key) => !permittedKeys.includes(key));
  const ownKeys = await filterAttachableKeys(transaction, userId, { type: 'dive', id: diveId }, uncheckedKeys);
  return {
    ...fields,
    photoKeys: fields.photoKeys.filter((key) => permittedKeys.includes(key) || ownKeys.includes(key)),
  };
}
