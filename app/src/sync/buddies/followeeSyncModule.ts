import { fetchAllFollowees } from '@/services/members';
import type { SyncContext, SyncModule } from '../types';
import { buildReplacementOperations } from './memberCollections';

async function pullFollowees({ http, accountId, store }: SyncContext): Promise<void> {
  const followees = await fetchAllFollowees(http, accountId);
  await store.write((state) => buildReplacementOperations(state, 'followees', followees));
}

/** Replicates the followed members, so that they can be tagged offline. */
export const followeeSyncModule: SyncModule = {
  handlers: {},
  pullChanges: pullFollowees,
  subscribe: ({ socketClient }, requestPull) => socketClient.subscribeToEvent('account:changed', requestPull),
};
