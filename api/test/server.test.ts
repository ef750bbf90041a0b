import { randomUUID } from 'node:crypto';
import { connectSocket, waitForEvent } from '@shotline/dev/testing/testServer';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { loadConfig } from '../server/config.ts';
import { setUpServer } from './setUpServer.ts';

const logLines = [];
const server = await setUpServer({ logger: pino({}, { write: (line) => logLines.push(line) }) });

test('invalid configuration names each variable and omits its value', () => {
  expect(() =>
    loadConfig({ DATABASE_URL: 'mysql://user:secret@localhost', MAIL_FROM: 'a@example.com', PORT: 'http' }),
  ).toThrow(
    new Error(
      'Invalid configuration: DATABASE_URL is invalid, MEDIA_DIRECTORY is missing, SMTP_URL is missing, PORT is invalid',
    ),
  );
});

test.each([
  ['malformed JSON', 400, 'application/json', '{"reason":'],
  ['a body over 256 kB', 413, 'application/json', JSON.stringify({ reason: 'x'.repeat(300_000) })],
  ['a form body', 415, 'application/x-www-form-urlencoded', 'reason=x'],
])('refuses %s with %i in the error format', async (_description, expectedStatus, contentType, body) => {
  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': contentType },
    body,
  });
  expect(response.status).toBe(expectedStatus);
  expect(await response.json()).toEqual({ error: { code: expect.any(String), message: expect.any(String) } });
});

test('the write limit answers 429 with Retry-After and does not limit reads', async () => {
  const member = await server.createMember();
  await server.context.rateLimits.writes.penalty(member.id, 1199);
  expect((await member.request('POST', '/notifications/read')).status).toBe(204);
  const { status, headers } = await member.request('POST', '/notifications/read');
  expect(status).toBe(429);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await member.request('GET', '/me')).status).toBe(200);
});

test('sign-out closes the socket and refuses the token on both channels', async () => {
  const member = await server.createMember();
  const disconnection = waitForEvent(await member.connectSocket(), 'disconnect');
  await member.post('/auth/logout');
  await disconnection;
  expect((await member.request('GET', '/me')).status).toBe(401);
  await expect(connectSocket(server.url, member.token)).rejects.toMatchObject({ data: { status: 401 } });
});

test('the request log holds no token, id or query value', async () => {
  const member = await server.createMember();
  const speciesId = randomUUID();
  await member.request('GET', `/species/${speciesId}?lat=35.9123`);
  await expect.poll(() => logLines.join()).toContain('"route":"/species/:id","status":404');
  for (const privateValue of [member.token, speciesId, '35.9123']) expect(logLines.join()).not.toContain(privateValue);
});
