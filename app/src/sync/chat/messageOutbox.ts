import type { MessageInput } from '@shotline/core/chat/schemas';
import type { Message } from '@shotline/core/chat/types';
import type { Photo } from '@shotline/core/media/photos';
import { createNetworkError, RequestError } from '@/lib/errors';
import { getCollection } from '../localStore';
import {
  buildDequeueOperation,
  buildEnqueueOperations,
  getPhotoEntryId,
  listOutboxEntries,
  retryOutboxEntries,
} from '../outbox';
import type { OutboxEntry, SyncContext } from '../types';

/** `sentAt` is the time of queuing. */
export type QueuedMessage = Pick<Message, 'id' | 'conversationId' | 'senderId' | 'text' | 'photos' | 'sentAt'>;
export type MessageEntry = OutboxEntry<'message'>;

declare module '../types' {
  interface OutboxPayloads {
    message: QueuedMessage;
  }
}

const ACK_TIMEOUT_MS = 5000;

/** The conversation's unacknowledged messages, in the order of sending. */
export function listMessageEntries(outbox: ReadonlyMap<string, OutboxEntry>, conversationId: string): MessageEntry[] {
  return listOutboxEntries(outbox, 'message').filter((entry) => entry.payload.conversationId === conversationId);
}

/** Resolves once the message is durable. It is sent after the conversation's earlier pending messages. */
export function queueMessage(
  context: SyncContext,
  conversationId: string,
  { text, photo }: { text?: string; photo?: Photo },
): Promise<void> {
  const payload: QueuedMessage = {
    id: context.createId(),
    conversationId,
    senderId: context.accountId,
    text: text ?? null,
    photos: photo ? [photo] : [],
    sentAt: new Date(context.getServerTime()).toISOString(),
  };
  return context.store.write((state) =>
    buildEnqueueOperations(state, [
      {
        id: `message:${payload.id}`,
        kind: 'message',
        payload,
        runAfter: listMessageEntries(getCollection(state, 'outbox'), conversationId).map((entry) => entry.id),
        photoKeys: payload.photos.map(({ storageKey }) => storageKey),
      },
    ]),
  );
}

function getEntryIds({ id, photoKeys = [] }: MessageEntry): string[] {
  return [id, ...photoKeys.map(getPhotoEntryId)];
}

export function retryMessage(context: SyncContext, entry: MessageEntry): Promise<void> {
  return retryOutboxEntries(context.store, getEntryIds(entry));
}

export function discardMessage(context: SyncContext, entry: MessageEntry): Promise<void> {
  return context.store.write(() => getEntryIds(entry).map(buildDequeueOperation));
}

/** Resolves on the acknowledgement. Rejects with a refusal's status, or with status 0 on a disconnect or timeout. */
export async function sendQueuedMessage({ socketClient }: SyncContext, message: QueuedMessage): Promise<void> {
  const { socket } = socketClient;
  const { id, conversationId, text, photos } = message;
  if (!socket.connected) throw createNetworkError('The socket is disconnected');
  return new Promise((resolve, reject) => {
    const handleMissingAck = (): void => settlePromise(createNetworkError(`Message ${id} was not acknowledged`));
    const timer = setTimeout(handleMissingAck, ACK_TIMEOUT_MS);
    const unsubscribe = socketClient.subscribeToEvent('message:ack', (ack) => {
      if (ack.id === id) settlePromise('error' in ack ? new RequestError(ack.error.status, ack.error) : null);
    });

    function settlePromise(error: RequestError | null): void {
      clearTimeout(timer);
      unsubscribe();
      socket.off('disconnect', handleMissingAck);
      if (error) reject(error);
      else resolve();
    }

    socket.on('disconnect', handleMissingAck);
    socket.emit('message:send', { id, conversationId, text, photoKey: photos[0]?.storageKey } satisfies MessageInput);
  });
}
