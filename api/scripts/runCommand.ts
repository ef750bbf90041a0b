import type { Logger } from 'pino';
import { readEnvironment } from '../server/config.ts';
import { createDatabase, type Database } from '../server/lib/database.ts';
import { createLogger } from '../server/lib/logger.ts';
import { migrateDatabase } from '../server/migrate.ts';

/** Runs an operator command on the migrated database at DATABASE_URL. A failure prints its message and exits with 1. */
export async function runCommand(command: (database: Database, logger: Logger) => Promise<void>): Promise<void> {
  try {
    const { DATABASE_URL: databaseUrl } = readEnvironment(process.env, ['DATABASE_URL']);
    const logger = createLogger('warn');
    await migrateDatabase(databaseUrl, logger);
    const database = createDatabase(databaseUrl, logger);
    await command(database, logger).finally(() => database.close());
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
