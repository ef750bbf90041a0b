import { listAliases } from '@shotline/core/sites/duplicates';
import { getSiteContent, mergeSiteContent } from '@shotline/core/sites/siteContent';
import type { Site, SiteMergePreview, SiteMergeSide } from '@shotline/core/sites/types';
import { ApiError } from '../../lib/apiError.ts';
import type { ServerContext, Viewer } from '../../lib/context.ts';
import type { Queryable } from '../../lib/database.ts';
import { replacePhotos } from '../../repositories/photos.ts';
import { countSiteReferences, redirectSite, updateAliases } from '../../repositories/sites/merges.ts';
import { addContributors, getSite, getSurvivingSiteId, lockSites } from '../../repositories/sites/sites.ts';
import { moveSiteDives } from '../dives/diveMaintenance.ts';
import { clearReviewRequests, sendReviewRequests } from './reviewRequests.ts';
import { createMergedError, writeRevision } from './revisions.ts';

function createCycleError(sourceId: string, targetId: string): ApiError {
  return new ApiError(409, 'site_merge_cycle', `targetId ${targetId} is, or redirects to, site ${sourceId}`);
}

async function getMergeSide(database: Queryable, viewer: Viewer, siteId: string): Promise<SiteMergeSide> {
  const site = await getSite(database, viewer, siteId);
  return { site, ...(await countSiteReferences(database, site.id)) };
}

export async function previewMerge(
  database: Queryable,
  viewer: Viewer,
  sourceId: string,
  targetId: string,
): Promise<SiteMergePreview> {
  const [source, target] = await Promise.all([
    getMergeSide(database, viewer, sourceId),
    getMergeSide(database, viewer, targetId),
  ]);
  if (source.site.id === target.site.id) throw createCycleError(sourceId, targetId);
  return { source, target };
}

/** Merges `sourceId` into the site that `targetId` is or redirects to, and returns that site. A repeat changes nothing. */
export function mergeSites(
  { database, realtime }: ServerContext,
  viewer: Viewer,
  sourceId: string,
  targetId: string,
): Promise<Site> {
  return database.runTransaction(async (transaction) => {
    const survivingId = await getSurvivingSiteId(transaction, targetId);
    if (survivingId === sourceId || targetId === sourceId) throw createCycleError(sourceId, targetId);
    await lockSites(transaction, [sourceId, survivingId]);
    const source = await getSite(transaction, viewer, sourceId);
    const target = await getSite(transaction, viewer, survivingId);
    if (target.id !== survivingId) throw createMergedError(survivingId, target.id);
    if (source.id === target.id) return target;
    if (source.id !== sourceId) throw createMergedError(sourceId, source.id);

    const movedSuggestionIds = await clearReviewRequests(transaction, realtime, source.id);
    await redirectSite(transaction, source.id, target.id);
    await updateAliases(
      transaction,
      target.id,
      listAliases(target.name, [...target.aliases, source.name, ...source.aliases]),
    );
    await writeRevision(
      transaction,
      realtime,
      target,
      mergeSiteContent(getSiteContent(source), getSiteContent(target)),
      {
        action: 'merge',
        editorId: viewer.id,
        mergedSiteName: source.name,
      },
    );
    await replacePhotos(transaction, { type: 'site', id: source.id }, []);
    await moveSiteDives(transaction, realtime, source.id, target.id);
    const contributorIds = [source.creator, ...source.contributors].flatMap((member) => member?.id ?? []);
    await addContributors(transaction, target.id, contributorIds);
    for (const suggestionId of movedSuggestionIds)
      await sendReviewRequests(transaction, realtime, target.id, suggestionId);
    return getSite(transaction, viewer, target.id);
  });
}
