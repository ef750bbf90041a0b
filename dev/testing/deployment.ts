import { createDatabase, type Database } from '@shotline/api/lib/database';
import { createLogger } from '@shotline/api/lib/logger';
import pg from 'pg';
import { createApiClient, insertMember, type ApiClient, type MemberClient } from '../server/apiClient.ts';
import { PRODUCTION_ENTRY_URL, startServerProcess, type ServerProcess } from './serverProcess.ts';
import { startSmtpServer, type TestSmtpServer } from './smtpServer.ts';
import { startTcpProxy, type TcpProxy } from './tcpProxy.ts';
import { createTemporaryStorage } from './testServer.ts';

export interface ApiProcess extends ServerProcess {
  url: string;
  outputLines: string[];
  anonymous: ApiClient;
  /** The member's requests go to this process. */
  createMember(): Promise<MemberClient>;
  /** Sends `signal` and resolves to the exit code. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

export interface DatabaseProxy extends TcpProxy {
  databaseUrl: string;
}

/** An empty database and media directory and an SMTP server, for processes of the built production entry. */
export interface Deployment {
  /** The required variables. A process receives these, PORT and its overrides, and no others. */
  environment: Record<'DATABASE_URL' | 'MEDIA_DIRECTORY' | 'SMTP_URL' | 'MAIL_FROM', string>;
  /** A direct connection, which no proxy affects. */
  database: Database;
  smtpServer: TestSmtpServer;
  startProcess(overrides?: NodeJS.ProcessEnv): Promise<ApiProcess>;
  startDatabaseProxy(): Promise<DatabaseProxy>;
  /** Stops everything that the deployment started and deletes its storage. */
  stop(): Promise<void>;
}

async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(() =>
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.searchParams.set('host', '127.0.0.1');
  proxyUrl.searchParams.set('port', String(proxy.port));
  return { ...proxy, databaseUrl: proxyUrl.href };
}

async function startApiProcess(database: Database, environment: NodeJS.ProcessEnv): Promise<ApiProcess> {
  const outputLines: string[] = [];
  const serverProcess = await startServerProcess(PRODUCTION_ENTRY_URL, { env: environment }, (line) =>
    outputLines.push(line),
  );
  const url = `http://127.0.0.1:${serverProcess.port}`;
  return {
    ...serverProcess,
    url,
    outputLines,
    anonymous: createApiClient(url),
    createMember: () => insertMember(database, url, {}),
    stop(signal) {
      serverProcess.child.kill(signal);
      return serverProcess.exitCode;
    },
  };
}

export async function createDeployment(): Promise<Deployment> {
  const { databaseUrl, mediaDirectory, deleteStorage } = await createTemporaryStorage();
  const smtpServer = await startSmtpServer();
  const database = createDatabase(databaseUrl, createLogger('silent'));
  const environment = {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.port}`,
    MAIL_FROM: 'Shotline <no-reply@example.com>',
  };
  const resources: Promise<ApiProcess | DatabaseProxy>[] = [];

  function trackResource<Resource extends ApiProcess | DatabaseProxy>(resource: Promise<Resource>): Promise<Resource> {
    resources.push(resource);
    return resource;
  }

  return {
    environment,
    database,
    smtpServer,
    startProcess: (overrides) => trackResource(startApiProcess(database, { ...environment, PORT: '0', ...overrides })),
    startDatabaseProxy: () => trackResource(startDatabaseProxy(databaseUrl)),
    async stop() {
      await Promise.allSettled(resources.map(async (resource) => (await resource).stop('SIGKILL')));
      await Promise.all([database.close(), smtpServer.stop()]);
      await deleteStorage();
    },
  };
}
