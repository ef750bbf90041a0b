import { toSourceFacts } from '@shotline/core/dives/diveFields';
import { beforeEach, expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';
import {
  acceptTag,
  captureChanges,
  getBuddyStates,
  getStamp,
  getStatus,
  listIds,
  putDive,
  putTaggedDive,
} from './diveRequests.ts';

const PUBLIC_COPY = { overrides: { visibility: 'public' } };

const server = await setUpServer();
let owner, buddy, coBuddy, stranger, photo;

beforeEach(async () => {
  [owner, buddy, coBuddy, stranger] = await Promise.all([1, 2, 3, 4].map(() => server.createMember()));
  photo = await owner.uploadPhoto();
});

function putSource(fields: object = {}) {
  return putTaggedDive(owner, [buddy, coBuddy], { photoKeys: [photo.storageKey], ...fields });
}

test('a public copy shows inherited photos and buddies only to those who may see the source', async () => {
  const source = await putSource({ visibility: 'followers' });
  await acceptTag(coBuddy, source.id);
  const ownPhoto = await buddy.uploadPhoto();
  const { id } = await acceptTag(buddy, source.id);
  const photoKeys = [photo.storageKey, ownPhoto.storageKey];
  await putDive(buddy, { visibility: 'public', photoKeys, updatedAt: getStamp('09:00') }, id);

  const restrictedCopy = await stranger.get(`/dives/${id}`);
  expect(restrictedCopy).toMatchObject({ photos: [ownPhoto], buddies: [], sourceDiveId: null });
  expect(JSON.stringify(restrictedCopy)).not.toContain(owner.id);
  expect((await stranger.get(`/users/${buddy.id}/dives`)).items).toEqual([restrictedCopy]);
  expect(await getStatus(stranger, 'GET', `/media/${photo.storageKey}`)).toBe(404);
  expect(await getStatus(stranger, 'GET', `/media/${ownPhoto.storageKey}`)).toBe(200);

  await stranger.put(`/follows/${owner.id}`);
  const completeCopy = await stranger.get(`/dives/${id}`);
  expect(completeCopy).toMatchObject({ photos: [photo, ownPhoto], sourceDiveId: source.id });
  expect(getBuddyStates(completeCopy)).toEqual({ [owner.id]: 'accepted', [coBuddy.id]: 'accepted' });
  expect(await getStatus(stranger, 'GET', `/media/${photo.storageKey}`)).toBe(200);
});

test("a public copy of a public copy does not publish a private dive's photo", async () => {
  const source = await putSource();
  const copy = await acceptTag(buddy, source.id, PUBLIC_COPY);
  for (const member of [coBuddy, stranger]) await buddy.put(`/dives/${copy.id}/buddies/${member.id}`);
  const secondCopy = await acceptTag(coBuddy, copy.id, PUBLIC_COPY);
  expect(secondCopy.photos).toMatchObject([{ photographer: { id: owner.id } }]);
  expect((await stranger.get(`/dives/${secondCopy.id}`)).photos).toEqual([]);
  expect((await acceptTag(stranger, copy.id, { overrides: { photoKeys: [photo.storageKey] } })).photos).toEqual([]);
  expect(await getStatus(stranger, 'GET', `/media/${photo.storageKey}`)).toBe(404);
});

test('an edit on either side leaves the other unchanged, and a source edit is offered until it is reviewed', async () => {
  const source = await putSource();
  const { id } = await acceptTag(buddy, source.id);
  await putDive(buddy, { durationMin: 40, updatedAt: getStamp('09:00') }, id);
  expect((await owner.get(`/dives/${source.id}`)).durationMin).toBe(45);

  const changes = await captureChanges(buddy, () =>
    putDive(owner, { maxDepthM: 21, updatedAt: getStamp('10:00') }, source.id),
  );
  const current = { ...toSourceFacts(source), maxDepthM: 21, photoKeys: [] };
  expect(changes).toMatchObject([{ id, maxDepthM: 18, updatedAt: getStamp('09:00') }]);
  expect(changes[0].sourceUpdate).toEqual({
    owner: source.owner,
    baseline: toSourceFacts(source),
    current,
    photos: [],
  });
  expect(await buddy.put(`/dives/${id}/source-baseline`, current)).toMatchObject({
    sourceUpdate: null,
    updatedAt: getStamp('09:00'),
  });
});

test('a photo added to the source is offered, and the copy can take it only while the tag lasts', async () => {
  const source = await putSource();
  const [copy, withdrawnCopy] = [await acceptTag(buddy, source.id), await acceptTag(coBuddy, source.id)];
  await owner.delete(`/dives/${source.id}/buddies/${coBuddy.id}`);
  const { storageKey } = await owner.uploadPhoto();
  const edit = { photoKeys: [storageKey], updatedAt: new Date().toISOString() };
  await putDive(owner, edit, source.id);

  const { sourceUpdate } = await buddy.get(`/dives/${copy.id}`);
  expect(sourceUpdate).toMatchObject({ current: { photoKeys: [storageKey] }, photos: [{ storageKey }] });
  expect((await putDive(buddy, edit, copy.id)).photos).toMatchObject([{ storageKey, photographer: source.owner }]);
  expect((await buddy.put(`/dives/${copy.id}/source-baseline`, sourceUpdate.current)).sourceUpdate).toBeNull();
  expect(await putDive(coBuddy, edit, withdrawnCopy.id)).toMatchObject({ photos: [], sourceUpdate: null });
});

test('after a withdrawal the copy learns of no later edit or buddy of the source', async () => {
  const source = await putSource();
  const { id } = await acceptTag(buddy, source.id);
  await owner.delete(`/dives/${source.id}/buddies/${buddy.id}`);
  await putDive(owner, { maxDepthM: 21, updatedAt: getStamp('10:00') }, source.id);
  await acceptTag(coBuddy, source.id);
  expect(await buddy.get(`/dives/${id}`)).toMatchObject({ sourceUpdate: null, buddies: [{ user: { id: owner.id } }] });
});

test.each([
  ['the source is deleted', (sourceId: string) => owner.delete(`/dives/${sourceId}`)],
  ['the tag is withdrawn', (sourceId: string) => owner.delete(`/dives/${sourceId}/buddies/${buddy.id}`)],
  ['the tag is removed', (sourceId: string) => buddy.delete(`/dives/${sourceId}/buddies/${buddy.id}`)],
  ['the tagger blocks the buddy', () => owner.put(`/blocks/${buddy.id}`)],
])('the copy and its photo stay when %s, and a late accept resolves to it', async (_name, endTag) => {
  const source = await putSource();
  const { id, updatedAt } = await acceptTag(buddy, source.id);
  await endTag(source.id);
  expect(await acceptTag(buddy, source.id)).toMatchObject({ id, updatedAt, photos: [photo] });
  expect(await listIds(buddy)).toEqual([id]);
  expect(await getStatus(buddy, 'GET', `/media/${photo.storageKey}`)).toBe(200);
});

test("the copy stays, without the tagger's name or photos, when the tagger's account is deleted", async () => {
  const source = await putSource();
  const { id, updatedAt } = await acceptTag(buddy, source.id);
  const changes = await captureChanges(buddy, () => owner.delete('/me'));
  expect(changes).toMatchObject([{ id, updatedAt, sourceDiveId: null, photos: [], buddies: [], deletedAt: null }]);
  expect((await putDive(buddy, { originDiveId: source.id })).id).toBe(id);
});

test('dives together counts accepted tags in both directions and co-buddies, in live dives', async () => {
  const source = await putSource();
  await acceptTag(buddy, source.id);
  await acceptTag(coBuddy, source.id);
  const buddyDive = await putTaggedDive(buddy, [owner, coBuddy]);
  await acceptTag(owner, buddyDive.id);
  const countSharedDives = async (member) => (await buddy.get(`/users/${member.id}`)).sharedDiveCount;
  expect(await Promise.all([owner, coBuddy, stranger].map(countSharedDives))).toEqual([2, 1, 0]);
  await buddy.delete(`/dives/${buddyDive.id}`);
  expect(await countSharedDives(owner)).toBe(1);
});
