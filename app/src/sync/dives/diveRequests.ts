import { toDiveFields, toDiveValues } from '@shotline/core/dives/diveFields';
import { MAX_SUPERSEDED_MUTATIONS } from '@shotline/core/dives/limits';
import type { DiveValues } from '@shotline/core/dives/types';
import { getCollection } from '../localStore';
import { buildDequeueOperation, buildEnqueueOperations, getPhotoEntryId, getSiteEntryId } from '../outbox';
import type { LocalOperation, LocalState, OutboxRequest, SyncContext } from '../types';
import {
  findQueuedWrite,
  getDiveDependencies,
  getDiveEntryId,
  isCopyEntry,
  isDeferredEntry,
  listDiveEntries,
  type DiveRequest,
} from './diveEntries';
import { getLogbook } from './logbook';
import type { DivePayloads, DiveWrite, LocalDive } from './types';

/** The request for `write`. It replaces the dive's queued write and runs after the dive's site and photos. */
export function toWriteRequest(state: LocalState, write: DiveWrite): OutboxRequest<'dive'> {
  const entries = listDiveEntries(state, write.diveId);
  return {
    id: findQueuedWrite(state, write.diveId)?.id ?? getDiveEntryId(write.diveId),
    kind: 'dive',
    payload: write,
    requires: entries.filter(isCopyEntry).map((entry) => entry.id),
    runAfter: write.values?.siteId ? [getSiteEntryId(write.values.siteId)] : [],
    photoKeys: write.values?.photos.map((photo) => photo.storageKey),
  };
}

/**
 * Stamps a save of `values`, or a deletion when that is null. Call it inside a store write.
 * `editedDive` is the version that the member edited, when a pull may have replaced it since.
 */
export function buildWriteRequest(
  context: SyncContext,
  diveId: string,
  values: DiveValues | null,
  editedDive?: LocalDive,
): OutboxRequest<'dive'> {
  const state = context.store.getState();
  const queuedWrite = findQueuedWrite(state, diveId)?.payload;
  const currentDive = getLogbook(context.store).findDive(diveId);
  const latestVersion = queuedWrite ?? currentDive ?? getCollection(state, 'dives').get(diveId);
  const earliestTime = latestVersion ? Date.parse(latestVersion.updatedAt) + 1 : 0;
  const baseDive = editedDive ?? currentDive;
  const baseMutationId = queuedWrite ? queuedWrite.baseMutationId : (baseDive?.mutationId ?? null);
  return toWriteRequest(state, {
    diveId,
    values: values && toDiveValues(toDiveFields(values), values.photos),
    updatedAt: new Date(Math.max(context.getServerTime(), earliestTime)).toISOString(),
    baseUpdatedAt: queuedWrite ? queuedWrite.baseUpdatedAt : (baseDive?.updatedAt ?? null),
    baseMutationId,
    mutationId: context.createId(),
    supersededMutationIds: queuedWrite
      ? [...queuedWrite.supersededMutationIds, queuedWrite.mutationId].slice(-MAX_SUPERSEDED_MUTATIONS)
      : [],
    // Without a baseMutationId, the server would ignore the write as a repeated creation of the copy.
    originDiveId: baseMutationId && ((queuedWrite ?? baseDive)?.originDiveId ?? null),
  });
}

/** A save that the member did not make. It is stamped 1 ms after `dive`, so that it loses to any later edit or deletion. */
export function buildAutomaticWriteRequest(context: SyncContext, dive: LocalDive): DiveRequest {
  const request = buildWriteRequest(context, dive.id, dive);
  const updatedAt = new Date(Date.parse(dive.updatedAt) + 1).toISOString();
  return { ...request, payload: { ...request.payload, updatedAt } };
}

/** The request that adds `payload.photo` to the dive after its upload has succeeded. */
export function buildDeferredPhotoRequest(payload: DivePayloads['deferredDivePhoto']): DiveRequest {
  const { storageKey } = payload.photo;
  const id = `deferredDivePhoto:${payload.diveId}:${storageKey}`;
  return { id, kind: 'deferredDivePhoto', payload, requires: [getPhotoEntryId(storageKey)], photoKeys: [storageKey] };
}

/** The request that tags `user` on `diveId` or withdraws the tag. It replaces the queued one for that pair. */
export function buildTagRequest(state: LocalState, payload: DivePayloads['buddyTag']): DiveRequest {
  const { diveId, user } = payload;
  const queuedEntry = listDiveEntries(state, diveId).find(
    (entry) => entry.kind === 'buddyTag' && entry.payload.user.id === user.id,
  );
  return {
    id: queuedEntry?.id ?? `buddyTag:${diveId}:${user.id}`,
    kind: 'buddyTag',
    payload,
    ...getDiveDependencies(state, diveId),
  };
}

/** Queues `requests`. A dive write carries the dive's site and photos, so it replaces the deferred ones. */
export function buildRequestOperations(state: LocalState, requests: DiveRequest[]): LocalOperation[] {
  const deferredEntries = requests
    .filter((request) => request.kind === 'dive')
    .flatMap((request) => listDiveEntries(state, request.payload.diveId).filter(isDeferredEntry));
  return [
    ...deferredEntries.map((entry) => buildDequeueOperation(entry.id)),
    ...buildEnqueueOperations(state, requests),
  ];
}
