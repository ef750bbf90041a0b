import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { putSite, SITE_INPUT } from '@shotline/dev/testing/siteFixtures';
import { getTestDataPath, HAS_TEST_DATA } from '@shotline/dev/testing/testData';
import { expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';

const METRES_PER_DEGREE = 111_195;

const server = await setUpServer();
const creator = await server.createMember();
const member = await server.createMember();

function requestCreation(overrides) {
  return member.request('PUT', `/sites/${randomUUID()}`, { ...SITE_INPUT, confirmDuplicate: undefined, ...overrides });
}

test('a similar name within 200 m needs confirmation', async () => {
  const existing = await putSite(creator, { name: 'Ċirkewwa Arch', lat: 0, lng: 10 });
  const candidate = { name: 'CIRKEWWA arch reef', lat: 195 / METRES_PER_DEGREE, lng: 10 };
  expect(await requestCreation(candidate)).toMatchObject({
    status: 409,
    body: { error: { code: 'site_possible_duplicate', candidates: [{ id: existing.id, distanceKm: 0.195 }] } },
  });
  expect((await requestCreation({ ...candidate, lat: -205 / METRES_PER_DEGREE })).status).toBe(200);
  expect((await requestCreation({ ...candidate, name: 'Rozi' })).status).toBe(200);
  expect((await requestCreation({ ...candidate, confirmDuplicate: true })).status).toBe(200);
});

test('two sites named Manta Point, 450 km apart, give no warning', async () => {
  await putSite(creator, { name: 'Manta Point', lat: -8.79, lng: 115.53 });
  expect((await requestCreation({ name: 'Manta Point', lat: -8.54, lng: 119.6 })).status).toBe(200);
});

test('the check crosses the antimeridian', async () => {
  await putSite(creator, { name: 'Dateline', lat: -16.8, lng: 179.9995 });
  expect((await requestCreation({ name: 'Dateline', lat: -16.8, lng: -179.9995 })).status).toBe(409);
});

test('one of two concurrent duplicates is refused', async () => {
  const responses = await Promise.all([1, 2].map(() => requestCreation({ name: 'Twin', lat: 5, lng: 5 })));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.skipIf(!HAS_TEST_DATA)('each pair of real neighbouring sites gives its expected warning', async () => {
  const pairs = JSON.parse(await readFile(getTestDataPath('sites', 'duplicate-pairs.json'), 'utf8'));
  for (const { existing, candidate, expectedWarning } of pairs) {
    await putSite(creator, existing);
    expect((await requestCreation(candidate)).status, candidate.name).toBe(expectedWarning ? 409 : 200);
  }
});
