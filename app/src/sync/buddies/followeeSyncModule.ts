import type { MemberSummary } from '@shotline/core/members/types';
import { fetchAllFollowees } from '@/services/buddies';
import { getCollection } from '../localStore';
import type { LocalOperation, SyncContext, SyncModule } from '../types';

declare module '../types' {
  interface LocalCollections {
    followees: MemberSummary;
  }
}

async function pullFollowees(context: SyncContext): Promise<void> {
  const followees = await fetchAllFollowees(context.http, context.accountId);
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
