import { randomUUID } from 'node:crypto';
import { logSiteDive, putSite } from '@shotline/dev/testing/siteFixtures';
import { expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';

const server = await setUpServer();
const sourceCreator = await server.createMember();
const targetCreator = await server.createMember();
const diver = await server.createMember();
const moderator = await server.createMember({ role: 'moderator' });

function requestMerge(source: { id: string }, target: { id: string }, member = moderator) {
  return member.request('POST', `/sites/${source.id}/merge`, { targetId: target.id });
}

test('a merge moves dives, photos, centre links and suggestions, and keeps the name and the credit', async () => {
  const { storageKey } = await sourceCreator.uploadPhoto();
  const position = { lat: 10, lng: 10 };
  const source = await putSite(sourceCreator, {
    ...position,
    name: 'Blue Thistle',
    hazards: 'Current',
    maxDepthM: 40,
    photoKeys: [storageKey],
  });
  const target = await putSite(targetCreator, { ...position, name: 'Motorbike Hold' });
  const dive = await logSiteDive(diver, source.id, { visibility: 'private' });
  const { nextCursor } = await diver.get('/dives/changes');
  const centre = await diver.put(`/businesses/${randomUUID()}`, {
    ...position,
    name: 'Blue Divers',
    type: 'dive_centre',
    countryCode: 'EG',
    siteIds: [source.id],
  });
  const suggestion = await diver.post(`/sites/${source.id}/suggestions`, { fieldChanges: { level: 'advanced' } });

  expect(await moderator.get(`/sites/${source.id}/merge-preview?targetId=${target.id}`)).toMatchObject({
    source: { site: { id: source.id }, publicDiveCount: 0, centreCount: 1 },
    target: { site: { id: target.id }, centreCount: 0 },
  });
  expect((await requestMerge(source, target)).body).toMatchObject({
    id: target.id,
    name: 'Motorbike Hold',
    aliases: ['Blue Thistle'],
    maxDepthM: 20,
    hazards: 'Current',
    creator: { id: targetCreator.id },
    contributors: [{ id: sourceCreator.id }],
    photos: [{ storageKey, photographer: { id: sourceCreator.id } }],
  });
  expect((await diver.get(`/dives/changes?cursor=${nextCursor}`)).items).toMatchObject([
    { id: dive.id, siteId: target.id, siteName: 'Motorbike Hold', updatedAt: dive.updatedAt },
  ]);
  expect((await diver.get(`/businesses/${centre.id}`)).siteIds).toEqual([target.id]);
  expect((await diver.get('/sites?q=blue+thistle')).items).toMatchObject([{ id: target.id }]);
  expect((await diver.get('/sites/clusters?west=9&south=9&east=11&north=11&zoom=6')).items).toMatchObject([
    { siteCount: 1, site: { id: target.id } },
  ]);
  expect((await targetCreator.get('/notifications')).items).toMatchObject([{ targetId: suggestion.id }]);
  expect((await sourceCreator.get('/notifications')).items).toEqual([]);
  await expect(putSite(diver, { ...position, name: 'blue thistle', confirmDuplicate: false })).rejects.toThrow(
    'site_possible_duplicate',
  );
});

test('old ids redirect through a chain, also for a late dive', async () => {
  const [first, second, third] = await Promise.all(
    [1, 2, 3].map((index) => putSite(sourceCreator, { name: `Chain ${index}` })),
  );
  await requestMerge(first, second);
  await requestMerge(second, third);
  expect(await diver.get(`/sites/${first.id}`)).toMatchObject({
    id: third.id,
    aliases: ['Chain 2', 'Chain 1'],
    contributors: [],
  });
  const lateDive = await logSiteDive(diver, first.id);
  expect(lateDive.siteId).toBe(third.id);
  expect((await diver.get(`/sites/${first.id}/dives`)).items).toMatchObject([{ id: lateDive.id }]);
  expect(await diver.post(`/sites/${first.id}/suggestions`, { fieldChanges: { hazards: 'Nets' } })).toMatchObject({
    siteId: third.id,
  });
  await expect(putSite(sourceCreator, {}, first.id)).rejects.toThrow(/409.*site_merged/);
});

test('cycles are refused, and a repeated merge changes nothing', async () => {
  const [source, target, other] = await Promise.all([1, 2, 3].map(() => putSite(sourceCreator)));
  expect((await requestMerge(source, source)).body.error.code).toBe('site_merge_cycle');
  const { body: mergedSite } = await requestMerge(source, target);
  expect((await requestMerge(source, target)).body).toEqual(mergedSite);
  expect(await requestMerge(target, source)).toMatchObject({
    status: 409,
    body: { error: { code: 'site_merge_cycle' } },
  });
  expect((await requestMerge(source, other)).body.error.code).toBe('site_merged');
});

test('one of two opposite concurrent merges is refused', async () => {
  const [first, second] = await Promise.all([putSite(sourceCreator), putSite(targetCreator)]);
  const responses = await Promise.all([requestMerge(first, second), requestMerge(second, first)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('only a moderator merges, and only existing sites', async () => {
  const [source, target] = await Promise.all([putSite(sourceCreator), putSite(sourceCreator)]);
  expect((await requestMerge(source, target, sourceCreator)).status).toBe(403);
  expect((await requestMerge(source, { id: randomUUID() })).status).toBe(404);
  expect((await requestMerge({ id: randomUUID() }, target)).status).toBe(404);
});
