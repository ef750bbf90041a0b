import { MAX_PAGE_SIZE } from '@shotline/core/common/limits';
import type { Page } from '@shotline/core/common/paging';
import type { FollowListName, MemberProfile, MemberSummary } from '@shotline/core/members/types';
import type { HttpClient } from './httpClient';
import { fetchAllItems } from './paging';

type MemberPage = Page<MemberSummary>;

export function searchMembers(http: HttpClient, q: string, cursor: string | null): Promise<MemberPage> {
  return http.get('/users', { q, cursor });
}

export function fetchMemberProfile(http: HttpClient, userId: string): Promise<MemberProfile> {
  return http.get(`/users/${userId}`);
}

export async function fetchMemberSummaries(http: HttpClient, userIds: string[]): Promise<MemberSummary[]> {
  const summaries: MemberSummary[] = [];
  for (let offset = 0; offset < userIds.length; offset += MAX_PAGE_SIZE) {
    const ids = userIds.slice(offset, offset + MAX_PAGE_SIZE).join();
    summaries.push(...(await http.get<MemberPage>('/users/summaries', { ids })).items);
  }
  return summaries;
}

export function fetchFollowList(
  http: HttpClient,
  userId: string,
  listName: FollowListName,
  cursor: string | null,
): Promise<MemberPage> {
  return http.get(`/users/${userId}/${listName}`, { cursor });
}

export function fetchAllFollowees(http: HttpClient, userId: string): Promise<MemberSummary[]> {
  return fetchAllItems(http, `/users/${userId}/following`);
}

export function fetchBlockedMembers(http: HttpClient, cursor: string | null): Promise<MemberPage> {
  return http.get('/blocks', { cursor });
}

export function setFollowing(http: HttpClient, userId: string, isFollowing: boolean): Promise<void> {
  return http[isFollowing ? 'put' : 'delete'](`/follows/${userId}`);
}

export function setBlocked(http: HttpClient, userId: string, isBlocked: boolean): Promise<void> {
  return http[isBlocked ? 'put' : 'delete'](`/blocks/${userId}`);
}

export function removeFollower(http: HttpClient, userId: string): Promise<void> {
  return http.delete(`/followers/${userId}`);
}
