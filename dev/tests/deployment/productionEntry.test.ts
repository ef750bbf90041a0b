import { execa } from 'execa';
import sql from 'sql-template-tag';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { buildDiveValues, logDive } from '../../../app/test/logbookDevice.ts';
import { openSyncDevice } from '../../../app/test/syncDevice.ts';
import { SAMPLE_EMAIL_DOMAIN, SAMPLE_PASSWORD } from '../../seed/members.ts';
import { createApiClient } from '../../server/apiClient.ts';
import { runDuringBlockedWrite } from '../../testing/blockedWrite.ts';
import { createDeployment, type ApiProcess } from '../../testing/deployment.ts';
import { extractCode } from '../../testing/extractCode.ts';
import { waitForMailedCode } from '../../testing/mailedCodes.ts';
import { startSmsWebhook } from '../../testing/smsWebhook.ts';
import { connectSocket, waitForEvent } from '../../testing/testServer.ts';

const deployment = await createDeployment();
const smsWebhook = await startSmsWebhook();
let server: ApiProcess;

async function startServer() {
  server = await deployment.startProcess({ SMS_WEBHOOK_URL: smsWebhook.url });
}

beforeAll(startServer);
afterAll(() => Promise.all([deployment.stop(), smsWebhook.stop()]));

test('starts with species cards and without accounts', async () => {
  expect(await deployment.database.queryRows(sql`SELECT FROM users`)).toEqual([]);
  expect(await deployment.database.queryRows(sql`SELECT FROM species`)).not.toEqual([]);
  const testLogin = { email: `moderator@${SAMPLE_EMAIL_DOMAIN}`, password: SAMPLE_PASSWORD };
  expect((await server.anonymous.request('POST', '/auth/login', testLogin)).status).toBe(401);
});

test('a member registers, signs in with a code sent over SMTP, and syncs a dive with a photo', async () => {
  const email = 'first@example.com';
  await server.anonymous.post('/auth/register', { email, password: 'correct horse' });
  await server.anonymous.post('/auth/code/request', { email });
  const code = await waitForMailedCode(deployment.smtpServer, email);
  expect(deployment.smtpServer.receivedMail[0].source).toContain(`From: ${deployment.environment.MAIL_FROM}`);
  const { token, user } = await server.anonymous.post('/auth/code/verify', { email, code });

  const device = await openSyncDevice(server.url, { id: user.id, token });
  const photo = await device.addPhoto();
  const diveId = await logDive(device, buildDiveValues(0, { photos: [photo] }));
  await device.syncChanges();
  const client = createApiClient(server.url, token);
  expect((await client.get('/dives')).items).toMatchObject([{ id: diveId, photos: [photo] }]);
  expect((await client.request('GET', `/media/${photo.storageKey}`)).headers.get('content-type')).toBe('image/jpeg');
  for (const privateValue of [email, token]) expect(server.outputLines.join()).not.toContain(privateValue);
});

test('codes for a phone number go to SMS_WEBHOOK_URL, and a refused one is sent again', async () => {
  const phone = '+35679123456';
  const member = await server.createMember();
  const { acceptedMessages, refusalStatuses } = smsWebhook;
  refusalStatuses.push(502);
  await member.put('/me/phone', { phone });
  await expect.poll(() => acceptedMessages).toEqual([{ to: phone, text: expect.any(String) }]);
  await member.post('/me/phone/confirm', { code: extractCode(acceptedMessages[0].text) });

  await server.anonymous.post('/auth/code/request', { phone });
  await expect.poll(() => acceptedMessages).toHaveLength(2);
  const { user } = await server.anonymous.post('/auth/code/verify', {
    phone,
    code: extractCode(acceptedMessages[1].text),
  });
  expect(user.id).toBe(member.id);
});

test('SIGTERM closes sockets and the port, finishes a running request and exits with 0', async () => {
  const member = await server.createMember();
  const disconnection = waitForEvent(await connectSocket(server.url, member.token), 'disconnect');
  const { writeStatus } = await runDuringBlockedWrite(deployment.database, member, async () => {
    server.child.kill('SIGTERM');
    // socket.io clients reconnect by themselves after this reason.
    expect(await disconnection).toBe('transport close');
    await expect.poll(() => server.anonymous.get('/health').catch(({ cause }) => cause?.code)).toBe('ECONNREFUSED');
    // npm repeats a signal that was sent to its process group.
    server.child.kill('SIGTERM');
  });
  expect(await writeStatus).toBe(200);
  expect(await server.exitCode).toBe(0);
  expect(server.outputLines.map((line) => JSON.parse(line).msg).at(-1)).toBe('Server stopped');

  await startServer();
  expect((await createApiClient(server.url, member.token).get('/dives')).items).toHaveLength(1);
});

test('npm start passes SIGTERM on to the server', async () => {
  const npmProcess = execa('npm', ['start'], {
    env: { ...deployment.environment, HOST: '127.0.0.1', PORT: '0' },
    detached: true,
    reject: false,
  });
  // The output stays open while any process of the group runs.
  onTestFinished(() => void (npmProcess.stdout.readable && process.kill(-npmProcess.pid, 'SIGKILL')));
  let output = '';
  npmProcess.stdout.on('data', (chunk) => (output += chunk));
  await expect.poll(() => output, { timeout: 40_000 }).toContain('Server listening');
  process.kill(npmProcess.pid, 'SIGTERM');
  await expect.poll(() => output).toContain('Server stopped');
  expect((await npmProcess).exitCode).toBe(0);
});

test('a missing variable stops start-up with its name', async () => {
  await expect(deployment.startProcess({ SMTP_URL: undefined })).rejects.toThrow(
    /exited with code 1: .*"msg":"Invalid configuration: SMTP_URL is missing"/,
  );
});

test('a port in use stops start-up', async () => {
  await expect(deployment.startProcess({ PORT: String(server.port) })).rejects.toThrow(
    /exited with code 1: .*EADDRINUSE/,
  );
});
