import { randomUUID } from 'node:crypto';
import { MAX_PRICE_CENTS } from '@shotline/core/money/money';
import { createListing, createListingInput } from '@shotline/dev/testing/listingFixtures';
import { waitForEvent } from '@shotline/dev/testing/testServer';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { acceptTag, putTaggedDive } from '../dives/diveRequests.ts';
import { setUpServer } from '../setUpServer.ts';
import { listTitles } from './listingQueries.ts';

const server = await setUpServer();
const [seller, buyer, stranger] = await Promise.all([
  server.createMember(),
  server.createMember(),
  server.createMember(),
]);
const validInput = await createListingInput(seller);

test('stores a listing with its facts, and concurrent repeats create one', async () => {
  const path = `/listings/${randomUUID()}`;
  const gearAttributes = { volumeL: 12, valve: 'din', workingPressureBar: 232, lastHydroTest: '2025-03' };
  const input = {
    ...validInput,
    title: ' Repeated ',
    brand: 'Faber',
    gearAttributes: { ...gearAttributes, material: null },
  };
  const [first, second] = await Promise.all([seller.put(path, input), seller.put(path, input)]);
  expect(second).toEqual(first);
  expect(first).toMatchObject({ title: 'Repeated', brand: 'Faber', status: 'available', seller: { id: seller.id } });
  expect((await buyer.get(path)).gearAttributes).toEqual(gearAttributes);
  expect(await listTitles(buyer, '/listings', { q: 'repeated' })).toEqual(['Repeated']);
});

test.each([
  [1999, 'EUR'],
  [125_000, 'EUR'],
  [15_000, 'JPY'],
  [0, 'EUR'],
  [MAX_PRICE_CENTS, 'IDR'],
])('priceCents %i %s reads back unchanged', async (priceCents, currency) => {
  const { path } = await createListing(seller, { priceCents, currency });
  expect(await buyer.get(path)).toMatchObject({ priceCents, currency });
});

test('rounds the position before storing it and measures distance from the rounded point', async () => {
  const { id } = await createListing(seller, { lat: -8.27491, lng: 115.59612 });
  const position = { lat: -8.27, lng: 115.6 };
  expect(await server.database.queryRow(sql`SELECT lat, lng FROM listings WHERE id = ${id}`)).toEqual(position);
  const { items } = await buyer.get('/listings?lat=-8.27&lng=115.6&radiusKm=0.01');
  expect(items).toMatchObject([{ id, ...position, distanceKm: 0 }]);
});

test.each([
  ['title', ' '],
  ['title', 'x'.repeat(81)],
  ['description', 'a\0b'],
  ['category', 'boat'],
  ['priceCents', -1],
  ['priceCents', 19.99],
  ['priceCents', '1999'],
  ['priceCents', 1e30],
  ['currency', 'XXX'],
  ['lat', 91],
  ['photoKeys', []],
  ['photoKeys', Array.from({ length: 9 }, () => validInput.photoKeys[0])],
  ['gearAttributes', { valve: 'm26' }],
  ['gearAttributes', { size: 'M' }],
  ['gearAttributes', { volumeL: 1e9 }],
  ['gearAttributes', { lastHydroTest: '2999-01' }],
  ['gearAttributes', { constructor: 1 }],
  ['gearAttributes', ['din']],
])('refuses an invalid %s (case %#)', async (fieldName, value) => {
  const path = `/listings/${randomUUID()}`;
  const { status, body } = await seller.request('PUT', path, { ...validInput, [fieldName]: value });
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [fieldName]]);
});

test("refuses another member's photo and stores nothing", async () => {
  const path = `/listings/${randomUUID()}`;
  const { status, body } = await stranger.request('PUT', path, validInput);
  expect([status, body.error.fields]).toEqual([422, { photoKeys: { code: 'photo_unavailable' } }]);
  expect((await stranger.request('GET', path)).status).toBe(404);
});

test('of two members who create the same listing id at once, one succeeds and the other changes nothing', async () => {
  const members = await Promise.all([server.createMember(), server.createMember()]);
  const inputs = await Promise.all(members.map((member) => createListingInput(member)));
  for (let iteration = 0; iteration < 10; iteration++) {
    const path = `/listings/${randomUUID()}`;
    const responses = await Promise.all(members.map((member, index) => member.request('PUT', path, inputs[index])));
    const [created, refused] = responses.toSorted((first, second) => first.status - second.status);
    expect([created.status, refused.status]).toEqual([200, 403]);
    expect(await buyer.get(path)).toMatchObject(created.body);
  }
});

test('an edit reorders the photos and keeps the status', async () => {
  const photos = [await seller.uploadPhoto(), await seller.uploadPhoto()];
  const photoKeys = photos.map((photo) => photo.storageKey);
  const listing = await createListing(seller, { photoKeys });
  expect(listing.photos).toEqual(photos);
  await seller.put(`${listing.path}/status`, { status: 'reserved' });
  expect(await listing.edit({ photoKeys: photoKeys.toReversed() })).toMatchObject({
    photos: photos.toReversed(),
    status: 'reserved',
  });
});

test('keeps the earlier price only after a drop in the same currency', async () => {
  const { edit } = await createListing(seller, { priceCents: 18_000 });
  expect((await edit({ priceCents: 15_000 })).previousPriceCents).toBe(18_000);
  expect((await edit({ priceCents: 15_000, title: 'Renamed' })).previousPriceCents).toBe(18_000);
  expect((await edit({ priceCents: 16_000 })).previousPriceCents).toBeNull();
  expect((await edit({ priceCents: 14_000, currency: 'GBP' })).previousPriceCents).toBeNull();
});

test('only the seller edits, changes the status or deletes', async () => {
  const { path } = await createListing(seller);
  expect((await stranger.request('PUT', path, await createListingInput(stranger))).status).toBe(403);
  expect((await stranger.request('PUT', `${path}/status`, { status: 'sold' })).status).toBe(403);
  expect((await stranger.request('DELETE', path)).status).toBe(403);
  expect(await stranger.get(path)).toMatchObject({ sellerId: seller.id, status: 'available' });
});

test('reserves, sells and relists, and names the buyer to the two parties only', async () => {
  const { path } = await createListing(seller);
  const setStatus = (body: object) => seller.request('PUT', `${path}/status`, body);
  await setStatus({ status: 'reserved', buyerId: buyer.id });
  expect(await buyer.get(path)).toMatchObject({ status: 'reserved', buyerId: buyer.id });
  expect(await stranger.get(path)).toMatchObject({ status: 'reserved', buyerId: null, buyer: null });
  expect((await setStatus({ status: 'reserved', buyerId: stranger.id })).status).toBe(409);

  const { body: soldListing } = await setStatus({ status: 'sold' });
  expect(soldListing).toMatchObject({ status: 'sold', buyerId: buyer.id, soldAt: expect.any(String) });
  expect((await setStatus({ status: 'sold' })).body.soldAt).toBe(soldListing.soldAt);
  expect((await setStatus({ status: 'available' })).body).toMatchObject({ buyerId: null, soldAt: null });
});

test('refuses the status removed, and the seller or an unknown member as buyer', async () => {
  const { path } = await createListing(seller);
  for (const body of [
    { status: 'removed' },
    { status: 'sold', buyerId: seller.id },
    { status: 'sold', buyerId: randomUUID() },
  ]) {
    expect((await seller.request('PUT', `${path}/status`, body)).status).toBe(422);
  }
});

test('deletion is repeatable, and a late save does not restore the listing', async () => {
  const { path, photos } = await createListing(seller, { title: 'Withdrawn' });
  await seller.delete(path);
  await seller.delete(path);
  expect((await seller.request('PUT', path, validInput)).body.error.code).toBe('listing_removed');
  expect((await seller.request('PUT', `${path}/status`, { status: 'available' })).status).toBe(404);
  expect((await seller.request('GET', path)).status).toBe(404);
  expect((await buyer.request('GET', `/media/${photos[0].storageKey}`)).status).toBe(404);
  expect(await listTitles(seller, '/listings', { q: 'withdrawn' })).toEqual([]);
});

test("lists a member's listings by status, with chat and unread counts for the seller only", async () => {
  const owner = await server.createMember();
  const listing = await createListing(owner, { title: 'Discussed' });
  await owner.put(`${(await createListing(owner, { title: 'Gone' })).path}/status`, { status: 'sold' });
  const conversation = await buyer.post('/conversations', { listingId: listing.id });
  const socket = await buyer.connectSocket();
  const acknowledgement = waitForEvent(socket, 'message:ack');
  socket.emit('message:send', { id: randomUUID(), conversationId: conversation.id, text: 'Still for sale?' });
  await acknowledgement;
  socket.close();

  const listPath = `/users/${owner.id}/listings`;
  expect(await listTitles(owner, listPath, { status: 'sold' })).toEqual(['Gone']);
  expect((await owner.get(`${listPath}?status=available`)).items).toMatchObject([{ chatCount: 1, unreadCount: 1 }]);
  expect((await buyer.get(`${listPath}?status=available`)).items).toMatchObject([{ chatCount: 0, unreadCount: 0 }]);
});

test('the detail counts the dives that the viewer and the seller did together', async () => {
  const owner = await server.createMember({ proRole: 'instructor' });
  const { path } = await createListing(owner);
  await acceptTag(buyer, (await putTaggedDive(owner, [buyer])).id);
  expect(await buyer.get(path)).toMatchObject({
    seller: { isPro: true },
    sellerProfile: { memberSince: owner.account.createdAt, sharedDiveCount: 1 },
  });
  expect((await stranger.get(path)).sellerProfile).toMatchObject({ sharedDiveCount: 0 });
});
