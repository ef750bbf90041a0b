import { isPermanentRefusal, RequestError } from '@/lib/errors';
import { getRetryDelayMs } from './backoff';
import { buildPhotoAttachOperations } from './localPhotos';
import { getCollection } from './localStore';
import { buildDequeueOperation, getPhotoEntryId } from './outbox';
import type { LocalState, OutboxEntry, OutboxHandler, OutboxHandlers, OutboxKind, SyncContext } from './types';

interface OutboxRunner {
  /** While active, entries are sent as soon as they are queued or their retry delay ends. */
  setActive(isActive: boolean): void;
  /** Attempts every sendable entry now, ignoring retry delays. Resolves when none is in flight. */
  flush(): Promise<void>;
}

const MAX_CONCURRENT_SENDS = 4;

/** Below MAX_CONCURRENT_SENDS, so that slow uploads never delay a message. */
const MAX_CONCURRENT_UPLOADS = 2;

function isSendable(entry: OutboxEntry, outbox: ReadonlyMap<string, OutboxEntry>): boolean {
  const { runAfter = [], requires = [], photoKeys = [] } = entry;
  return (
    entry.state === 'pending' &&
    !requires.some((id) => outbox.has(id)) &&
    ![...runAfter, ...photoKeys.map(getPhotoEntryId)].some((id) => outbox.get(id)?.state === 'pending')
  );
}

function isCurrentEntry(state: LocalState, entry: OutboxEntry): boolean {
  return getCollection(state, 'outbox').get(entry.id) === entry;
}

/** Sends `entry` and stores the outcome. Rejects when the entry must be retried. */
async function sendEntry(context: SyncContext, handlers: OutboxHandlers, entry: OutboxEntry): Promise<void> {
  try {
    const commit = await (handlers[entry.kind] as OutboxHandler<OutboxKind>)(context, entry.payload);
    await context.store.write((state) => {
      const isCurrent = isCurrentEntry(state, entry);
      return [
        ...(isCurrent ? [buildDequeueOperation(entry.id)] : []),
        ...buildPhotoAttachOperations(state, entry.photoKeys ?? []),
        ...(commit?.(state, !isCurrent) ?? []),
      ];
    });
  } catch (error) {
    if (!isPermanentRefusal(error)) throw error;
    await context.store.write((state) =>
      isCurrentEntry(state, entry)
        ? [{ collection: 'outbox', key: entry.id, value: { ...entry, state: 'failed', error: error.payload } }]
        : [],
    );
  }
}

export function createOutboxRunner(context: SyncContext, handlers: OutboxHandlers): OutboxRunner {
  const activeSends = new Map<string, { kind: OutboxKind; promise: Promise<void> }>();
  const failureCounts = new Map<string, number>();
  /** Entries that wait for their retry delay. The timer is absent while the runner is inactive. */
  const retryTimers = new Map<string, ReturnType<typeof setTimeout> | undefined>();
  let isActive = false;
  let flushCount = 0;

  function scheduleRetry(entryId: string, error: unknown): void {
    if (!(error instanceof RequestError)) context.reportError(error);
    const failureCount = (failureCounts.get(entryId) ?? 0) + 1;
    failureCounts.set(entryId, failureCount);
    const retryAfterMs = error instanceof RequestError ? Number(error.payload.retryAfterSeconds ?? 0) * 1000 : 0;
    const retryEntry = (): void => {
      retryTimers.delete(entryId);
      startSends();
    };
    retryTimers.set(
      entryId,
      isActive ? setTimeout(retryEntry, retryAfterMs + getRetryDelayMs(failureCount)) : undefined,
    );
  }

  function clearRetryDelays(): void {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
  }

  function hasCapacity(kind: OutboxKind): boolean {
    const uploadCount = [...activeSends.values()].filter((send) => send.kind === 'photo').length;
    return activeSends.size < MAX_CONCURRENT_SENDS && (kind !== 'photo' || uploadCount < MAX_CONCURRENT_UPLOADS);
  }

  function startSends(): void {
    if (!isActive && flushCount === 0) return;
    const outbox = getCollection(context.store.getState(), 'outbox');
    const entries = [...outbox.values()]
      .filter((entry) => !activeSends.has(entry.id) && !retryTimers.has(entry.id) && isSendable(entry, outbox))
      .sort((first, second) => first.position - second.position);
    for (const entry of entries) {
      if (!hasCapacity(entry.kind)) continue;
      const promise = sendEntry(context, handlers, entry)
        .then(
          () => void failureCounts.delete(entry.id),
          (error: unknown) => scheduleRetry(entry.id, error),
        )
        .finally(() => {
          activeSends.delete(entry.id);
          startSends();
        });
      activeSends.set(entry.id, { kind: entry.kind, promise });
    }
  }

  context.store.subscribe((state, previousState) => {
    if (state.outbox !== previousState.outbox) startSends();
  });

  return {
    setActive(nextIsActive) {
      isActive = nextIsActive;
      clearRetryDelays();
      if (isActive) startSends();
    },
    async flush() {
      clearRetryDelays();
      flushCount++;
      startSends();
      while (activeSends.size > 0) await Promise.all([...activeSends.values()].map((send) => send.promise));
      flushCount--;
    },
  };
}
