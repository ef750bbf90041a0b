import { waitForJobs } from '@shotline/dev/testing/waitForJobs';
import { randomUUID } from 'node:crypto';
import { createListing } from '@shotline/dev/testing/listingFixtures';
import type { TestMember } from '@shotline/dev/testing/testServer';
import { expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';
import { listTitles } from './listingQueries.ts';

const server = await setUpServer();
const seller = await server.createMember();

async function listAlerts(member: TestMember) {
  await waitForJobs(server);
  return (await member.get('/notifications')).items;
}

async function createSearcher(...searches: object[]) {
  const member = await server.createMember();
  for (const filters of searches) await member.put(`/saved-searches/${randomUUID()}`, filters);
  return member;
}

test('saving a listing is repeatable and private', async () => {
  const buyer = await server.createMember();
  const { id, path } = await createListing(seller, { title: 'Saved twice' });
  await buyer.put(`/saved-listings/${id}`);
  await buyer.put(`/saved-listings/${id}`);
  expect(await listTitles(buyer, '/saved-listings')).toEqual(['Saved twice']);
  expect([(await buyer.get(path)).isSaved, (await seller.get(path)).isSaved]).toEqual([true, false]);
  await buyer.delete(`/saved-listings/${id}`);
  expect(await listTitles(buyer, '/saved-listings')).toEqual([]);
});

test('a price drop notifies the members who saved the listing, once with the latest price', async () => {
  const [buyer, blockedBuyer] = await Promise.all([server.createMember(), server.createMember()]);
  const listing = await createListing(seller, { priceCents: 18_000, currency: 'GBP' });
  await Promise.all([buyer, blockedBuyer].map((member) => member.put(`/saved-listings/${listing.id}`)));
  await seller.put(`/blocks/${blockedBuyer.id}`);
  await listing.edit({ priceCents: 19_000 });
  await listing.edit({ priceCents: 17_000, currency: 'EUR' });
  expect(await listAlerts(buyer)).toEqual([]);

  await listing.edit({ priceCents: 16_000, currency: 'EUR' });
  await listing.edit({ priceCents: 15_000, currency: 'EUR' });
  expect(await listAlerts(buyer)).toMatchObject([
    {
      type: 'price_drop',
      targetId: listing.id,
      details: { title: listing.title, priceCents: 15_000, currency: 'EUR' },
    },
  ]);
  expect(await listAlerts(blockedBuyer)).toEqual([]);
});

test('a saved search notifies on a new listing only when every filter matches', async () => {
  const filters = {
    q: 'scubapor',
    category: 'regulator',
    condition: 'good',
    valve: 'din',
    currency: 'EUR',
    minPriceCents: 10_000,
    maxPriceCents: 20_000,
    countryCode: 'MT',
    lat: 35.9,
    lng: 14.5,
    radiusKm: 10,
  };
  const buyer = await createSearcher(filters);
  const match = { title: 'Scubapro MK25', category: 'regulator', gearAttributes: { valve: 'din' } };
  for (const mismatch of [
    { title: 'Apeks XTX50' },
    { category: 'tank' },
    { condition: 'fair' },
    { gearAttributes: {} },
    { currency: 'JPY' },
    { priceCents: 9999 },
    { priceCents: 20_001 },
    { countryCode: 'IT' },
    { lat: 36.04, lng: 14.24 },
  ]) {
    await createListing(seller, { ...match, ...mismatch });
  }
  const listing = await createListing(seller, match);
  expect(await listAlerts(buyer)).toMatchObject([{ type: 'saved_search_match', targetId: listing.id }]);
  expect(await listTitles(buyer, '/listings', filters)).toEqual([listing.title]);
});

test('a saved search matches a prefix and each kind of typo, as the market search does', async () => {
  const matchingTexts = ['h', 'holl', 'hollis', 'holis', 'holliis', 'hillis', 'ohllis', 'sms 75', 'sms75 holl'];
  const searchTexts = [...matchingTexts, 'hlois', 'hollis katana', 'sms76', '!'];
  const buyers = await Promise.all(searchTexts.map((q) => createSearcher({ q, countryCode: 'NO' })));
  await createListing(seller, { title: 'Hollis SMS75', countryCode: 'NO' });
  const alertLists = await Promise.all(buyers.map(listAlerts));
  const titleLists = await Promise.all(
    searchTexts.map((q) => listTitles(seller, '/listings', { q, countryCode: 'NO' })),
  );
  for (const lists of [alertLists, titleLists])
    expect(searchTexts.filter((_text, index) => lists[index].length === 1)).toEqual(matchingTexts);
});

test('a saved search without text matches with or without a category and a country', async () => {
  const searches = [
    { condition: 'fair' },
    { category: 'camera' },
    { countryCode: 'SE' },
    { category: 'camera', countryCode: 'SE' },
  ];
  const buyers = await Promise.all(searches.map((filters) => createSearcher(filters)));
  await createListing(seller, { condition: 'good', category: 'mask', countryCode: 'FI' });
  const { id } = await createListing(seller, {
    title: '???',
    condition: 'fair',
    category: 'camera',
    countryCode: 'SE',
  });
  for (const buyer of buyers) expect(await listAlerts(buyer)).toMatchObject([{ targetId: id }]);
});

test('a member is notified once for a listing, across searches, edits and relisting', async () => {
  const buyer = await createSearcher({ q: 'suunto' }, { q: 'zoop' });
  const listing = await createListing(seller, { title: 'Suunto Zoop' });
  expect(await listAlerts(buyer)).toHaveLength(1);
  await buyer.post('/notifications/read');
  await listing.edit({ description: 'New battery' });
  for (const status of ['sold', 'available']) await seller.put(`${listing.path}/status`, { status });
  expect(await listAlerts(buyer)).toMatchObject([{ readAt: expect.any(String) }]);
});

test('an older listing is a new match when its price enters the range or it is relisted', async () => {
  const [matching, expensive, sold] = await Promise.all(
    [9000, 15_000, 9000].map((priceCents) => createListing(seller, { title: 'Garmin', priceCents })),
  );
  await seller.put(`${sold.path}/status`, { status: 'sold' });
  const buyer = await createSearcher({ q: 'garmin', currency: 'EUR', maxPriceCents: 10_000 });
  await matching.edit({ priceCents: 8000 });
  await expensive.edit({ priceCents: 10_000 });
  await seller.put(`${sold.path}/status`, { status: 'available' });
  expect((await listAlerts(buyer)).map((alert) => alert.targetId).sort()).toEqual([expensive.id, sold.id].sort());
});

test('neither the seller nor a blocked member is notified of a match', async () => {
  const [owner, blockedBuyer] = await Promise.all([createSearcher({ q: 'santi' }), createSearcher({ q: 'santi' })]);
  await blockedBuyer.put(`/blocks/${owner.id}`);
  await createListing(owner, { title: 'Santi drysuit' });
  await waitForJobs(server);
  await blockedBuyer.delete(`/blocks/${owner.id}`);
  expect([await listAlerts(owner), await listAlerts(blockedBuyer)]).toEqual([[], []]);
});

test('a saved search stores a rounded position and belongs to its member', async () => {
  const buyer = await server.createMember();
  const path = `/saved-searches/${randomUUID()}`;
  expect((await buyer.put(path, { q: ' wing ', lat: 35.91234, lng: 14.50678 })).filters).toEqual({ q: 'wing' });
  await buyer.put(path, { lat: 35.91234, lng: 14.50678, radiusKm: 10 });
  expect((await seller.request('PUT', path, { q: 'other' })).status).toBe(404);
  await seller.delete(path);
  expect((await buyer.get('/saved-searches')).items).toMatchObject([
    { filters: { lat: 35.91, lng: 14.51, radiusKm: 10 } },
  ]);
  expect((await buyer.request('PUT', path, { maxPriceCents: 100 })).status).toBe(422);

  await buyer.delete(path);
  await createListing(seller);
  expect(await listAlerts(buyer)).toEqual([]);
});

test('a member has at most 20 saved searches, also under concurrent requests', async () => {
  const buyer = await server.createMember();
  const responses = await Promise.all(
    Array.from({ length: 22 }, (_value, index) =>
      buyer.request('PUT', `/saved-searches/${randomUUID()}`, { q: `mk${index}` }),
    ),
  );
  expect(responses.filter((response) => response.status === 409)).toHaveLength(2);
  expect((await buyer.get('/saved-searches')).nextCursor).toBeNull();
});
