import type { SharedFacts } from '@shotline/core/dives/types';
import { DUPLICATE_RADIUS_KM, haveSimilarNames } from '@shotline/core/sites/duplicates';
import { getSiteContent } from '@shotline/core/sites/siteContent';
import type { Site, SiteSummary } from '@shotline/core/sites/types';
import { hasStatus, isPermanentRefusal, RequestError } from '@/lib/errors';
import { fetchSite, putSite } from '@/services/sites';
import { reassignDiveSite } from '../dives/diveSites';
import { sendWithPhotos } from '../localPhotos';
import { getCollection } from '../localStore';
import { buildDequeueOperation, buildEnqueueOperations, getSiteEntryId, listOutboxEntries } from '../outbox';
import type { LocalState, SyncContext } from '../types';
import { filterNearbySites, storeKnownSite } from './knownSites';

/** A new site, as screens show it until the server has it. */
export interface SiteCreation {
  site: Site;
  confirmDuplicate: boolean;
}

declare module '../types' {
  interface OutboxPayloads {
    site: SiteCreation;
  }
}

/** Resolves to the server's site, also when an earlier attempt was applied without an acknowledgement. */
export async function sendSiteCreation({ http }: SyncContext, { site, confirmDuplicate }: SiteCreation): Promise<Site> {
  const input = { ...getSiteContent(site), confirmDuplicate };
  try {
    return await putSite(http, site.id, { ...input, baseRevision: 0 });
  } catch (error) {
    if (hasStatus(error, 409) && error.code === 'site_merged') return fetchSite(http, site.id);
    // The member edited the queued site after an unacknowledged attempt had created it.
    if (hasStatus(error, 409) && error.code === 'site_revision_conflict') return putSite(http, site.id, input);
    throw error;
  }
}

/** Queues the site, or replaces its pending or refused entry. */
export function queueSiteCreation(context: SyncContext, creation: SiteCreation): Promise<void> {
  const { photoKeys } = getSiteContent(creation.site);
  return context.store.write((state) =>
    buildEnqueueOperations(state, [
      { id: getSiteEntryId(creation.site.id), kind: 'site', payload: creation, photoKeys },
    ]),
  );
}

function listLocalDuplicates(state: LocalState, site: Site): SiteSummary[] {
  const queuedSites = listOutboxEntries(getCollection(state, 'outbox'), 'site').map(({ payload }) => payload.site);
  const localSites = [...queuedSites, ...getCollection(state, 'knownSites').values()];
  return filterNearbySites(localSites, site, DUPLICATE_RADIUS_KM).filter((other) => haveSimilarNames(site, other));
}

/**
 * Sends the site, or queues it when the server is unreachable.
 * Resolves to its possible duplicates; nothing is saved when there are any.
 */
export async function createSite(
  context: SyncContext,
  creation: SiteCreation,
  isOnline: boolean,
): Promise<SiteSummary[]> {
  if (isOnline) {
    try {
      const { photoKeys } = getSiteContent(creation.site);
      storeKnownSite(context, await sendWithPhotos(context, photoKeys, () => sendSiteCreation(context, creation)));
      context.invalidateQueries(['sites']);
      return [];
    } catch (error) {
      if (hasStatus(error, 409) && error.code === 'site_possible_duplicate')
        return error.payload.candidates as SiteSummary[];
      if (!(error instanceof RequestError) || isPermanentRefusal(error)) throw error;
    }
  }
  const candidates = creation.confirmDuplicate ? [] : listLocalDuplicates(context.store.getState(), creation.site);
  if (candidates.length === 0) await queueSiteCreation(context, creation);
  return candidates;
}

/** Drops an unsynced site and moves its dives to `replacement`. */
export async function discardQueuedSite(
  context: SyncContext,
  siteId: string,
  replacement: Pick<SharedFacts, 'siteId' | 'siteName'>,
): Promise<void> {
  await reassignDiveSite(context, siteId, replacement);
  await context.store.write(() => [buildDequeueOperation(getSiteEntryId(siteId))]);
}
