import { createApiClient } from '@shotline/dev/server/apiClient';
import { connectSocket, waitForEvent } from '@shotline/dev/testing/testServer';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { verifySecret } from '../../server/lib/secretHasher.ts';
import { buildLimitKey } from '../../server/services/accounts/attemptLimits.ts';
import { setUpServer } from '../setUpServer.ts';
import { createAccountFixtures, createEmail, PASSWORD } from './accountFixtures.ts';

const server = await setUpServer();
const { registerMember, postAuth } = createAccountFixtures(server);

test('registration normalizes contact details, stores a bcrypt hash and leaves the profile empty', async () => {
  const member = await registerMember({ email: ' Ana.Diver@Example.COM ', phone: '00356 7912-3456' });
  expect(await member.get('/me')).toMatchObject({
    email: 'ana.diver@example.com',
    phone: '+35679123456',
    isPhoneConfirmed: false,
    displayName: '',
    role: 'member',
  });
  expect(await server.database.queryRow(sql`SELECT password_hash FROM users WHERE id = ${member.id}`)).toEqual({
    passwordHash: expect.stringMatching(/^\$2b\$10\$/),
  });
  const response = await postAuth('login', { email: 'ANA.diver@example.com ', password: PASSWORD });
  expect(response).toMatchObject({ status: 200, body: { user: { id: member.id } } });
});

test('concurrent registrations of one address create one account', async () => {
  const email = createEmail();
  const responses = await Promise.all(
    [email, email.toUpperCase()].map((variant) => postAuth('register', { email: variant, password: PASSWORD })),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a wrong password and an unknown address get the same answers, the limit included', async () => {
  const { email: knownEmail } = await registerMember();
  for (const email of [knownEmail, createEmail()]) {
    const responses = await Promise.all(Array.from({ length: 12 }, () => postAuth('login', { email, password: 'x' })));
    expect(responses.map(({ status, body }) => `${status} ${body.error.code}`).sort()).toEqual([
      ...Array(10).fill('401 wrong_password'),
      ...Array(2).fill('429 rate_limited'),
    ]);
    const { status, headers } = await postAuth('login', { email, password: PASSWORD });
    expect(status).toBe(429);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(800);
  }
});

test('successful sign-ins never count as failures', async () => {
  const { email } = await registerMember();
  const responses = await Promise.all(
    Array.from({ length: 12 }, () => postAuth('login', { email, password: PASSWORD })),
  );
  expect(responses.map(({ status }) => status)).toEqual(Array(12).fill(200));
});

test('a password matches in any Unicode composition, but not with a suffix past 72 bytes', async () => {
  const password = `${'a'.repeat(70)}é`;
  const { email } = await registerMember({ password });
  expect((await postAuth('login', { email, password: password.normalize('NFD') })).status).toBe(200);
  expect((await postAuth('login', { email, password: `${password}x` })).status).toBe(401);
});

test('sign-out revokes only that session and closes its socket', async () => {
  const member = await registerMember();
  const { body } = await postAuth('login', { email: member.email, password: PASSWORD });
  const disconnection = waitForEvent(await connectSocket(server.url, member.token), 'disconnect');
  await member.post('/auth/logout');
  await disconnection;
  expect((await member.request('GET', '/me')).status).toBe(401);
  expect((await createApiClient(server.url, body.token).request('GET', '/me')).status).toBe(200);
});

test('a password change requires the current password and revokes the other sessions', async () => {
  const member = await registerMember();
  const { body } = await postAuth('login', { email: member.email, password: PASSWORD });
  const newPassword = 'battery staple';
  expect((await member.request('PUT', '/me/password', { currentPassword: 'wrong', newPassword })).status).toBe(401);
  await member.put('/me/password', { currentPassword: PASSWORD, newPassword });
  expect((await member.request('GET', '/me')).status).toBe(200);
  expect((await createApiClient(server.url, body.token).request('GET', '/me')).status).toBe(401);
  expect((await postAuth('login', { email: member.email, password: PASSWORD })).status).toBe(401);
  expect((await postAuth('login', { email: member.email, password: newPassword })).status).toBe(200);
});

test('only the right password reveals a suspension', async () => {
  const { id, email } = await registerMember();
  await server.database.execute(sql`UPDATE users SET suspended_at = now() WHERE id = ${id}`);
  expect((await postAuth('login', { email, password: 'wrong' })).body.error.code).toBe('wrong_password');
  expect((await postAuth('login', { email, password: PASSWORD })).body.error.code).toBe('account_suspended');
});

test('a full bcrypt queue refuses with 503', async () => {
  const lowCostHash = '$2b$04$'.padEnd(60, '.');
  const results = await Promise.allSettled(Array.from({ length: 220 }, () => verifySecret('x', lowCostHash)));
  expect(results[199]).toEqual({ status: 'fulfilled', value: false });
  expect(results[219]).toMatchObject({ status: 'rejected', reason: { status: 503 } });
});

test('an IP address registers 100 accounts an hour', async () => {
  const { registrations } = server.context.rateLimits;
  const limitKey = buildLimitKey('127.0.0.1');
  await registrations.set(limitKey, 99, 3600);
  expect((await postAuth('register', { email: createEmail(), password: PASSWORD })).status).toBe(200);
  expect((await postAuth('register', { email: createEmail(), password: PASSWORD })).status).toBe(429);
  await registrations.delete(limitKey);
});
