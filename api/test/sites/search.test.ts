import { putSite } from '@shotline/dev/testing/siteFixtures';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';
import { fetchAllItems } from '../paging.ts';
import { setUpServer } from '../setUpServer.ts';

const server = await setUpServer();
const member = await server.createMember();
const otherMember = await server.createMember();
await putSite(member, { name: 'SS Thistlegorm', type: 'wreck', lat: 27.8142, lng: 33.92, maxDepthM: 32 });
await putSite(member, { name: "Shark's Bay", lat: 27.95, lng: 34.38 });
await putSite(member, {
  name: 'P29',
  type: 'wreck',
  vesselName: 'Boltenhagen',
  countryCode: 'MT',
  lat: 35.99,
  lng: 14.32,
  maxDepthM: 36,
});
await putSite(member, { name: 'Ċirkewwa Arch', countryCode: 'MT', lat: 35.99, lng: 14.32, maxDepthM: 18 });
await putSite(otherMember, { name: 'White Wall', type: 'wall', countryCode: 'FJ', lat: -16.8, lng: 179.93 });
await putSite(otherMember, { name: 'Lau Passage', countryCode: 'FJ', lat: -17.2, lng: -178.9 });

async function listNames(query: string) {
  return (await member.get(`/sites?${query}`)).items.map((site) => site.name);
}

async function listClusters(query: string) {
  return (await member.get(`/sites/clusters?${query}`)).items;
}

test.each([
  ['q=THISTLE', ['SS Thistlegorm']],
  ['q=thistelgorm', ['SS Thistlegorm']],
  ['q=cirkewwa', ['Ċirkewwa Arch']],
  ['q=sharks+bay', ["Shark's Bay"]],
  ['q=boltenhagen', ['P29']],
  ['q=%25', []],
  ['type=wreck', ['P29', 'SS Thistlegorm']],
  ['type=wreck&maxDepthM=32', ['SS Thistlegorm']],
  ['countryCode=mt', ['Ċirkewwa Arch', 'P29']],
  ['lat=27.9&lng=34.4&radiusKm=100&sort=distance', ["Shark's Bay", 'SS Thistlegorm']],
  ['lat=-16.8&lng=-179.9&sort=distance&limit=2', ['White Wall', 'Lau Passage']],
])('GET /sites?%s', async (query, expectedNames) => {
  expect(await listNames(query)).toEqual(expectedNames);
});

test("creatorId lists a member's sites", async () => {
  expect(await listNames(`creatorId=${otherMember.id}`)).toEqual(['Lau Passage', 'White Wall']);
});

async function listPagedNames(query: string) {
  return (await fetchAllItems(member, `/sites?${query}&limit=1`)).map((site) => site.name);
}

test.each(['sort=name', 'sort=distance&lat=36&lng=14'])('pages of %s hold every site once', async (query) => {
  const names = await listPagedNames(query);
  expect(names).toEqual(await listNames(query));
  expect(names).toHaveLength(6);
});

test('search pages are complete whether or not the matches lie early in name order', async () => {
  const rows = await server.database.queryRows<{ id: string; name: string }>(sql`
    INSERT INTO sites (id, name, type, lat, lng)
    SELECT gen_random_uuid(), CASE WHEN number BETWEEN 104 AND 297 THEN 'Marker ' || number ELSE 'Marker ' || number || ' Pinnacle' END, 'other', 0, 0
    FROM generate_series(100, 300) AS number RETURNING id, name`);
  onTestFinished(async () => void (await server.database.execute(sql`DELETE FROM sites WHERE type = 'other'`)));
  expect(await listPagedNames('q=pinnacle')).toEqual(
    rows.map((row) => row.name).filter((name) => name.endsWith('Pinnacle')),
  );
});

test('a result has its country and distance', async () => {
  const { items } = await member.get('/sites?q=p29&lat=36.99&lng=14.32');
  expect(items).toMatchObject([{ countryCode: 'MT', distanceKm: expect.closeTo(111.2, 1) }]);
});

test.each([
  ['/sites?sort=distance', 422],
  ['/sites?maxDepthM=deep', 422],
  ['/sites?cursor=x', 400],
  ['/sites/clusters?zoom=3', 422],
])('GET %s answers %i', async (path, expectedStatus) => {
  expect((await member.request('GET', path)).status).toBe(expectedStatus);
});

test('clusters count the sites that match the filters', async () => {
  const world = 'west=-180&south=-85&east=180&north=85&zoom=1';
  for (const [filter, expectedCount] of Object.entries({ '': 6, 'type=wreck': 2, 'q=wall': 1, 'countryCode=IS': 0 })) {
    const clusters = await listClusters(`${world}&${filter}`);
    expect(clusters.reduce((sum, cluster) => sum + cluster.siteCount, 0)).toBe(expectedCount);
  }
});

test('a viewport over Fiji has sites on both sides of the antimeridian', async () => {
  const clusters = await listClusters('west=177&south=-19&east=-178&north=-15&zoom=7');
  expect(clusters.map((cluster) => cluster.site.name).sort()).toEqual(['Lau Passage', 'White Wall']);
});

test('sites on one point stay one cluster without an expansion zoom', async () => {
  expect(await listClusters('west=14.3&south=35.98&east=14.34&north=36&zoom=15')).toMatchObject([
    { siteCount: 2, expansionZoom: null },
  ]);
});
