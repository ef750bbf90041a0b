import { randomUUID } from 'node:crypto';
import { MODERATION_QUEUES } from '@shotline/core/moderation/decisions';
import { putSite } from '@shotline/dev/testing/siteFixtures';
import { expect, test } from 'vitest';
import { createBusiness } from '../businesses/businessFixtures.ts';
import { getStatus } from '../dives/diveRequests.ts';
import { setUpServer } from '../setUpServer.ts';

const server = await setUpServer();
const moderator = await server.createMember({ role: 'moderator' });
const member = await server.createMember();

test.each(MODERATION_QUEUES)('%s needs the moderator role and answers 404 for an absent item', async (queue) => {
  expect(await getStatus(member, 'GET', `/moderation/${queue}`)).toBe(403);
  expect(await getStatus(moderator, 'GET', `/moderation/${queue}`)).toBe(200);
  for (const action of ['approve', 'reject']) {
    const path = `/moderation/${queue}/${randomUUID()}/${action}`;
    expect((await member.request('POST', path)).status).toBe(403);
    expect((await moderator.request('POST', path)).status).toBe(404);
  }
});

test('lists, approves and records a business claim', async () => {
  const business = await createBusiness(member);
  const claim = await member.post(`/businesses/${business.id}/claims`);
  expect((await moderator.get('/moderation/business-claims')).items).toMatchObject([
    { id: claim.id, business: { name: business.name } },
  ]);
  expect(
    await moderator.post(`/moderation/business-claims/${claim.id}/approve`, { reason: ' Phoned them ' }),
  ).toMatchObject({
    state: 'approved',
    reason: 'Phoned them',
    moderator: { id: moderator.id },
  });
  expect(await member.get(`/businesses/${business.id}`)).toMatchObject({ ownerId: member.id, verified: true });
  expect((await moderator.request('POST', `/moderation/business-claims/${claim.id}/approve`)).status).toBe(409);
});

test('lists, approves and records a suggestion for a site without a creator', async () => {
  const creator = await server.createMember();
  const site = await putSite(creator);
  await creator.delete('/me');
  const suggestion = await member.post(`/sites/${site.id}/suggestions`, { fieldChanges: { maxDepthM: 30 } });
  expect((await moderator.get('/moderation/site-suggestions')).items).toMatchObject([{ id: suggestion.id }]);
  const path = `/moderation/site-suggestions/${suggestion.id}/approve`;
  expect(await moderator.post(path)).toMatchObject({ state: 'accepted', moderator: { id: moderator.id } });
  expect((await member.get(`/sites/${site.id}`)).maxDepthM).toBe(30);
  expect((await moderator.request('POST', path)).status).toBe(409);
});
