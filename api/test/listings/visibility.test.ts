import { createListing } from '@shotline/dev/testing/listingFixtures';
import type { TestMember } from '@shotline/dev/testing/testServer';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { releaseMemberListings, setListingHidden } from '../../server/services/listings/listingMaintenance.ts';
import { setUpServer } from '../setUpServer.ts';

const server = await setUpServer();
const { database, realtime } = server.context;

async function createSavedListing() {
  const [seller, buyer] = await Promise.all([server.createMember(), server.createMember()]);
  const listing = await createListing(seller);
  await Promise.all([seller, buyer].map((member) => member.put(`/saved-listings/${listing.id}`)));
  return { seller, buyer, listing };
}

/** Checks the detail, the photo and every list. */
async function expectVisibility(viewer: TestMember, listing, isVisible: boolean) {
  for (const path of [listing.path, `/media/${listing.photos[0].storageKey}`]) {
    expect((await viewer.request('GET', path)).status, path).toBe(isVisible ? 200 : 404);
  }
  for (const path of [
    '/listings',
    '/listings?q=steel',
    '/listings?sort=distance&lat=36&lng=14',
    '/listings?sort=price_asc&currency=EUR',
    `/users/${listing.sellerId}/listings`,
    '/saved-listings',
  ]) {
    expect(
      (await viewer.get(path)).items.some((item) => item.id === listing.id),
      path,
    ).toBe(isVisible);
  }
}

test('a sold listing stays visible for 30 days from soldAt, and to its seller afterwards', async () => {
  const { seller, buyer, listing } = await createSavedListing();
  await seller.put(`${listing.path}/status`, { status: 'sold' });
  const backdateSale = (age: string) =>
    database.execute(sql`
      UPDATE listings SET sold_at = now() - ${age}::interval, created_at = now() - interval '1 year' WHERE id = ${listing.id}`);
  await backdateSale('29 days 23 hours');
  await expectVisibility(buyer, listing, true);
  await backdateSale('30 days 1 minute');
  await listing.edit({ description: 'An edit does not extend the period.' });
  await expectVisibility(buyer, listing, false);
  await expectVisibility(seller, listing, true);
});

test.each(['seller', 'buyer'])('a block by the %s hides the listing', async (blockerRole) => {
  const { seller, buyer, listing } = await createSavedListing();
  const [blocker, blocked] = blockerRole === 'seller' ? [seller, buyer] : [buyer, seller];
  await blocker.put(`/blocks/${blocked.id}`);
  await expectVisibility(buyer, listing, false);
  expect((await buyer.request('PUT', `/saved-listings/${listing.id}`)).status).toBe(404);
  expect((await seller.request('PUT', `${listing.path}/status`, { status: 'sold', buyerId: buyer.id })).status).toBe(
    403,
  );
  await blocker.delete(`/blocks/${blocked.id}`);
  await expectVisibility(buyer, listing, true);
});

test('a listing that a moderator hid stays hidden after an edit', async () => {
  const { seller, buyer, listing } = await createSavedListing();
  await database.runTransaction((transaction) => setListingHidden(transaction, realtime, listing.id, true));
  expect((await listing.edit({ brand: 'Faber' })).isHidden).toBe(true);
  await expectVisibility(buyer, listing, false);
  await expectVisibility(seller, listing, true);
});

test("a suspended seller's listing is hidden", async () => {
  const { seller, buyer, listing } = await createSavedListing();
  await database.execute(sql`UPDATE users SET suspended_at = now() WHERE id = ${seller.id}`);
  await expectVisibility(buyer, listing, false);
});

test("releaseMemberListings releases a buyer's reservation and removes a seller's listing", async () => {
  const { seller, buyer, listing } = await createSavedListing();
  await seller.put(`${listing.path}/status`, { status: 'reserved', buyerId: buyer.id });
  await database.runTransaction((transaction) => releaseMemberListings(transaction, realtime, buyer.id));
  expect(await seller.get(listing.path)).toMatchObject({ status: 'available', buyerId: null });
  await database.runTransaction((transaction) => releaseMemberListings(transaction, realtime, seller.id));
  await expectVisibility(buyer, listing, false);
});
