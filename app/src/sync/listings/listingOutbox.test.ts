import { randomUUID } from 'node:crypto';
import { createListingInput } from '@shotline/dev/testing/listingFixtures';
import { startTestServer } from '@shotline/dev/testing/testServer';
import { afterAll, expect, test } from 'vitest';
import { openSyncDevice } from '../../../test/syncDevice';
import { discardListingDraft, queueListingDraft } from './listingOutbox';

const server = await startTestServer();
afterAll(() => server.stop());

async function queueNewListing() {
  const seller = await server.createMember();
  const device = await openSyncDevice(server.url, seller);
  const draft = { listingId: randomUUID(), input: await createListingInput(seller), photos: [], isNew: true };
  await queueListingDraft(device.engine.store, draft);
  const listStoredListings = async () => (await seller.get(`/users/${seller.id}/listings`)).items;
  return { seller, device, draft, listStoredListings };
}

test('a lost response, an edit and a restart leave one listing with the edit', async () => {
  const { device, draft, listStoredListings } = await queueNewListing();
  await device.flushOutbox('responses_lost');
  await queueListingDraft(device.engine.store, { ...draft, input: { ...draft.input, title: 'Edited' } });
  await device.restartEngine();
  await device.flushOutbox('online');
  expect(await listStoredListings()).toMatchObject([{ title: 'Edited' }]);
  expect(device.listOutbox()).toEqual([]);
});

test.each(['offline', 'responses_lost'] as const)(
  'a new listing discarded after an attempt in state %s is not published',
  async (networkState) => {
    const { device, draft, listStoredListings } = await queueNewListing();
    await device.flushOutbox(networkState);
    await discardListingDraft(device.engine.store, draft);
    await device.flushOutbox('online');
    expect([await listStoredListings(), device.listOutbox()]).toEqual([[], []]);
  },
);

test('an edit of a listing deleted on another device fails and keeps its draft', async () => {
  const { seller, device, draft, listStoredListings } = await queueNewListing();
  await device.flushOutbox('online');
  await seller.delete(`/listings/${draft.listingId}`);
  await queueListingDraft(device.engine.store, { ...draft, isNew: false });
  await device.flushOutbox('online');
  expect(device.listOutbox()).toMatchObject([
    { state: 'failed', error: { code: 'listing_removed' }, payload: { input: draft.input } },
  ]);
  expect(await listStoredListings()).toEqual([]);
});
