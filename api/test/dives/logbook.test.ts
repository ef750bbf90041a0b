import { randomUUID } from 'node:crypto';
import { waitForEvent } from '@shotline/dev/testing/testServer';
import { expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';
import { buildDiveInput, captureChanges, getStamp, getStatus, listIds, putDive } from './diveRequests.ts';

const server = await setUpServer();
const member = await server.createMember();

test('returns every saved field unchanged', async () => {
  const photo = await member.uploadPhoto();
  const fields = {
    siteName: 'Blue Corner',
    maxDepthM: 18.288,
    waterTempC: -1.5,
    visibilityM: 0,
    gas: 'nitrox',
    o2Pct: 32,
    tankL: 11.1,
    startBar: 206.8427,
    endBar: 34.4738,
    weightKg: 0,
    suit: '5 mm',
    notes: "Robert'); DROP TABLE dives; 🐙",
    buddyNames: ['Zoë "Z" {O\'Neil}', 'NULL'],
    visibility: 'public',
    sharedToFeed: true,
  };
  const dive = await putDive(member, { ...fields, photoKeys: [photo.storageKey] });
  expect(dive).toMatchObject({ ...buildDiveInput(fields), photos: [photo], buddies: [], sourceDiveId: null });
  expect(await member.get(`/dives/${dive.id}`)).toEqual(dive);
  expect((await member.get('/dives')).items).toContainEqual(dive);
  const viewer = await server.createMember();
  expect((await viewer.get(`/users/${member.id}/dives`)).items).toContainEqual(await viewer.get(`/dives/${dive.id}`));
});

test.each([
  [{ startBar: 50, endBar: 200 }, 'endBar'],
  [{ maxDepthM: 330.1 }, 'maxDepthM'],
  [{ maxDepthM: '18' }, 'maxDepthM'],
  [{ durationMin: 0 }, 'durationMin'],
  [{ gas: 'nitrox' }, 'o2Pct'],
  [{ startAt: '2026-02-31T10:00:00Z' }, 'startAt'],
  [{ notes: 'a\0b' }, 'notes'],
  [{ buddyNames: ['\uD800'] }, 'buddyNames'],
  [{ photoKeys: Array.from({ length: 11 }, () => randomUUID()) }, 'photoKeys'],
  [{ ownerId: randomUUID() }, 'ownerId'],
])('refuses %j and saves nothing', async (fields, fieldName) => {
  const path = `/dives/${randomUUID()}`;
  const { status, body } = await member.request('PUT', path, buildDiveInput(fields));
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [fieldName]]);
  expect(await getStatus(member, 'GET', path)).toBe(404);
});

test('continues a paper log, and an older dive renumbers without changing updatedAt', async () => {
  const paperLogOwner = await server.createMember({ priorDiveCount: 1500 });
  const firstDive = await putDive(paperLogOwner);
  expect(firstDive.number).toBe(1501);
  const changes = await captureChanges(paperLogOwner, () =>
    putDive(paperLogOwner, { startAt: '2026-01-01T10:00:00Z' }),
  );
  expect(changes).toHaveLength(1);
  expect((await paperLogOwner.get('/dives')).items).toMatchObject([
    { id: firstDive.id, number: 1502, updatedAt: firstDive.updatedAt },
    { id: changes[0].id, number: 1501 },
  ]);
});

test('numbers dives with equal startAt consistently across pages and in detail', async () => {
  const owner = await server.createMember();
  await Promise.all(Array.from({ length: 5 }, () => putDive(owner)));
  const firstPage = await owner.get('/dives?limit=3');
  const lastPage = await owner.get(`/dives?limit=3&cursor=${firstPage.nextCursor}`);
  const dives = [...firstPage.items, ...lastPage.items];
  expect(dives.map((dive) => dive.number)).toEqual([5, 4, 3, 2, 1]);
  expect(lastPage.nextCursor).toBeNull();
  for (const dive of dives) expect(await owner.get(`/dives/${dive.id}`)).toEqual(dive);
});

test('the change feed pages by revision, includes tombstones and always has a cursor', async () => {
  const owner = await server.createMember();
  const emptyPage = await owner.get('/dives/changes');
  expect(emptyPage).toMatchObject({ items: [], hasMore: false, nextCursor: expect.any(String) });
  const [firstDive, secondDive] = [await putDive(owner), await putDive(owner, { updatedAt: getStamp('01:00') })];
  await owner.delete(`/dives/${firstDive.id}?updatedAt=${getStamp('10:00')}`);

  const firstPage = await owner.get(`/dives/changes?limit=1&cursor=${emptyPage.nextCursor}`);
  expect(firstPage).toMatchObject({ items: [{ id: secondDive.id }], hasMore: true, remainingCount: 1 });
  expect(await owner.get(`/dives/changes?cursor=${firstPage.nextCursor}`)).toMatchObject({
    items: [{ id: firstDive.id, deletedAt: getStamp('10:00') }],
    hasMore: false,
  });
  expect(await getStatus(owner, 'GET', '/dives/changes?cursor=abc')).toBe(400);
});

test('emits logbook:changed to the owner after a save', async () => {
  const socket = await member.connectSocket();
  const event = waitForEvent(socket, 'logbook:changed');
  await putDive(member);
  expect(await event).toEqual({});
  socket.close();
});

test("drops an unknown site, species or photo, and another member's photo, without failing the dive", async () => {
  const foreignPhoto = await (await server.createMember()).uploadPhoto();
  const dive = await putDive(member, {
    siteId: randomUUID(),
    siteName: 'Unsynced Reef',
    speciesIds: [randomUUID()],
    photoKeys: [randomUUID(), foreignPhoto.storageKey],
  });
  expect(dive).toMatchObject({ siteId: null, siteName: 'Unsynced Reef', speciesIds: [], photos: [] });
  expect(await getStatus(member, 'GET', `/media/${foreignPhoto.storageKey}`)).toBe(404);
});

test('an edit keeps sharedAt, and a private dive leaves the feed', async () => {
  const shared = { visibility: 'followers', sharedToFeed: true };
  const dive = await putDive(member, shared);
  expect((await putDive(member, { ...shared, updatedAt: getStamp('09:00') }, dive.id)).sharedAt).toBe(dive.sharedAt);
  expect(await putDive(member, { sharedToFeed: true, updatedAt: getStamp('10:00') }, dive.id)).toMatchObject({
    sharedToFeed: false,
    sharedAt: null,
  });
});

test('others see a dive by its visibility, without number or buddyNames, and cannot change it', async () => {
  const [owner, follower, stranger] = await Promise.all([1, 2, 3].map(() => server.createMember()));
  await follower.put(`/follows/${owner.id}`);
  const [privateDive, followersDive, publicDive] = await Promise.all(
    ['private', 'followers', 'public'].map((visibility, index) =>
      putDive(owner, { visibility, buddyNames: ['Sam'], startAt: `2026-03-0${index + 1}T10:00:00Z` }),
    ),
  );
  expect(await listIds(follower, `/users/${owner.id}/dives`)).toEqual([publicDive.id, followersDive.id]);
  expect(await listIds(stranger, `/users/${owner.id}/dives`)).toEqual([publicDive.id]);
  expect(await getStatus(stranger, 'GET', `/dives/${followersDive.id}`)).toBe(404);
  const visibleDive = await stranger.get(`/dives/${publicDive.id}`);
  for (const key of ['number', 'buddyNames', 'conflict', 'revision']) expect(visibleDive).not.toHaveProperty(key);

  const input = buildDiveInput({ updatedAt: getStamp('12:00') });
  expect(await getStatus(stranger, 'PUT', `/dives/${publicDive.id}`, input)).toBe(403);
  expect(await getStatus(stranger, 'PUT', `/dives/${privateDive.id}`, input)).toBe(404);
  expect(await getStatus(stranger, 'DELETE', `/dives/${publicDive.id}`)).toBe(403);
  expect(await getStatus(stranger, 'PUT', `/dives/${publicDive.id}/buddies/${follower.id}`)).toBe(403);
  expect((await owner.get(`/dives/${publicDive.id}`)).revision).toBe(publicDive.revision);
});
