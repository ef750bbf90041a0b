import { getFeedItemTarget } from '@shotline/core/feed/types';
import type { TestMember } from '@shotline/dev/testing/testServer';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { fetchAllItems } from '../paging.ts';
import { setUpServer } from '../setUpServer.ts';
import { createPost, saveSharedDive } from './feedFixtures.ts';

const server = await setUpServer();

async function createFollowPair() {
  const [viewer, followee] = await Promise.all([server.createMember(), server.createMember({ displayName: 'Ana' })]);
  await viewer.put(`/follows/${followee.id}`);
  return { viewer, followee };
}

async function listFeedIds(viewer: TestMember, limit = 20): Promise<string[]> {
  return (await fetchAllItems(viewer, `/feed?limit=${limit}`)).map((item) => getFeedItemTarget(item).targetId);
}

test('a page holds the author, site, photo, counts and like state of each item', async () => {
  const { viewer, followee } = await createFollowPair();
  expect(await viewer.get('/feed')).toEqual({ items: [], nextCursor: null });
  const photo = await followee.uploadPhoto();
  const dive = await saveSharedDive(followee, {
    siteName: 'Shark Reef',
    photoKeys: [photo.storageKey],
    buddyNames: ['Sam'],
  });
  const post = await createPost(viewer);
  await viewer.put(`/dives/${dive.id}/like`);
  await followee.put(`/posts/${post.id}/like`);
  await followee.post(`/posts/${post.id}/comments`, { text: 'Where?' });

  const { items } = await viewer.get('/feed');
  expect(items).toMatchObject([
    { kind: 'post', post, likeCount: 1, commentCount: 1, isLiked: false },
    {
      kind: 'dive',
      dive: { id: dive.id, owner: { displayName: 'Ana' }, siteName: 'Shark Reef', maxDepthM: 28, photos: [photo] },
      likeCount: 1,
      commentCount: 0,
      isLiked: true,
    },
  ]);
  expect(items[1].dive).toEqual(await viewer.get(`/dives/${dive.id}`));
  expect(JSON.stringify(items)).not.toContain('Sam');
});

test("omits unshared, private and strangers' items, and lists the member's own private post", async () => {
  const { viewer, followee } = await createFollowPair();
  const followersDive = await saveSharedDive(followee, { visibility: 'followers' });
  const ownPost = await createPost(viewer, { visibility: 'private' });
  await saveSharedDive(followee, { sharedToFeed: false });
  await saveSharedDive(followee, { visibility: 'private' });
  await createPost(followee, { visibility: 'private' });
  await createPost(await server.createMember());
  expect(await listFeedIds(viewer, 1)).toEqual([ownPost.id, followersDive.id]);
});

test('orders by the time of sharing, which an edit does not change', async () => {
  const { viewer, followee } = await createFollowPair();
  const oldDive = await saveSharedDive(followee, { startAt: '2019-05-01T09:00:00Z', sharedToFeed: false });
  const recentDive = await saveSharedDive(followee);
  const post = await createPost(followee);
  await saveSharedDive(followee, { startAt: oldDive.startAt }, oldDive.id);
  await saveSharedDive(followee, { notes: 'Edited' }, recentDive.id);
  await followee.put(`/posts/${post.id}`, { text: 'Edited', visibility: 'followers' });
  expect(await listFeedIds(viewer)).toEqual([oldDive.id, post.id, recentDive.id]);
});

test.each([
  ['unsharing', ({ followee }, diveId) => saveSharedDive(followee, { sharedToFeed: false }, diveId)],
  ['making it private', ({ followee }, diveId) => saveSharedDive(followee, { visibility: 'private' }, diveId)],
  ['deletion', ({ followee }, diveId) => followee.delete(`/dives/${diveId}?updatedAt=${new Date().toISOString()}`)],
  ['unfollowing', ({ viewer, followee }) => viewer.delete(`/follows/${followee.id}`)],
  ['a block by its owner', ({ viewer, followee }) => followee.put(`/blocks/${viewer.id}`)],
  ['account deletion', ({ followee }) => followee.delete('/me')],
])('a dive leaves the feed after %s', async (_description, applyChange) => {
  const members = await createFollowPair();
  const { id } = await saveSharedDive(members.followee);
  expect(await listFeedIds(members.viewer)).toEqual([id]);
  await applyChange(members, id);
  expect(await listFeedIds(members.viewer)).toEqual([]);
});

test('paging equals a full sort for any spread of authors, visibilities and equal times', async () => {
  const viewer = await server.createMember();
  const followees = await Promise.all(Array.from({ length: 8 }, () => server.createMember()));
  for (const { id } of followees) await viewer.put(`/follows/${id}`);
  const postArbitrary = fc.record({
    id: fc.uuid(),
    ownerId: fc.constantFrom(viewer.id, ...followees.map(({ id }) => id)),
    visibility: fc.constantFrom('private', 'followers', 'public'),
    second: fc.nat(5),
  });
  const postsArbitrary = fc.uniqueArray(postArbitrary, { selector: ({ id }) => id, maxLength: 40, size: 'max' });

  await fc.assert(
    fc.asyncProperty(postsArbitrary, fc.integer({ min: 1, max: 6 }), async (posts, limit) => {
      await server.database.execute(sql`DELETE FROM posts`);
      await server.database.execute(sql`
        INSERT INTO posts (id, owner_id, text, visibility, created_at)
        SELECT id, "ownerId", 'Text', visibility, to_timestamp("second")
        FROM json_to_recordset(${JSON.stringify(posts)}) AS post (id uuid, "ownerId" uuid, visibility text, "second" integer)`);
      const expectedIds = posts
        .filter(({ ownerId, visibility }) => ownerId === viewer.id || visibility !== 'private')
        .sort((first, second) => second.second - first.second || (first.id < second.id ? 1 : -1))
        .map(({ id }) => id);
      expect(await listFeedIds(viewer, limit)).toEqual(expectedIds);
    }),
    { numRuns: 20 },
  );
});
