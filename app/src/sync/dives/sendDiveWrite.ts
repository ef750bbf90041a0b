import { toDiveFields } from '@shotline/core/dives/diveFields';
import type { DiveValues, DiveVersion, OwnDive } from '@shotline/core/dives/types';
import { ignoreNotFound } from '@/lib/errors';
import { putDive, sendDiveDeletion } from '@/services/dives';
import { getCollection } from '../localStore';
import { buildEnqueueOperations, getPhotoEntryId, getSiteEntryId } from '../outbox';
import type { LocalState, OutboxCommit, SyncContext } from '../types';
import { resolveDiveId, type DiveRequest } from './diveEntries';
import { buildDeferredPhotoRequest } from './diveRequests';
import { buildResponseOperations } from './replica';
import type { DiveWrite } from './types';

/** Stores the response to `request`. A request on a dive that no longer exists counts as done. */
export async function commitResponse(diveId: string, request: Promise<DiveVersion>): Promise<OutboxCommit | void> {
  const version = await request.catch(ignoreNotFound);
  return version && ((state) => buildResponseOperations(state, diveId, version));
}

/** The requests that keep the site and photos which `savedDive` lacks because their entries in `sendState` had failed. */
function buildDeferredRequests(sendState: LocalState, values: DiveValues, savedDive: OwnDive): DiveRequest[] {
  const outbox = getCollection(sendState, 'outbox');
  const diveId = savedDive.id;
  const requests = values.photos.flatMap((photo): DiveRequest[] => {
    const upload = outbox.get(getPhotoEntryId(photo.storageKey));
    if (!upload || savedDive.photos.some(({ storageKey }) => storageKey === photo.storageKey)) return [];
    return [buildDeferredPhotoRequest({ diveId, photo, error: upload.error })];
  });
  const { siteId, siteName } = values;
  if (siteId !== null && savedDive.siteId === null && outbox.has(getSiteEntryId(siteId))) {
    requests.push({
      id: `deferredDiveSite:${diveId}`,
      kind: 'deferredDiveSite',
      payload: { diveId, siteId, siteName },
      requires: [getSiteEntryId(siteId)],
    });
  }
  return requests;
}

export async function sendDiveWrite(
  { http, store }: SyncContext,
  { diveId: queuedDiveId, values, ...stamp }: DiveWrite,
): Promise<OutboxCommit | void> {
  const sendState = store.getState();
  const diveId = resolveDiveId(sendState, queuedDiveId);
  if (!values) {
    const { updatedAt, mutationId } = stamp;
    return commitResponse(diveId, sendDiveDeletion(http, diveId, { updatedAt, mutationId }));
  }
  const version = await putDive(http, diveId, { ...toDiveFields(values), ...stamp });
  return (state, isSuperseded) => [
    ...buildResponseOperations(state, diveId, version),
    ...(isSuperseded || version.deletedAt !== null
      ? []
      : buildEnqueueOperations(state, buildDeferredRequests(sendState, values, version))),
  ];
}
