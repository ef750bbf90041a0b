import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Creates a pool whose idle and checked-out clients log connection errors instead of ending the process. */
export function createPool(databaseUrl: string, logger: Logger, options: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...options,
  });
  const logError = (error: Error): void => logger.warn({ error }, 'Database connection failed');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}
