import type { DiveFields } from '@shotline/core/dives/types';
import { lockSurvivingSite, lockSurvivingSpecies, type SiteRow } from '../../repositories/dives/diveReferences.ts';
import { filterAttachableKeys } from '../../repositories/photos.ts';
import type { LogbookWrite } from './logbookWrite.ts';

// A write can arrive weeks after it was made, so a stale reference is redirected or dropped and never refused.

/** A dive whose site is unknown keeps `siteName` as typed text. `lockedSite` saves a query when it is the dive's site. */
export async function resolveSiteAndSpecies(
  { transaction }: LogbookWrite,
  fields: DiveFields,
  lockedSite?: SiteRow,
): Promise<DiveFields> {
  const lockSite = (siteId: string): SiteRow | Promise<SiteRow | undefined> =>
    lockedSite?.id === siteId && lockedSite.mergedIntoId === null ? lockedSite : lockSurvivingSite(transaction, siteId);
  const [site, speciesIds] = await Promise.all([
    fields.siteId === null ? undefined : lockSite(fields.siteId),
    lockSurvivingSpecies(transaction, fields.speciesIds),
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
