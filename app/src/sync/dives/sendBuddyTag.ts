import { ignoreNotFound } from '@/lib/errors';
import { deleteBuddyTag, putBuddyTag } from '@/services/dives';
import { buildEnqueueOperations } from '../outbox';
import type { OutboxCommit, SyncContext } from '../types';
import { findQueuedWrite } from './diveEntries';
import { buildWriteRequest } from './diveRequests';
import { buildResponseOperations } from './replica';
import type { DivePayloads } from './types';

/** Tags or withdraws, then queues the save that removes `replacedName`. */
export async function sendBuddyTag(
  context: SyncContext,
  { diveId, user, isTagged, replacedName }: DivePayloads['buddyTag'],
): Promise<OutboxCommit | void> {
  const version = await (isTagged ? putBuddyTag : deleteBuddyTag)(context.http, diveId, user.id).catch(ignoreNotFound);
  if (version?.deletedAt !== null) return;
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
