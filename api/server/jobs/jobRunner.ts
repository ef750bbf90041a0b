import { addAbortListener } from 'node:events';
import { Logger as WorkerLogger, run, type RunnerOptions, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { ServerContext } from '../lib/context.ts';
import { runRepeatedly } from '../lib/runRepeatedly.ts';
import { MAIL_JOB_FLAG, unlockAbandonedJobs } from '../repositories/jobQueue.ts';
import { JOB_CRONTAB, JOB_HANDLERS } from './index.ts';
import type { JobHandlers } from './types.ts';

const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;
const UNLOCK_INTERVAL_MS = 5000;

/** Longer than any job runs. graphile-worker's own timeout is four hours. */
const LOCK_TIMEOUT_SECONDS = 60;

function createTaskList(context: ServerContext, handlers: Partial<JobHandlers>): TaskList {
  return Object.fromEntries(
    Object.entries(handlers).map(([name, handler]) => [name, (payload: unknown) => handler(context, payload as never)]),
  );
}

/** Resolves, after the running jobs, when `stopSignal` aborts or the runner needs a restart. */
async function runWorkers(options: RunnerOptions, stopSignal: AbortSignal): Promise<void> {
  const runner = await run(options);
  let abortListener: Disposable | undefined;
  await new Promise((resolve) => {
    abortListener = addAbortListener(stopSignal, resolve);
    // The runner stops itself when it cannot record a job's result.
    runner.promise.then(resolve, resolve);
    // It caches a failure of its first poll, and then never polls successfully.
    runner.events.once('worker:getJob:error', resolve);
    runner.events.once('worker:getJob:empty', () => runner.events.off('worker:getJob:error', resolve));
  });
  abortListener?.[Symbol.dispose]();
  await Promise.allSettled([runner.stop()]);
}

/** Runs each queued job at least once. Returns the function that waits for running jobs and stops. */
export function startJobRunner(context: ServerContext, pool: pg.Pool): () => Promise<void> {
  const { database, logger } = context;
  const stopController = new AbortController();
  const { signal } = stopController;
  const sharedOptions: RunnerOptions = {
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') logger.warn(message);
    }),
  };
  // Mail has its own workers, so that an unresponsive SMTP server delays no other job.
  const workerGroups: RunnerOptions[] = [
    { taskList: createTaskList(context, JOB_HANDLERS), crontab: JOB_CRONTAB, forbiddenFlags: [MAIL_JOB_FLAG] },
    { taskList: createTaskList(context, { deliver_code: JOB_HANDLERS.deliver_code }), parsedCronItems: [] },
  ];
  const loops = [
    ...workerGroups.map((options) =>
      runRepeatedly(() => runWorkers({ ...sharedOptions, ...options }, signal), RESTART_DELAY_MS, signal, logger),
    ),
    runRepeatedly(() => unlockAbandonedJobs(database, LOCK_TIMEOUT_SECONDS), UNLOCK_INTERVAL_MS, signal, logger),
  ];
  return async () => {
    stopController.abort();
    await Promise.all(loops);
  };
}
