import type { TestMember, TestServer } from '@shotline/dev/testing/testServer';
import sql from 'sql-template-tag';
import { expect } from 'vitest';

export async function listTitles(member: TestMember, path: string, parameters: object = {}): Promise<string[]> {
  const { items } = await member.get(`${path}?${new URLSearchParams({ limit: '100', ...parameters })}`);
  return items.map((listing) => listing.title);
}

export async function waitForJobs(server: TestServer) {
  await expect
    .poll(() => server.database.queryRows(sql`SELECT task_identifier, last_error FROM graphile_worker.jobs`))
    .toEqual([]);
}
