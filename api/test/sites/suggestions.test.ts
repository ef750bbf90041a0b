import { putSite } from '@shotline/dev/testing/siteFixtures';
import { expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';

const server = await setUpServer();
const creator = await server.createMember();
const author = await server.createMember();
const stranger = await server.createMember();
const moderator = await server.createMember({ role: 'moderator' });

function suggestEdit(siteId: string, fieldChanges: object, member = author) {
  return member.post(`/sites/${siteId}/suggestions`, { fieldChanges, comment: 'Measured today' });
}

async function listNotificationTypes(member, targetId: string) {
  const { items } = await member.get('/notifications');
  return items.filter((item) => item.targetId === targetId).map((item) => item.type);
}

async function listQueuedIds() {
  return (await moderator.get('/moderation/site-suggestions')).items.map((item) => item.id);
}

test('an accepted suggestion changes the site, credits its author and notifies both ways', async () => {
  const creatorPhoto = await creator.uploadPhoto();
  const { storageKey } = await author.uploadPhoto();
  const site = await putSite(creator, { photoKeys: [creatorPhoto.storageKey] });
  const { id } = await suggestEdit(site.id, { maxDepthM: 24, name: site.name, photoKeys: [storageKey] });
  expect(await listNotificationTypes(creator, id)).toEqual(['site_suggestion']);
  expect(await listQueuedIds()).not.toContain(id);
  expect((await creator.get(`/site-suggestions/${id}`)).changes).toMatchObject([
    { field: 'maxDepthM', oldValue: 20, newValue: 24 },
    { field: 'photoKeys' },
  ]);
  expect(await stranger.get(`/sites/${site.id}`)).toEqual(site);
  expect((await stranger.request('GET', `/media/${storageKey}`)).status).toBe(404);
  expect((await creator.request('GET', `/media/${storageKey}`)).status).toBe(200);

  expect(await creator.post(`/site-suggestions/${id}/accept`)).toMatchObject({
    state: 'accepted',
    reviewer: { id: creator.id },
  });
  expect(await stranger.get(`/sites/${site.id}`)).toMatchObject({
    maxDepthM: 24,
    creator: { id: creator.id },
    contributors: [{ id: author.id }],
    photos: [{ photographer: { id: creator.id } }, { storageKey, photographer: { id: author.id } }],
  });
  expect(await listNotificationTypes(author, id)).toEqual(['site_suggestion_accepted']);
  expect((await stranger.get(`/sites/${site.id}/revisions`)).items[0]).toMatchObject({
    action: 'suggestion',
    editor: { id: author.id },
  });
  expect((await creator.request('POST', `/site-suggestions/${id}/reject`)).status).toBe(409);
});

test('a rejected suggestion changes nothing and gives its reason', async () => {
  const site = await putSite(creator);
  const { id } = await suggestEdit(site.id, { level: 'advanced' });
  await moderator.post(`/site-suggestions/${id}/reject`, { comment: 'It is sheltered' });
  expect(await author.get(`/sites/${site.id}`)).toEqual(site);
  expect(await author.get(`/site-suggestions/${id}`)).toMatchObject({ state: 'rejected', reason: 'It is sheltered' });
  expect(await listNotificationTypes(author, id)).toEqual(['site_suggestion_rejected']);
});

test('accepting some fields keeps the others, and edits made meanwhile', async () => {
  const site = await putSite(creator);
  const { id } = await suggestEdit(site.id, { level: 'advanced', hazards: 'Nets' });
  await putSite(creator, { description: 'Rewritten' }, site.id);
  await creator.post(`/site-suggestions/${id}/accept`, { fieldNames: ['hazards'] });
  expect(await creator.get(`/sites/${site.id}`)).toMatchObject({
    level: 'beginner',
    hazards: 'Nets',
    description: 'Rewritten',
  });
});

test('a suggestion that a later edit made invalid cannot be accepted', async () => {
  const site = await putSite(creator);
  const { id } = await suggestEdit(site.id, { minDepthM: 15 });
  await putSite(creator, { maxDepthM: 10 }, site.id);
  expect(await creator.request('POST', `/site-suggestions/${id}/accept`)).toMatchObject({
    status: 409,
    body: { error: { code: 'suggestion_outdated' } },
  });
});

test('only the author and reviewers see a suggestion, and only reviewers decide it', async () => {
  const site = await putSite(creator);
  const { id } = await suggestEdit(site.id, { hazards: 'Nets' });
  expect((await suggestEdit(site.id, { hazards: 'Nets' })).id).toBe(id);
  for (const member of [creator, author, moderator, stranger]) {
    const expectedCount = member === stranger ? 0 : 1;
    expect((await member.get(`/sites/${site.id}/suggestions`)).items).toHaveLength(expectedCount);
    expect((await member.get(`/sites/${site.id}`)).pendingSuggestionCount).toBe(expectedCount);
  }
  expect((await stranger.request('GET', `/site-suggestions/${id}`)).status).toBe(404);
  for (const member of [author, stranger])
    expect((await member.request('POST', `/site-suggestions/${id}/accept`)).status).toBe(403);
});

test('one of two concurrent decisions wins', async () => {
  const { id } = await suggestEdit((await putSite(creator)).id, { hazards: 'Nets' });
  const responses = await Promise.all([
    creator.request('POST', `/site-suggestions/${id}/accept`),
    moderator.request('POST', `/site-suggestions/${id}/reject`),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.each([
  [{}],
  [null],
  [[]],
  ['name'],
  [{ maxDepthM: 20 }],
  [{ maxDepthM: 4 }],
  [{ maxDepthM: null }],
  [{ name: '' }],
  [{ name: null }],
  [{ lat: '1' }],
  [{ creatorId: 'x' }],
  [{ constructor: 1 }],
])('refuses fieldChanges %j', async (fieldChanges) => {
  const site = await putSite(creator);
  expect((await author.request('POST', `/sites/${site.id}/suggestions`, { fieldChanges })).status).toBe(422);
});

test("refuses another member's photo", async () => {
  const photoKeys = [(await stranger.uploadPhoto()).storageKey];
  await expect(suggestEdit((await putSite(creator)).id, { photoKeys })).rejects.toThrow('photo_unavailable');
});

test('a suggestion for a site without a creator goes to the moderators', async () => {
  const formerMember = await server.createMember();
  const site = await putSite(formerMember);
  await formerMember.delete('/me');
  const { id } = await suggestEdit(site.id, { hazards: 'Nets' });
  expect(await listNotificationTypes(moderator, id)).toEqual(['site_suggestion']);
  expect(await listQueuedIds()).toContain(id);
  await moderator.post(`/moderation/site-suggestions/${id}/approve`);
  expect(await author.get(`/sites/${site.id}`)).toMatchObject({
    hazards: 'Nets',
    creator: null,
    contributors: [{ id: author.id }],
  });
});

test('a block refuses new suggestions and hands pending ones to the moderators', async () => {
  const blockedMember = await server.createMember();
  const site = await putSite(creator);
  const { id } = await suggestEdit(site.id, { hazards: 'Nets' }, blockedMember);
  await creator.put(`/blocks/${blockedMember.id}`);
  await expect(suggestEdit(site.id, { hazards: 'Lines' }, blockedMember)).rejects.toThrow('answered 403');
  expect((await creator.get(`/sites/${site.id}/suggestions`)).items).toEqual([]);
  expect(await listQueuedIds()).toContain(id);
});
