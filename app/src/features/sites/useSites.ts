import type { Coordinates } from '@shotline/core/geo/types';
import type {
  Site,
  SiteConditions,
  SiteMergePreview,
  SiteRevision,
  SiteSuggestion,
  SiteSummary,
} from '@shotline/core/sites/types';
import { useMutation, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { QueryState } from '@/components/QueryView';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useHttpClient, useSyncEngine } from '@/hooks/useSyncEngine';
import { hasStatus } from '@/lib/errors';
import { invalidateResources } from '@/lib/queryData';
import type { HttpClient } from '@/services/httpClient';
import {
  fetchMergePreview,
  fetchSite,
  fetchSiteConditions,
  fetchSiteRevisions,
  fetchSites,
  fetchSiteSuggestions,
  fetchSuggestion,
  type SiteListParameters,
} from '@/services/sites';
import { filterNearbySites, removeKnownSite, storeKnownSite } from '@/sync/sites/knownSites';
import { useOfflineSites, useQueuedSite } from './useLocalSites';

/** Dives, the feed and centres show site names. */
const SITE_QUERY_ROOTS = ['sites', 'dives', 'feed', 'businesses', 'moderation'];
const NEARBY_RADIUS_KM = 50;

export function useSiteList(parameters: SiteListParameters, enabled = true): PagedQuery<SiteSummary> {
  return usePagedQuery(['sites', 'list', parameters], (http, cursor) => fetchSites(http, { ...parameters, cursor }), {
    enabled,
  });
}

export function useMemberSites(userId: string): PagedQuery<SiteSummary> {
  return useSiteList({ creatorId: userId });
}

/** Up to `count` sites other than `excludedId`, nearest first. Offline, they come from the sites on the device. */
export function useNearbySites(origin: Coordinates | undefined, excludedId: string, count: number): SiteSummary[] {
  const offlineSites = useOfflineSites();
  const { data: sites, isError } = useSiteList(
    { lat: origin?.lat, lng: origin?.lng, radiusKm: NEARBY_RADIUS_KM, sort: 'distance', limit: count, excludedId },
    origin !== undefined,
  );
  if (sites || !origin || !isError) return sites ?? [];
  return filterNearbySites(offlineSites, { ...origin, id: excludedId }, NEARBY_RADIUS_KM).slice(0, count);
}

/** The queued site, or the server's, which is then also offered offline. A merged id gives the surviving site. */
export function useSite(siteId: string): QueryState<Site> {
  const engine = useSyncEngine();
  const queuedSite = useQueuedSite(siteId)?.payload.site;
  const { data, error, refetch } = useScreenQuery({
    queryKey: ['sites', 'detail', siteId],
    queryFn: () => fetchSite(engine.http, siteId),
    enabled: !queuedSite,
  });
  useEffect(() => {
    if (hasStatus(error, 404) || (data && data.id !== siteId)) removeKnownSite(engine, siteId);
    if (data && !error) storeKnownSite(engine, data);
  }, [engine, siteId, data, error]);
  return { data: queuedSite ?? data, error, refetch };
}

export function useSiteConditions(siteId: string): UseQueryResult<SiteConditions> {
  const http = useHttpClient();
  return useScreenQuery({
    queryKey: ['sites', 'conditions', siteId],
    queryFn: () => fetchSiteConditions(http, siteId),
  });
}

export function useSiteRevisions(siteId: string): PagedQuery<SiteRevision> {
  return usePagedQuery(['sites', 'revisions', siteId], (http, cursor) => fetchSiteRevisions(http, siteId, cursor));
}

export function useSiteSuggestions(siteId: string): PagedQuery<SiteSuggestion> {
  return usePagedQuery(['sites', 'suggestions', siteId], (http, cursor) => fetchSiteSuggestions(http, siteId, cursor));
}

export function useSuggestion(suggestionId: string): UseQueryResult<SiteSuggestion> {
  const http = useHttpClient();
  return useScreenQuery({
    queryKey: ['sites', 'suggestion', suggestionId],
    queryFn: () => fetchSuggestion(http, suggestionId),
  });
}

export function useMergePreview(sourceId: string, targetId: string): UseQueryResult<SiteMergePreview> {
  const http = useHttpClient();
  return useScreenQuery({
    queryKey: ['sites', 'mergePreview', sourceId, targetId],
    queryFn: () => fetchMergePreview(http, sourceId, targetId),
    meta: { isTransient: true },
  });
}

/** Returns the function that refetches everything which shows a site. */
export function useSiteInvalidation(): () => void {
  const queryClient = useQueryClient();
  return () => void invalidateResources(queryClient, SITE_QUERY_ROOTS);
}

/** A write to a site. It also refetches after a refusal, which usually means that the screen was stale. */
export function useSiteMutation<Variables = void>(
  sendRequest: (http: HttpClient, variables: Variables) => Promise<unknown>,
  onSuccess: () => void,
): UseMutationResult<unknown, Error, Variables> {
  const http = useHttpClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(http, variables),
    onSuccess,
    onSettled: useSiteInvalidation(),
  });
}
