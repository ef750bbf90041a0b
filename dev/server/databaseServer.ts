import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const ENVIRONMENT_FILE = new URL('../../.env', import.meta.url);
if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ?? `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/shotline_dev`;

const INCOMPLETE_SETUP_COMMENT = 'Shotline development database: setup incomplete';

/** The URL of another database on the server of DEVELOPMENT_DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  return Object.assign(new URL(DEVELOPMENT_DATABASE_URL), { pathname: `/${databaseName}` }).href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runAdminStatement(text: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres'), connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${cause.message || cause.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/shotline_dev for a user with CREATEDB.',
      { cause },
    );
  });
  return client.query(text, values).finally(() => client.end());
}

/** Returns false when the database exists. */
export async function createDatabaseIfAbsent(databaseUrl: string): Promise<boolean> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminStatement('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0)
    await runAdminStatement(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`);
  return rowCount === 0;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminStatement(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`);
}

async function hasIncompleteSetup(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await runAdminStatement(
    "SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2",
    [getDatabaseName(databaseUrl), INCOMPLETE_SETUP_COMMENT],
  );
  return rowCount === 1;
}

async function setDatabaseComment(databaseUrl: string, comment: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdminStatement(`COMMENT ON DATABASE ${identifier} IS ${pg.escapeLiteral(comment)}`);
}

/** Creates the database if it is absent. Recreates one that it created and that never reached completeDatabaseSetup. */
export async function beginDatabaseSetup(databaseUrl: string): Promise<void> {
  if (await hasIncompleteSetup(databaseUrl)) await dropDatabase(databaseUrl);
  if (await createDatabaseIfAbsent(databaseUrl)) await setDatabaseComment(databaseUrl, INCOMPLETE_SETUP_COMMENT);
}

export async function completeDatabaseSetup(databaseUrl: string): Promise<void> {
  if (await hasIncompleteSetup(databaseUrl)) await setDatabaseComment(databaseUrl, '');
}
