import { mkdir, rm, writeFile } from 'node:fs/promises';
import sql from 'sql-template-tag';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { buildDiveValues, logDive } from '../../../app/test/logbookDevice.ts';
import { openSyncDevice } from '../../../app/test/syncDevice.ts';
import { createImageForm } from '../../server/apiClient.ts';
import { putNewDive } from '../../testing/blockedWrite.ts';
import { createDeployment, type ApiProcess } from '../../testing/deployment.ts';
import { waitForMailedCode } from '../../testing/mailedCodes.ts';
import { startSmsWebhook } from '../../testing/smsWebhook.ts';
import { startTcpProxy } from '../../testing/tcpProxy.ts';
import { createTestImage } from '../../testing/testServer.ts';

const deployment = await createDeployment();
const { database, smtpServer } = deployment;
const databaseProxy = await deployment.startDatabaseProxy();
const smtpProxy = await startTcpProxy(smtpServer.port);
const smsWebhook = await startSmsWebhook();
let server: ApiProcess;

async function startServer() {
  server = await deployment.startProcess({
    DATABASE_URL: databaseProxy.databaseUrl,
    SMTP_URL: `smtp://127.0.0.1:${smtpProxy.port}`,
    SMS_WEBHOOK_URL: smsWebhook.url,
  });
}

beforeAll(startServer);
afterAll(() => Promise.all([deployment, smtpProxy, smsWebhook].map((resource) => resource.stop())));

afterEach(() => {
  for (const proxy of [databaseProxy, smtpProxy]) {
    proxy.setDropping(false);
    proxy.setConnected(true);
  }
});

/** Returns the address of a new member who has requested a code. */
async function requestCode() {
  const { email } = (await server.createMember()).account;
  expect((await server.anonymous.request('POST', '/auth/code/request', { email })).status).toBe(202);
  return email;
}

async function expectCodeSignIn(email: string) {
  const code = await waitForMailedCode(smtpServer, email);
  expect((await server.anonymous.request('POST', '/auth/code/verify', { email, code })).status).toBe(200);
}

/** Waits until `expectedCount` of the addresses have a stored code. Sending it is the job's next step. */
async function waitForStartedDeliveries(emails: string[], expectedCount: number) {
  const codesQuery = sql`SELECT FROM one_time_codes WHERE destination = ANY(${emails})`;
  await expect.poll(() => database.execute(codesQuery)).toBeGreaterThanOrEqual(expectedCount);
}

/** Replaces waiting for the one-minute lock timeout. */
function expireJobLocks() {
  return database.execute(sql`
    UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 minute' WHERE locked_at IS NOT NULL`);
}

test('an SMTP server that hangs, then resets, delays only mail', async () => {
  smtpProxy.setDropping(true);
  // One more than the number of job workers.
  const emails = await Promise.all(Array.from({ length: 9 }, requestCode));
  await waitForStartedDeliveries(emails, 4);

  const credentials = { email: 'password@example.com', password: 'correct horse' };
  await server.anonymous.post('/auth/register', credentials);
  await server.anonymous.post('/auth/login', credentials);
  const member = await server.createMember();
  expect(await putNewDive(member)).toBe(200);
  await member.put('/me/phone', { phone: '+35679123456' });
  await expect.poll(() => smsWebhook.acceptedMessages, { timeout: 10_000 }).toHaveLength(1);
  expect(smtpServer.receivedMail).toEqual([]);

  smtpProxy.setConnected(false);
  smtpProxy.setDropping(false);
  smtpProxy.setConnected(true);
  await Promise.all(emails.map(expectCodeSignIn));
});

test('an unwritable media directory fails only uploads, and the device sends its photo afterwards', async () => {
  const { MEDIA_DIRECTORY: mediaDirectory } = deployment.environment;
  // A file in the directory's place refuses writes also for root, unlike a permission change.
  await rm(mediaDirectory, { recursive: true });
  await writeFile(mediaDirectory, '');
  const member = await server.createMember();
  expect((await member.request('POST', '/media', createImageForm(await createTestImage()))).status).toBe(503);

  const device = await openSyncDevice(server.url, member);
  const photo = await device.addPhoto();
  const photoDiveId = await logDive(device, buildDiveValues(0, { photos: [photo] }));
  const plainDiveId = await logDive(device, buildDiveValues(1));
  await device.syncChanges();
  expect(await member.get(`/dives/${plainDiveId}`)).toMatchObject({ photos: [] });
  expect(await server.anonymous.get('/health')).toEqual({ status: 'ok' });
  expect(await database.queryRows(sql`SELECT FROM media`)).toEqual([]);

  await rm(mediaDirectory);
  await mkdir(mediaDirectory);
  await device.syncChanges();
  expect(device.listOutbox()).toEqual([]);
  expect(await member.get(`/dives/${photoDiveId}`)).toMatchObject({ photos: [photo] });
  expect((await member.request('GET', `/media/${photo.storageKey}`)).status).toBe(200);
});

test('a job that ends during a database outage stops neither the process nor later jobs, and runs again', async () => {
  smtpProxy.setDropping(true);
  const email = await requestCode();
  await waitForStartedDeliveries([email], 1);
  databaseProxy.setConnected(false);
  smtpProxy.setConnected(false);
  await expect.poll(() => server.outputLines.join()).toContain('Failed to fail jobs');

  smtpProxy.setDropping(false);
  smtpProxy.setConnected(true);
  databaseProxy.setConnected(true);
  expect(await expireJobLocks()).toBeGreaterThan(0);
  await Promise.all([email, await requestCode()].map(expectCodeSignIn));
});

test('the job of a killed process runs again after the lock timeout', async () => {
  smtpProxy.setDropping(true);
  const email = await requestCode();
  await waitForStartedDeliveries([email], 1);
  await server.stop('SIGKILL');

  smtpProxy.setDropping(false);
  expect(await expireJobLocks()).toBeGreaterThan(0);
  await startServer();
  await expectCodeSignIn(email);
});

test('SIGTERM ends the process while the database link drops traffic', async () => {
  databaseProxy.setDropping(true);
  expect(await server.stop('SIGTERM')).not.toBeNull();
});
