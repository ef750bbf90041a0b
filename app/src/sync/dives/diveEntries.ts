import { getCollection } from '../localStore';
import type { LocalState, OutboxEntry, OutboxRequest } from '../types';
import type { DivePayloads } from './types';

type DiveEntryKind = keyof DivePayloads;

/** An outbox entry that changes one of the member's dives. */
export type DiveEntry = { [Kind in DiveEntryKind]: OutboxEntry<Kind> }[DiveEntryKind];
export type DiveRequest = { [Kind in DiveEntryKind]: OutboxRequest<Kind> }[DiveEntryKind];

const ENTRY_KINDS: string[] = [
  'tagAccept',
  'dive',
  'lostVersion',
  'deferredDivePhoto',
  'deferredDiveSite',
  'buddyTag',
  'conflictDismissal',
  'sourceReview',
] satisfies DiveEntryKind[];

export function isDiveEntry(entry: OutboxEntry): entry is DiveEntry {
  return ENTRY_KINDS.includes(entry.kind);
}

export function getDiveEntryId(diveId: string): string {
  return `dive:${diveId}`;
}

export function getAcceptEntryId(sourceDiveId: string): string {
  return `tagAccept:${sourceDiveId}`;
}

export function resolveDiveId(state: LocalState, diveId: string): string {
  return getCollection(state, 'diveAliases').get(diveId)?.diveId ?? diveId;
}

/** In queue order. With `diveId`, only the entries of that dive and its aliases. */
export function listDiveEntries(state: LocalState, diveId?: string): DiveEntry[] {
  return [...getCollection(state, 'outbox').values()]
    .filter(isDiveEntry)
    .filter((entry) => diveId === undefined || resolveDiveId(state, entry.payload.diveId) === diveId)
    .sort((first, second) => first.position - second.position);
}

/** The queued save or deletion of `diveId`. */
export function findQueuedWrite(state: LocalState, diveId: string): OutboxEntry<'dive'> | undefined {
  return listDiveEntries(state, diveId).findLast((entry) => entry.kind === 'dive');
}

export function isCopyEntry(entry: DiveEntry): boolean {
  return entry.kind === 'tagAccept' && entry.payload.copy !== null;
}

export function isDeferredEntry(entry: DiveEntry): boolean {
  return entry.kind === 'deferredDivePhoto' || entry.kind === 'deferredDiveSite';
}

/** The dependencies of a request that needs `diveId` to exist on the server. */
export function getDiveDependencies(state: LocalState, diveId: string): Pick<OutboxRequest, 'requires' | 'runAfter'> {
  const copyEntryIds = listDiveEntries(state, diveId)
    .filter(isCopyEntry)
    .map((entry) => entry.id);
  const entryIds = [getDiveEntryId(diveId), ...copyEntryIds];
  return getCollection(state, 'dives').get(diveId)?.deletedAt === null
    ? { runAfter: entryIds }
    : { requires: entryIds };
}
