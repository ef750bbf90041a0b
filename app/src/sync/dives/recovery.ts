import { toDiveFields, toDiveValues } from '@shotline/core/dives/diveFields';
import { MAX_REMEMBERED_MUTATIONS, MAX_SUPERSEDED_MUTATIONS } from '@shotline/core/dives/limits';
import { buildReuploadOperations } from '../localPhotos';
import { getCollection } from '../localStore';
import { buildEnqueueOperations, getPhotoEntryId } from '../outbox';
import type { LocalOperation, LocalState } from '../types';
import { findQueuedWrite, getDiveEntryId, resolveDiveId, type DiveRequest } from './diveEntries';
import { buildDeferredPhotoRequest, buildTagRequest, toWriteRequest } from './diveRequests';
import { getTaggedMembers, subtractMembers } from './logbook';
import type { DiveWrite, ReplicaDive, ReplicaRecord } from './types';

// Resends what a server that was restored from a backup has lost. In each function, `acknowledged` is
// the replica's record and `current` is the server's, which is undefined when the server has none.

function listMutationIds(record: ReplicaRecord | undefined): string[] {
  return record?.deletedAt === null ? [record.mutationId ?? '', ...record.earlierMutationIds] : [];
}

function isOlderRevision(current: ReplicaRecord | undefined, acknowledged: ReplicaRecord): boolean {
  return current !== undefined && current.revision < acknowledged.revision;
}

/** True when `current` neither includes the write that produced `acknowledged` nor makes it irrelevant. */
function isWriteLost(acknowledged: ReplicaRecord, current: ReplicaRecord | undefined): boolean {
  if (!current || current.updatedAt < acknowledged.updatedAt) return true;
  if (current.deletedAt !== null) return false;
  if (acknowledged.deletedAt !== null) return current.updatedAt === acknowledged.updatedAt;
  const currentIds = listMutationIds(current);
  const { mutationId } = acknowledged;
  return mutationId !== null && currentIds.length < MAX_REMEMBERED_MUTATIONS && !currentIds.includes(mutationId);
}

/** Repeats the write with its original `updatedAt`. It is its own base, so it conflicts with any unrelated version. */
function toRepeatedWrite(acknowledged: ReplicaRecord): DiveWrite {
  const dive = acknowledged.deletedAt === null ? acknowledged : null;
  const mutationId = dive?.mutationId ?? getRecoveryMutationId(acknowledged);
  const conflictIds = dive?.conflict?.versions.map((version) => version.id) ?? [];
  const includedIds = dive?.earlierMutationIds.filter((id) => id !== '' && !conflictIds.includes(id)) ?? [];
  return {
    diveId: acknowledged.id,
    values: dive && toDiveValues(toDiveFields(dive), dive.photos),
    updatedAt: acknowledged.updatedAt,
    baseUpdatedAt: null,
    baseMutationId: mutationId,
    mutationId,
    supersededMutationIds: includedIds.reverse().slice(-MAX_SUPERSEDED_MUTATIONS),
    originDiveId: dive?.originDiveId ?? null,
  };
}

/** Replaces the suffix of an `id` that already has one, which keeps the result within the length limit. */
function getRecoveryMutationId({ id, revision }: Pick<ReplicaRecord, 'id' | 'revision'>): string {
  return `${id.split(':')[0]}:${revision}`;
}

/** `queuedWrite` as the successor of `lostWrite` and its history. If it was already sent, the new id is no replay and wins the tie. */
function rebaseWrite(queuedWrite: DiveWrite, lostWrite: DiveWrite, revision: number): DiveWrite {
  const includedIds = [lostWrite, queuedWrite].flatMap((write) => [...write.supersededMutationIds, write.mutationId]);
  return {
    ...queuedWrite,
    mutationId: getRecoveryMutationId({ id: queuedWrite.mutationId, revision }),
    supersededMutationIds: [...new Set(includedIds)].slice(-MAX_SUPERSEDED_MUTATIONS),
  };
}

/** Sends `write` after the dive's queued write, which it does not replace. */
function toLostVersionRequest(state: LocalState, write: DiveWrite): DiveRequest {
  const { diveId, mutationId, values } = write;
  return {
    id: `lostVersion:${diveId}:${mutationId}`,
    kind: 'lostVersion',
    payload: write,
    runAfter: [findQueuedWrite(state, diveId)?.id ?? getDiveEntryId(diveId)],
    photoKeys: values?.photos.map((photo) => photo.storageKey),
  };
}

function buildLostWriteRequest(state: LocalState, acknowledged: ReplicaRecord): DiveRequest {
  const lostWrite = toRepeatedWrite(acknowledged);
  if (resolveDiveId(state, acknowledged.id) !== acknowledged.id) return toLostVersionRequest(state, lostWrite);
  const queuedWrite = findQueuedWrite(state, acknowledged.id)?.payload;
  if (!queuedWrite) return toWriteRequest(state, lostWrite);
  const { mutationId, baseMutationId, supersededMutationIds } = queuedWrite;
  return [mutationId, baseMutationId, ...supersededMutationIds].includes(lostWrite.mutationId)
    ? toWriteRequest(state, rebaseWrite(queuedWrite, lostWrite, acknowledged.revision))
    : toLostVersionRequest(state, lostWrite);
}

function buildConflictRequests(state: LocalState, acknowledged: ReplicaDive, current?: ReplicaRecord): DiveRequest[] {
  const { versions = [], photos = [] } = acknowledged.conflict ?? {};
  const currentIds = listMutationIds(current);
  if (currentIds.length >= MAX_REMEMBERED_MUTATIONS) return [];
  return versions
    .filter(({ id }) => acknowledged.earlierMutationIds.includes(id) && !currentIds.includes(id))
    .map((version) => {
      const stamp = { updatedAt: version.updatedAt, mutationId: version.id, earlierMutationIds: [] };
      return toLostVersionRequest(
        state,
        toRepeatedWrite({ ...acknowledged, ...toDiveValues(version, photos), ...stamp }),
      );
    });
}

/** Withdraws a tag only when `current` predates `acknowledged`; otherwise another device may have added it since. */
function buildTagRequests(state: LocalState, acknowledged: ReplicaDive, current?: ReplicaRecord): DiveRequest[] {
  const diveId = acknowledged.id;
  const buddies = current?.deletedAt === null ? current.buddies : [];
  const taggedMembers = getTaggedMembers(acknowledged);
  const lostMembers = subtractMembers(
    taggedMembers,
    buddies.map((buddy) => buddy.user),
  );
  const withdrawnMembers = isOlderRevision(current, acknowledged)
    ? subtractMembers(getTaggedMembers({ buddies }), taggedMembers)
    : [];
  return [
    ...withdrawnMembers.map((user) => buildTagRequest(state, { diveId, user, isTagged: false })),
    ...lostMembers.map((user) => buildTagRequest(state, { diveId, user, isTagged: true })),
  ].filter((request) => !getCollection(state, 'outbox').has(request.id));
}

/** Attaches the `missingPhotoKeys` whose files this device has, unless a later queued write sets the dive's photos. */
function buildMissingPhotoRequests(state: LocalState, current: ReplicaDive): DiveRequest[] {
  return current.missingPhotoKeys.flatMap((storageKey) => {
    const file = getCollection(state, 'photos').get(storageKey);
    const latestWrite = findQueuedWrite(state, current.id)?.payload ?? current;
    if (!file || latestWrite.mutationId !== current.mutationId) return [];
    const photo = { storageKey, width: file.width, height: file.height };
    const error = getCollection(state, 'outbox').get(getPhotoEntryId(storageKey))?.error;
    return buildDeferredPhotoRequest({ diveId: current.id, photo, error });
  });
}

/** Queues the parts of `acknowledged` that `current` lacks. Store the result in the write that replaces the record. */
export function buildRecoveryOperations(
  state: LocalState,
  acknowledged: ReplicaRecord,
  current: ReplicaRecord | undefined,
): LocalOperation[] {
  const requests: DiveRequest[] = [];
  const isLost = isWriteLost(acknowledged, current);
  if (isLost) requests.push(buildLostWriteRequest(state, acknowledged));
  else if (current?.deletedAt === null) requests.push(...buildMissingPhotoRequests(state, current));
  else return [];

  if (acknowledged.deletedAt === null) {
    requests.push(...buildConflictRequests(state, acknowledged, current));
    if (isLost || isOlderRevision(current, acknowledged))
      requests.push(...buildTagRequests(state, acknowledged, current));
  }
  if (requests.length === 0) return [];
  const photoKeys = requests.flatMap((request) => request.photoKeys ?? []);
  return [...buildReuploadOperations(state, photoKeys), ...buildEnqueueOperations(state, requests)];
}
