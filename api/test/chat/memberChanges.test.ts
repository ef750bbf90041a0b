import { randomUUID } from 'node:crypto';
import { emitMessage, fetchThread, makeOffer, sendMessage } from '@shotline/dev/server/chatClient';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';
import { createPersonalChat, createProductChat, getUnreadCount } from './chatFixtures.ts';

const server = await setUpServer();

describe('a block', () => {
  test.each([
    ['seller', 'buyer'],
    ['buyer', 'seller'],
  ] as const)(
    'by the %s stops messages, offers and unread counts both ways until it is removed',
    async (blocker, blocked) => {
      const chat = await createProductChat(server);
      const { seller, buyer, conversationId } = chat;
      const offer = await makeOffer(buyer, conversationId, 100);
      await sendMessage(seller.socket, conversationId, 'Too low');
      await chat[blocker].put(`/blocks/${chat[blocked].id}`);

      for (const [member, otherMember] of [
        [seller, buyer],
        [buyer, seller],
      ] as const) {
        expect(await emitMessage(member.socket, { conversationId, text: 'Hello?' })).toMatchObject({
          error: { status: 403, code: 'chat_blocked' },
        });
        const offerPath = `/conversations/${conversationId}/offers/${randomUUID()}`;
        expect((await member.request('PUT', offerPath, { priceCents: 200 })).status).toBe(403);
        expect((await member.request('POST', '/conversations', { userId: otherMember.id })).status).toBe(403);
        expect((await member.get('/conversations')).items).toMatchObject([
          { unreadCount: 0, isBlockedByViewer: member === chat[blocker] },
        ]);
        expect(await getUnreadCount(member)).toBe(0);
      }
      expect((await seller.request('POST', `/offers/${offer.id}/accept`)).status).toBe(403);
      expect(await seller.get(`/listings/${chat.listing.id}`)).toMatchObject({ chatCount: 0, unreadCount: 0 });

      await chat[blocker].delete(`/blocks/${chat[blocked].id}`);
      expect((await sendMessage(buyer.socket, conversationId, 'Hello again')).sequence).toBe(3);
      expect(await getUnreadCount(seller)).toBe(2);
    },
  );

  test("withholds the listing's later changes", async () => {
    const { seller, buyer, listing, conversationId } = await createProductChat(server);
    await seller.put(`/blocks/${buyer.id}`);
    await listing.edit({ title: 'New title', priceCents: 1 });
    expect(await buyer.get(`/conversations/${conversationId}`)).toMatchObject({
      lastMessage: null,
      listing: { title: listing.title, priceCents: 15_000, isVisible: false },
    });
    await seller.delete(`/blocks/${buyer.id}`);
    expect((await buyer.get(`/conversations/${conversationId}`)).listing).toMatchObject({
      title: 'New title',
      priceCents: 1,
    });
  });

  test('still acknowledges the resend of a message stored before it', async () => {
    const { sender, recipient, conversationId } = await createPersonalChat(server);
    const message = await sendMessage(sender.socket, conversationId, 'Delivered');
    await recipient.put(`/blocks/${sender.id}`);
    expect(await emitMessage(sender.socket, { id: message.id, conversationId, text: 'Delivered' })).toEqual({
      id: message.id,
      message,
    });
  });
});

describe('account deletion', () => {
  test.each([
    ['seller', 'buyer'],
    ['buyer', 'seller'],
  ] as const)("removes the %s's messages and leaves the %s's thread readable", async (deleted, remaining) => {
    const chat = await createProductChat(server);
    const { conversationId, listing } = chat;
    const member = chat[remaining];
    await sendMessage(member.socket, conversationId, 'Kept');
    await makeOffer(chat[deleted], conversationId, 100);
    await makeOffer(member, conversationId, 200);
    await sendMessage(chat[deleted].socket, conversationId, 'Removed', (await chat[deleted].uploadPhoto()).storageKey);
    await chat[deleted].delete('/me');

    expect(await fetchThread(member, conversationId)).toMatchObject([
      { text: 'Kept' },
      { offer: { priceCents: 200, state: 'expired' } },
    ]);
    expect((await member.get('/conversations')).items).toMatchObject([
      {
        otherMember: null,
        memberIds: [member.id],
        unreadCount: 0,
        listing: { title: listing.title },
        lastMessage: { sequence: 3 },
      },
    ]);
    const { lastMessage, lastMessageAt } = await member.get(`/conversations/${conversationId}`);
    expect(lastMessageAt).toBe(lastMessage.sentAt);
    expect((await member.get('/notifications')).items).toEqual([]);
    expect(await emitMessage(member.socket, { conversationId, text: 'Hello?' })).toMatchObject({
      error: { code: 'chat_closed' },
    });

    await member.delete('/me');
    expect(await server.database.queryRows(sql`SELECT id FROM conversations WHERE id = ${conversationId}`)).toEqual([]);
  });

  test("of the seller removes the reservation that the buyer's accept announced", async () => {
    const { seller, buyer, conversationId } = await createProductChat(server);
    const message = await sendMessage(buyer.socket, conversationId, 'Your best price?');
    await buyer.post(`/offers/${(await makeOffer(seller, conversationId, 100)).id}/accept`);
    await seller.delete('/me');
    expect((await buyer.get('/conversations')).items).toMatchObject([
      { lastMessage: { id: message.id }, lastMessageAt: message.sentAt },
    ]);
  });
});
