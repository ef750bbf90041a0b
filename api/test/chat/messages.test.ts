import { randomUUID } from 'node:crypto';
import type { Message } from '@shotline/core/chat/types';
import { emitMessage, fetchThread, markRead, sendMessage } from '@shotline/dev/server/chatClient';
import { waitForEvent } from '@shotline/dev/testing/testServer';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { setMessageHidden } from '../../server/services/chat/chatMaintenance.ts';
import { setUpServer } from '../setUpServer.ts';
import { createConnectedMember, createPersonalChat, getUnreadCount, recordEvents } from './chatFixtures.ts';

const server = await setUpServer();

function createRange(length: number) {
  return Array.from({ length }, (_value, index) => index + 1);
}

describe('message:send', () => {
  test("acknowledges, and pushes to the recipient and the sender's other devices only", async () => {
    const { sender, recipient, conversationId } = await createPersonalChat(server);
    const senderPushes = recordEvents(sender.socket, 'message:new');
    const pushes = [recipient.socket, await sender.connectSocket()].map((socket) =>
      waitForEvent(socket, 'message:new'),
    );
    const text = "<b>100%</b> 'sure' 🐙\nمرحبا";
    const message = await sendMessage(sender.socket, conversationId, text);
    expect(message).toMatchObject({
      conversationId,
      senderId: sender.id,
      sequence: 1,
      text,
      photoKey: null,
      readAt: null,
    });
    expect(await Promise.all(pushes)).toEqual([message, message]);
    expect(await fetchThread(recipient, conversationId)).toEqual([message]);
    expect(senderPushes).toEqual([]);
  });

  test("assigns gapless sequences and keeps each socket's order under concurrent sends", async () => {
    const { sender, recipient, conversationId } = await createPersonalChat(server);
    const texts = createRange(25).map(String);
    await Promise.all(
      texts.flatMap((text) => [sender, recipient].map(({ socket }) => sendMessage(socket, conversationId, text))),
    );
    const thread = await fetchThread(sender, conversationId);
    expect(thread.map(({ sequence }) => sequence)).toEqual(createRange(50));
    expect(thread.filter(({ senderId }) => senderId === sender.id).map(({ text }) => text)).toEqual(texts);
    expect(await getUnreadCount(recipient)).toBe(25);
  });

  test('stores and pushes a resent id once, also from concurrent sockets', async () => {
    const { sender, recipient, conversationId } = await createPersonalChat(server);
    const pushes = recordEvents(recipient.socket, 'message:new');
    const sockets = await Promise.all(createRange(6).map(() => sender.connectSocket()));
    const input = { id: randomUUID(), conversationId, text: 'Once' };
    const acks = await Promise.all(sockets.map((socket) => emitMessage(socket, input)));
    expect(acks).toMatchObject(sockets.map(() => ({ id: input.id, message: { ...input, sequence: 1 } })));
    await sendMessage(sender.socket, conversationId, 'Next');
    await expect.poll(() => pushes).toMatchObject([{ sequence: 1 }, { sequence: 2 }]);
    expect(await getUnreadCount(recipient)).toBe(2);
  });

  test("refuses a non-member, and another member's message id", async () => {
    const { sender, recipient, conversationId } = await createPersonalChat(server);
    const { id } = await sendMessage(sender.socket, conversationId, 'Private');
    const stranger = await createConnectedMember(server);
    const input = { conversationId, text: 'Hello' };
    expect(await emitMessage(stranger.socket, input)).toMatchObject({ error: { status: 404 } });
    expect(await emitMessage(stranger.socket, { ...input, id })).toMatchObject({ error: { status: 404 } });
    expect(await emitMessage(recipient.socket, { ...input, id })).toMatchObject({ error: { status: 409 } });
    expect(await fetchThread(sender, conversationId)).toHaveLength(1);
  });

  test("attaches only the sender's upload, which only the two members can read", async () => {
    const { sender, recipient, conversationId } = await createPersonalChat(server);
    const [photo, stranger] = await Promise.all([sender.uploadPhoto(), server.createMember()]);
    const photoKey = photo.storageKey;
    for (const refusedKey of [photoKey, randomUUID()]) {
      expect(await emitMessage(recipient.socket, { conversationId, photoKey: refusedKey })).toMatchObject({
        error: { status: 422, fields: { photoKey: { code: 'photo_unavailable' } } },
      });
    }
    expect(await sendMessage(sender.socket, conversationId, ' ', photoKey)).toMatchObject({
      text: null,
      photoKey,
      photos: [photo],
    });
    expect((await recipient.request('GET', `/media/${photoKey}`)).status).toBe(200);
    expect((await stranger.request('GET', `/media/${photoKey}`)).status).toBe(404);
  });

  test('accepts 2,000 characters and refuses longer, blank or unstorable text', async () => {
    const { sender, conversationId } = await createPersonalChat(server);
    for (const [text, code] of [
      ['a'.repeat(2001), 'too_long'],
      [' \n', 'required'],
      [undefined, 'required'],
      ['a\0', 'invalid_characters'],
      ['\uD83D', 'invalid_characters'],
    ]) {
      expect(await emitMessage(sender.socket, { conversationId, text })).toMatchObject({
        error: { fields: { text: { code } } },
      });
    }
    expect((await sendMessage(sender.socket, conversationId, '🐙'.repeat(2000))).sequence).toBe(1);
  });

  test('refuses arbitrary payloads with a 4xx and keeps the socket usable', async () => {
    const { sender, conversationId } = await createPersonalChat(server);
    const value = fc.oneof(fc.jsonValue(), fc.uint8Array(), fc.constantFrom(1e300, -1, '\0', { toString: 1 }));
    const fields = {
      id: value,
      conversationId: fc.oneof(value, fc.constant(conversationId)),
      text: value,
      sequence: value,
    };
    await fc.assert(
      fc.asyncProperty(fc.oneof(value, fc.record(fields, { requiredKeys: [] })), async (payload) => {
        sender.socket.emit('message:read', payload).emit('message:send', payload);
        expect([400, 422]).toContain((await waitForEvent(sender.socket, 'message:ack')).error.status);
      }),
      { numRuns: 100 },
    );
    sender.socket.emit('message:read').emit('message:send', () => undefined);
    expect((await sendMessage(sender.socket, conversationId, 'Still here')).sequence).toBe(1);
  });

  test('refuses the 121st message in a minute with a retry delay', async () => {
    const { sender, recipient, conversationId } = await createPersonalChat(server);
    await Promise.all(createRange(120).map((index) => sendMessage(sender.socket, conversationId, String(index))));
    expect(await emitMessage(await sender.connectSocket(), { conversationId, text: 'Excess' })).toMatchObject({
      error: { status: 429, code: 'rate_limited', retryAfterSeconds: expect.any(Number) },
    });
    expect((await sendMessage(recipient.socket, conversationId, 'Reply')).sequence).toBe(121);
  });
});

describe('GET /conversations/:id/messages', () => {
  test('pages newest first, and oldest first after a sequence', async () => {
    const { sender, conversationId } = await createPersonalChat(server);
    await Promise.all(createRange(5).map((index) => sendMessage(sender.socket, conversationId, String(index))));
    const path = `/conversations/${conversationId}/messages`;

    async function listSequences(query: string, cursor = ''): Promise<number[]> {
      const { items, nextCursor } = await sender.get(`${path}?limit=2&cursor=${cursor}&${query}`);
      return [
        ...items.map((item: Message) => item.sequence),
        ...(nextCursor ? await listSequences(query, nextCursor) : []),
      ];
    }

    expect(await listSequences('')).toEqual([5, 4, 3, 2, 1]);
    expect(await listSequences('afterSequence=0')).toEqual([1, 2, 3, 4, 5]);
    expect(await listSequences('afterSequence=2')).toEqual([3, 4, 5]);
    expect(await listSequences('afterSequence=5')).toEqual([]);
    expect((await sender.request('GET', `${path}?afterSequence=99999999999`)).status).toBe(422);
    expect((await sender.request('GET', `${path}?cursor=abc`)).status).toBe(400);
  });
});

describe('message:read', () => {
  test('updates the unread count and readAt, tells the sender, and clears the one notification', async () => {
    const { sender, recipient, conversationId } = await createPersonalChat(server);
    const notificationPush = waitForEvent(recipient.socket, 'notification:new');
    const firstMessage = await sendMessage(sender.socket, conversationId, 'One');
    const secondMessage = await sendMessage(sender.socket, conversationId, 'Two');
    const notification = { type: 'message', actor: { id: sender.id }, targetId: conversationId, readAt: null };
    expect(await notificationPush).toMatchObject(notification);
    expect((await recipient.get('/notifications')).items).toMatchObject([{ ...notification, details: { count: 2 } }]);

    const receiptPush = waitForEvent(sender.socket, 'message:read');
    const { readAt } = await markRead(recipient.socket, firstMessage);
    expect(await receiptPush).toEqual({ conversationId, sequence: 1, userId: recipient.id, readAt });
    expect(await fetchThread(sender, conversationId)).toMatchObject([{ readAt }, { readAt: null }]);
    expect(await getUnreadCount(recipient)).toBe(1);

    await markRead(recipient.socket, secondMessage);
    expect(await getUnreadCount(recipient)).toBe(0);
    expect((await recipient.get('/notifications')).items).toEqual([]);
  });

  test('never moves backwards or past the last message', async () => {
    const { sender, recipient, conversationId } = await createPersonalChat(server);
    const message = await sendMessage(sender.socket, conversationId, 'One');
    expect((await markRead(recipient.socket, { ...message, sequence: 999 })).sequence).toBe(1);
    recipient.socket.emit('message:read', { conversationId, sequence: 0 });
    await sendMessage(recipient.socket, conversationId, 'Two');
    await sendMessage(sender.socket, conversationId, 'Three');
    expect(await getUnreadCount(recipient)).toBe(1);
  });
});

test("withholds a hidden message's text and photo", async () => {
  const { sender, recipient, conversationId } = await createPersonalChat(server);
  const { storageKey } = await sender.uploadPhoto();
  const { id } = await sendMessage(sender.socket, conversationId, 'Spam', storageKey);
  const changePush = waitForEvent(recipient.socket, 'message:changed');
  await server.database.runTransaction((transaction) =>
    setMessageHidden(transaction, server.context.realtime, id, true),
  );
  const expectedMessage = { id, isHidden: true, text: null, photoKey: null, photos: [] };
  expect(await changePush).toMatchObject(expectedMessage);
  expect((await recipient.get(`/conversations/${conversationId}`)).lastMessage).toMatchObject(expectedMessage);
  expect((await recipient.request('GET', `/media/${storageKey}`)).status).toBe(404);
});
