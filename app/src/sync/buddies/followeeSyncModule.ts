import type { MemberSummary } from '@shotline/core/members/types';
import { fetchAllFollowees } from '@/services/members';
import { getCollection } from '../localStore';
import type { LocalOperation, SyncContext, SyncModule } from '../types';

declare module '../types' {
  interface LocalCollections {
    followees: MemberSummary;
  }
}

async function pullFollowees(context: SyncContext): Promise<void> {
  const members = await fetchAllFollowees(context.http, context.accountId);
  const followees = new Map(members.map((member) => [member.id, member]));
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
