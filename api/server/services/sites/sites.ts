import { DUPLICATE_RADIUS_KM, haveSimilarNames } from '@shotline/core/sites/duplicates';
import type { SiteInput } from '@shotline/core/sites/schemas';
import { diffSiteContent, getSiteContent, normalizeSiteContent } from '@shotline/core/sites/siteContent';
import type { Site, SiteContent } from '@shotline/core/sites/types';
import { ApiError } from '../../lib/apiError.ts';
import type { Realtime, ServerContext, Viewer } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { findRevisionContent, insertRevisions } from '../../repositories/sites/revisions.ts';
import { listSitesWithin } from '../../repositories/sites/siteSearch.ts';
import {
  deleteSiteRow,
  getSite,
  hasOtherMembersDives,
  insertSites,
  lockSiteCreation,
  lockSites,
} from '../../repositories/sites/sites.ts';
import { moveSiteDives } from '../dives/diveMaintenance.ts';
import { attachPhotos } from '../media.ts';
import { assertCurrentRevision, lockEditableSite, writeRevision } from './revisions.ts';
import { clearReviewRequests } from './reviewRequests.ts';

const MAX_CANDIDATE_COUNT = 5;

async function assertNoDuplicate(transaction: Transaction, content: SiteContent): Promise<void> {
  const neighbours = await listSitesWithin(transaction, content, DUPLICATE_RADIUS_KM);
  const candidates = neighbours.filter((site) => haveSimilarNames(site, content)).slice(0, MAX_CANDIDATE_COUNT);
  if (candidates.length === 0) return;
  const message = `A site with a similar name lies within ${DUPLICATE_RADIUS_KM} km; set confirmDuplicate to create this one`;
  throw new ApiError(409, 'site_possible_duplicate', message, { candidates });
}

async function createSite(transaction: Transaction, viewer: Viewer, siteId: string, input: SiteInput): Promise<void> {
  const content = normalizeSiteContent(input);
  if (!input.confirmDuplicate) await assertNoDuplicate(transaction, content);
  await insertSites(transaction, [{ ...content, id: siteId, aliases: [], creatorId: viewer.id, attribution: null }]);
  await attachPhotos(transaction, viewer.id, { type: 'site', id: siteId }, content.photoKeys);
  await insertRevisions(transaction, [siteId], { action: 'create', editorId: viewer.id });
}

async function editSite(
  transaction: Transaction,
  realtime: Realtime,
  viewer: Viewer,
  siteId: string,
  input: SiteInput,
): Promise<void> {
  const site = await lockEditableSite(transaction, viewer, siteId);
  const currentContent = getSiteContent(site);
  const content = normalizeSiteContent({ ...input, photoKeys: input.photoKeys ?? currentContent.photoKeys });
  if (diffSiteContent(currentContent, content).length === 0) return;

  const { baseRevision } = input;
  if (baseRevision != null && baseRevision < site.revision) {
    // A replay of a write that was applied, and that other revisions have followed.
    const applied = await findRevisionContent(transaction, siteId, baseRevision + 1);
    if (applied?.editorId === viewer.id && diffSiteContent(applied.content, content).length === 0) return;
  }
  await assertCurrentRevision(transaction, site, baseRevision);
  await attachPhotos(transaction, viewer.id, { type: 'site', id: siteId }, content.photoKeys);
  await writeRevision(transaction, realtime, site, content, { action: 'edit', editorId: viewer.id });
}

/** Locks the site, or site creation when it does not exist. Returns whether it exists. */
async function lockSiteOrCreation(transaction: Transaction, siteId: string): Promise<boolean> {
  if ((await lockSites(transaction, [siteId])) > 0) return true;
  await lockSiteCreation(transaction);
  return (await lockSites(transaction, [siteId])) > 0;
}

export function saveSite(
  { database, realtime }: ServerContext,
  viewer: Viewer,
  siteId: string,
  input: SiteInput,
): Promise<Site> {
  return database.runTransaction(async (transaction) => {
    if (await lockSiteOrCreation(transaction, siteId)) await editSite(transaction, realtime, viewer, siteId, input);
    else await createSite(transaction, viewer, siteId, input);
    return getSite(transaction, viewer, siteId);
  });
}

/** The creator's own dives keep the site's name. Throws 409 when another member has logged a dive there. */
export async function deleteSite(
  transaction: Transaction,
  realtime: Realtime,
  viewer: Viewer,
  siteId: string,
): Promise<void> {
  await lockEditableSite(transaction, viewer, siteId);
  if (await hasOtherMembersDives(transaction, siteId))
    throw new ApiError(409, 'site_in_use', `Other members have logged dives at site ${siteId}`);
  await clearReviewRequests(transaction, realtime, siteId);
  await moveSiteDives(transaction, realtime, siteId, null);
  await deleteSiteRow(transaction, siteId);
}
