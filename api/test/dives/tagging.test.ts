import { randomUUID } from 'node:crypto';
import { waitForEvent } from '@shotline/dev/testing/testServer';
import { beforeEach, expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';
import {
  acceptTag,
  captureChanges,
  getAcceptPath,
  getBuddyStates,
  getStamp,
  getStatus,
  listNotifications,
  putDive,
  putTaggedDive,
} from './diveRequests.ts';

const server = await setUpServer();
let owner, buddy, stranger;

beforeEach(async () => {
  [owner, buddy, stranger] = await Promise.all([1, 2, 3].map(() => server.createMember()));
});

test('a tag reaches the inbox with a live notification', async () => {
  const socket = await buddy.connectSocket();
  const events = Promise.all([waitForEvent(socket, 'notification:new'), waitForEvent(socket, 'logbook:changed')]);
  const dive = await putTaggedDive(owner, [buddy]);
  expect((await events)[0]).toMatchObject({ type: 'buddy_tag', actor: { id: owner.id }, details: { count: 1 } });
  expect((await buddy.get('/buddy-tags')).items).toMatchObject([
    { state: 'pending', dive: { id: dive.id, owner: { id: owner.id } } },
  ]);
  expect((await buddy.get('/dives/changes')).hasPendingTags).toBe(true);
  socket.close();
});

test('24 concurrent tags give one notification, which follows withdrawals and deletions', async () => {
  const dives = await Promise.all(Array.from({ length: 24 }, () => putTaggedDive(owner, [buddy])));
  expect(await listNotifications(buddy, 'buddy_tag')).toMatchObject([{ details: { count: 24 } }]);
  const firstPage = await buddy.get('/buddy-tags');
  const lastPage = await buddy.get(`/buddy-tags?cursor=${firstPage.nextCursor}`);
  expect(new Set([...firstPage.items, ...lastPage.items].map((tag) => tag.diveId)).size).toBe(24);

  await owner.delete(`/dives/${dives[0].id}/buddies/${buddy.id}`);
  expect(await listNotifications(buddy, 'buddy_tag')).toMatchObject([{ details: { count: 23 } }]);
  await Promise.all(dives.map((dive) => owner.delete(`/dives/${dive.id}`)));
  expect(await listNotifications(buddy, 'buddy_tag')).toEqual([]);
  expect((await buddy.get('/buddy-tags')).items).toEqual([]);
});

test('editing a dive or repeating a tag does not notify again', async () => {
  const dive = await putTaggedDive(owner, [buddy]);
  await buddy.post('/notifications/read');
  await putDive(owner, { maxDepthM: 20, updatedAt: getStamp('09:00') }, dive.id);
  await owner.put(`/dives/${dive.id}/buddies/${buddy.id}`);
  expect(await listNotifications(buddy, 'buddy_tag')).toMatchObject([{ readAt: expect.any(String) }]);
});

test('refuses a self tag, and a tag across a block in either direction without naming the block', async () => {
  const { id } = await putDive(owner);
  await buddy.put(`/blocks/${owner.id}`);
  await owner.put(`/blocks/${stranger.id}`);
  expect(await getStatus(owner, 'PUT', `/dives/${id}/buddies/${owner.id}`)).toBe(422);
  expect(await getStatus(owner, 'PUT', `/dives/${id}/buddies/${randomUUID()}`)).toBe(404);
  for (const member of [buddy, stranger]) {
    const { status, body } = await owner.request('PUT', `/dives/${id}/buddies/${member.id}`);
    expect([status, body.error.code]).toEqual([403, 'tag_not_allowed']);
    expect(JSON.stringify(body)).not.toMatch(/block/i);
  }
  expect((await owner.get(`/dives/${id}`)).buddies).toEqual([]);
});

test('the owner sees every state, a buddy their own pending tag, and others only accepted tags', async () => {
  const [acceptor, remover] = await Promise.all([server.createMember(), server.createMember()]);
  const dive = await putTaggedDive(owner, [buddy, acceptor, remover], { visibility: 'public' });
  const changes = await captureChanges(owner, async () => {
    await acceptTag(acceptor, dive.id);
    await remover.delete(`/dives/${dive.id}/buddies/${remover.id}`);
  });
  const acceptedStates = { [acceptor.id]: 'accepted' };
  expect(changes).toMatchObject([{ id: dive.id, updatedAt: dive.updatedAt }]);
  expect(getBuddyStates(changes[0])).toEqual({ ...acceptedStates, [buddy.id]: 'pending', [remover.id]: 'removed' });
  expect(getBuddyStates(await buddy.get(`/dives/${dive.id}`))).toEqual({ ...acceptedStates, [buddy.id]: 'pending' });
  expect(getBuddyStates(await stranger.get(`/dives/${dive.id}`))).toEqual(acceptedStates);
  expect(await getStatus(stranger, 'DELETE', `/dives/${dive.id}/buddies/${buddy.id}`)).toBe(403);
  expect(await getStatus(stranger, 'POST', getAcceptPath(dive.id), { copyId: randomUUID() })).toBe(404);
  expect(await getStatus(remover, 'POST', getAcceptPath(dive.id), { copyId: randomUUID() })).toBe(404);
});

test('a withdrawn tag can be sent again, and one that the buddy removed cannot', async () => {
  const dive = await putTaggedDive(owner, [buddy]);
  const path = `/dives/${dive.id}/buddies/${buddy.id}`;
  expect((await owner.delete(path)).buddies).toEqual([]);
  expect(getBuddyStates(await owner.put(path))).toEqual({ [buddy.id]: 'pending' });
  await buddy.delete(path);
  await buddy.delete(path);
  await owner.delete(path);
  expect((await owner.request('PUT', path)).body.error.code).toBe('tag_removed');
  expect((await buddy.get('/buddy-tags')).items).toEqual([]);
});

test.each([
  ['removed', (diveId: string) => buddy.delete(`/dives/${diveId}/buddies/me`)],
  ['withdrawn', (diveId: string) => owner.delete(`/dives/${diveId}/buddies/${buddy.id}`)],
  ['ended by a block', () => owner.put(`/blocks/${buddy.id}`)],
])('a tag opens a private dive and its photos, but not its notes, until it is %s', async (_name, endTag) => {
  const photo = await owner.uploadPhoto();
  const dive = await putTaggedDive(owner, [buddy], { notes: 'Private', photoKeys: [photo.storageKey] });
  expect(await buddy.get(`/dives/${dive.id}`)).toMatchObject({ notes: '', photos: [photo] });
  expect((await buddy.get('/buddy-tags')).items[0].dive.notes).toBe('');
  expect(await getStatus(buddy, 'GET', `/media/${photo.storageKey}`)).toBe(200);

  await endTag(dive.id);
  expect(await getStatus(buddy, 'GET', `/dives/${dive.id}`)).toBe(404);
  expect(await getStatus(buddy, 'GET', `/media/${photo.storageKey}`)).toBe(404);
  expect(await getStatus(buddy, 'POST', getAcceptPath(dive.id), { copyId: randomUUID() })).toBe(404);
  expect((await buddy.get('/buddy-tags')).items).toEqual([]);
});
