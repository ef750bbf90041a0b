import type { Dive } from '@shotline/core/dives/types';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { fetchMemberDives, fetchSiteDives } from '@/services/dives';

export function useMemberDives(userId: string): PagedQuery<Dive> {
  return usePagedQuery(['dives', 'member', userId], (http, cursor) => fetchMemberDives(http, userId, cursor));
}

export function useSiteDives(siteId: string): PagedQuery<Dive> {
  return usePagedQuery(['dives', 'site', siteId], (http, cursor) => fetchSiteDives(http, siteId, cursor));
}
