import { randomUUID } from 'node:crypto';
import { logSiteDive, putSite, SITE_INPUT } from '@shotline/dev/testing/siteFixtures';
import { describe, expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';

const server = await setUpServer();
const creator = await server.createMember({ displayName: 'Ana' });
const stranger = await server.createMember();
const moderator = await server.createMember({ role: 'moderator' });

function requestPut(member, siteId, overrides) {
  return member.request('PUT', `/sites/${siteId}`, { ...SITE_INPUT, ...overrides });
}

describe('creation', () => {
  test('returns the wreck data, the creator and each photographer', async () => {
    const photo = await creator.uploadPhoto();
    const fields = {
      type: 'wreck',
      vesselName: 'Thistlegorm',
      yearSunk: 1941,
      lengthM: 126.5,
      entryType: 'boat',
      hazards: 'Current',
    } as const;
    const site = await putSite(creator, { ...fields, name: '  SS   Thistlegorm ', photoKeys: [photo.storageKey] });
    expect(site).toMatchObject({
      ...fields,
      name: 'SS Thistlegorm',
      revision: 1,
      creator: { id: creator.id, displayName: 'Ana' },
      contributors: [],
      photos: [{ ...photo, photographer: { id: creator.id } }],
    });
    expect(await stranger.get(`/sites/${site.id}`)).toEqual(site);
    expect((await stranger.request('GET', `/media/${photo.storageKey}`)).status).toBe(200);
  });

  test('wreck data may be unknown, and is dropped for other types', async () => {
    expect(await putSite(creator, { type: 'wreck' })).toMatchObject({
      vesselName: null,
      yearSunk: null,
      lengthM: null,
    });
    expect(await putSite(creator, { type: 'reef', yearSunk: 1941 })).toMatchObject({ yearSunk: null });
  });

  test.each([
    [{ name: ' ' }, 'required'],
    [{ name: 'a\0b' }, 'invalid_characters'],
    [{ lat: 91 }, 'too_large'],
    [{ lng: '34' }, 'invalid'],
    [{ countryCode: 'ZZ' }, 'invalid'],
    [{ countryCode: null }, 'required'],
    [{ minDepthM: 21 }, 'site_depth_order'],
    [{ minDepthM: -1 }, 'too_small'],
    [{ maxDepthM: 331 }, 'too_large'],
    [{ maxDepthM: null }, 'required'],
    [{ level: undefined }, 'required'],
    [{ yearSunk: new Date().getFullYear() + 2 }, 'site_year_in_future'],
    [{ baseRevision: 2 ** 31 }, 'too_large'],
    [{ creatorId: randomUUID() }, 'unknown_field'],
  ])('refuses %o with %s', async (overrides, expectedCode) => {
    const { status, body } = await requestPut(creator, randomUUID(), overrides);
    expect(status).toBe(422);
    expect(body.error.fields).toEqual({ [Object.keys(overrides)[0]]: expect.objectContaining({ code: expectedCode }) });
  });

  test("refuses another member's photo and stores nothing", async () => {
    const siteId = randomUUID();
    const photoKeys = [(await stranger.uploadPhoto()).storageKey];
    expect((await requestPut(creator, siteId, { photoKeys })).status).toBe(422);
    expect((await creator.request('GET', `/sites/${siteId}`)).status).toBe(404);
  });

  test('concurrent identical requests create one revision', async () => {
    const siteId = randomUUID();
    const sites = await Promise.all([1, 2, 3].map(() => putSite(creator, { lat: 1, confirmDuplicate: false }, siteId)));
    expect(sites.map((site) => site.revision)).toEqual([1, 1, 1]);
  });
});

describe('editing', () => {
  test('only the creator and moderators edit, and the creator never changes', async () => {
    const { id, photos } = await putSite(creator, { photoKeys: [(await creator.uploadPhoto()).storageKey] });
    expect((await requestPut(stranger, id, { name: 'Mine' })).status).toBe(403);
    expect(await putSite(moderator, { name: 'Edited' }, id)).toMatchObject({
      name: 'Edited',
      revision: 2,
      creator: { id: creator.id },
      photos,
    });
  });

  test('a stale edit gets 409 with what changed', async () => {
    const { id } = await putSite(creator);
    await putSite(moderator, { maxDepthM: 30, baseRevision: 1 }, id);
    expect(await requestPut(creator, id, { name: 'Stale', baseRevision: 1 })).toMatchObject({
      status: 409,
      body: {
        error: {
          code: 'site_revision_conflict',
          changes: [{ field: 'maxDepthM', oldValue: 20, newValue: 30 }],
          site: { revision: 2, name: SITE_INPUT.name },
        },
      },
    });
  });

  test('a replayed creation does not undo a later edit', async () => {
    const { id } = await putSite(creator, { baseRevision: 0 });
    await putSite(moderator, { maxDepthM: 30 }, id);
    expect(await putSite(creator, { baseRevision: 0 }, id)).toMatchObject({ maxDepthM: 30, revision: 2 });
  });

  test('a rename reaches logbooks through sync', async () => {
    const { id } = await putSite(creator);
    const dive = await logSiteDive(stranger, id);
    const { nextCursor } = await stranger.get('/dives/changes');
    await putSite(creator, { name: 'Renamed' }, id);
    const { items } = await stranger.get(`/dives/changes?cursor=${nextCursor}`);
    expect(items).toMatchObject([{ id: dive.id, siteName: 'Renamed', updatedAt: dive.updatedAt }]);
  });

  test('the history shows who changed what, and a revert restores fields and photos', async () => {
    const { storageKey } = await creator.uploadPhoto();
    const original = await putSite(creator, { photoKeys: [storageKey] });
    const revertPath = `/sites/${original.id}/revert`;
    await putSite(moderator, { level: 'advanced', photoKeys: [] }, original.id);
    expect((await stranger.request('GET', `/media/${storageKey}`)).status).toBe(404);
    expect((await stranger.request('POST', revertPath, { revision: 1 })).status).toBe(403);
    expect((await creator.request('POST', revertPath, { revision: 9 })).status).toBe(404);
    expect((await creator.request('POST', revertPath, { revision: 1, baseRevision: 1 })).status).toBe(409);
    expect(await creator.post(revertPath, { revision: 1, baseRevision: 2 })).toEqual({ ...original, revision: 3 });

    const firstPage = await stranger.get(`/sites/${original.id}/revisions?limit=2`);
    const secondPage = await stranger.get(`/sites/${original.id}/revisions?cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { revision: 3, action: 'revert', restoredRevision: 1, editor: { id: creator.id } },
      {
        action: 'edit',
        editor: { id: moderator.id },
        changes: [
          { field: 'level', oldValue: 'beginner', newValue: 'advanced' },
          { field: 'photoKeys', oldValue: [storageKey], newValue: [] },
        ],
      },
      { action: 'create', changes: [] },
    ]);
  });
});

describe('deletion', () => {
  test("the creator's own dives keep the name of a deleted site", async () => {
    const { id } = await putSite(creator);
    const dive = await logSiteDive(creator, id);
    expect((await stranger.request('DELETE', `/sites/${id}`)).status).toBe(403);
    expect((await creator.request('DELETE', `/sites/${id}`)).status).toBe(204);
    expect((await creator.request('GET', `/sites/${id}`)).status).toBe(404);
    expect(await creator.get(`/dives/${dive.id}`)).toMatchObject({ siteId: null, siteName: SITE_INPUT.name });
  });

  test("a site with another member's dive cannot be deleted", async () => {
    const { id } = await putSite(creator);
    await logSiteDive(stranger, id, { visibility: 'private' });
    for (const member of [creator, moderator])
      expect(await member.request('DELETE', `/sites/${id}`)).toMatchObject({
        status: 409,
        body: { error: { code: 'site_in_use' } },
      });
  });

  test("a site and its photos outlive the creator's account", async () => {
    const formerMember = await server.createMember();
    const { storageKey } = await formerMember.uploadPhoto();
    const { id } = await putSite(formerMember, { photoKeys: [storageKey] });
    await formerMember.delete('/me');
    expect(await stranger.get(`/sites/${id}`)).toMatchObject({
      creator: null,
      attribution: null,
      photos: [{ storageKey, photographer: null }],
    });
    expect((await stranger.request('GET', `/media/${storageKey}`)).status).toBe(200);
  });
});
