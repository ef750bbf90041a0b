import type { SyncModule } from '../types';
import { sendQueuedMessage } from './messageOutbox';
import { sendPendingReads } from './readReceipts';

/** Received messages are in the query cache, which every connect refetches over REST. */
export const chatSyncModule: SyncModule = {
  handlers: { message: sendQueuedMessage },
  subscribe: (context) =>
    context.socketClient.subscribeToResync(() => void sendPendingReads(context).catch(context.reportError)),
};
