import sql from 'sql-template-tag';
import type { Queryable } from '../lib/database.ts';

/** Payload of each job, by name. Each file in jobs/ adds its entries to GraphileWorker.Tasks. */
export type JobPayloads = GraphileWorker.Tasks;

/** Queues a job. Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  database: Queryable,
  name: Name,
  payload: JobPayloads[Name],
  { jobKey, maxAttempts }: { jobKey?: string; maxAttempts?: number } = {},
): Promise<void> {
  await database.execute(sql`
    SELECT FROM graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, job_key => ${jobKey}::text, max_attempts => ${maxAttempts}::integer)`);
}
