import { getDistanceKm } from '@shotline/core/geo/coordinates';
import type { Site, SiteSummary } from '@shotline/core/sites/types';
import { getCollection } from '../localStore';
import { getSiteEntryId } from '../outbox';
import type { LocalOperation, LocalState, SyncContext } from '../types';

/** A site that the member viewed, picked or created. `seenAt` is in epoch milliseconds. */
type KnownSite = SiteSummary & { seenAt: number };

declare module '../types' {
  interface LocalCollections {
    knownSites: KnownSite;
  }
}

const MAX_KNOWN_SITES = 500;

function toSiteSummary(site: SiteSummary & Partial<Site>): SiteSummary {
  const { description, hazards, photos, contributors, distanceKm, ...summary } = site;
  return summary;
}

/** Most recently seen first. */
export function sortKnownSites(knownSites: ReadonlyMap<string, KnownSite>): SiteSummary[] {
  return [...knownSites.values()].sort((first, second) => second.seenAt - first.seenAt);
}

/** The sites other than `origin` within `radiusKm` of it, nearest first, each with `distanceKm`. */
export function filterNearbySites(
  sites: SiteSummary[],
  origin: Pick<SiteSummary, 'id' | 'lat' | 'lng'>,
  radiusKm: number,
): SiteSummary[] {
  return sites
    .map((site) => ({ ...site, distanceKm: getDistanceKm(origin, site) }))
    .filter(({ id, distanceKm }) => id !== origin.id && distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Stores `site` for offline use, and evicts the least recently seen sites beyond MAX_KNOWN_SITES. */
export function buildKnownSiteOperations(state: LocalState, site: SiteSummary, seenAt: number): LocalOperation[] {
  const evictedSites = sortKnownSites(getCollection(state, 'knownSites'))
    .filter(({ id }) => id !== site.id)
    .slice(MAX_KNOWN_SITES - 1);
  return [
    { collection: 'knownSites', key: site.id, value: { ...toSiteSummary(site), seenAt } },
    ...evictedSites.map(({ id }): LocalOperation => ({ collection: 'knownSites', key: id, value: null })),
  ];
}

/** Ignores a site that is still queued. Writes in the background: a failure only shortens the offline list. */
export function storeKnownSite(context: SyncContext, site: SiteSummary): void {
  if (getCollection(context.store.getState(), 'outbox').has(getSiteEntryId(site.id))) return;
  context.store
    .write((state) => buildKnownSiteOperations(state, site, context.getServerTime()))
    .catch(context.reportError);
}

export function removeKnownSite(context: SyncContext, siteId: string): void {
  context.store.write(() => [{ collection: 'knownSites', key: siteId, value: null }]).catch(context.reportError);
}
