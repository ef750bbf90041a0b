import type { Page } from '@shotline/core/common/paging';
import type { SiteClusterQuery, SiteListQuery } from '@shotline/core/sites/queries';
import type {
  SiteInput,
  SiteRevertInput,
  SuggestionDecisionInput,
  SuggestionInput,
} from '@shotline/core/sites/schemas';
import type {
  Site,
  SiteCluster,
  SiteConditions,
  SiteMergePreview,
  SiteRevision,
  SiteSuggestion,
  SiteSummary,
} from '@shotline/core/sites/types';
import type { HttpClient } from './httpClient';

export type SiteListParameters = Partial<Omit<SiteListQuery, 'cursor'>> & { cursor?: string | null };

export function fetchSites(http: HttpClient, parameters: SiteListParameters): Promise<Page<SiteSummary>> {
  return http.get('/sites', parameters);
}

export function fetchSiteClusters(http: HttpClient, query: SiteClusterQuery): Promise<{ items: SiteCluster[] }> {
  return http.get('/sites/clusters', query);
}

export function fetchSite(http: HttpClient, siteId: string): Promise<Site> {
  return http.get(`/sites/${siteId}`);
}

export function putSite(http: HttpClient, siteId: string, input: SiteInput): Promise<Site> {
  return http.put(`/sites/${siteId}`, input);
}

export function deleteSite(http: HttpClient, siteId: string): Promise<void> {
  return http.delete(`/sites/${siteId}`);
}

export function fetchSiteConditions(http: HttpClient, siteId: string): Promise<SiteConditions> {
  return http.get(`/sites/${siteId}/conditions`);
}

export function fetchSiteRevisions(
  http: HttpClient,
  siteId: string,
  cursor: string | null,
): Promise<Page<SiteRevision>> {
  return http.get(`/sites/${siteId}/revisions`, { cursor });
}

export function revertSite(http: HttpClient, siteId: string, input: SiteRevertInput): Promise<Site> {
  return http.post(`/sites/${siteId}/revert`, input);
}

export function fetchMergePreview(http: HttpClient, sourceId: string, targetId: string): Promise<SiteMergePreview> {
  return http.get(`/sites/${sourceId}/merge-preview`, { targetId });
}

export function mergeSites(http: HttpClient, sourceId: string, targetId: string): Promise<Site> {
  return http.post(`/sites/${sourceId}/merge`, { targetId });
}

export function fetchSiteSuggestions(
  http: HttpClient,
  siteId: string,
  cursor: string | null,
): Promise<Page<SiteSuggestion>> {
  return http.get(`/sites/${siteId}/suggestions`, { cursor });
}

export function fetchSuggestion(http: HttpClient, suggestionId: string): Promise<SiteSuggestion> {
  return http.get(`/site-suggestions/${suggestionId}`);
}

export function submitSuggestion(http: HttpClient, siteId: string, input: SuggestionInput): Promise<SiteSuggestion> {
  return http.post(`/sites/${siteId}/suggestions`, input);
}

export function decideSuggestion(
  http: HttpClient,
  suggestionId: string,
  action: 'accept' | 'reject',
  input: SuggestionDecisionInput,
): Promise<SiteSuggestion> {
  return http.post(`/site-suggestions/${suggestionId}/${action}`, input);
}
