import { randomUUID } from 'node:crypto';
import { fetchThread, makeOffer } from '@shotline/dev/server/chatClient';
import { waitForEvent } from '@shotline/dev/testing/testServer';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';
import { createBuyer, createPersonalChat, createProductChat, getUnreadCount } from './chatFixtures.ts';

const server = await setUpServer();

test('replaces the open offer with a counter-offer, whose acceptance reserves the listing for the buyer', async () => {
  const { seller, buyer, listing, conversationId } = await createProductChat(server);
  const offer = await makeOffer(buyer, conversationId, 12_000);
  const changePush = waitForEvent(buyer.socket, 'message:changed');
  const counterOffer = await makeOffer(seller, conversationId, 13_500);
  expect((await changePush).offer).toEqual({ ...offer, state: 'replaced' });
  expect((await seller.request('POST', `/offers/${offer.id}/accept`)).status).toBe(409);

  expect(await buyer.post(`/offers/${counterOffer.id}/accept`)).toEqual({ ...counterOffer, state: 'accepted' });
  expect(await seller.get(`/listings/${listing.id}`)).toMatchObject({
    status: 'reserved',
    buyerId: buyer.id,
    priceCents: 15_000,
  });
  expect(await fetchThread(seller, conversationId)).toMatchObject([
    { offer: { priceCents: 12_000, currency: 'EUR', state: 'replaced' } },
    { offer: { priceCents: 13_500, state: 'accepted' } },
    { senderId: buyer.id, event: { type: 'status_changed', status: 'reserved', isForBuyer: true } },
  ]);
  expect(await getUnreadCount(seller)).toBe(2);
});

test('makes one reservation when two offers are accepted at the same moment', async () => {
  const { seller, buyer, listing } = await createProductChat(server);
  const buyers = [buyer, await createBuyer(server, listing.id)];
  for (let roundIndex = 0; roundIndex < 5; roundIndex++) {
    const offers = await Promise.all(buyers.map((member) => makeOffer(member, member.conversationId, 14_000)));
    const responses = await Promise.all(offers.map(({ id }) => seller.request('POST', `/offers/${id}/accept`)));
    const statuses = responses.map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([200, 409]);
    expect((await seller.get(`/listings/${listing.id}`)).buyerId).toBe(buyers[statuses.indexOf(200)]!.id);
    const losingThread = await fetchThread(seller, buyers[statuses.indexOf(409)]!.conversationId);
    expect(losingThread.findLast(({ offer }) => offer)?.offer?.state).toBe('open');
    await seller.put(`/listings/${listing.id}/status`, { status: 'available' });
  }
});

test('keeps one open offer when both members offer concurrently', async () => {
  const { seller, buyer, conversationId } = await createProductChat(server);
  await Promise.all([buyer, seller, buyer, seller].map((member, index) => makeOffer(member, conversationId, index)));
  const thread = await fetchThread(buyer, conversationId);
  expect(thread.map(({ offer }) => offer?.state)).toEqual(['replaced', 'replaced', 'replaced', 'open']);
});

test('treats a repeated PUT as a replay, and never changes the price of an id', async () => {
  const { seller, buyer, conversationId } = await createProductChat(server);
  const path = `/conversations/${conversationId}/offers/${randomUUID()}`;
  const [offer, replay] = await Promise.all([
    buyer.put(path, { priceCents: 100 }),
    buyer.put(path, { priceCents: 100 }),
  ]);
  expect(replay).toEqual(offer);
  expect((await buyer.request('PUT', path, { priceCents: 1 })).status).toBe(409);
  expect((await seller.request('PUT', path, { priceCents: 100 })).status).toBe(409);
  await makeOffer(seller, conversationId, 200);
  expect((await buyer.put(path, { priceCents: 100 })).state).toBe('replaced');
  expect(await fetchThread(buyer, conversationId)).toHaveLength(2);
});

test.each([
  ['accept', 'accepted', 'seller', 'buyer'],
  ['decline', 'declined', 'seller', 'buyer'],
  ['withdraw', 'withdrawn', 'buyer', 'seller'],
] as const)(
  "allows %s of a buyer's offer once, giving %s, and only to the %s",
  async (action, state, allowed, refused) => {
    const chat = await createProductChat(server);
    const offer = await makeOffer(chat.buyer, chat.conversationId, 10_000);
    const path = `/offers/${offer.id}/${action}`;
    expect((await chat[refused].request('POST', path)).status).toBe(403);
    expect((await (await server.createMember()).request('POST', path)).status).toBe(404);
    expect((await chat[allowed].post(path)).state).toBe(state);
    expect((await chat[allowed].request('POST', path)).status).toBe(409);
    expect(await fetchThread(chat.buyer, chat.conversationId)).toMatchObject([
      { offer: { state } },
      { senderId: chat[allowed].id },
    ]);
  },
);

test('refuses an invalid price, an outdated currency, an unavailable listing and a personal conversation', async () => {
  const { seller, buyer, listing, conversationId } = await createProductChat(server);
  const putOffer = async (body: object, member = buyer as typeof seller, id = conversationId) =>
    (await member.request('PUT', `/conversations/${id}/offers/${randomUUID()}`, body)).status;
  for (const priceCents of [-1, 1.5, '100', null, 1e30]) expect(await putOffer({ priceCents })).toBe(422);
  expect(await putOffer({ priceCents: 100, currency: 'JPY' })).toBe(409);
  await seller.put(`/listings/${listing.id}/status`, { status: 'reserved' });
  expect(await putOffer({ priceCents: 100 })).toBe(409);
  const personalChat = await createPersonalChat(server);
  expect(await putOffer({ priceCents: 100 }, personalChat.sender, personalChat.conversationId)).toBe(409);
  expect(await putOffer({ priceCents: 100 }, personalChat.sender)).toBe(404);
});

test("refuses to accept a suspended seller's offer", async () => {
  const { seller, buyer, conversationId } = await createProductChat(server);
  const offer = await makeOffer(seller, conversationId, 13_500);
  await server.database.execute(sql`UPDATE users SET suspended_at = now() WHERE id = ${seller.id}`);
  expect((await buyer.request('POST', `/offers/${offer.id}/accept`)).body.error.code).toBe('listing_not_available');
});
