import { waitForJobs } from '@shotline/dev/testing/waitForJobs';
import { randomUUID } from 'node:crypto';
import { makeOffer, sendMessage } from '@shotline/dev/server/chatClient';
import { createListing } from '@shotline/dev/testing/listingFixtures';
import { logSiteDive } from '@shotline/dev/testing/siteFixtures';
import { expect, test } from 'vitest';
import { acceptTag } from '../dives/diveRequests.ts';
import { setUpServer } from '../setUpServer.ts';
import {
  createOwnerDive,
  createOwnerListing,
  createOwnerPost,
  createOwnerSite,
  createSpecies,
  uploadPhotoKey,
} from './resources.ts';
import { collectByRole, createMembers, PRIVATE_TEXT, type MemberRole } from './roles.ts';

const server = await setUpServer();

async function createScenario() {
  const members = await createMembers(server);
  const [site, otherSite, listing, species] = await Promise.all([
    createOwnerSite(members),
    createOwnerSite(members),
    createOwnerListing(members),
    createSpecies(members),
  ]);
  const publicDive = await logSiteDive(members.stranger, otherSite.id);
  const paths = [
    ...['', '/dives', '/shared-dives', '/listings', '/followers', '/following'].map(
      (suffix) => `/users/${members.owner.id}${suffix}`,
    ),
    ...['', '/dives', '/conditions', '/suggestions', '/revisions', `/merge-preview?targetId=${otherSite.id}`].map(
      (suffix) => `/sites/${site.id}${suffix}`,
    ),
    ...['', '/reactions', '/comments'].map((suffix) => `/dives/${publicDive.id}${suffix}`),
    ...['/users', '/listings', '/sites', '/businesses', '/species'].map((path) => `${path}?q=${PRIVATE_TEXT}`),
    ...['/notifications', '/conversations'].flatMap((path) => [path, `${path}/unread-count`]),
    ...['/feed', '/buddy-tags', '/dives/changes', '/listings', '/saved-listings', listing.path],
  ];

  /** Asserts that `action` changes no response, counts and statistics included, that one of `roles` receives. */
  async function expectUnobservable(roles: MemberRole[], action: () => Promise<unknown>) {
    const readResponses = () =>
      collectByRole(roles, (role) =>
        Promise.all(paths.map(async (path) => [path, (await members[role].request('GET', path)).body])),
      );
    const previousResponses = await readResponses();
    await action();
    await waitForJobs(server);
    expect(await readResponses()).toEqual(previousResponses);
  }

  const diveFields = { siteId: site.id, waterTempC: 19, visibilityM: 25, speciesIds: [species.id], sharedToFeed: true };
  return { members, site, listing, publicDive, diveFields, expectUnobservable };
}

test.each<[string, MemberRole[]]>([
  ['private', ['stranger', 'follower', 'blocked', 'moderator']],
  ['followers', ['stranger', 'blocked', 'moderator']],
])('a dive and a post with visibility %s are unobservable to %j', async (visibility, roles) => {
  const { members, diveFields, expectUnobservable } = await createScenario();
  await expectUnobservable(roles, async () => {
    const dive = await createOwnerDive(members, visibility, diveFields);
    await acceptTag(members.buddy, dive.id);
    await members.buddy.post(`/dives/${dive.id}/comments`, { text: PRIVATE_TEXT });
    await createOwnerPost(members, visibility);
  });
});

test('chats, offers, saved listings, suggestions and pending tags are unobservable to third parties', async () => {
  const { members, site, listing, publicDive, expectUnobservable } = await createScenario();
  const { follower, stranger } = members;
  await expectUnobservable(['stranger', 'buddy', 'blocked', 'moderator'], async () => {
    const conversation = await follower.post('/conversations', { listingId: listing.id });
    await sendMessage(await follower.connectSocket(), conversation.id, PRIVATE_TEXT);
    await makeOffer(follower, conversation.id, 100);
    await follower.put(`/saved-listings/${listing.id}`);
  });
  await expectUnobservable(['buddy', 'blocked'], async () => {
    await follower.post(`/sites/${site.id}/suggestions`, { fieldChanges: { name: PRIVATE_TEXT } });
    await stranger.put(`/dives/${publicDive.id}/buddies/${follower.id}`);
  });
});

test("a member's listings, likes, comments and tags are unobservable across a block", async () => {
  const { members, publicDive, expectUnobservable } = await createScenario();
  const { owner, blocked, stranger } = members;
  await blocked.put(`/saved-searches/${randomUUID()}`, { q: PRIVATE_TEXT });
  await owner.patch('/me', { displayName: PRIVATE_TEXT });
  expect((await blocked.get(`/users?q=${PRIVATE_TEXT}`)).items).toEqual([]);
  await expectUnobservable(['blocked'], async () => {
    await createListing(owner, { title: PRIVATE_TEXT });
    await owner.put(`/dives/${publicDive.id}/like`);
    await owner.post(`/dives/${publicDive.id}/comments`, { text: 'Great dive' });
    await stranger.put(`/dives/${publicDive.id}/buddies/${owner.id}`);
    await acceptTag(owner, publicDive.id);
  });
});

test('a public copy reveals nothing about its private source', async () => {
  const members = await createMembers(server);
  const photoKey = await uploadPhotoKey(members.owner);
  const source = await createOwnerDive(members, 'private', { photoKeys: [photoKey] });
  const copy = await acceptTag(members.buddy, source.id, { overrides: { visibility: 'public' } });
  for (const role of ['stranger', 'follower', 'blocked', 'moderator']) {
    const responseText = JSON.stringify(await members[role].get(`/dives/${copy.id}`));
    for (const privateValue of [source.id, source.ownerId, photoKey, PRIVATE_TEXT])
      expect(responseText, role).not.toContain(privateValue);
  }
});

test("a DELETE that succeeds for every member removes only the caller's own row", async () => {
  const members = await createMembers(server);
  const { owner, stranger, follower, blocked } = members;
  const savedPaths = [`/saved-searches/${randomUUID()}`, `/saved-listings/${(await createListing(follower)).id}`];
  for (const path of savedPaths) await owner.put(path);

  for (const path of [...savedPaths, `/followers/${follower.id}`, `/blocks/${blocked.id}`]) await stranger.delete(path);
  await blocked.delete(`/blocks/${owner.id}`);

  for (const path of ['/saved-searches', '/saved-listings', `/users/${owner.id}/followers`, '/blocks'])
    expect((await owner.get(path)).items, path).toHaveLength(1);
});
