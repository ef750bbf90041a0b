import type { DiveTombstone, DiveVersion } from '@shotline/core/dives/types';
import { getCollection } from '../localStore';
import { buildDequeueOperation } from '../outbox';
import type { LocalOperation, LocalState } from '../types';
import { listDiveEntries, isDeferredEntry, type DiveEntry } from './diveEntries';
import type { ReplicaDive } from './types';

function toReplicaRecord(version: DiveVersion): ReplicaDive | DiveTombstone {
  if (version.deletedAt !== null) return version;
  const { owner, ownerId, number, ...record } = version;
  return record;
}

/** True for an entry that stays queued until the member acts on the dive, which a deletion makes impossible. */
function needsMemberAction(entry: DiveEntry): boolean {
  return isDeferredEntry(entry) || (entry.kind === 'buddyTag' && entry.state === 'failed');
}

/** Stores `version` unless the replica has the same or a later revision: responses arrive in any order. */
export function buildReplicaOperations(state: LocalState, version: DiveVersion): LocalOperation[] {
  if (version.revision <= (getCollection(state, 'dives').get(version.id)?.revision ?? -1)) return [];
  const obsoleteEntries =
    version.deletedAt === null ? [] : listDiveEntries(state, version.id).filter(needsMemberAction);
  return [
    { collection: 'dives', key: version.id, value: toReplicaRecord(version) },
    ...obsoleteEntries.map((entry) => buildDequeueOperation(entry.id)),
  ];
}

/** Stores the response to a write on `diveId`, and the alias when the server resolved it to another dive. */
export function buildResponseOperations(state: LocalState, diveId: string, version: DiveVersion): LocalOperation[] {
  const aliasOperations: LocalOperation[] =
    version.id === diveId ? [] : [{ collection: 'diveAliases', key: diveId, value: { diveId: version.id } }];
  return [...buildReplicaOperations(state, version), ...aliasOperations];
}
