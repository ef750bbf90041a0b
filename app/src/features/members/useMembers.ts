import type { FollowListName, MemberProfile, MemberSummary } from '@shotline/core/members/types';
import { type UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { fetchBlockedMembers, fetchFollowList, fetchMemberProfile, searchMembers } from '@/services/members';

export function getProfileQueryKey(userId: string): string[] {
  return ['members', userId, 'profile'];
}

/** Followed members come first. An empty `searchQuery` lists all members. */
export function useMemberSearch(searchQuery: string): PagedQuery<MemberSummary> {
  return usePagedQuery(['members', 'search', searchQuery], (http, cursor) => searchMembers(http, searchQuery, cursor), {
    keepsPreviousData: true,
  });
}

export function useMemberProfile(userId: string): UseQueryResult<MemberProfile> {
  const http = useHttpClient();
  return useScreenQuery({ queryKey: getProfileQueryKey(userId), queryFn: () => fetchMemberProfile(http, userId) });
}

export function useFollowList(userId: string, listName: FollowListName): PagedQuery<MemberSummary> {
  return usePagedQuery(['members', userId, listName], (http, cursor) =>
    fetchFollowList(http, userId, listName, cursor),
  );
}

export function useBlockedMembers(): PagedQuery<MemberSummary> {
  return usePagedQuery(['members', 'blocked'], fetchBlockedMembers);
}
