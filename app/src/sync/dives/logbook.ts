import { compareNewestFirst, mergeSortedDives } from '@shotline/core/dives/numbering';
import { calculateDiveTotals } from '@shotline/core/dives/totals';
import type { BuddyTag } from '@shotline/core/dives/types';
import type { Member } from '@shotline/core/members/types';
import { shallow } from 'zustand/vanilla/shallow';
import { getCollection } from '../localStore';
import { listOutboxEntries } from '../outbox';
import type { LocalState, LocalStore } from '../types';
import { isCopyEntry, listDiveEntries, resolveDiveId, type DiveEntry } from './diveEntries';
import { applyQueuedChange } from './queuedChanges';
import type { LocalDive, Logbook, ReplicaDive } from './types';

type DiveIndex = Omit<Logbook, 'inboxTags'>;

interface LogbookCache {
  state: LocalState;
  entries: DiveEntry[];
  sortedReplica: ReplicaDive[];
  logbook: Logbook;
}

const logbookCaches = new WeakMap<LocalStore, LogbookCache>();

/** The replica's live dives, newest first. Only the records that changed since `cache` are sorted. */
function sortReplica(state: LocalState, cache: LogbookCache | undefined): ReplicaDive[] {
  if (cache && cache.state.dives === state.dives) return cache.sortedReplica;
  const records = getCollection(state, 'dives');
  const changedDives: ReplicaDive[] = [];
  records.forEach((record, id) => {
    if (record.deletedAt === null && cache?.state.dives?.get(id) !== record) changedDives.push(record);
  });
  return mergeSortedDives(cache?.sortedReplica.filter((dive) => records.get(dive.id) === dive) ?? [], changedDives);
}

/** Maps each queued copy to the replica's dive in the same group, which its accept will resolve to. */
function predictAliases(entries: DiveEntry[], sortedReplica: ReplicaDive[]): Map<string, string> {
  const aliases = new Map<string, string>();
  for (const { kind, payload } of entries) {
    if (kind !== 'tagAccept' || !payload.copy) continue;
    const groupDive = sortedReplica.find((dive) => dive.groupId === payload.source.groupId);
    if (groupDive) aliases.set(payload.diveId, groupDive.id);
  }
  return aliases;
}

function buildDiveIndex(state: LocalState, entries: DiveEntry[], sortedReplica: ReplicaDive[]): DiveIndex {
  const records = getCollection(state, 'dives');
  const predictedAliases = predictAliases(entries, sortedReplica);
  const resolveId = (diveId: string): string => predictedAliases.get(diveId) ?? resolveDiveId(state, diveId);
  const changedDives = new Map<string, LocalDive | undefined>();

  function findDive(diveId: string): LocalDive | undefined {
    const id = resolveId(diveId);
    if (changedDives.has(id)) return changedDives.get(id);
    const record = records.get(id);
    return record?.deletedAt === null ? record : undefined;
  }

  // The record of an id that became an alias is stale until the next pull.
  for (const aliasId of getCollection(state, 'diveAliases').keys())
    if (records.has(aliasId)) changedDives.set(aliasId, undefined);
  for (const entry of entries) {
    const id = resolveId(entry.payload.diveId);
    const isDeletedCopy = isCopyEntry(entry) && records.get(id)?.deletedAt != null;
    if (!isDeletedCopy) changedDives.set(id, applyQueuedChange(findDive(id), id, entry));
  }
  const dives = mergeSortedDives<LocalDive>(
    changedDives.size > 0 ? sortedReplica.filter((dive) => !changedDives.has(dive.id)) : sortedReplica,
    [...changedDives.values()].filter((dive) => dive !== undefined),
  );
  return { dives, totals: calculateDiveTotals(dives), findDive };
}

function listInboxTags(state: LocalState): BuddyTag[] {
  const outbox = getCollection(state, 'outbox');
  const answeredDiveIds = new Set([
    ...listOutboxEntries(outbox, 'tagAccept').map((entry) => entry.payload.source.id),
    ...listOutboxEntries(outbox, 'tagRemoval').map((entry) => entry.payload.sourceDiveId),
  ]);
  return [...getCollection(state, 'tagInbox').values()]
    .filter((tag) => !answeredDiveIds.has(tag.diveId))
    .sort((first, second) => compareNewestFirst(second.dive, first.dive));
}

/** The replica with the outbox applied. The result and its parts keep their identity until their inputs change. */
export function getLogbook(store: LocalStore): Logbook {
  const state = store.getState();
  const cache = logbookCaches.get(store);
  if (cache?.state === state) return cache.logbook;

  const entries = listDiveEntries(state);
  const sortedReplica = sortReplica(state, cache);
  const isIndexCurrent =
    cache?.sortedReplica === sortedReplica &&
    cache.state.diveAliases === state.diveAliases &&
    shallow(cache.entries, entries);
  let logbook = isIndexCurrent
    ? cache.logbook
    : { ...buildDiveIndex(state, entries, sortedReplica), inboxTags: cache?.logbook.inboxTags ?? [] };
  const inboxTags = listInboxTags(state);
  if (!shallow(logbook.inboxTags, inboxTags)) logbook = { ...logbook, inboxTags };
  logbookCaches.set(store, { state, entries, sortedReplica, logbook });
  return logbook;
}

/** The members whose tags on `dive` are pending or accepted. */
export function getTaggedMembers(dive: Pick<LocalDive, 'buddies'>): Member[] {
  return dive.buddies.filter((buddy) => !buddy.isInherited && buddy.state !== 'removed').map((buddy) => buddy.user);
}

export function subtractMembers(members: Member[], excludedMembers: Member[]): Member[] {
  return members.filter((member) => !excludedMembers.some((excluded) => excluded.id === member.id));
}
