import { randomUUID } from 'node:crypto';
import { putSite } from '@shotline/dev/testing/siteFixtures';
import { expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';
import { BUSINESS_INPUT, createBusiness, grantOwnership } from './businessFixtures.ts';

const server = await setUpServer();
const creator = await server.createMember();
const stranger = await server.createMember();
const moderator = await server.createMember({ role: 'moderator' });

test('a member adds an unverified business, and a repeat is safe', async () => {
  const input = { ...BUSINESS_INPUT, name: ' Reef Runners ', phone: '2123 4567', website: 'Example.com', hours: ' ' };
  const business = await createBusiness(creator, input);
  expect(business).toMatchObject({
    ...BUSINESS_INPUT,
    phone: '2123 4567',
    website: 'https://example.com',
    hours: null,
    verified: false,
    ownerId: null,
    ratingAvg: null,
    ratingCount: 0,
  });
  expect(await creator.put(`/businesses/${business.id}`, input)).toEqual(business);
  expect(await stranger.get(`/businesses/${business.id}`)).toEqual({ ...business, canEdit: false });
});

test.each([
  { website: 'javascript:alert(1)' },
  { phone: 'ask at the bar' },
  { name: '  ' },
  { lat: 91 },
  { countryCode: 'XX' },
  { siteIds: [randomUUID()] },
  { verified: true },
  { ownerId: randomUUID() },
])('refuses %j', async (fields) => {
  const path = `/businesses/${randomUUID()}`;
  const response = await creator.request('PUT', path, { ...BUSINESS_INPUT, ...fields });
  expect([response.status, Object.keys(response.body.error.fields)]).toEqual([422, Object.keys(fields)]);
  expect((await creator.request('GET', path)).status).toBe(404);
});

test('the creator edits until there is an owner; moderators always edit', async () => {
  const owner = await server.createMember();
  const { id } = await createBusiness(creator);
  const getEditStatuses = () =>
    Promise.all(
      [creator, owner, stranger, moderator].map(
        async (member) => (await member.request('PUT', `/businesses/${id}`, BUSINESS_INPUT)).status,
      ),
    );
  expect(await getEditStatuses()).toEqual([200, 403, 403, 200]);
  await grantOwnership(moderator, owner, id);
  expect(await getEditStatuses()).toEqual([403, 200, 403, 200]);
});

test('links to a merged site resolve to the surviving site', async () => {
  const source = await putSite(creator, { name: 'Lantern Point' });
  const target = await putSite(creator, { name: 'Anchor Bay' });
  const earlier = await createBusiness(creator, { name: 'A', siteIds: [source.id] });
  await moderator.post(`/sites/${source.id}/merge`, { targetId: target.id });
  const later = await createBusiness(creator, { name: 'B', siteIds: [source.id, target.id] });
  expect(later).toMatchObject({ siteIds: [target.id], sites: [{ name: 'Anchor Bay' }] });
  expect((await stranger.get(`/businesses?siteId=${source.id}`)).items).toMatchObject([
    { id: earlier.id },
    { id: later.id },
  ]);
});

test("an approved claim sets the owner, hides the owner's review and rejects competing claims", async () => {
  const owner = await server.createMember();
  const competitor = await server.createMember();
  const { id } = await createBusiness(creator);
  await owner.put(`/reviews/business/${id}`, { stars: 5, text: 'The best' });
  await stranger.put(`/reviews/business/${id}`, { stars: 2, text: 'Late' });
  const claim = await owner.post(`/businesses/${id}/claims`, { note: 'Licence 42' });
  expect(await owner.post(`/businesses/${id}/claims`)).toEqual(claim);
  const competingClaim = await competitor.post(`/businesses/${id}/claims`);
  expect((await moderator.get('/moderation/business-claims')).items).toEqual([claim, competingClaim]);

  await moderator.post(`/moderation/business-claims/${claim.id}/approve`);

  expect(await stranger.get(`/businesses/${id}`)).toMatchObject({
    ownerId: owner.id,
    verified: true,
    ratingAvg: 2,
    ratingCount: 1,
    ownClaim: null,
  });
  expect((await stranger.get(`/reviews/business/${id}`)).items).toMatchObject([{ text: 'Late' }]);
  expect((await owner.get('/notifications')).items).toMatchObject([{ type: 'business_claim_approved', targetId: id }]);
  expect((await competitor.get('/notifications')).items).toMatchObject([{ type: 'business_claim_rejected' }]);
  expect((await moderator.request('POST', `/moderation/business-claims/${competingClaim.id}/approve`)).status).toBe(
    409,
  );
  expect((await competitor.request('POST', `/businesses/${id}/claims`)).body.error.code).toBe('business_already_owned');
});

test('only one of two concurrently approved claims succeeds', async () => {
  const { id } = await createBusiness(creator);
  const claims = await Promise.all([creator, stranger].map((member) => member.post(`/businesses/${id}/claims`)));
  const responses = await Promise.all(
    claims.map((claim) => moderator.request('POST', `/moderation/business-claims/${claim.id}/approve`)),
  );
  const statuses = responses.map((response) => response.status);
  expect(statuses.toSorted()).toEqual([200, 409]);
  expect((await creator.get(`/businesses/${id}`)).ownerId).toBe(claims[statuses.indexOf(200)].userId);
});

test('a rejected claimant sees the reason and can claim again', async () => {
  const { id } = await createBusiness(creator);
  const claim = await stranger.post(`/businesses/${id}/claims`);
  await moderator.post(`/moderation/business-claims/${claim.id}/reject`, { reason: 'No evidence' });
  expect(await stranger.get(`/businesses/${id}`)).toMatchObject({
    verified: false,
    ownClaim: { state: 'rejected', reason: 'No evidence' },
  });
  await stranger.post(`/businesses/${id}/claims`);
  expect((await stranger.get(`/businesses/${id}`)).ownClaim.state).toBe('pending');
});

test('a moderator cannot decide their own claim', async () => {
  const { id } = await createBusiness(creator);
  await expect(grantOwnership(moderator, moderator, id)).rejects.toThrow('answered 403');
});

test("the owner's account deletion releases the business", async () => {
  const owner = await server.createMember();
  const { id } = await createBusiness(creator);
  await grantOwnership(moderator, owner, id);
  await owner.delete('/me');
  expect(await stranger.get(`/businesses/${id}`)).toMatchObject({ ownerId: null, owner: null, verified: false });
});
