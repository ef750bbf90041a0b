import { randomUUID } from 'node:crypto';
import { PHOTO_SIZES } from '@shotline/core/media/photos';
import { emitMessage } from '@shotline/dev/server/chatClient';
import { createListing, createListingInput } from '@shotline/dev/testing/listingFixtures';
import { putSite, SITE_INPUT } from '@shotline/dev/testing/siteFixtures';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { acceptTag, getStamp, putDive } from '../dives/diveRequests.ts';
import { setUpServer } from '../setUpServer.ts';
import {
  createMessage,
  createOwnerDive,
  createOwnerPost,
  createSpecies,
  createSuggestion,
  DIVE_VIEWERS,
  POST_VIEWERS,
  submitProRequest,
  uploadPhotoKey,
} from './resources.ts';
import {
  buildStatuses,
  collectByRole,
  createMembers,
  mapRoles,
  MEMBER_ROLES,
  ROLES,
  type MemberRole,
  type Members,
} from './roles.ts';

interface MediaCase {
  parentType: string;
  variant?: string;
  uploader?: MemberRole;
  readers: readonly MemberRole[];
  attachPhoto(members: Members, photoKeys: [string]): Promise<unknown>;
}

const server = await setUpServer();

const MEDIA_CASES: MediaCase[] = [
  {
    parentType: 'avatar',
    readers: MEMBER_ROLES,
    attachPhoto: ({ owner }, [avatarKey]) => owner.patch('/me', { avatarKey }),
  },
  ...Object.entries(DIVE_VIEWERS).map(([variant, readers]): MediaCase => ({
    parentType: 'dive',
    variant,
    readers,
    attachPhoto: (members, photoKeys) => createOwnerDive(members, variant, { photoKeys }),
  })),
  {
    parentType: 'dive',
    variant: 'private, with a public copy',
    readers: DIVE_VIEWERS.private,
    async attachPhoto(members, photoKeys) {
      const source = await createOwnerDive(members, 'private', { photoKeys });
      await acceptTag(members.buddy, source.id, { overrides: { visibility: 'public' } });
    },
  },
  {
    parentType: 'dive_conflict',
    readers: ['owner'],
    async attachPhoto(members, photoKeys) {
      const { id } = await createOwnerDive(members, 'public');
      await putDive(members.owner, { photoKeys, updatedAt: getStamp('07:00'), baseUpdatedAt: getStamp('06:00') }, id);
    },
  },
  ...Object.entries(POST_VIEWERS).map(([variant, readers]): MediaCase => ({
    parentType: 'post',
    variant,
    readers,
    attachPhoto: (members, photoKeys) => createOwnerPost(members, variant, { photoKeys }),
  })),
  {
    parentType: 'post',
    variant: 'reported',
    readers: [...POST_VIEWERS.followers, 'moderator'],
    async attachPhoto(members, photoKeys) {
      const post = await createOwnerPost(members, 'followers', { photoKeys });
      await members.follower.post('/reports', { targetType: 'post', targetId: post.id, reason: 'Spam' });
    },
  },
  {
    parentType: 'listing',
    readers: MEMBER_ROLES.filter((role) => role !== 'blocked'),
    attachPhoto: ({ owner }, photoKeys) => createListing(owner, { photoKeys }),
  },
  {
    parentType: 'conversation',
    variant: 'cover of a deleted listing',
    readers: ['follower', 'owner'],
    async attachPhoto({ owner, follower }, photoKeys) {
      const listing = await createListing(owner, { photoKeys });
      await follower.post('/conversations', { listingId: listing.id });
      await owner.delete(listing.path);
    },
  },
  {
    parentType: 'message',
    readers: ['follower', 'owner'],
    attachPhoto: (members, [photoKey]) => createMessage(members, photoKey),
  },
  { parentType: 'site', readers: MEMBER_ROLES, attachPhoto: ({ owner }, photoKeys) => putSite(owner, { photoKeys }) },
  {
    parentType: 'site_revision',
    variant: 'removed from the site',
    uploader: 'follower',
    readers: ['follower', 'owner', 'moderator'],
    async attachPhoto(members, photoKeys) {
      const suggestion = await createSuggestion(members, { photoKeys });
      await members.owner.post(`/site-suggestions/${suggestion.id}/accept`);
      await putSite(members.owner, { photoKeys: [] }, suggestion.siteId);
    },
  },
  {
    parentType: 'site_suggestion',
    uploader: 'follower',
    readers: ['follower', 'owner', 'moderator'],
    attachPhoto: (members, photoKeys) => createSuggestion(members, { photoKeys }),
  },
  {
    parentType: 'site_suggestion',
    variant: 'after the author blocked the creator',
    uploader: 'follower',
    readers: ['follower', 'moderator'],
    async attachPhoto(members, photoKeys) {
      await createSuggestion(members, { photoKeys });
      await members.follower.put(`/blocks/${members.owner.id}`);
    },
  },
  {
    parentType: 'species',
    uploader: 'moderator',
    readers: MEMBER_ROLES,
    attachPhoto: (members, [storageKey]) =>
      createSpecies(members, { photos: [{ storageKey, author: 'Ana', licence: 'CC0' }] }),
  },
  {
    parentType: 'pro_request',
    readers: ['owner', 'moderator'],
    attachPhoto: ({ owner }, [photoKey]) => submitProRequest(owner, photoKey),
  },
];

function collectReadStatuses(members: Members, storageKey: string, size = 'full') {
  return collectByRole(
    ROLES,
    async (role) =>
      (await (members[role] ?? server.anonymous).request('GET', `/media/${storageKey}?size=${size}`)).status,
  );
}

test('the matrix has every parent type that the schema allows', async () => {
  const rows = await server.database.queryRows<{ parentType: string }>(sql`
    SELECT (regexp_matches(pg_get_constraintdef(oid), '''([a-z_]+)''', 'g'))[1] AS parent_type
    FROM pg_constraint WHERE conname = 'photos_parent_type_check'`);
  expect(new Set(MEDIA_CASES.map(({ parentType }) => parentType))).toEqual(new Set(rows.map((row) => row.parentType)));
});

describe('a photo is readable only with its parent', () => {
  test.each(MEDIA_CASES.map((mediaCase) => ({ variant: 'attached', ...mediaCase })))(
    '$parentType: $variant',
    async ({ parentType, uploader = 'owner', readers, attachPhoto }) => {
      const members = await createMembers(server);
      const storageKey = await uploadPhotoKey(members[uploader]);
      await attachPhoto(members, [storageKey]);
      expect(
        await server.database.queryRows(sql`SELECT parent_type FROM photos WHERE storage_key = ${storageKey}`),
      ).toContainEqual({ parentType });

      for (const size of PHOTO_SIZES)
        expect(await collectReadStatuses(members, storageKey, size)).toEqual(
          buildStatuses(404, mapRoles(readers, 200)),
        );
    },
  );
});

test.each(MEMBER_ROLES.filter((role) => role !== 'owner'))('%s cannot attach a storageKey of owner', async (role) => {
  const members = await createMembers(server);
  const caller = members[role];
  const otherMember = await server.createMember();
  const storageKey = await uploadPhotoKey(members.owner);
  const photoKeys = [storageKey];
  await createOwnerDive(members, 'followers', { photoKeys });

  const requests: [string, string, object][] = [
    ['PATCH', '/me', { avatarKey: storageKey }],
    ['PUT', `/posts/${randomUUID()}`, { text: '', visibility: 'public', photoKeys }],
    ['PUT', `/listings/${randomUUID()}`, await createListingInput(caller, { photoKeys })],
    ['PUT', `/sites/${randomUUID()}`, { ...SITE_INPUT, photoKeys }],
    ['POST', `/sites/${(await putSite(otherMember)).id}/suggestions`, { fieldChanges: { photoKeys } }],
    ['POST', '/pro-requests', { role: 'other', certNumber: '1', certPhotoKey: storageKey }],
  ];
  if (role === 'moderator') {
    const photos = [{ storageKey, author: 'Ana', licence: 'CC0' }];
    requests.push(['PUT', `/species/${randomUUID()}`, { commonName: 'Goby', scientificName: 'Gobius', photos }]);
  }
  for (const [method, path, body] of requests) {
    const response = await caller.request(method, path, body);
    expect([response.status, ...Object.values(response.body.error.fields)], path).toEqual([
      422,
      { code: 'photo_unavailable' },
    ]);
  }

  const conversation = await caller.post('/conversations', { userId: otherMember.id });
  const ack = await emitMessage(await caller.connectSocket(), {
    conversationId: conversation.id,
    photoKey: storageKey,
  });
  expect(ack).toMatchObject({ error: { status: 422 } });

  // A photo reference never fails a dive, so the key is dropped.
  const overrides = { visibility: 'public', photoKeys };
  const source = await createOwnerDive({ ...members, owner: otherMember, buddy: caller });
  expect((await putDive(caller, overrides)).photos).toEqual([]);
  expect((await acceptTag(caller, source.id, { overrides })).photos).toEqual([]);

  expect(await collectReadStatuses(members, storageKey)).toEqual(
    buildStatuses(404, mapRoles(DIVE_VIEWERS.followers, 200)),
  );
});
