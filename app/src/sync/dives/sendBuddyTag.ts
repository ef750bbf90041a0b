import { ignoreNotFound } from '@/lib/errors';
import { deleteBuddyTag, putBuddyTag } from '@/services/dives';
import { buildEnqueueOperations } from '../outbox';
import type { OutboxCommit, SyncContext } from '../types';
import { findQueuedWrite } from './diveEntries';
import { pullDives } from './divePull';
import { buildTagRequest, buildWriteRequest } from './diveRequests';
import { buildResponseOperations } from './replica';
import type { DivePayloads } from './types';

/** After a 404: queues the tag again when a pull shows that the server has lost the dive rather than deleted it. */
async function requeueLostDiveTag(context: SyncContext, payload: DivePayloads['buddyTag']): Promise<OutboxCommit> {
  await pullDives(context);
  return (state, isSuperseded) =>
    !isSuperseded && findQueuedWrite(state, payload.diveId)?.state === 'pending'
      ? buildEnqueueOperations(state, [buildTagRequest(state, payload)])
      : [];
}

/** Tags or withdraws, then queues the save that removes `replacedName`. */
export async function sendBuddyTag(
  context: SyncContext,
  payload: DivePayloads['buddyTag'],
): Promise<OutboxCommit | void> {
  const { diveId, user, isTagged, replacedName } = payload;
  const version = await (isTagged ? putBuddyTag : deleteBuddyTag)(context.http, diveId, user.id).catch(ignoreNotFound);
  if (!version) return requeueLostDiveTag(context, payload);
  if (version.deletedAt !== null) return;
  return (state, isSuperseded) => {
    const operations = buildResponseOperations(state, diveId, version);
    const queuedWrite = findQueuedWrite(state, version.id)?.payload;
    const values = queuedWrite ? queuedWrite.values : version;
    if (isSuperseded || !replacedName || !values?.buddyNames.includes(replacedName)) return operations;
    const buddyNames = values.buddyNames.filter((name) => name !== replacedName);
    const request = buildWriteRequest(context, version.id, { ...values, buddyNames }, version);
    return [...operations, ...buildEnqueueOperations(state, [request])];
  };
}
