import { fetchThread, makeOffer, sendMessage } from '@shotline/dev/server/chatClient';
import { expect, test } from 'vitest';
import { setListingHidden } from '../../server/services/listings/listingMaintenance.ts';
import { setUpServer } from '../setUpServer.ts';
import { createBuyer, createProductChat } from './chatFixtures.ts';

const server = await setUpServer();

test('adds price and status changes to every thread without revealing the winner or the agreed price', async () => {
  const { seller, buyer, listing, conversationId } = await createProductChat(server);
  const otherBuyer = await createBuyer(server, listing.id);
  const otherBuyerPushes: unknown[] = [];
  otherBuyer.socket.onAny((_eventName, payload) => otherBuyerPushes.push(payload));

  await listing.edit({ priceCents: 14_000 });
  const offer = await makeOffer(buyer, conversationId, 13_579);
  await seller.post(`/offers/${offer.id}/accept`);
  await seller.put(`/listings/${listing.id}/status`, { status: 'sold' });

  for (const [member, isForBuyer] of [
    [buyer, true],
    [otherBuyer, false],
  ] as const) {
    expect((await fetchThread(member, member.conversationId)).flatMap(({ event }) => event ?? [])).toMatchObject([
      { type: 'price_changed', previousPrice: { priceCents: 15_000 }, price: { priceCents: 14_000 } },
      { type: 'status_changed', status: 'reserved', isForBuyer },
      { type: 'status_changed', status: 'sold', isForBuyer },
    ]);
    expect((await member.get('/conversations')).items).toMatchObject([
      { listing: { status: 'sold', priceCents: 14_000, isForBuyer } },
    ]);
  }
  await expect.poll(() => JSON.stringify(otherBuyerPushes)).toContain('"sold"');
  const paths = [
    '/conversations',
    `/conversations/${otherBuyer.conversationId}/messages`,
    '/notifications',
    `/listings/${listing.id}`,
  ];
  const otherBuyerView = JSON.stringify([
    otherBuyerPushes,
    await Promise.all(paths.map((path) => otherBuyer.get(path))),
  ]);
  expect(otherBuyerView).not.toContain(buyer.id);
  expect(otherBuyerView).not.toContain(':13579');
});

test('keeps the thread of a deleted listing, with its latest title and cover', async () => {
  const { seller, buyer, listing, conversationId } = await createProductChat(server);
  const cover = await seller.uploadPhoto();
  await listing.edit({ title: 'Twin set with bands', photoKeys: [cover.storageKey] });
  await makeOffer(buyer, conversationId, 100);
  await seller.delete(`/listings/${listing.id}`);
  await sendMessage(buyer.socket, conversationId, 'Gone already?');

  expect((await buyer.get(`/conversations/${conversationId}`)).listing).toMatchObject({
    title: 'Twin set with bands',
    photos: [cover],
    status: 'removed',
    isVisible: false,
  });
  expect((await buyer.request('GET', `/media/${cover.storageKey}`)).status).toBe(200);
  expect((await buyer.request('GET', `/media/${listing.photos[0]?.storageKey}`)).status).toBe(404);
  expect(await fetchThread(seller, conversationId)).toMatchObject([
    { offer: { state: 'expired' } },
    { event: { status: 'removed' } },
    { text: 'Gone already?' },
  ]);
});

test('expires an open offer when the currency changes, but not when the price does', async () => {
  const { buyer, listing, conversationId } = await createProductChat(server);
  await makeOffer(buyer, conversationId, 100);
  await listing.edit({ priceCents: 200 });
  expect((await fetchThread(buyer, conversationId))[0]?.offer?.state).toBe('open');
  await listing.edit({ currency: 'JPY' });
  expect((await fetchThread(buyer, conversationId))[0]?.offer).toMatchObject({ state: 'expired', currency: 'EUR' });
});

test('shows a hidden listing as removed, and passes on none of its later edits', async () => {
  const { buyer, listing, conversationId } = await createProductChat(server);
  await server.database.runTransaction((transaction) =>
    setListingHidden(transaction, server.context.realtime, listing.id, true),
  );
  await listing.edit({ title: 'Edited while hidden', priceCents: 1 });
  expect(await buyer.get(`/conversations/${conversationId}`)).toMatchObject({
    listing: { title: listing.title, status: 'removed', isVisible: false },
    lastMessage: { sequence: 1, event: { status: 'removed' } },
  });
});
