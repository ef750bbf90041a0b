import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { getStatus, putDive } from '../dives/diveRequests.ts';
import { setUpServer } from '../setUpServer.ts';

const server = await setUpServer();
const stranger = await server.createMember();

test('PATCH /me cleans text and keeps the omitted fields', async () => {
  const member = await server.createMember({ priorDiveCount: 12 });
  expect(await member.patch('/me', { displayName: '  Maya \n Ellis ' })).toEqual({
    ...member.account,
    displayName: 'Maya Ellis',
  });
  expect(await member.patch('/me', { agency: ' ', priorDiveCount: 0 })).toMatchObject({
    displayName: 'Maya Ellis',
    agency: null,
    priorDiveCount: 0,
  });
});

test.each([
  { displayName: ' \u200b' },
  { displayName: null },
  { displayName: 'a'.repeat(61) },
  { certLevel: 'a\0' },
  { countryCode: 'ZZ' },
  { priorDiveCount: -1 },
  { priorDiveCount: 1e12 },
  { role: 'moderator' },
  { isPro: true },
  { email: 'other@example.com' },
])('PATCH /me refuses %j', async (body) => {
  const response = await stranger.request('PATCH', '/me', body);
  expect(response.status).toBe(422);
  expect(Object.keys(response.body.error.fields)).toEqual(Object.keys(body));
});

test('an avatar is an own upload, readable by others until it is removed', async () => {
  const member = await server.createMember();
  const { storageKey: avatarKey } = await member.uploadPhoto();
  expect(await getStatus(stranger, 'PATCH', '/me', { avatarKey })).toBe(422);
  await member.patch('/me', { avatarKey });
  expect(await member.patch('/me', { certLevel: 'Rescue Diver' })).toMatchObject({ avatarKey });
  expect(await getStatus(stranger, 'GET', `/media/${avatarKey}`)).toBe(200);
  expect(await member.patch('/me', { avatarKey: null })).toMatchObject({ avatarKey: null });
  expect(await getStatus(stranger, 'GET', `/media/${avatarKey}`)).toBe(404);
});

test('statistics count only the dives that the caller may see', async () => {
  const [owner, follower] = [await server.createMember(), await server.createMember()];
  await follower.put(`/follows/${owner.id}`);
  for (const [visibility, maxDepthM] of Object.entries({ public: 10, followers: 20, private: 30 }))
    await putDive(owner, { visibility, maxDepthM, durationMin: 40 });
  const profiles = await Promise.all([stranger, follower, owner].map((viewer) => viewer.get(`/users/${owner.id}`)));
  expect(profiles.map((profile) => profile.diveTotals)).toEqual([
    { diveCount: 1, bottomTimeMin: 40, maxDepthM: 10 },
    { diveCount: 2, bottomTimeMin: 80, maxDepthM: 20 },
    { diveCount: 3, bottomTimeMin: 120, maxDepthM: 30 },
  ]);
});

test('only a PRO enables reviews, and only the PRO sees the rating while they are off', async () => {
  expect(await getStatus(stranger, 'PATCH', '/me', { reviewsEnabled: true })).toBe(403);
  const pro = await server.createMember({ proRole: 'instructor' });
  await pro.patch('/me', { reviewsEnabled: true });
  await stranger.put(`/reviews/pro/${pro.id}`, { stars: 4, text: 'Patient guide' });
  expect(await stranger.get(`/users/${pro.id}`)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  await pro.patch('/me', { reviewsEnabled: false });
  expect(await stranger.get(`/users/${pro.id}`)).toMatchObject({ ratingAvg: null, ratingCount: 0 });
  expect(await pro.get(`/users/${pro.id}`)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('moderator:grant gives the role and names an unknown address', async () => {
  const member = await server.createMember({ email: 'noor@example.com' });
  const runGrant = (email: string) =>
    promisify(execFile)('npm', ['run', '--silent', 'moderator:grant', '--', email], {
      env: { ...process.env, DATABASE_URL: server.config.databaseUrl },
    }).catch((error) => error);
  expect(await Promise.all([runGrant(' Noor@Example.com'), runGrant('nobody@example.com')])).toMatchObject([
    { stdout: 'noor@example.com is a moderator.\n' },
    { code: 1, stderr: expect.stringContaining('No account has the email address nobody@example.com') },
  ]);
  expect(await getStatus(member, 'GET', '/moderation/reports')).toBe(200);
});
