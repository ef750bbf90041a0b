import { randomUUID } from 'node:crypto';
import type { Database } from '@shotline/api/lib/database';
import { toDiveFields } from '@shotline/core/dives/diveFields';
import sql from 'sql-template-tag';
import { expect } from 'vitest';
import type { ApiClient, MemberClient } from '../server/apiClient.ts';
import { buildDive } from './localDives.ts';

/** Resolves to the response status. */
export async function putNewDive(client: ApiClient): Promise<number> {
  const body = { ...toDiveFields(buildDive()), updatedAt: new Date().toISOString() };
  return (await client.request('PUT', `/dives/${randomUUID()}`, body)).status;
}

/** Starts a dive write by `member`, runs `operation` while its transaction waits for a row lock, then releases it. */
export function runDuringBlockedWrite(
  database: Database,
  member: MemberClient,
  operation: () => unknown,
): Promise<{ writeStatus: Promise<number> }> {
  return database.runTransaction(async (transaction) => {
    const { processId } = await transaction.queryRow<{ processId: number }>(sql`
      SELECT pg_backend_pid() AS process_id FROM logbooks WHERE user_id = ${member.id} FOR UPDATE`);
    const writeStatus = putNewDive(member);
    await expect
      .poll(() => database.queryRows(sql`SELECT FROM pg_stat_activity WHERE ${processId} = ANY(pg_blocking_pids(pid))`))
      .toHaveLength(1);
    await operation();
    return { writeStatus };
  });
}
