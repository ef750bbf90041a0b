import { MAX_PAGE_SIZE } from '@shotline/core/common/limits';
import { fetchMemberSummaries } from '@/services/members';
import { hasPulledLogbook } from '../dives/divePull';
import { getLogbook } from '../dives/logbook';
import { getCollection } from '../localStore';
import type { SyncContext, SyncModule } from '../types';
import { buildReplacementOperations } from './memberCollections';

/** The members on the logbook's dives, most recent first, then those whom accepting a tag offline would add. */
function listBuddyIds({ store, accountId }: SyncContext): string[] {
  const { dives, inboxTags } = getLogbook(store);
  const inboxDives = inboxTags.map((tag) => tag.dive);
  const buddyIds = [...dives, ...inboxDives].flatMap((dive) => dive.buddies.map((buddy) => buddy.user.id));
  return [...new Set([...buddyIds, ...inboxDives.map((dive) => dive.ownerId)])].filter((id) => id !== accountId);
}

/** Fetches the missing summaries, refreshes one page of the most recent, and deletes those of former buddies. */
async function pullBuddySummaries(context: SyncContext): Promise<void> {
  const { store, http } = context;
  const storedSummaries = getCollection(store.getState(), 'buddySummaries');
  const requestedIds = listBuddyIds(context).filter((id, index) => index < MAX_PAGE_SIZE || !storedSummaries.has(id));
  const summaries = new Map(storedSummaries);
  for (const summary of await fetchMemberSummaries(http, requestedIds)) summaries.set(summary.id, summary);
  await store.write((state) =>
    buildReplacementOperations(
      state,
      'buddySummaries',
      listBuddyIds(context).flatMap((id) => summaries.get(id) ?? []),
    ),
  );
}

function hasChangedBuddies(context: SyncContext): boolean {
  const summaries = getCollection(context.store.getState(), 'buddySummaries');
  const buddyIds = listBuddyIds(context);
  return buddyIds.length !== summaries.size || buddyIds.some((id) => !summaries.has(id));
}

/** Replicates the country and certification of the member's buddies, which distinguish namesakes offline. */
export const buddySummarySyncModule: SyncModule = {
  handlers: {},
  pullChanges: pullBuddySummaries,
  subscribe: (context, requestPull) =>
    context.store.subscribe((state, previousState) => {
      const isReplicaChanged = (['dives', 'tagInbox', 'logbookPull'] as const).some(
        (name) => state[name] !== previousState[name],
      );
      if (isReplicaChanged && hasPulledLogbook(state) && hasChangedBuddies(context)) requestPull();
    }),
};
