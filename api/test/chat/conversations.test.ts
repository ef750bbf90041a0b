import { randomUUID } from 'node:crypto';
import { sendMessage } from '@shotline/dev/server/chatClient';
import { describe, expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';
import { createBuyer, createPersonalChat, createProductChat } from './chatFixtures.ts';

const server = await setUpServer();

describe('POST /conversations', () => {
  test('returns one personal conversation when both members open it concurrently', async () => {
    const [first, second] = await Promise.all([server.createMember(), server.createMember()]);
    const conversations = await Promise.all(
      Array.from({ length: 8 }, (_value, index) =>
        index % 2
          ? first.post('/conversations', { userId: second.id })
          : second.post('/conversations', { userId: first.id }),
      ),
    );
    expect(new Set(conversations.map(({ id }) => id)).size).toBe(1);
    expect(conversations[0]).toMatchObject({ kind: 'personal', listing: null, lastMessage: null, unreadCount: 0 });
    expect(conversations[0].memberIds.toSorted()).toEqual([first.id, second.id].toSorted());
  });

  test('returns one product conversation for each buyer under concurrent requests', async () => {
    const { listing, conversationId, seller } = await createProductChat(server);
    const buyer = await server.createMember();
    const conversations = await Promise.all(
      Array.from({ length: 8 }, () => buyer.post('/conversations', { listingId: listing.id, userId: null })),
    );
    const personalConversation = await buyer.post('/conversations', { userId: seller.id });
    expect(new Set([conversationId, personalConversation.id, ...conversations.map(({ id }) => id)]).size).toBe(3);
    expect(conversations[0]).toMatchObject({
      kind: 'product',
      role: 'buyer',
      otherMember: { id: seller.id },
      listingId: listing.id,
      listing: {
        id: listing.id,
        title: listing.title,
        priceCents: 15_000,
        status: 'available',
        photos: [listing.photos[0]],
      },
    });
  });

  test('refuses an own listing, oneself, absent targets and an ambiguous body', async () => {
    const { seller, buyer, listing } = await createProductChat(server);
    for (const [body, expectedStatus] of [
      [{ listingId: listing.id }, 403],
      [{ userId: seller.id }, 422],
      [{ userId: randomUUID() }, 404],
      [{ listingId: randomUUID() }, 404],
      [{ userId: buyer.id, listingId: listing.id }, 422],
      [{ userId: 7 }, 422],
      [{}, 422],
    ]) {
      expect((await seller.request('POST', '/conversations', body)).status, JSON.stringify(body)).toBe(expectedStatus);
    }
  });

  test('reopens the conversation of a deleted listing but starts no new one', async () => {
    const { seller, buyer, listing, conversationId } = await createProductChat(server);
    await seller.delete(`/listings/${listing.id}`);
    const stranger = await server.createMember();
    expect((await buyer.post('/conversations', { listingId: listing.id })).id).toBe(conversationId);
    expect((await stranger.request('POST', '/conversations', { listingId: listing.id })).status).toBe(404);
  });
});

describe('GET /conversations', () => {
  test('shows a conversation to the other member from its first message', async () => {
    const { seller, buyer, listing, conversationId } = await createProductChat(server);
    await seller.put(`/listings/${listing.id}/status`, { status: 'reserved' });
    expect((await seller.get('/conversations')).items).toEqual([]);
    expect(await seller.get(`/listings/${listing.id}`)).toMatchObject({ chatCount: 0, unreadCount: 0 });

    const message = await sendMessage(buyer.socket, conversationId, 'Still for sale?');
    expect((await seller.get('/conversations')).items).toMatchObject([
      { id: conversationId, role: 'seller', lastMessage: message, unreadCount: 1 },
    ]);
    expect(await seller.get(`/listings/${listing.id}`)).toMatchObject({ chatCount: 1, unreadCount: 1 });
  });

  test('pages by latest message and filters by role and listing', async () => {
    const { seller, buyer, listing } = await createProductChat(server);
    const otherBuyer = await createBuyer(server, listing.id);
    await sendMessage(otherBuyer.socket, otherBuyer.conversationId, 'First');
    const personalId = (await seller.post('/conversations', { userId: buyer.id })).id;
    await sendMessage(buyer.socket, buyer.conversationId, 'Last');
    const listIds = async (query: string) =>
      (await seller.get(`/conversations?${query}`)).items.map(({ id }: { id: string }) => id);

    const { nextCursor } = await seller.get('/conversations?limit=2');
    expect(await listIds('limit=2')).toEqual([buyer.conversationId, personalId]);
    expect(await listIds(`cursor=${nextCursor}`)).toEqual([otherBuyer.conversationId]);
    expect(await listIds('role=personal')).toEqual([personalId]);
    expect(await listIds('role=buyer')).toEqual([]);
    expect(await listIds(`listingId=${listing.id}`)).toEqual([buyer.conversationId, otherBuyer.conversationId]);
    expect((await otherBuyer.get(`/conversations?listingId=${listing.id}`)).items).toMatchObject([
      { id: otherBuyer.conversationId },
    ]);
  });

  test('hides a conversation and its messages from non-members, moderators included', async () => {
    const { sender, conversationId } = await createPersonalChat(server);
    await sendMessage(sender.socket, conversationId, 'Private');
    const moderator = await server.createMember({ role: 'moderator' });
    expect((await moderator.request('GET', `/conversations/${conversationId}`)).status).toBe(404);
    expect((await moderator.request('GET', `/conversations/${conversationId}/messages`)).status).toBe(404);
  });
});
