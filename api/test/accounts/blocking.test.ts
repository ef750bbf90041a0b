import { randomUUID } from 'node:crypto';
import { emitMessage, makeOffer, sendMessage } from '@shotline/dev/server/chatClient';
import { createListing } from '@shotline/dev/testing/listingFixtures';
import { putSite } from '@shotline/dev/testing/siteFixtures';
import { expect, test } from 'vitest';
import { getStatus, listIds, putDive, putTaggedDive } from '../dives/diveRequests.ts';
import { createPost } from '../feed/feedFixtures.ts';
import { setUpServer } from '../setUpServer.ts';

const server = await setUpServer();

test.each(['owner', 'visitor'])('a block by the %s applies to every feature', async (blockerName) => {
  const owner = await server.createMember({ displayName: randomUUID(), proRole: 'instructor', reviewsEnabled: true });
  const visitor = await server.createMember();
  const socket = await visitor.connectSocket();
  await visitor.put(`/follows/${owner.id}`);
  await owner.put(`/follows/${visitor.id}`);

  const uploadPhotoKeys = async () => [(await owner.uploadPhoto()).storageKey];
  const publicDive = await putDive(owner, { visibility: 'public' });
  const publicPost = await createPost(owner);
  const followersDive = await putDive(owner, { visibility: 'followers', photoKeys: await uploadPhotoKeys() });
  const taggedDive = await putTaggedDive(owner, [visitor], {
    visibility: 'private',
    photoKeys: await uploadPhotoKeys(),
  });
  const followersPost = await createPost(owner, { visibility: 'followers', photoKeys: await uploadPhotoKeys() });
  const listing = await createListing(owner);
  const site = await putSite(owner);
  const visitorDive = await putDive(visitor);
  const personalThread = await visitor.post('/conversations', { userId: owner.id });
  const productThread = await visitor.post('/conversations', { listingId: listing.id });
  await sendMessage(socket, personalThread.id, 'Hello');

  async function expectWriteStatuses(expectedStatuses: number[]) {
    const writes: [method: string, path: string, body?: object][] = [
      ['PUT', `/follows/${owner.id}`],
      ['PUT', `/dives/${visitorDive.id}/buddies/${owner.id}`],
      ['PUT', `/conversations/${productThread.id}/offers/${randomUUID()}`, { priceCents: 10_000 }],
      ['PUT', `/reviews/pro/${owner.id}`, { stars: 1, text: 'Late for the boat' }],
      ['PUT', `/dives/${publicDive.id}/like`],
      ['PUT', `/posts/${publicPost.id}/like`],
      ['POST', `/dives/${publicDive.id}/comments`, { text: 'Nice' }],
      ['POST', `/posts/${publicPost.id}/comments`, { text: 'Nice' }],
      ['POST', `/sites/${site.id}/suggestions`, { fieldChanges: { description: 'A steep slope.' } }],
    ];
    for (const write of writes) expect.soft(expectedStatuses, write[1]).toContain(await getStatus(visitor, ...write));
  }

  async function expectReadStatuses(expectedStatus: number) {
    const paths = [
      `/dives/${followersDive.id}`,
      `/dives/${taggedDive.id}`,
      `/posts/${followersPost.id}`,
      `/listings/${listing.id}`,
      ...[followersDive, taggedDive, followersPost].map(({ photos }) => `/media/${photos[0].storageKey}`),
    ];
    for (const path of paths) expect.soft(await getStatus(visitor, 'GET', path), path).toBe(expectedStatus);
  }

  async function expectListsEmpty(isEmpty: boolean) {
    const lists = [
      [visitor, `/users?q=${owner.account.displayName}`],
      [visitor, `/users/${visitor.id}/following`],
      [visitor, `/users/${visitor.id}/followers`],
      [visitor, `/users/${owner.id}/listings`],
      [visitor, '/feed'],
      [visitor, '/buddy-tags'],
      [visitor, '/notifications'],
      [owner, '/buddy-tags'],
      [owner, '/notifications'],
      [owner, `/dives/${publicDive.id}/comments`],
      [owner, `/posts/${publicPost.id}/comments`],
      [owner, `/reviews/pro/${owner.id}`],
      [owner, `/sites/${site.id}/suggestions`],
    ] as const;
    for (const [member, path] of lists) expect.soft((await listIds(member, path)).length === 0, path).toBe(isEmpty);
    for (const path of ['/notifications/unread-count', '/conversations/unread-count'])
      expect.soft((await owner.get(path)).unreadCount === 0, path).toBe(isEmpty);
  }

  await expectWriteStatuses([200, 204]);
  await expectReadStatuses(200);
  await expectListsEmpty(false);
  const openOffer = await makeOffer(owner, productThread.id, 14_000);

  const [blocker, blocked] = blockerName === 'owner' ? [owner, visitor] : [visitor, owner];
  await blocker.put(`/blocks/${blocked.id}`);

  await expectWriteStatuses([403]);
  await expectReadStatuses(404);
  await expectListsEmpty(true);
  expect(await getStatus(visitor, 'POST', `/offers/${openOffer.id}/accept`)).toBe(403);
  expect(await getStatus(visitor, 'POST', '/conversations', { userId: owner.id })).toBe(403);
  for (const { id: conversationId } of [personalThread, productThread])
    expect(await emitMessage(socket, { conversationId, text: 'Still there?' })).toHaveProperty('error');
  expect(await listIds(visitor, `/users/${owner.id}/dives`)).toEqual([publicDive.id]);
  expect((await visitor.get(`/users/${owner.id}`)).diveTotals.diveCount).toBe(1);
});
