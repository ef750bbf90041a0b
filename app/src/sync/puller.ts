import pLimit from 'p-limit';
import { RequestError } from '@/lib/errors';
import { getRetryDelayMs } from './backoff';
import type { SyncContext, SyncModule } from './types';

interface Puller {
  /** Resolves after a pull that started no earlier than the call. Concurrent calls share one pull. */
  pullChanges(): Promise<void>;
  /** Pulls in the background and retries with backoff until it succeeds or the puller becomes inactive. */
  requestPull(): void;
  setActive(isActive: boolean): void;
}

export function createPuller(context: SyncContext, syncModule: SyncModule): Puller {
  const runExclusively = pLimit(1);
  let queuedPull: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isActive = false;

  function pullChanges(): Promise<void> {
    return (queuedPull ??= runExclusively(async () => {
      queuedPull = undefined;
      await syncModule.pullChanges?.(context);
      failureCount = 0;
    }));
  }

  function requestPull(): void {
    if (!isActive) return;
    pullChanges().catch((error: unknown) => {
      if (!isActive) return;
      if (!(error instanceof RequestError)) context.reportError(error);
      clearTimeout(retryTimer);
      retryTimer = setTimeout(requestPull, getRetryDelayMs(++failureCount));
    });
  }

  return {
    pullChanges,
    requestPull,
    setActive(nextIsActive) {
      isActive = nextIsActive;
      if (!isActive) clearTimeout(retryTimer);
    },
  };
}
