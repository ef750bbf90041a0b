import { fileURLToPath } from 'node:url';
import { runMigrations as runJobMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { createDatabase } from './lib/database.ts';
import { createPool } from './lib/pool.ts';
import { seedSpecies } from './services/species.ts';

// Resolves to api/db/migrations from both api/server and the bundle in api/dist.
const MIGRATION_DIRECTORY = fileURLToPath(new URL('../db/migrations', import.meta.url));

/** Applies migrations and reference data. Processes that start together run it one after another. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool(databaseUrl, logger, { max: 2 });
  const client = await pool.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('shotline_migration'))`);
    const logDebug = (message: string): void => logger.debug(message);
    await runner({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      noLock: true,
      logger: { info: logDebug, warn: logDebug, error: logDebug },
    });
    await runJobMigrations({ pgPool: pool });
    const database = createDatabase(databaseUrl, logger);
    await seedSpecies(database).finally(() => database.close());
  } finally {
    // Closing the connection releases the advisory lock.
    client.release();
    await pool.end();
  }
}
