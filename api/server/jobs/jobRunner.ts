import { Logger as WorkerLogger, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { ServerContext } from '../lib/context.ts';
import { JOB_CRONTAB, JOB_HANDLERS } from './index.ts';

const JOB_CONCURRENCY = 4;

export function startJobRunner(context: ServerContext, pool: pg.Pool): Promise<Runner> {
  const taskList: TaskList = Object.fromEntries(
    Object.entries(JOB_HANDLERS).map(([name, handler]) => [
      name,
      (payload: unknown) => handler(context, payload as never),
    ]),
  );
  return run({
    pgPool: pool,
    taskList,
    crontab: JOB_CRONTAB,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') context.logger.warn(message);
    }),
  });
}
