import { randomUUID } from 'node:crypto';
import type { MessageInput } from '@shotline/core/chat/schemas';
import type { Message, MessageAck, Offer, ReadReceipt } from '@shotline/core/chat/types';
import type { Socket } from 'socket.io-client';
import type { ApiClient } from './apiClient.ts';

function waitForMatchingEvent<Payload>(
  socket: Socket,
  eventName: string,
  isMatch: (payload: Payload) => boolean,
): Promise<Payload> {
  return new Promise((resolve) => {
    socket.on(eventName, function handleEvent(payload: Payload) {
      if (!isMatch(payload)) return;
      socket.off(eventName, handleEvent);
      resolve(payload);
    });
  });
}

/** Emits `message:send` and resolves to its acknowledgement, also for a refusal. */
export function emitMessage(socket: Socket, input: Omit<MessageInput, 'id'> & { id?: string }): Promise<MessageAck> {
  const { id = randomUUID() } = input;
  socket.emit('message:send', { ...input, id });
  return waitForMatchingEvent<MessageAck>(socket, 'message:ack', (ack) => ack.id === id);
}

/** Rejects for a refusal. */
export async function sendMessage(
  socket: Socket,
  conversationId: string,
  text: string | null,
  photoKey?: string,
): Promise<Message> {
  const ack = await emitMessage(socket, { conversationId, text, photoKey });
  if ('error' in ack) throw new Error(`message:send was refused: ${JSON.stringify(ack.error)}`);
  return ack.message;
}

/** Resolves to the receipt. The server sends none when the member has already read up to `sequence`. */
export function markRead(socket: Socket, { conversationId, sequence, senderId }: Message): Promise<ReadReceipt> {
  socket.emit('message:read', { conversationId, sequence });
  return waitForMatchingEvent<ReadReceipt>(
    socket,
    'message:read',
    (receipt) => receipt.conversationId === conversationId && receipt.userId !== senderId,
  );
}

export function makeOffer(member: ApiClient, conversationId: string, priceCents: number): Promise<Offer> {
  return member.put(`/conversations/${conversationId}/offers/${randomUUID()}`, { priceCents });
}

/** The newest 100 messages, oldest first. */
export async function fetchThread(member: ApiClient, conversationId: string): Promise<Message[]> {
  return (await member.get(`/conversations/${conversationId}/messages?limit=100`)).items.reverse();
}
