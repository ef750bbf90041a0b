import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../lib/database.ts';

/** Payload of each job, by name. Each file in jobs/ adds its entries to GraphileWorker.Tasks. */
export type JobPayloads = GraphileWorker.Tasks;

/** Marks a job that waits for the SMTP server. */
export const MAIL_JOB_FLAG = 'mail';

interface JobOptions {
  jobKey?: string;
  maxAttempts?: number;
  flags?: string[];
  /** The job is queued only when this holds. */
  condition?: Sql;
}

/** Queues a job. Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  database: Queryable,
  name: Name,
  payload: JobPayloads[Name],
  { jobKey, maxAttempts, flags, condition = sql`TRUE` }: JobOptions = {},
): Promise<void> {
  await database.execute(sql`
    SELECT FROM graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, job_key => ${jobKey}::text, max_attempts => ${maxAttempts}::integer,
      flags => ${flags}::text[])
    WHERE ${condition}`);
}

/** Makes the jobs of each worker pool that has held a lock for `timeoutSeconds` available again. */
export async function unlockAbandonedJobs(database: Queryable, timeoutSeconds: number): Promise<void> {
  await database.execute(sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by)) FROM graphile_worker.jobs
    WHERE locked_at < now() - make_interval(secs => ${timeoutSeconds}) HAVING count(*) > 0`);
}
