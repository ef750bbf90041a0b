import { MAX_PAGE_SIZE } from '@shotline/core/common/limits';
import type { Page } from '@shotline/core/common/paging';
import type { MemberSummary } from '@shotline/core/members/types';
import { getCollection } from '../localStore';
import type { LocalOperation, SyncContext, SyncModule } from '../types';

declare module '../types' {
  interface LocalCollections {
    followees: MemberSummary;
  }
}

async function fetchAllFollowees({ http, accountId }: SyncContext): Promise<Map<string, MemberSummary>> {
  const followees = new Map<string, MemberSummary>();
  let cursor: string | null = null;
  do {
    const page: Page<MemberSummary> = await http.get(`/users/${accountId}/following`, { cursor, limit: MAX_PAGE_SIZE });
    for (const member of page.items) followees.set(member.id, member);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return followees;
}

async function pullFollowees(context: SyncContext): Promise<void> {
  const followees = await fetchAllFollowees(context);
  await context.store.write((state) => {
    const storedFollowees = getCollection(state, 'followees');
    return [...new Set([...storedFollowees.keys(), ...followees.keys()])]
      .filter((key) => JSON.stringify(storedFollowees.get(key)) !== JSON.stringify(followees.get(key)))
      .map((key): LocalOperation => ({ collection: 'followees', key, value: followees.get(key) ?? null }));
  });
}

/** Replicates the followed members, so that they can be tagged offline. */
export const followeeSyncModule: SyncModule = {
  handlers: {},
  pullChanges: pullFollowees,
  subscribe: ({ socketClient }, requestPull) => socketClient.subscribeToEvent('account:changed', requestPull),
};
