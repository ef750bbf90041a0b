import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Runs `operation` now and `intervalMs` after each completion. Logs failures. Resolves after `stopSignal` aborts. */
export async function runRepeatedly(
  operation: () => Promise<void>,
  intervalMs: number,
  stopSignal: AbortSignal,
  logger: Logger,
): Promise<void> {
  while (!stopSignal.aborted) {
    await operation().catch((error: unknown) => logger.warn({ error }, 'Background operation failed'));
    await Promise.allSettled([setTimeout(intervalMs, null, { signal: stopSignal })]);
  }
}
