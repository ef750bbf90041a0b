import { logSiteDive, putSite } from '@shotline/dev/testing/siteFixtures';
import { expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';

const server = await setUpServer();
const diver = await server.createMember();
const [commonSpecies, rareSpecies] = (await diver.get('/species')).items;

test('conditions are medians by local month, with the species seen', async () => {
  const { id } = await putSite(diver);
  await logSiteDive(diver, id, { waterTempC: 24, visibilityM: 10, speciesIds: [commonSpecies.id, rareSpecies.id] });
  await logSiteDive(diver, id, { waterTempC: 25, visibilityM: 20, speciesIds: [commonSpecies.id] });
  await logSiteDive(diver, id, {
    startAt: '2025-06-30T22:00:00.000Z',
    utcOffsetMin: 480,
    waterTempC: 0,
    visibilityM: 60,
  });
  await logSiteDive(diver, id);
  expect(await diver.get(`/sites/${id}/conditions`)).toEqual({
    temperatures: [
      { month: 6, waterTempC: 24.5, diveCount: 2 },
      { month: 7, waterTempC: 0, diveCount: 1 },
    ],
    visibilityM: 20,
    species: [
      { id: commonSpecies.id, commonName: commonSpecies.commonName, diveCount: 2 },
      { id: rareSpecies.id, commonName: rareSpecies.commonName, diveCount: 1 },
    ],
  });
});

test("private, followers-only and deleted dives do not count, even the caller's own", async () => {
  const { id } = await putSite(diver);
  const readings = { waterTempC: 24, visibilityM: 10, speciesIds: [commonSpecies.id] };
  await logSiteDive(diver, id, { ...readings, visibility: 'private' });
  await logSiteDive(diver, id, { ...readings, visibility: 'followers' });
  const deletedDive = await logSiteDive(diver, id, readings);
  await diver.delete(`/dives/${deletedDive.id}?updatedAt=${new Date().toISOString()}`);
  expect(await diver.get(`/sites/${id}/conditions`)).toEqual({ temperatures: [], visibilityM: null, species: [] });
});
