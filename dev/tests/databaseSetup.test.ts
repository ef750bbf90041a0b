import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import {
  beginDatabaseSetup,
  completeDatabaseSetup,
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseUrl,
} from '../server/databaseServer.ts';

async function runStatement(databaseUrl: string, text: string) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  return client.query(text).finally(() => client.end());
}

test.each([
  ['recreates a database whose setup was interrupted', [beginDatabaseSetup], 0],
  ['keeps a database whose setup completed', [beginDatabaseSetup, completeDatabaseSetup], 1],
  ['keeps a database that it did not create', [createDatabaseIfAbsent, beginDatabaseSetup], 1],
])('beginDatabaseSetup %s', async (_title, setupSteps, expectedTableCount) => {
  const databaseUrl = getDatabaseUrl(`shotline_test_${randomBytes(8).toString('hex')}`);
  onTestFinished(() => dropDatabase(databaseUrl));
  for (const runStep of setupSteps) await runStep(databaseUrl);
  await runStatement(databaseUrl, 'CREATE TABLE samples ()');

  await beginDatabaseSetup(databaseUrl);
  const { rowCount } = await runStatement(databaseUrl, "SELECT FROM pg_tables WHERE tablename = 'samples'");
  expect(rowCount).toBe(expectedTableCount);
});
