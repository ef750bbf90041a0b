import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import sql, { raw } from 'sql-template-tag';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildDiveValues, logDive, readLogbook } from '../../../app/test/logbookDevice.ts';
import { createMemoryRecordStore, openSyncDevice } from '../../../app/test/syncDevice.ts';
import { loadSampleContent } from '../../seed/index.ts';
import { SAMPLE_PASSWORD, type SampleMembers } from '../../seed/members.ts';
import { createApiClient, type ApiClient } from '../../server/apiClient.ts';
import { sendMessage } from '../../server/chatClient.ts';
import { putNewDive } from '../../testing/blockedWrite.ts';
import { createDeployment, type ApiProcess, type Deployment } from '../../testing/deployment.ts';
import { connectSocket, createTestImage } from '../../testing/testServer.ts';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

const COMPARED_PATHS = [
  '/me',
  '/dives/changes',
  '/feed',
  '/conversations',
  '/notifications',
  '/listings?q=apeks',
  '/sites?lat=36&lng=14.3&sort=distance',
  '/sites/clusters?west=-180&south=-80&east=180&north=80&zoom=2',
  '/species?q=turtle',
];

const [original, restored] = await Promise.all([createDeployment(), createDeployment()]);
const workingDirectory = await mkdtemp(path.join(tmpdir(), 'shotline-operations-'));
let server: ApiProcess;
let members: SampleMembers;

/** Makes new sessions of this one database use a built-in role that has an owner's rights and is no superuser. */
async function dropSuperuserRights({ database }: Deployment) {
  await database.execute(sql`
    DO $$ BEGIN
      EXECUTE format('GRANT ALL ON DATABASE %1$I TO pg_database_owner', current_database());
      EXECUTE format('ALTER DATABASE %1$I SET role = pg_database_owner', current_database());
    END $$`);
}

beforeAll(async () => {
  await Promise.all([original, restored].map(dropSuperuserRights));
  server = await original.startProcess();
  members = await loadSampleContent(original.database, server.url);
}, 120_000);

afterAll(() => Promise.all([original.stop(), restored.stop(), rm(workingDirectory, { recursive: true })]));

function runNpmScript(scriptName: string, ...scriptArguments: string[]) {
  return execa('npm', ['--prefix', REPOSITORY_DIRECTORY, 'run', '--silent', scriptName, '--', ...scriptArguments], {
    cwd: workingDirectory,
    env: original.environment,
    reject: false,
  });
}

/** The shell blocks of the deployment guide's backup section. */
async function readBackupScripts() {
  const guide = await readFile(path.join(REPOSITORY_DIRECTORY, 'docs/deployment.md'), 'utf8');
  const section = guide.split(/^#{2,} /m).find((text) => text.startsWith('Backup and restore'));
  return [...section.matchAll(/```sh\n(.*?)```/gs)].map(([, script]) => script);
}

function runShellScript(script: string, { environment }: Deployment) {
  return execa('sh', ['-ec', script], { cwd: workingDirectory, env: environment });
}

/** A checksum of each table, and the content of each media file. */
async function readStorage({ database, environment }: Deployment) {
  const contents: Record<string, unknown> = {};
  for (const { tablename } of await database.queryRows(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  )) {
    contents[tablename] = await database.queryRow(sql`
      SELECT count(*), md5(string_agg(table_row::text, '' ORDER BY table_row::text)) FROM ${raw(tablename)} table_row`);
  }
  for (const fileName of await readdir(environment.MEDIA_DIRECTORY, { recursive: true })) {
    if (path.extname(fileName))
      contents[fileName] = await readFile(path.join(environment.MEDIA_DIRECTORY, fileName), 'base64');
  }
  return contents;
}

async function fetchBodies(client: ApiClient, requestPaths: string[]) {
  const bodies = [];
  for (const requestPath of requestPaths) bodies.push(await client.get(requestPath));
  return bodies;
}

test('moderator:grant takes effect on a running server, and refuses an unknown address', async () => {
  const member = await server.createMember();
  const { email } = member.account;
  expect((await member.request('GET', '/moderation/reports')).status).toBe(403);
  expect(await runNpmScript('moderator:grant', email.toUpperCase())).toMatchObject({
    exitCode: 0,
    stdout: `${email} is a moderator.`,
  });
  expect((await member.request('GET', '/moderation/reports')).status).toBe(200);
  expect(await runNpmScript('moderator:grant', 'nobody@example.com')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('No account has the email address nobody@example.com'),
  });
});

test("import:sites loads a file relative to the caller's directory", async () => {
  await writeFile(path.join(workingDirectory, 'sites.csv'), 'name,lat,lng\nQuillon Wall,1.5,2.5\n');
  const { stdout } = await runNpmScript('import:sites', 'sites.csv', '--attribution', 'Club survey');
  expect(stdout).toContain('1 imported, 0 already imported, 0 skipped');
  expect((await members.diver.get('/sites?q=quillon')).items).toMatchObject([{ name: 'Quillon Wall' }]);
});

test('import:species-photos attaches a photo that the server then serves', async () => {
  const credit = { author: 'A. Diver', licence: 'CC0' };
  await writeFile(path.join(workingDirectory, 'turtle.jpg'), await createTestImage());
  await writeFile(
    path.join(workingDirectory, 'credits.json'),
    JSON.stringify([{ file: 'turtle.jpg', scientificName: 'Chelonia mydas', ...credit }]),
  );
  expect((await runNpmScript('import:species-photos', '.')).stdout).toBe('Attached 1 of 1 photos');
  const [{ photos }] = (await members.diver.get('/species?q=Chelonia mydas')).items;
  expect(photos.at(-1)).toMatchObject(credit);
  expect((await members.diver.request('GET', `/media/${photos.at(-1).storageKey}`)).status).toBe(200);
});

test('the documented backup restores, without a superuser, to a working server with everything present', async () => {
  const [backupScript, restoreScript] = await readBackupScripts();
  const { diver, kenji } = members;
  const requestPaths = [...COMPARED_PATHS, `/media/${(await diver.uploadImage(await createTestImage())).storageKey}`];
  await expect.poll(() => original.database.queryRows(sql`SELECT FROM graphile_worker.jobs`)).toEqual([]);
  const expectedBodies = await fetchBodies(diver, requestPaths);
  expect(requestPaths.filter((_path, index) => expectedBodies[index].items?.length === 0)).toEqual([]);
  await runShellScript(backupScript, original);
  const expectedStorage = await readStorage(original);

  // This device's cursor is ahead of the backup.
  const recordStore = createMemoryRecordStore();
  const device = await openSyncDevice(server.url, diver, recordStore);
  const photos = [await device.addPhoto()];
  const lostDiveId = await logDive(device, buildDiveValues(0, { photos }));
  await device.syncChanges();
  await server.stop('SIGKILL');

  await runShellScript(restoreScript, restored);
  expect(await readStorage(restored)).toEqual(expectedStorage);
  for (const { database } of [original, restored]) {
    expect(
      await database.queryRows(sql`SELECT DISTINCT tableowner FROM pg_tables WHERE schemaname = 'public'`),
    ).toEqual([{ tableowner: 'pg_database_owner' }]);
  }

  const { url, anonymous } = await restored.startProcess();
  const client = createApiClient(url, diver.token);
  expect(await fetchBodies(client, requestPaths)).toEqual(expectedBodies);
  await anonymous.post('/auth/login', { email: diver.account.email, password: SAMPLE_PASSWORD });
  expect(await putNewDive(client)).toBe(200);
  const reopenedDevice = await openSyncDevice(url, diver, recordStore);
  device.photoFiles.forEach((file, storageKey) => reopenedDevice.photoFiles.set(storageKey, file));
  await reopenedDevice.engine.pullChanges();
  await reopenedDevice.syncChanges();
  expect(await client.get(`/dives/${lostDiveId}`)).toMatchObject({ photos });
  expect(readLogbook(reopenedDevice).dives).toHaveLength(readLogbook(device).dives.length + 1);
  await client.uploadImage(await createTestImage());
  const conversation = await client.post('/conversations', { userId: kenji.id });
  expect(await sendMessage(await connectSocket(url, diver.token), conversation.id, 'Restored')).toMatchObject({
    text: 'Restored',
  });
});
