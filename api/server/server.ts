import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createFileMediaStore } from './adapters/fileMediaStore.ts';
import { createApp } from './app.ts';
import type { ServerConfig } from './config.ts';
import { startJobRunner } from './jobs/jobRunner.ts';
import type { ServerContext } from './lib/context.ts';
import { createDatabase } from './lib/database.ts';
import { createPool } from './lib/pool.ts';
import { createRateLimits } from './lib/rateLimits.ts';
import { migrateDatabase } from './migrate.ts';
import { acceptConnections } from './realtime/connections.ts';
import { createSocketServer } from './realtime/socketServer.ts';

export type ServerAdapters = Pick<ServerContext, 'logger' | 'mailTransport' | 'smsTransport'>;

export interface RunningServer {
  port: number;
  context: ServerContext;
  /** Stops accepting connections, waits for running requests and jobs, then closes the database pools. */
  stop(): Promise<void>;
}

const SHUTDOWN_TIMEOUT_MS = 10_000;

export async function startServer(config: ServerConfig, adapters: ServerAdapters): Promise<RunningServer> {
  const { databaseUrl } = config;
  await migrateDatabase(databaseUrl, adapters.logger);

  // Used by the libraries that expect pg's default type parsers.
  const libraryPool = createPool(databaseUrl, adapters.logger, { max: 4 });
  const socketServer = createSocketServer(databaseUrl, adapters.logger);
  const context: ServerContext = {
    ...adapters,
    database: createDatabase(databaseUrl, adapters.logger),
    mediaStore: createFileMediaStore(config.mediaDirectory),
    realtime: socketServer.realtime,
    rateLimits: createRateLimits(libraryPool),
  };
  const httpServer = createServer(createApp(context, config));
  acceptConnections(socketServer.io.attach(httpServer), context);
  const jobRunner = await startJobRunner(context, libraryPool);

  async function stopServer(): Promise<void> {
    const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([socketServer.close(), jobRunner.stop()]);
    clearTimeout(timer);
    await Promise.all([context.database.close(), libraryPool.end()]);
  }

  try {
    await once(httpServer.listen(config.port, config.host), 'listening');
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { port: (httpServer.address() as AddressInfo).port, context, stop: stopServer };
}
