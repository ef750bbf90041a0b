import type { ServerContext } from '../lib/context.ts';
import type { JobPayloads } from '../repositories/jobQueue.ts';

/** A handler that throws is retried with backoff. */
export type JobHandlers = {
  [Name in keyof JobPayloads]: (context: ServerContext, payload: JobPayloads[Name]) => Promise<void>;
};
