import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createFileMediaStore } from './adapters/fileMediaStore.ts';
import { createApp } from './app.ts';
import type { ServerConfig } from './config.ts';
import { startJobRunner } from './jobs/jobRunner.ts';
import { startConnectionMonitor } from './lib/connectionMonitor.ts';
import type { ServerContext } from './lib/context.ts';
import { createDatabase } from './lib/database.ts';
import { createPool } from './lib/pool.ts';
import { createRateLimits } from './lib/rateLimits.ts';
import { migrateDatabase } from './migrate.ts';
import { acceptConnections, resyncConnections } from './realtime/connections.ts';
import { startEventLossDetector } from './realtime/eventLossDetector.ts';
import { createRelay } from './realtime/relay.ts';
import { createRealtime, createSocketServer } from './realtime/socketServer.ts';

export type ServerAdapters = Pick<ServerContext, 'logger' | 'mailTransport' | 'smsTransport'>;

interface RunningServer {
  port: number;
  context: ServerContext;
  /** Stops accepting connections, waits for running requests and jobs, then closes the database pools. */
  stop(): Promise<void>;
}

export const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

export async function startServer(config: ServerConfig, adapters: ServerAdapters): Promise<RunningServer> {
  const { databaseUrl } = config;
  const { logger } = adapters;
  await migrateDatabase(databaseUrl, logger);

  const connectionMonitor = startConnectionMonitor(databaseUrl, logger);
  const stream = connectionMonitor.createStream;
  // Used by the libraries that expect pg's default type parsers.
  const libraryPool = createPool(databaseUrl, logger, { max: 5, stream });
  const relay = createRelay(databaseUrl, logger, stream);
  const io = createSocketServer(relay);
  const context: ServerContext = {
    ...adapters,
    database: createDatabase(databaseUrl, logger, {
      stream,
      onConnectionFailure: () => relay.events.emit('deliveryFailure'),
    }),
    mediaStore: createFileMediaStore(config.mediaDirectory),
    realtime: createRealtime(io),
    rateLimits: createRateLimits(libraryPool),
  };
  const httpServer = createServer(createApp(context, config));
  acceptConnections(io.attach(httpServer), context);
  const stopEventLossDetector = startEventLossDetector(io, relay, () => resyncConnections(io, context));
  const stopJobRunner = startJobRunner(context, libraryPool);

  async function stopServer(): Promise<void> {
    stopEventLossDetector();
    // close() leaves a keep-alive connection open after its running request has finished.
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
    const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([io.close(), stopJobRunner()]);
    clearInterval(idleTimer);
    clearTimeout(timeoutTimer);
    await Promise.all([relay.close(), context.database.close(), libraryPool.end()]);
    await connectionMonitor.stop();
  }

  try {
    await once(httpServer.listen(config.port, config.host), 'listening');
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { port: (httpServer.address() as AddressInfo).port, context, stop: stopServer };
}
