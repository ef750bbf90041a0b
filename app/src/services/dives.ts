import type { Page } from '@shotline/core/common/paging';
import type { AcceptInput, DiveDeletion, DiveInput } from '@shotline/core/dives/schemas';
import type { BuddyTag, Dive, DiveChanges, DiveVersion, SourceFacts } from '@shotline/core/dives/types';
import type { HttpClient } from './httpClient';
import { fetchAllItems } from './paging';

/** For another member's dive. Screens read the member's own dives from the replica. */
export function fetchDive(http: HttpClient, diveId: string): Promise<Dive> {
  return http.get(`/dives/${diveId}`);
}

export function fetchMemberDives(http: HttpClient, userId: string, cursor: string | null): Promise<Page<Dive>> {
  return http.get(`/users/${userId}/dives`, { cursor });
}

export function fetchSiteDives(http: HttpClient, siteId: string, cursor: string | null): Promise<Page<Dive>> {
  return http.get(`/sites/${siteId}/dives`, { cursor });
}

export function fetchDiveChanges(http: HttpClient, cursor: string | undefined): Promise<DiveChanges> {
  return http.get('/dives/changes', { cursor });
}

export function fetchAllPendingTags(http: HttpClient): Promise<BuddyTag[]> {
  return fetchAllItems(http, '/buddy-tags');
}

/** This and the following writes resolve to the winning version of the caller's dive. */
export function putDive(http: HttpClient, diveId: string, input: DiveInput): Promise<DiveVersion> {
  return http.put(`/dives/${diveId}`, input);
}

export function sendDiveDeletion(http: HttpClient, diveId: string, deletion: DiveDeletion): Promise<DiveVersion> {
  return http.delete(`/dives/${diveId}`, deletion);
}

export function deleteDiveConflict(http: HttpClient, diveId: string, versionId: string): Promise<DiveVersion> {
  return http.delete(`/dives/${diveId}/conflict`, { versionId });
}

export function putSourceBaseline(http: HttpClient, diveId: string, baseline: SourceFacts): Promise<DiveVersion> {
  return http.put(`/dives/${diveId}/source-baseline`, baseline);
}

export function putBuddyTag(http: HttpClient, diveId: string, userId: string): Promise<DiveVersion> {
  return http.put(`/dives/${diveId}/buddies/${userId}`);
}

export function deleteBuddyTag(http: HttpClient, diveId: string, userId: string): Promise<DiveVersion> {
  return http.delete(`/dives/${diveId}/buddies/${userId}`);
}

export function postTagAccept(http: HttpClient, sourceDiveId: string, input: AcceptInput): Promise<DiveVersion> {
  return http.post(`/dives/${sourceDiveId}/buddies/me/accept`, input);
}

/** Removes the caller's tag from another member's dive. */
export function deleteOwnTag(http: HttpClient, sourceDiveId: string): Promise<void> {
  return http.delete(`/dives/${sourceDiveId}/buddies/me`);
}
