import { randomUUID } from 'node:crypto';
import type { TestMember } from '@shotline/dev/testing/testServer';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { fetchAllItems } from '../paging.ts';
import { setUpServer } from '../setUpServer.ts';

const server = await setUpServer();

function createMembers(...displayNames: string[]) {
  return Promise.all(displayNames.map((displayName) => server.createMember({ displayName })));
}

/** Reads every page, two items at a time. */
async function listNames(viewer: TestMember, path: string, parameters = {}) {
  const members = await fetchAllItems(viewer, `${path}?${new URLSearchParams({ ...parameters, limit: '2' })}`);
  return members.map((member) => member.displayName);
}

test('a follow is idempotent, notifies once, and can be ended by either member', async () => {
  const [ana, ben] = await createMembers('Ana', 'Ben');
  await ana.put(`/follows/${ben.id}`);
  await ana.put(`/follows/${ben.id}`);
  expect(await ana.get(`/users/${ben.id}`)).toMatchObject({ isFollowing: true, isFollower: false, followerCount: 1 });
  expect(await listNames(ana, `/users/${ana.id}/following`)).toEqual(['Ben']);
  expect((await ben.get('/notifications')).items).toMatchObject([{ type: 'follow', actor: { id: ana.id } }]);

  await ben.delete(`/followers/${ana.id}`);
  expect(await listNames(ben, `/users/${ben.id}/followers`)).toEqual([]);
  expect((await ben.get('/notifications')).items).toEqual([]);

  await ana.put(`/follows/${ben.id}`);
  await ana.delete(`/follows/${ben.id}`);
  expect(await ana.get(`/users/${ben.id}`)).toMatchObject({ isFollowing: false, followerCount: 0 });
});

test.each(['follows', 'blocks'])('PUT /%s refuses the caller and unknown members', async (resourceName) => {
  const member = await server.createMember();
  expect((await member.request('PUT', `/${resourceName}/${member.id}`)).status).toBe(422);
  expect((await member.request('PUT', `/${resourceName}/${randomUUID()}`)).status).toBe(404);
  expect((await member.request('PUT', `/${resourceName}/not-an-id`)).status).toBe(404);
});

test('no follow survives a concurrent block', async () => {
  for (let iteration = 0; iteration < 25; iteration++) {
    const [blocker, blocked] = await createMembers('Blocker', 'Blocked');
    const responses = await Promise.all([
      blocked.request('PUT', `/follows/${blocker.id}`),
      blocker.request('PUT', `/blocks/${blocked.id}`),
      blocker.request('PUT', `/follows/${blocked.id}`),
      blocked.request('PUT', `/follows/${blocker.id}`),
    ]);
    for (const { status } of responses) expect([204, 403]).toContain(status);
    expect(
      await server.database.queryRows(sql`SELECT * FROM follows WHERE ${blocker.id} IN (follower_id, followee_id)`),
    ).toEqual([]);
  }
});

test('only the blocker can lift a block, and lifting it restores no follow', async () => {
  const [blocker, blocked] = await createMembers('Blocker', 'Blocked');
  await blocked.put(`/follows/${blocker.id}`);
  await blocker.put(`/blocks/${blocked.id}`);
  await blocked.delete(`/blocks/${blocker.id}`);
  expect(await listNames(blocker, '/blocks')).toEqual(['Blocked']);
  expect(await listNames(blocked, '/blocks')).toEqual([]);
  expect(await blocker.get(`/users/${blocked.id}`)).toMatchObject({ isBlocked: true, canContact: false });
  expect(await blocked.get(`/users/${blocker.id}`)).toMatchObject({ isBlocked: false, canContact: false });

  await blocker.delete(`/blocks/${blocked.id}`);
  expect(await blocked.get(`/users/${blocker.id}`)).toMatchObject({ canContact: true, isFollowing: false });
});

test("another member's follower list and count omit members across a block", async () => {
  const [followee, viewer, ...followers] = await createMembers('Followee', 'Viewer', 'A', 'B', 'C', 'D', 'E');
  for (const follower of followers) await follower.put(`/follows/${followee.id}`);
  await viewer.put(`/blocks/${followers[0].id}`);
  await followers[1].put(`/blocks/${viewer.id}`);
  expect((await listNames(viewer, `/users/${followee.id}/followers`)).sort()).toEqual(['C', 'D', 'E']);
  expect((await viewer.get(`/users/${followee.id}`)).followerCount).toBe(3);
  expect((await followee.get(`/users/${followee.id}`)).followerCount).toBe(5);
});

test('search ranks followed members, then prefixes, then other matches, ignoring case and accents', async () => {
  const [viewer, followed, suspended] = await createMembers(
    'Zoe Viewer',
    'Zoe Young',
    'Zoe Suspended',
    'Zoë Müller',
    'ZOE Adams',
    'Zoe Brown',
    'Anna-Zoé Petit',
  );
  await viewer.put(`/follows/${followed.id}`);
  await server.database.execute(sql`UPDATE users SET suspended_at = now() WHERE id = ${suspended.id}`);
  expect(await listNames(viewer, '/users', { q: ' zoé ' })).toEqual([
    'Zoe Young',
    'ZOE Adams',
    'Zoe Brown',
    'Zoë Müller',
    'Anna-Zoé Petit',
  ]);
  expect(await listNames(viewer, '/users', { q: 'muller zo' })).toEqual(['Zoë Müller']);
});

test('search finds words of one or two letters anywhere in a name, and follows renames and deletions', async () => {
  const [viewer, renamed, deleted] = await createMembers(
    'Viewer',
    'Tariq Aziz',
    'Iqbal Khan',
    'Quinn Li',
    'Jacques Roy',
  );
  expect(await listNames(viewer, '/users', { q: 'q' })).toEqual([
    'Quinn Li',
    'Iqbal Khan',
    'Jacques Roy',
    'Tariq Aziz',
  ]);
  expect(await listNames(viewer, '/users', { q: 'iq' })).toEqual(['Iqbal Khan', 'Tariq Aziz']);
  expect(await listNames(viewer, '/users', { q: 'q l' })).toEqual(['Quinn Li', 'Iqbal Khan']);

  await renamed.patch('/me', { displayName: 'Qasim Aziz' });
  await deleted.delete('/me');
  expect(await listNames(viewer, '/users', { q: 'q' })).toEqual(['Qasim Aziz', 'Quinn Li', 'Jacques Roy']);
  expect(
    await server.database.queryRows(sql`SELECT FROM name_ngrams WHERE search_name IN ('tariq aziz', 'iqbal khan')`),
  ).toEqual([]);
});

test('search treats wildcards as text and never matches or returns contact details', async () => {
  const [viewer, other] = await createMembers('Viewer', '100% Nitrox', 'deep_blue', 'back\\slash', '山田太郎');
  for (const [q, expectedNames] of [
    ['%', ['100% Nitrox']],
    ['_', ['deep_blue']],
    ['\\', ['back\\slash']],
    ['太郎', ['山田太郎']],
    [other.account.email, []],
  ]) {
    expect(await listNames(viewer, '/users', { q })).toEqual(expectedNames);
  }
  const responses = [await viewer.get('/users?q=nitrox'), await viewer.get(`/users/${other.id}`)];
  expect(JSON.stringify(responses)).not.toMatch(/email|phone|example\.com/i);
});
