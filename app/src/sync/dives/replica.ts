import type { DiveVersion } from '@shotline/core/dives/types';
import { getCollection } from '../localStore';
import { buildDequeueOperation } from '../outbox';
import type { LocalOperation, LocalState } from '../types';
import { listDiveEntries, isDeferredEntry, type DiveEntry } from './diveEntries';
import { buildRecoveryOperations } from './recovery';
import type { ReplicaRecord } from './types';

function toReplicaRecord(version: DiveVersion): ReplicaRecord {
  if (version.deletedAt !== null) return version;
  const { owner, ownerId, number, ...record } = version;
  return record;
}

/** True for an entry that stays queued until the member acts on the dive, which a deletion makes impossible. */
function needsMemberAction(entry: DiveEntry): boolean {
  return isDeferredEntry(entry) || (entry.kind === 'buddyTag' && entry.state === 'failed');
}

/** Replaces the record `diveId` with `version`, or removes it, and queues what only the replaced record held. */
export function buildReplaceOperations(
  state: LocalState,
  diveId: string,
  version: DiveVersion | undefined,
): LocalOperation[] {
  const record = getCollection(state, 'dives').get(diveId);
  const obsoleteEntries = version?.deletedAt ? listDiveEntries(state, diveId).filter(needsMemberAction) : [];
  return [
    { collection: 'dives', key: diveId, value: version ? toReplicaRecord(version) : null },
    ...obsoleteEntries.map((entry) => buildDequeueOperation(entry.id)),
    ...(record ? buildRecoveryOperations(state, record, version) : []),
  ];
}

/** False when the replica has the same or a later revision: responses arrive in any order. */
export function isNewVersion(state: LocalState, version: DiveVersion): boolean {
  return version.revision > (getCollection(state, 'dives').get(version.id)?.revision ?? -1);
}

export function buildReplicaOperations(state: LocalState, version: DiveVersion): LocalOperation[] {
  return isNewVersion(state, version) ? buildReplaceOperations(state, version.id, version) : [];
}

/** Stores the response to a write on `diveId`, and the alias when the server resolved it to another dive. */
export function buildResponseOperations(state: LocalState, diveId: string, version: DiveVersion): LocalOperation[] {
  const aliasOperations: LocalOperation[] =
    version.id === diveId ? [] : [{ collection: 'diveAliases', key: diveId, value: { diveId: version.id } }];
  return [...buildReplicaOperations(state, version), ...aliasOperations];
}
