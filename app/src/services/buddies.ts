import { MAX_PAGE_SIZE } from '@shotline/core/common/limits';
import type { Page } from '@shotline/core/common/paging';
import type { MemberSummary } from '@shotline/core/members/types';
import type { HttpClient } from './httpClient';

/** Every member that `userId` follows, by id. */
export async function fetchAllFollowees(http: HttpClient, userId: string): Promise<Map<string, MemberSummary>> {
  const followees = new Map<string, MemberSummary>();
  let cursor: string | null = null;
  do {
    const page: Page<MemberSummary> = await http.get(`/users/${userId}/following`, { cursor, limit: MAX_PAGE_SIZE });
    for (const member of page.items) followees.set(member.id, member);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return followees;
}
