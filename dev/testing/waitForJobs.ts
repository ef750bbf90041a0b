import sql from 'sql-template-tag';
import { expect } from 'vitest';
import type { TestServer } from './testServer.ts';

/** Resolves when the job queue is empty. A timeout reports each remaining job with its last error. */
export async function waitForJobs(server: TestServer): Promise<void> {
  await expect
    .poll(() => server.database.queryRows(sql`SELECT task_identifier, last_error FROM graphile_worker.jobs`))
    .toEqual([]);
}
