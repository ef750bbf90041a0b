import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startSyncLoad, type SyncLoad } from '../../../app/test/syncLoad.ts';
import { createApiClient } from '../../server/apiClient.ts';
import { putNewDive, runDuringBlockedWrite } from '../../testing/blockedWrite.ts';
import { createDeployment, type ApiProcess } from '../../testing/deployment.ts';
import { startTcpProxy } from '../../testing/tcpProxy.ts';
import { connectSocket } from '../../testing/testServer.ts';

const OUTAGE_DURATION_MS = 10_000;

/** The app gives a request up after 20 s. */
const MAX_REFUSAL_DELAY_MS = 15_000;

vi.setConfig({ testTimeout: 90_000 });

const deployment = await createDeployment();
const databaseProxies = [await deployment.startDatabaseProxy(), await deployment.startDatabaseProxy()];
let processes: ApiProcess[];

/** The devices' entry points. Each forwards to the process that has its index. */
const gateways = await Promise.all(
  [0, 1].map((index) => startTcpProxy(() => ({ host: '127.0.0.1', port: processes[index].port }))),
);

function startProcess(index: number) {
  return deployment.startProcess({ DATABASE_URL: databaseProxies[index].databaseUrl });
}

beforeAll(async () => {
  processes = await Promise.all([0, 1].map(startProcess));
});

afterAll(() => Promise.all([deployment, ...gateways].map((resource) => resource.stop())));

async function runUnderLoad(seed: number, injectFault: (load: SyncLoad) => Promise<void>) {
  const members = await Promise.all(Array.from({ length: 4 }, processes[0].createMember));
  const load = await startSyncLoad(
    members,
    gateways.map(({ port }) => `http://127.0.0.1:${port}`),
    seed,
  );
  onTestFinished(load.closeDevices);
  await load.waitForSteps(20);
  await injectFault(load);
  for (const { anonymous } of processes)
    await expect.poll(() => anonymous.request('GET', '/health')).toMatchObject({ status: 200 });
  await load.waitForSteps(10);
  await load.waitForConvergence();
  for (const { outputLines } of processes)
    expect(outputLines.filter((line) => line.includes('"status":500'))).toEqual([]);
}

async function expectPromptRefusals({ url, anonymous, createMember }: ApiProcess) {
  const member = await createMember();
  const startTime = performance.now();
  const responses = await Promise.all([
    anonymous.request('GET', '/health'),
    anonymous.request('POST', '/auth/login', { email: member.account.email, password: 'correct horse' }),
    member.request('GET', '/dives'),
    member.request('POST', '/notifications/read'),
  ]);
  for (const response of responses)
    expect(response).toMatchObject({ status: 503, body: { error: { code: 'service_unavailable' } } });
  await expect(connectSocket(url, member.token)).rejects.toMatchObject({ data: { status: 503 } });
  expect(performance.now() - startTime).toBeLessThan(MAX_REFUSAL_DELAY_MS);
}

test('every write survives when an API process is killed and replaced', () =>
  runUnderLoad(1, async () => {
    await processes[0].stop('SIGKILL');
    processes[0] = processes[1];
    processes[0] = await startProcess(0);
  }));

test("every write survives when the database's connections are terminated repeatedly", () =>
  runUnderLoad(2, async (load) => {
    let terminatedCount = 0;
    for (let roundIndex = 0; roundIndex < 8; roundIndex++) {
      terminatedCount += await deployment.database.execute(sql`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`);
      await load.waitForSteps(10);
    }
    expect(terminatedCount).toBeGreaterThan(10);
  }));

test('a database link that resets for ten seconds gives 503 and loses no write', () =>
  runUnderLoad(3, async () => {
    for (const proxy of databaseProxies) proxy.setConnected(false);
    await Promise.all([setTimeout(OUTAGE_DURATION_MS), ...processes.map(expectPromptRefusals)]).finally(() => {
      for (const proxy of databaseProxies) proxy.setConnected(true);
    });
  }));

test('a database link that drops traffic for ten seconds gives 503, loses no write and leaves no lock', () =>
  runUnderLoad(4, async () => {
    onTestFinished(() => databaseProxies[0].setDropping(false));
    const member = await processes[0].createMember();
    const { writeStatus } = await runDuringBlockedWrite(deployment.database, member, () =>
      databaseProxies[0].setDropping(true),
    );
    await Promise.all([setTimeout(OUTAGE_DURATION_MS), expectPromptRefusals(processes[0])]);
    expect(await writeStatus).toBe(503);
    expect(await putNewDive(createApiClient(processes[1].url, member.token))).toBe(200);
    databaseProxies[0].setDropping(false);
  }));

test('no write is doubled or reordered when responses and acknowledgements are lost', () =>
  runUnderLoad(5, async (load) => {
    const outcomes = fc.sample(fc.nat(5), { seed: 5, numRuns: 300, unbiased: true });
    let lostCount = 0;
    for (const gateway of gateways) {
      gateway.setChunkFilter((_chunk, direction) => {
        if (direction === 'request' || outcomes.pop() !== 0) return 'forward';
        lostCount++;
        return 'reset';
      });
    }
    await load.waitForSteps(120);
    for (const gateway of gateways) gateway.setChunkFilter();
    expect(lostCount).toBeGreaterThan(3);
  }));
