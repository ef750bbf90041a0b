import type { DiveChanges } from '@shotline/core/dives/types';
import { fetchAllPendingTags, fetchDiveChanges } from '@/services/dives';
import { getCollection } from '../localStore';
import type { LocalOperation, LocalState, SyncContext } from '../types';
import { buildReplicaOperations } from './replica';
import type { LogbookPullState } from './types';

const PULL_STATE_KEY = 'state';

/** Roots of the cached queries that show dives. */
const DIVE_QUERY_ROOTS = ['dives', 'feed', 'members', 'sites'];

function getPullState(state: LocalState): LogbookPullState | undefined {
  return getCollection(state, 'logbookPull').get(PULL_STATE_KEY);
}

/** Null before the first page has arrived and after the last. */
export function getFirstSyncProgress(state: LocalState): LogbookPullState['firstSyncProgress'] {
  return getPullState(state)?.firstSyncProgress ?? null;
}

/** True once this device has received the whole logbook. */
export function hasPulledLogbook(state: LocalState): boolean {
  return getPullState(state)?.firstSyncProgress === null;
}

function buildPageOperations(state: LocalState, page: DiveChanges): LocalOperation[] {
  if (page.items.length === 0 && hasPulledLogbook(state)) return [];
  const loadedCount = (getFirstSyncProgress(state)?.loadedCount ?? 0) + page.items.length;
  const firstSyncProgress =
    page.hasMore && !hasPulledLogbook(state) ? { loadedCount, totalCount: loadedCount + page.remainingCount } : null;
  return [
    ...page.items.flatMap((version) => buildReplicaOperations(state, version)),
    { collection: 'logbookPull', key: PULL_STATE_KEY, value: { cursor: page.nextCursor, firstSyncProgress } },
  ];
}

async function pullTagInbox(context: SyncContext, hasPendingTags: boolean): Promise<void> {
  const initialInbox = getCollection(context.store.getState(), 'tagInbox');
  const tags = hasPendingTags ? await fetchAllPendingTags(context.http) : [];
  const fetchedInbox = new Map(tags.map((tag) => [tag.diveId, tag]));
  await context.store.write((state) => {
    const inbox = getCollection(state, 'tagInbox');
    // A tag whose response was acknowledged during the fetch must not return to the inbox.
    const addedKeys = [...fetchedInbox.keys()].filter((key) => !initialInbox.has(key));
    return [...inbox.keys(), ...addedKeys]
      .filter((key) => JSON.stringify(inbox.get(key)) !== JSON.stringify(fetchedInbox.get(key)))
      .map((key) => ({ collection: 'tagInbox', key, value: fetchedInbox.get(key) ?? null }));
  });
  if (getCollection(context.store.getState(), 'tagInbox') !== initialInbox) context.invalidateQueries(['dives']);
}

/** Reads the change feed to its end, storing each page with its cursor, then replaces the tag inbox. */
export async function pullLogbook(context: SyncContext): Promise<void> {
  let page: DiveChanges;
  do {
    const fetchedPage = await fetchDiveChanges(context.http, getPullState(context.store.getState())?.cursor);
    await context.store.write((state) => buildPageOperations(state, fetchedPage));
    page = fetchedPage;
  } while (page.hasMore);
  if (page.items.length > 0) for (const root of DIVE_QUERY_ROOTS) context.invalidateQueries([root]);
  await pullTagInbox(context, page.hasPendingTags);
}
