import type { ReadInput } from '@shotline/core/chat/schemas';
import { getCollection } from '../localStore';
import type { SyncContext } from '../types';

declare module '../types' {
  interface LocalCollections {
    /** Conversations that were read while offline, by conversation id. */
    pendingReads: ReadInput;
  }
}

/** Reports that the conversation was read up to `sequence`: now, or on the next connect. */
export async function markConversationRead({ socketClient, store }: SyncContext, input: ReadInput): Promise<void> {
  if (socketClient.socket.connected) socketClient.socket.emit('message:read', input);
  else await store.write(() => [{ collection: 'pendingReads', key: input.conversationId, value: input }]);
}

export async function sendPendingReads(context: SyncContext): Promise<void> {
  for (const [key, input] of getCollection(context.store.getState(), 'pendingReads')) {
    await context.store.write(() => [{ collection: 'pendingReads', key, value: null }]);
    await markConversationRead(context, input);
  }
}
