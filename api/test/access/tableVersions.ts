import type { TestServer } from '@shotline/dev/testing/testServer';
import sql, { join, raw } from 'sql-template-tag';
import { vi } from 'vitest';

/** A refusal counts attempts in the first two, and the socket relay empties the third on a timer. */
const IGNORED_TABLES = ['rate_limits', 'one_time_codes', 'socket_io_attachments'];

/** Returns a function that waits for queued jobs, then reads a value for each table that any committed write changes. */
export async function createTableVersionReader({ database }: TestServer) {
  const tables = await database.queryRows<{ name: string }>(sql`
    SELECT tablename AS name FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> ALL(${IGNORED_TABLES})`);
  const columns = tables.map(({ name }) =>
    raw(`(SELECT concat(count(*), ':', sum(xmin::text::bigint)) FROM ${name}) AS ${name}`),
  );
  const statement = sql`SELECT ${join(columns)} WHERE NOT EXISTS (SELECT FROM graphile_worker.jobs)`;
  return () => vi.waitUntil(() => database.queryOptionalRow(statement), { interval: 5, timeout: 15_000 });
}
