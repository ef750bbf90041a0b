import type {
  BusinessClusterQuery,
  BusinessInput,
  BusinessListQuery,
  ClaimInput,
} from '@shotline/core/businesses/schemas';
import type { Business, BusinessClaim, BusinessSummary } from '@shotline/core/businesses/types';
import type { Page } from '@shotline/core/common/paging';
import type { PlaceCluster } from '@shotline/core/geo/clusters';
import type { HttpClient } from './httpClient';

export function fetchBusinesses(
  http: HttpClient,
  query: Partial<Omit<BusinessListQuery, 'cursor'>> & { cursor: string | null },
): Promise<Page<BusinessSummary>> {
  return http.get('/businesses', query);
}

export async function fetchBusinessClusters(
  http: HttpClient,
  query: BusinessClusterQuery,
): Promise<PlaceCluster<BusinessSummary>[]> {
  return (await http.get<{ items: PlaceCluster<BusinessSummary>[] }>('/businesses/clusters', query)).items;
}

export function fetchBusiness(http: HttpClient, id: string): Promise<Business> {
  return http.get(`/businesses/${id}`);
}

export function saveBusiness(http: HttpClient, id: string, input: BusinessInput): Promise<Business> {
  return http.put(`/businesses/${id}`, input);
}

export function submitClaim(http: HttpClient, businessId: string, input: ClaimInput): Promise<BusinessClaim> {
  return http.post(`/businesses/${businessId}/claims`, input);
}
