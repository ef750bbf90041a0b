import { ignoreNotFound } from '@/lib/errors';
import { deleteDiveConflict, deleteOwnTag, putSourceBaseline } from '@/services/dives';
import type { OutboxCommit, SyncContext, SyncModule } from '../types';
import { pullLogbook } from './divePull';
import { buildAutomaticWriteRequest, buildRequestOperations } from './diveRequests';
import { getLogbook } from './logbook';
import { sendBuddyTag } from './sendBuddyTag';
import { commitResponse, sendDiveWrite } from './sendDiveWrite';
import { sendTagAccept } from './sendTagAccept';

/** Queues the dive as the logbook shows it, which includes the deferred site or photo. */
async function saveDeferredReference(context: SyncContext, { diveId }: { diveId: string }): Promise<OutboxCommit> {
  return (state, isSuperseded) => {
    const dive = getLogbook(context.store).findDive(diveId);
    return dive && !isSuperseded ? buildRequestOperations(state, [buildAutomaticWriteRequest(context, dive)]) : [];
  };
}

export const diveSyncModule: SyncModule = {
  handlers: {
    dive: sendDiveWrite,
    lostVersion: sendDiveWrite,
    deferredDivePhoto: saveDeferredReference,
    deferredDiveSite: saveDeferredReference,
    buddyTag: sendBuddyTag,
    tagAccept: sendTagAccept,
    async tagRemoval({ http }, { sourceDiveId }) {
      await deleteOwnTag(http, sourceDiveId).catch(ignoreNotFound);
      return () => [{ collection: 'tagInbox', key: sourceDiveId, value: null }];
    },
    conflictDismissal: ({ http }, { diveId, versionId }) =>
      commitResponse(diveId, deleteDiveConflict(http, diveId, versionId)),
    sourceReview: ({ http }, { diveId, baseline }) => commitResponse(diveId, putSourceBaseline(http, diveId, baseline)),
  },
  pullChanges: pullLogbook,
  subscribe({ socketClient }, requestPull) {
    const unsubscribeFunctions = [
      socketClient.subscribeToEvent('logbook:changed', requestPull),
      // Following or unfollowing a tagger changes which notes the inbox shows and an accept copies.
      socketClient.subscribeToEvent('account:changed', requestPull),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  },
};
