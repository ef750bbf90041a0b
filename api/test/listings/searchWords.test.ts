import { waitForJobs } from '@shotline/dev/testing/waitForJobs';
import { randomUUID } from 'node:crypto';
import { createListing, createListingInput } from '@shotline/dev/testing/listingFixtures';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { enqueueJob } from '../../server/repositories/jobQueue.ts';
import { insertListing } from '../../server/repositories/listings/listingWrites.ts';
import { setUpServer } from '../setUpServer.ts';
import { listTitles } from './listingQueries.ts';

const server = await setUpServer();
const seller = await server.createMember();

test('a writer does not wait for an open transaction that added the same words', async () => {
  const input = await createListingInput(seller, { title: 'Halcyon Evolve' });
  await server.database.runTransaction(async (transaction) => {
    await insertListing(transaction, seller.id, randomUUID(), input);
    await createListing(seller, input);
  });
  expect(await listTitles(seller, '/listings', { q: 'halcoyn' })).toEqual([input.title, input.title]);
});

test('an edit replaces the searchable words', async () => {
  const listing = await createListing(seller, { title: 'Poseidon' });
  await listing.edit({ title: 'Shearwater', description: 'x'.repeat(10_000) });
  expect(await listTitles(seller, '/listings', { q: 'poseidon' })).toEqual([]);
  expect(await listTitles(seller, '/listings', { q: 'sheerwater' })).toEqual(['Shearwater']);
});

test('the cleanup job deletes only words that no listing contains', async () => {
  await seller.delete((await createListing(seller, { description: 'Aqualung Triq' })).path);
  await createListing(seller, { title: 'Aqualung' });
  await enqueueJob(server.database, 'delete_unused_listing_words', {});
  await waitForJobs(server);
  expect(
    await server.database.queryRows(sql`SELECT DISTINCT word FROM search_words WHERE word IN ('aqualung', 'triq')`),
  ).toEqual([{ word: 'aqualung' }]);
});
