import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { createLogger } from '@shotline/api/lib/logger';
import { startServer } from '@shotline/api/server';
import { execa } from 'execa';
import { loadSampleContent } from '../seed/index.ts';
import { describeTestLogins, hasMembers, hasSampleMembers } from '../seed/members.ts';
import { beginDatabaseSetup, completeDatabaseSetup, DEVELOPMENT_DATABASE_URL } from './databaseServer.ts';

const IS_PHONE_MODE = process.argv.includes('--phone');
const HAS_SAMPLE_CONTENT = !process.argv.includes('--empty');
const HOST = IS_PHONE_MODE ? '0.0.0.0' : '127.0.0.1';
const API_PORT = Number(process.env.PORT ?? 4000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

async function assertPortIsFree(port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port, HOST);
  await once(server, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Stop the process that uses it, or set ${variableName} to another port.`);
  });
  await once(server.close(), 'close');
}

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('No LAN address found. Connect this computer to the same network as the phone.');
  return address;
}

/** Runs Metro until it exits or `cancelSignal` aborts. */
async function runMetro(apiUrl: string, cancelSignal: AbortSignal): Promise<void> {
  const { failed, isCanceled, isTerminated } = await execa(
    'expo',
    ['start', '--port', String(PREVIEW_PORT), IS_PHONE_MODE ? '--lan' : '--localhost'],
    {
      cwd: resolvePath(IS_PHONE_MODE ? '../../app' : '../preview'),
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...(IS_PHONE_MODE ? { API_URL: apiUrl } : { EXPO_UNSTABLE_HEADLESS: '1', EXPO_PUBLIC_API_URL: apiUrl }),
      },
      preferLocal: true,
      stdio: [IS_PHONE_MODE ? 'inherit' : 'pipe', 'inherit', 'inherit'],
      reject: false,
      cancelSignal,
    },
  );
  if (failed && !isCanceled && !isTerminated) throw new Error('Metro exited with an error.');
}

async function main(): Promise<void> {
  const apiUrl = `http://${IS_PHONE_MODE ? getLanAddress() : '127.0.0.1'}:${API_PORT}`;
  await assertPortIsFree(API_PORT, 'PORT');
  await assertPortIsFree(PREVIEW_PORT, 'PREVIEW_PORT');
  await beginDatabaseSetup(DEVELOPMENT_DATABASE_URL);
  const server = await startServer(
    {
      databaseUrl: DEVELOPMENT_DATABASE_URL,
      mediaDirectory: process.env.MEDIA_DIRECTORY ?? resolvePath('../.data/media'),
      host: HOST,
      port: API_PORT,
      trustProxy: 0,
      corsOrigins: [`http://localhost:${PREVIEW_PORT}`, `http://127.0.0.1:${PREVIEW_PORT}`],
    },
    {
      logger: createLogger('warn'),
      mailTransport: {
        sendMail: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
      },
      smsTransport: { sendSms: async ({ to, text }) => console.log(`\nSMS to ${to}: ${text}\n`) },
    },
  );

  try {
    const { database } = server.context;
    if (HAS_SAMPLE_CONTENT && !(await hasMembers(database))) {
      console.log('Loading sample content...');
      await loadSampleContent(database, `http://127.0.0.1:${API_PORT}`);
    }
    await completeDatabaseSetup(DEVELOPMENT_DATABASE_URL);

    console.log(`\nAPI: ${apiUrl}`);
    if (!IS_PHONE_MODE)
      console.log(
        `Open Shotline at http://localhost:${PREVIEW_PORT} (the first load waits for Metro to bundle the app)`,
      );
    if (await hasSampleMembers(database)) console.log(`\n${describeTestLogins()}\n`);

    // Before this point a signal ends the process at once, and the next start repeats an incomplete setup.
    const shutdown = new AbortController();
    for (const signalName of ['SIGINT', 'SIGTERM']) process.on(signalName, () => shutdown.abort());
    await runMetro(apiUrl, shutdown.signal);
  } finally {
    await server.stop();
  }
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
