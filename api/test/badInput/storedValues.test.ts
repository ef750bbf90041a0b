import { randomUUID } from 'node:crypto';
import { createListing } from '@shotline/dev/testing/listingFixtures';
import { logSiteDive, putSite } from '@shotline/dev/testing/siteFixtures';
import { waitForJobs } from '@shotline/dev/testing/waitForJobs';
import { expect, test } from 'vitest';
import { createBusiness } from '../businesses/businessFixtures.ts';
import { setUpServer } from '../setUpServer.ts';

// An extreme value that validation accepts must not fail a later query, cursor or job of another member.

const server = await setUpServer();
const [author, reader] = await Promise.all([server.createMember(), server.createMember()]);
const photoKeys = [(await author.uploadPhoto()).storageKey];

/** Reads one item for each page, so that every stored value passes through a cursor. */
async function listAllIds(path: string, query: Record<string, unknown> = {}) {
  const ids: string[] = [];
  let cursor = '';
  do {
    const page = await reader.get(`${path}?${new URLSearchParams({ ...query, limit: '1', cursor })}`);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

async function expectPlacesListed({ name = 'Place', ...position }, query: Record<string, unknown>) {
  const placeFactories = {
    '/sites': () => putSite(author, { name, ...position }),
    '/businesses': () => createBusiness(author, { name, ...position }),
    '/listings': () => createListing(author, { title: name, ...position, photoKeys }),
  };
  for (const [path, createPlace] of Object.entries(placeFactories)) {
    const placeIds = [(await createPlace()).id, (await createPlace()).id];
    expect(await listAllIds(path, query), path).toEqual(expect.arrayContaining(placeIds));
  }
  await waitForJobs(server);
}

test.each([
  [Number.MIN_VALUE, -Number.MIN_VALUE],
  [1e-160, 1e-310],
  [90, 180],
  [-90, -180],
])('places at lat %s, lng %s are listed and clustered', async (lat, lng) => {
  await expectPlacesListed({ lat, lng }, { lat, lng, radiusKm: 1, sort: 'distance' });
  for (const zoom of [0, 24]) {
    const { items } = await reader.get(
      `/sites/clusters?west=${lng}&east=${lng}&south=${lat}&north=${lat}&zoom=${zoom}`,
    );
    expect(items, `zoom ${zoom}`).toHaveLength(1);
  }
});

test.each([
  ['tsquery syntax', "one'\\ & !(two):* <->"],
  ['characters that unaccent turns into punctuation', 'three\uff3c\u02bc\uff05\u0149\u2034'],
  ['control characters', `four${'\u0001'.repeat(76)}`],
  ['characters that expand', '\u33af\u2167'.repeat(40)],
  ['supplementary characters', '\u{20000}'.repeat(80)],
])('a name with %s is found by itself', async (_description, name) => {
  await reader.put(`/saved-searches/${randomUUID()}`, { q: name });
  await expectPlacesListed({ name }, { q: name });
  const displayName = [...name].slice(0, 60).join('');
  await author.patch('/me', { displayName });
  expect(await listAllIds('/users', { q: displayName })).toEqual([author.id]);
});

test('dives with boundary times and subnormal numbers are listed and summarized', async () => {
  const site = await putSite(author);
  const diveIds: string[] = [];
  for (const startAt of ['2999-12-31T23:59:59.999999999Z', '2025-01-01T24:00Z', '1900-01-01T00:00Z']) {
    const fields = {
      startAt,
      updatedAt: startAt,
      maxDepthM: Number.MIN_VALUE,
      waterTempC: -Number.MIN_VALUE,
      visibilityM: 1e-320,
    };
    diveIds.push((await logSiteDive(author, site.id, fields)).id);
  }
  expect(await listAllIds(`/sites/${site.id}/dives`)).toEqual(diveIds);
  expect(await reader.get(`/sites/${site.id}/conditions`)).toMatchObject({ visibilityM: 0 });
  expect(await reader.get(`/users/${author.id}`)).toMatchObject({ diveTotals: { diveCount: 3 } });
});
