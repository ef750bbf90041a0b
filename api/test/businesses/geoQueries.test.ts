import { getDistanceKm } from '@shotline/core/geo/coordinates';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { beforeEach, expect, test } from 'vitest';
import { fetchAllItems } from '../paging.ts';
import { setUpServer } from '../setUpServer.ts';
import { createBusiness } from './businessFixtures.ts';

const WORLD = 'west=-180&south=-90&east=180&north=90';

const server = await setUpServer();
const member = await server.createMember();

beforeEach(async () => void (await server.database.execute(sql`DELETE FROM businesses`)));

function listAllPages(query: string) {
  return fetchAllItems(member, `/businesses?${query}&limit=3`);
}

async function listNames(query: string) {
  return (await listAllPages(query)).map((business) => business.name);
}

async function listClusters(query: string) {
  return (await member.get(`/businesses/clusters?${query}`)).items;
}

test('lists by name, with search and filters', async () => {
  await createBusiness(member, { name: 'zebra divers', countryCode: 'EG' });
  await createBusiness(member, { name: 'Élan Plongée', type: 'school' });
  await createBusiness(member, { name: 'Fins', type: 'shop' });
  await createBusiness(member, { name: 'abyss Divers' });
  expect(await listNames('')).toEqual(['abyss Divers', 'Élan Plongée', 'Fins', 'zebra divers']);
  expect(await listNames('q=plongee')).toEqual(['Élan Plongée']);
  expect(await listNames('q=div&countryCode=EG')).toEqual(['zebra divers']);
  expect(await listNames('type=shop')).toEqual(['Fins']);
  expect(await listClusters(`${WORLD}&zoom=2&type=shop`)).toMatchObject([{ placeCount: 1, place: { name: 'Fins' } }]);
});

test('pages nearest first through ties and across the antimeridian', async () => {
  const origin = { lat: -17, lng: 179.9 };
  const longitudes = [-179.9, ...Array(7).fill(179), -178, 0];
  await Promise.all(longitudes.map((lng) => createBusiness(member, { lat: -17, lng })));
  const items = await listAllPages(`sort=distance&lat=${origin.lat}&lng=${origin.lng}`);
  expect(items.map((item) => item.lng)).toEqual(longitudes);
  expect(new Set(items.map((item) => item.id)).size).toBe(longitudes.length);
  for (const item of items) expect(item.distanceKm).toBeCloseTo(getDistanceKm(origin, item), 2);
});

test.each([
  ['?sort=distance', 422],
  ['?lat=10', 422],
  ['?sort=distance&lat=1&lng=1&cursor=abc', 400],
  ['?sort=distance&lat=5e-324&lng=5e-324', 200],
  ['/clusters?west=0&south=10&east=1&north=5&zoom=3', 422],
  ['/clusters?west=180&south=90&east=-180&north=90&zoom=24', 200],
])('GET /businesses%s answers %d', async (suffix, expectedStatus) => {
  expect((await member.request('GET', `/businesses${suffix}`)).status).toBe(expectedStatus);
});

test.each([7, 12])('a viewport over Fiji at zoom %d has places on both sides of the antimeridian', async (zoom) => {
  for (const lng of [178, -179, 100, -170]) await createBusiness(member, { lat: -17, lng });
  expect(await listClusters(`west=177&south=-19&east=-178&north=-15&zoom=${zoom}`)).toMatchObject([
    { lng: -179 },
    { lng: 178 },
  ]);
});

test('a cluster separates at its expansionZoom, and places on one point have none', async () => {
  for (const lng of [14.3, 14.3, 14.35]) await createBusiness(member, { lat: 36, lng });
  const [cluster] = await listClusters(`${WORLD}&zoom=2`);
  expect(cluster.placeCount).toBe(3);
  expect(await listClusters(`west=14.2&south=35.9&east=14.4&north=36.1&zoom=${cluster.expansionZoom}`)).toMatchObject([
    { lat: 36, lng: 14.3, placeCount: 2, expansionZoom: null },
    { placeCount: 1, place: { lng: 14.35 } },
  ]);
});

test('the roll-up equals direct clustering after inserts, moves and deletions', async () => {
  const degreesArbitrary = fc.double({ min: -90, max: 90, noNaN: true });
  await fc.assert(
    fc.asyncProperty(fc.array(degreesArbitrary), degreesArbitrary, fc.nat(9), async (latitudes, threshold, zoom) => {
      await server.database.execute(sql`
        INSERT INTO businesses (id, name, type, lat, lng, country_code)
        SELECT gen_random_uuid(), 'Shop', 'shop', lat, 2 * lat, 'MT' FROM unnest(${latitudes}::float8[]) AS lat`);
      await server.database.execute(sql`UPDATE businesses SET lng = -lng WHERE lat > ${threshold}`);
      await server.database.execute(sql`DELETE FROM businesses WHERE abs(lat - ${threshold}) BETWEEN 1 AND 20`);
      const limit = 90 / 2 ** Math.max(0, zoom - 3);
      const viewport = `west=${-2 * limit}&south=${-limit}&east=${2 * limit}&north=${limit}&zoom=${zoom}`;
      expect(await listClusters(viewport)).toEqual(await listClusters(`${viewport}&countryCode=MT`));
    }),
    { numRuns: 40 },
  );
});
