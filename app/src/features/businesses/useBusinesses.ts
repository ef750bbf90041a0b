import type { Business, BusinessSummary } from '@shotline/core/businesses/types';
import { type UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { fetchBusiness, fetchBusinesses } from '@/services/businesses';

export function useBusiness(id: string): UseQueryResult<Business> {
  const http = useHttpClient();
  return useScreenQuery({ queryKey: ['businesses', id], queryFn: () => fetchBusiness(http, id) });
}

export function useSiteBusinesses(siteId: string): PagedQuery<BusinessSummary> {
  return usePagedQuery(['businesses', { siteId }], (http, cursor) => fetchBusinesses(http, { siteId, cursor }));
}
