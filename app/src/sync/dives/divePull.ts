import { calculateRevisionChecksum } from '@shotline/core/dives/revisionChecksum';
import type { DiveChanges, DiveVersion } from '@shotline/core/dives/types';
import { fetchAllPendingTags, fetchDiveChanges } from '@/services/dives';
import { getCollection } from '../localStore';
import type { LocalOperation, LocalState, SyncContext } from '../types';
import { buildReplaceOperations, buildReplicaOperations, isNewVersion } from './replica';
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

/** `requestState` precedes the request for `lastPage`, so the server had acknowledged all of its records by then. */
function isChecksumEqual(requestState: LocalState, lastPage: DiveChanges): boolean {
  const records = getCollection(requestState, 'dives');
  const newVersions = lastPage.items.filter((version) => isNewVersion(requestState, version));
  const replacedRecords = newVersions.flatMap((version) => records.get(version.id) ?? []);
  const checksum =
    calculateRevisionChecksum([...records.values(), ...newVersions]) - calculateRevisionChecksum(replacedRecords);
  return checksum === lastPage.revisionChecksum;
}

/** Replaces the replica with the server's whole logbook, which queues the versions that the server has lost. */
async function reconcileReplica({ store, http }: SyncContext): Promise<void> {
  const initialRecords = getCollection(store.getState(), 'dives');
  const versions = new Map<string, DiveVersion>();
  let page: DiveChanges | undefined;
  do {
    page = await fetchDiveChanges(http, page?.nextCursor);
    for (const version of page.items) versions.set(version.id, version);
  } while (page.hasMore);
  const pullState = { cursor: page.nextCursor, firstSyncProgress: null };

  await store.write((state) => [
    ...[...new Set([...initialRecords.keys(), ...versions.keys()])].flatMap((diveId) => {
      const record = getCollection(state, 'dives').get(diveId);
      const version = versions.get(diveId);
      // A record that a response replaced during the fetch can be newer than `version`.
      if (record !== initialRecords.get(diveId)) return version ? buildReplicaOperations(state, version) : [];
      return record?.revision === version?.revision ? [] : buildReplaceOperations(state, diveId, version);
    }),
    { collection: 'logbookPull', key: PULL_STATE_KEY, value: pullState },
  ]);
}

/** Reads the change feed to its end, storing each page with its cursor, and resolves to the last page. Calls may overlap. */
export async function pullDives(context: SyncContext): Promise<DiveChanges> {
  const requestState = context.store.getState();
  const page = await fetchDiveChanges(context.http, getPullState(requestState)?.cursor);
  await context.store.write((state) => buildPageOperations(state, page));
  if (page.hasMore) return pullDives(context);
  if (!isChecksumEqual(requestState, page)) await reconcileReplica(context);
  if (page.items.length > 0) for (const root of DIVE_QUERY_ROOTS) context.invalidateQueries([root]);
  return page;
}

export async function pullLogbook(context: SyncContext): Promise<void> {
  await pullTagInbox(context, (await pullDives(context)).hasPendingTags);
}
