import { waitForEvent, type TestMember } from '@shotline/dev/testing/testServer';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { setUpServer } from '../setUpServer.ts';

const server = await setUpServer();
const moderator = await server.createMember({ role: 'moderator' });
const stranger = await server.createMember();

async function submitRequest(member?: TestMember) {
  const applicant = member ?? (await server.createMember());
  const input = {
    role: 'divemaster',
    certNumber: ' DM-4711 ',
    certPhotoKey: (await applicant.uploadPhoto()).storageKey,
  };
  const request = await applicant.post('/pro-requests', input);
  return { applicant, input, request, path: `/moderation/pro-requests/${request.id}` };
}

async function listQueue() {
  return (await moderator.get('/moderation/pro-requests')).items;
}

test('approval grants the badge, notifies the applicant and permits reviews', async () => {
  const { applicant, input, request, path } = await submitRequest();
  expect(request).toMatchObject({ ...input, certNumber: 'DM-4711', state: 'pending', user: { id: applicant.id } });
  expect(await listQueue()).toContainEqual(request);
  expect((await applicant.request('PATCH', '/me', { reviewsEnabled: true })).status).toBe(403);

  const eventPromise = waitForEvent(await applicant.connectSocket(), 'account:changed');
  expect(await moderator.post(`${path}/approve`)).toMatchObject({
    id: request.id,
    state: 'approved',
    moderator: { id: moderator.id },
  });
  await eventPromise;
  expect(await applicant.patch('/me', { reviewsEnabled: true })).toMatchObject({
    isPro: true,
    proRole: 'divemaster',
    reviewsEnabled: true,
  });
  expect((await applicant.get('/notifications')).items).toMatchObject([{ type: 'pro_approved' }]);
  expect((await listQueue()).map(({ id }) => id)).not.toContain(request.id);
  expect((await applicant.request('POST', '/pro-requests', input)).body.error.code).toBe('already_pro');
});

test('a rejection gives its reason, also across a block, and allows a new attempt', async () => {
  const { applicant, path } = await submitRequest();
  await applicant.put(`/blocks/${moderator.id}`);
  const reason = 'The photo is blurred';
  await moderator.post(`${path}/reject`, { reason });
  expect((await applicant.get('/notifications')).items).toMatchObject([{ type: 'pro_rejected', details: { reason } }]);
  expect((await applicant.get('/me')).isPro).toBe(false);
  await submitRequest(applicant);
  expect((await applicant.get('/pro-requests')).items).toMatchObject([
    { state: 'pending' },
    { state: 'rejected', reason },
  ]);
});

test('a replay returns the pending request, and a different request conflicts', async () => {
  const { applicant, input, request } = await submitRequest();
  expect(await applicant.post('/pro-requests', input)).toEqual(request);
  expect((await applicant.request('POST', '/pro-requests', { ...input, role: 'instructor' })).status).toBe(409);
});

test('only the applicant and moderators read the certificate, and no other member can attach it', async () => {
  const { applicant, input } = await submitRequest();
  const responses = await Promise.all(
    [applicant, moderator, stranger].map((viewer) => viewer.request('GET', `/media/${input.certPhotoKey}`)),
  );
  expect(responses.map((response) => response.status)).toEqual([200, 200, 404]);
  expect((await stranger.request('POST', '/pro-requests', input)).body.error.fields).toEqual({
    certPhotoKey: { code: 'photo_unavailable' },
  });
  expect((await stranger.get('/pro-requests')).items).toEqual([]);
});

test.each(['approve', 'reject'])('a moderator cannot %s their own request', async (action) => {
  const { applicant, path } = await submitRequest(await server.createMember({ role: 'moderator' }));
  expect((await applicant.request('POST', `${path}/${action}`)).status).toBe(403);
});

test('of two concurrent decisions one is applied and recorded', async () => {
  const { applicant, request, path } = await submitRequest();
  const responses = await Promise.all(
    ['approve', 'reject'].map((action) => moderator.request('POST', `${path}/${action}`)),
  );
  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  expect(
    await server.database.queryRows(
      sql`SELECT moderator_id, is_approved FROM moderation_decisions WHERE item_id = ${request.id}`,
    ),
  ).toEqual([{ moderatorId: moderator.id, isApproved: (await applicant.get('/me')).isPro }]);
});

test('account deletion removes the request and its certificate', async () => {
  const { applicant, input, path } = await submitRequest();
  await applicant.delete('/me');
  expect((await moderator.request('POST', `${path}/approve`)).status).toBe(404);
  expect((await moderator.request('GET', `/media/${input.certPhotoKey}`)).status).toBe(404);
});
