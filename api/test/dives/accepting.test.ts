import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { beforeEach, expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';
import {
  acceptTag,
  getAcceptPath,
  getBuddyStates,
  getStamp,
  getStatus,
  linkTag,
  listIds,
  listNotifications,
  putDive,
  putTaggedDive,
} from './diveRequests.ts';

const SHARED_FACTS = { siteName: 'Temple', waterTempC: 27, visibilityM: 20, gas: 'nitrox', o2Pct: 32, tankL: 12 };
const PERSONAL_FIELDS = { startBar: 200, endBar: 50, weightKg: 4, suit: '3 mm' };

const server = await setUpServer();
let owner, buddy, thirdMember;

beforeEach(async () => {
  [owner, buddy, thirdMember] = await Promise.all([1, 2, 3].map(() => server.createMember()));
});

test('the copy has the shared facts and credited photos, and starts private without personal fields', async () => {
  const photo = await owner.uploadPhoto();
  const source = await putTaggedDive(owner, [buddy], {
    ...SHARED_FACTS,
    ...PERSONAL_FIELDS,
    notes: 'Turtle',
    visibility: 'public',
    sharedToFeed: true,
    buddyNames: ['Sam'],
    photoKeys: [photo.storageKey],
  });
  const copyId = randomUUID();
  expect(await buddy.post(getAcceptPath(source.id), { copyId })).toMatchObject({
    ...SHARED_FACTS,
    id: copyId,
    number: 1,
    sourceDiveId: source.id,
    groupId: source.groupId,
    startAt: source.startAt,
    utcOffsetMin: 480,
    startBar: null,
    endBar: null,
    weightKg: null,
    suit: null,
    notes: 'Turtle',
    visibility: 'private',
    sharedToFeed: false,
    buddyNames: [],
    photos: [{ ...photo, photographer: { id: owner.id } }],
    buddies: [{ user: { id: owner.id }, state: 'accepted', isInherited: true }],
    sourceUpdate: null,
  });
  expect(await listNotifications(owner, 'buddy_tag_accepted')).toMatchObject([{ actor: { id: buddy.id } }]);
  expect(await listNotifications(buddy, 'buddy_tag')).toMatchObject([{ readAt: expect.any(String) }]);
});

test('applies includePersonalFields and overrides, and never copies private notes', async () => {
  const source = await putTaggedDive(owner, [buddy], { ...SHARED_FACTS, ...PERSONAL_FIELDS, notes: 'Private' });
  const overrides = { maxDepthM: 16.5, gas: 'air', endBar: 70 };
  expect(await acceptTag(buddy, source.id, { includePersonalFields: true, overrides })).toMatchObject({
    ...PERSONAL_FIELDS,
    ...overrides,
    o2Pct: null,
    notes: '',
  });
});

test.each([
  [{ includePersonalFields: true, overrides: { endBar: 210 } }, 'endBar'],
  [{ overrides: { gas: 'nitrox' } }, 'o2Pct'],
  [{ overrides: { maxDepthM: null } }, 'overrides'],
  [{ overrides: { groupId: randomUUID() } }, 'overrides'],
  [{ overrides: { constructor: 1 } }, 'overrides'],
  [{ copyId: undefined }, 'copyId'],
])('refuses the accept %j and leaves the tag pending', async (input, fieldName) => {
  const source = await putTaggedDive(owner, [buddy], PERSONAL_FIELDS);
  const { status, body } = await buddy.request('POST', getAcceptPath(source.id), { copyId: randomUUID(), ...input });
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [fieldName]]);
  expect((await buddy.get('/buddy-tags')).items).toHaveLength(1);
});

test("refuses a copyId that is another dive's id, and a link to another member's dive", async () => {
  const source = await putTaggedDive(owner, [buddy]);
  const ownDive = await putDive(buddy, { notes: 'Mine' });
  for (const copyId of [source.id, ownDive.id])
    expect(await getStatus(buddy, 'POST', getAcceptPath(source.id), { copyId })).toBe(409);
  expect(await getStatus(buddy, 'POST', getAcceptPath(source.id), { existingDiveId: source.id })).toBe(404);
  expect(await buddy.get(`/dives/${ownDive.id}`)).toEqual(ownDive);
});

test('twenty concurrent accepts with different copyId values give one dive, and each copyId is its alias', async () => {
  const source = await putTaggedDive(owner, [buddy]);
  const copyIds = Array.from({ length: 20 }, () => randomUUID());
  const copies = await Promise.all(copyIds.map((copyId) => acceptTag(buddy, source.id, { copyId })));
  const { id } = copies[0];
  expect(copies.map((copy) => copy.id)).toEqual(copyIds.map(() => id));
  expect(await listNotifications(owner, 'buddy_tag_accepted')).toMatchObject([{ details: { count: 1 } }]);

  const aliasId = copyIds.find((copyId) => copyId !== id);
  const edit = { notes: 'Queued edit', updatedAt: getStamp('09:00') };
  expect(await putDive(buddy, edit, aliasId)).toMatchObject({ id, ...edit });
  expect(await listIds(buddy)).toEqual([id]);
});

test('six buddies who accept at once each see the tagger and the other five', async () => {
  const buddies = await Promise.all(Array.from({ length: 6 }, () => server.createMember()));
  const source = await putTaggedDive(owner, buddies);
  await Promise.all(buddies.map((member) => acceptTag(member, source.id)));
  for (const member of buddies) {
    const [copy] = (await member.get('/dives/changes')).items;
    const expectedIds = [owner, ...buddies].filter((other) => other !== member).map((other) => other.id);
    expect(Object.keys(getBuddyStates(copy))).toEqual(expectedIds);
    expect(await listNotifications(member, 'buddy_tag')).toHaveLength(1);
    expect(await listIds(member, `/users/${expectedIds[1]}/shared-dives`)).toEqual([copy.id]);
  }
});

test('a second tagger from the same group gives no second dive', async () => {
  const source = await putTaggedDive(owner, [buddy, thirdMember]);
  const thirdCopy = await acceptTag(thirdMember, source.id);
  await thirdMember.put(`/dives/${thirdCopy.id}/buddies/${buddy.id}`);
  const copies = await Promise.all([acceptTag(buddy, source.id), acceptTag(buddy, thirdCopy.id)]);
  expect(await listIds(buddy)).toEqual([copies[0].id]);
  expect(copies[1].id).toBe(copies[0].id);
  expect((await buddy.get('/buddy-tags')).items).toEqual([]);
});

test('a link changes no value and joins the groups; a member with a dive in each keeps both', async () => {
  const fourthMember = await server.createMember();
  const source = await putTaggedDive(owner, [buddy, thirdMember]);
  const ownDive = await putTaggedDive(buddy, [thirdMember, fourthMember], { maxDepthM: 15, notes: 'Mine' });
  await acceptTag(thirdMember, source.id);
  await acceptTag(thirdMember, ownDive.id);
  const fourthCopy = await acceptTag(fourthMember, ownDive.id);

  const { buddies, revision, ...expectedDive } = { ...ownDive, groupId: source.groupId };
  const linkedDive = await linkTag(buddy, source.id, ownDive.id);
  expect(linkedDive).toMatchObject(expectedDive);
  expect(getBuddyStates(linkedDive)[owner.id]).toBe('accepted');
  expect(await linkTag(buddy, source.id, ownDive.id)).toEqual(linkedDive);
  expect((await acceptTag(buddy, source.id)).id).toBe(ownDive.id);

  expect((await fourthMember.get(`/dives/${fourthCopy.id}`)).groupId).toBe(source.groupId);
  const thirdDives = (await thirdMember.get('/dives')).items;
  expect(thirdDives.map((dive) => dive.groupId === source.groupId).sort()).toEqual([false, true]);
});

test('two members who link to each other at once end in one group', async () => {
  const [ownerDive, buddyDive] = [await putTaggedDive(owner, [buddy]), await putTaggedDive(buddy, [owner])];
  await Promise.all([linkTag(buddy, ownerDive.id, buddyDive.id), linkTag(owner, buddyDive.id, ownerDive.id)]);
  const { groupId, buddies } = await owner.get(`/dives/${ownerDive.id}`);
  expect(buddies).toMatchObject([{ user: { id: buddy.id }, state: 'accepted', isInherited: false }]);
  expect((await buddy.get(`/dives/${buddyDive.id}`)).groupId).toBe(groupId);
  expect(await listIds(owner, `/users/${buddy.id}/shared-dives`)).toEqual([ownerDive.id]);
});

test('only an accept made after a copy was deleted creates another, and a late edit does not double it', async () => {
  const source = await putTaggedDive(owner, [buddy]);
  const copy = await acceptTag(buddy, source.id);
  await buddy.delete(`/dives/${copy.id}?updatedAt=${getStamp('10:00')}`);
  await buddy.post(getAcceptPath(source.id), { copyId: copy.id });
  await acceptTag(buddy, source.id, { updatedAt: getStamp('09:00') });
  expect(await listIds(buddy)).toEqual([]);

  const secondCopy = await acceptTag(buddy, source.id, { updatedAt: getStamp('11:00') });
  await putDive(buddy, { notes: 'Late edit', updatedAt: getStamp('12:00') }, copy.id);
  expect((await buddy.get('/dives')).items).toMatchObject([{ id: secondCopy.id, notes: 'Late edit' }]);
});

test('a constraint refuses a second live dive of one owner in a group', async () => {
  const [firstDive, secondDive] = [await putDive(owner), await putDive(owner)];
  await expect(
    server.database.execute(sql`UPDATE dives SET group_id = ${firstDive.groupId} WHERE id = ${secondDive.id}`),
  ).rejects.toMatchObject({ constraint: 'dives_group_owner_key' });
});

test('a copy saved after its tag was withdrawn is not doubled by a late edit of an earlier copy', async () => {
  const source = await putTaggedDive(owner, [buddy]);
  const firstCopy = await acceptTag(buddy, source.id);
  await buddy.delete(`/dives/${firstCopy.id}?updatedAt=${getStamp('09:00')}`);
  await owner.delete(`/dives/${source.id}/buddies/${buddy.id}`);
  const secondCopy = await putDive(buddy, { originDiveId: source.id, updatedAt: getStamp('10:00') });
  await putDive(buddy, { updatedAt: getStamp('11:00') }, firstCopy.id);
  expect(await listIds(buddy)).toEqual([secondCopy.id]);
});
