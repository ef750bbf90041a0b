import { createStore } from 'zustand/vanilla';
import type { RecordStore } from '@/adapters/types';
import { createHttpClient, type ConnectionOptions } from '@/services/httpClient';
import { createSocketClient } from '@/services/socketClient';
import { openLocalStore } from './localStore';
import { SYNC_MODULES } from './modules';
import { createOutboxRunner } from './outboxRunner';
import { createPuller } from './puller';
import { createServerClock } from './serverClock';
import type { OutboxHandlers, SyncContext } from './types';

interface SyncEngineOptions extends Pick<
  SyncContext,
  'accountId' | 'photoFileStore' | 'createId' | 'invalidateQueries' | 'reportError'
> {
  recordStore: RecordStore;
  connection: ConnectionOptions;
  getDeviceTime(): number;
}

/** Starts inactive: it then contacts the server only when a method is called. */
export interface SyncEngine extends SyncContext {
  /** While active, the engine keeps the socket open, sends the outbox and pulls on every connect. */
  setActive(isActive: boolean): void;
  flushOutbox(): Promise<void>;
  pullChanges(): Promise<void>;
  close(): void;
}

export async function openSyncEngine({
  recordStore,
  connection,
  getDeviceTime,
  ...options
}: SyncEngineOptions): Promise<SyncEngine> {
  let isClosed = false;

  /** Requests outlive close(), and the closed store refuses their writes by design. */
  function reportError(error: unknown): void {
    if (!isClosed) options.reportError(error);
  }

  const store = await openLocalStore(recordStore, options.accountId);
  const serverClock = createServerClock(store, getDeviceTime, reportError);
  const socketClient = createSocketClient(connection);
  const context: SyncContext = {
    ...options,
    reportError,
    store,
    http: createHttpClient(connection, serverClock.recordServerTime),
    socketClient,
    uploadProgress: createStore(() => ({})),
    getServerTime: serverClock.getServerTime,
  };

  const outboxRunner = createOutboxRunner(
    context,
    Object.assign({}, ...SYNC_MODULES.map(({ handlers }) => handlers)) as OutboxHandlers,
  );
  const unsubscribeFunctions: ((() => void) | undefined)[] = [];
  const pullers = SYNC_MODULES.map((syncModule) => {
    const puller = createPuller(context, syncModule);
    unsubscribeFunctions.push(
      socketClient.subscribeToResync(puller.requestPull),
      syncModule.subscribe?.(context, puller.requestPull),
    );
    return puller;
  });
  unsubscribeFunctions.push(socketClient.subscribeToResync(() => outboxRunner.setActive(true)));

  function setActive(isActive: boolean): void {
    for (const worker of [outboxRunner, ...pullers]) worker.setActive(isActive);
    if (isActive) socketClient.connect();
    else socketClient.disconnect();
  }

  return {
    ...context,
    setActive,
    flushOutbox: outboxRunner.flush,
    async pullChanges() {
      await Promise.all(pullers.map((puller) => puller.pullChanges()));
    },
    close() {
      isClosed = true;
      setActive(false);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe?.();
      store.close();
    },
  };
}
