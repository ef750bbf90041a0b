import { areDiveFieldsEqual, toDiveFields } from '@shotline/core/dives/diveFields';
import type { DiveValues } from '@shotline/core/dives/types';
import type { Member } from '@shotline/core/members/types';
import { AppError } from '@/lib/errors';
import { getCollection } from '../localStore';
import { buildDequeueOperation, getPhotoEntryId, retryOutboxEntries } from '../outbox';
import type { LocalOperation, LocalState, SyncContext } from '../types';
import { isCopyEntry, listDiveEntries, resolveDiveId, type DiveEntry, type DiveRequest } from './diveEntries';
import { buildRequestOperations, buildTagRequest, buildWriteRequest } from './diveRequests';
import { getLogbook, getTaggedMembers, subtractMembers } from './logbook';
import type { LocalDive } from './types';

interface DiveSave {
  diveId: string;
  values: DiveValues;
  /** The complete set of tagged members. Omit it to leave the tags unchanged. */
  taggedMembers?: Member[];
  /** The dive as the editor opened it. Changes are relative to it, so that another device's edit is detected. */
  baseDive?: LocalDive;
}

/** Creates or edits a dive, queues its tag changes, and deletes the draft with the same id. */
export function saveDive(context: SyncContext, { diveId, values, taggedMembers, baseDive }: DiveSave): Promise<void> {
  return context.store.write((state) => {
    const currentDive = getLogbook(context.store).findDive(diveId);
    const id = currentDive?.id ?? resolveDiveId(state, diveId);
    const editedDive = baseDive ?? currentDive;
    const isUnchanged =
      currentDive &&
      currentDive.sync?.state !== 'failed' &&
      areDiveFieldsEqual(toDiveFields(baseDive ?? currentDive), toDiveFields(values));
    const previousMembers = editedDive ? getTaggedMembers(editedDive) : [];
    const nextMembers = taggedMembers ?? previousMembers;
    const operations = buildRequestOperations(state, [
      ...(isUnchanged ? [] : [buildWriteRequest(context, id, values, baseDive)]),
      ...subtractMembers(previousMembers, nextMembers).map((user) =>
        buildTagRequest(state, { diveId: id, user, isTagged: false }),
      ),
      ...subtractMembers(nextMembers, previousMembers).map((user) =>
        buildTagRequest(state, { diveId: id, user, isTagged: true }),
      ),
    ]);
    if (getCollection(state, 'diveDrafts').has(diveId))
      operations.push({ collection: 'diveDrafts', key: diveId, value: null });
    return operations;
  });
}

/** Queues the requests that `buildRequests` derives from the current dive. Rejects with AppError `not_found`. */
export function changeDive(
  context: SyncContext,
  diveId: string,
  buildRequests: (dive: LocalDive, state: LocalState) => DiveRequest[],
): Promise<void> {
  return context.store.write((state) => {
    const dive = getLogbook(context.store).findDive(diveId);
    if (!dive) throw new AppError('not_found', `Dive ${diveId} is not in the logbook`);
    return buildRequestOperations(state, buildRequests(dive, state));
  });
}

/** Changes some values of a dive and keeps the others. */
export function updateDive(context: SyncContext, diveId: string, changes: Partial<DiveValues>): Promise<void> {
  return changeDive(context, diveId, (dive) => [buildWriteRequest(context, dive.id, { ...dive, ...changes })]);
}

/** A pending accept may already have created the copy on the server, so it runs before the deletion. */
function isCancelledByDeletion(entry: DiveEntry): boolean {
  return entry.kind !== 'dive' && !(isCopyEntry(entry) && entry.state === 'pending');
}

export function deleteDive(context: SyncContext, diveId: string): Promise<void> {
  return context.store.write((state): LocalOperation[] => {
    const dive = getLogbook(context.store).findDive(diveId);
    if (!dive) return [];
    const cancelledEntries = listDiveEntries(state, dive.id).filter(isCancelledByDeletion);
    return [
      ...cancelledEntries.map((entry) => buildDequeueOperation(entry.id)),
      ...buildRequestOperations(state, [buildWriteRequest(context, dive.id, null)]),
    ];
  });
}

/** Makes the dive's failed write, photos and tags pending again. */
export async function retryDive({ store }: SyncContext, diveId: string): Promise<void> {
  const dive = getLogbook(store).findDive(diveId);
  if (!dive) return;
  await retryOutboxEntries(store, [
    ...dive.photos.map((photo) => getPhotoEntryId(photo.storageKey)),
    ...listDiveEntries(store.getState(), dive.id).map((entry) => entry.id),
  ]);
}
