import { randomUUID } from 'node:crypto';
import { emitMessage } from '@shotline/dev/server/chatClient';
import type { Socket } from 'socket.io-client';

/** A valid payload, with its optional fields, for each event that a client can emit. */
export const CLIENT_EVENT_SAMPLES = {
  'message:send': (conversationId: string) => ({ id: randomUUID(), conversationId, text: 'Hello', photoKey: null }),
  'message:read': (conversationId: string) => ({ conversationId, sequence: 1 }),
};

/** Resolves after the server has handled the socket's earlier events, which it handles in order. */
export async function waitForHandledEvents(socket: Socket) {
  await emitMessage(socket, { conversationId: randomUUID(), text: 'Refused' });
}
