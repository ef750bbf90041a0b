import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { AppServices } from '@/hooks/useAppServices';
import { RequestError } from '@/lib/errors';
import { fetchAccount } from '@/services/account';
import { createConnectionOptions } from '@/services/connectionOptions';
import { readSerializedDrafts } from '@/stores/accountStorage';
import { useConnectionStore } from '@/stores/connectionStore';
import { useSessionStore } from '@/stores/sessionStore';
import { maintainLocalPhotos } from '@/sync/localPhotos';
import { openSyncEngine, type SyncEngine } from '@/sync/syncEngine';
import { openQueryCache } from './queryCache';
import { createResyncListener } from './queryResync';

export interface AccountRuntime {
  engine: SyncEngine;
  queryClient: QueryClient;
  close(): void;
}

const OFFLINE_PROBE_INTERVAL_MS = 3000;

/** Opens an account's query cache and sync engine. The engine is active while there is a token and the API is reachable. */
export async function openAccountRuntime(
  { adapters, sessionManager, anonymousHttp }: AppServices,
  accountId: string,
): Promise<AccountRuntime> {
  const { reportError } = adapters.crashReporter;
  const connection = createConnectionOptions(anonymousHttp.baseUrl, sessionManager, accountId);
  const { queryClient, close: closeQueryCache } = await openQueryCache(accountId);
  const engine = await openSyncEngine({
    accountId,
    connection,
    recordStore: adapters.recordStore,
    photoFileStore: adapters.photoFileStore,
    createId: randomUUID,
    getDeviceTime: Date.now,
    invalidateQueries: (queryKey) => void queryClient.invalidateQueries({ queryKey }),
    reportError,
  });
  await readSerializedDrafts(accountId)
    .then((drafts) => maintainLocalPhotos(engine, drafts))
    .catch(reportError);

  /** Also serves as the reachability probe: every request updates useConnectionStore. */
  function refreshAccount(): void {
    if (connection.getToken() === null) return;
    fetchAccount(engine.http)
      .then(sessionManager.updateAccount)
      .catch((error: unknown) => {
        if (!(error instanceof RequestError)) reportError(error);
      });
  }

  function updateEngineActivity(): void {
    engine.setActive(connection.getToken() !== null && useConnectionStore.getState().isOnline);
  }

  const probeTimer = setInterval(() => {
    if (!useConnectionStore.getState().isOnline) refreshAccount();
  }, OFFLINE_PROBE_INTERVAL_MS);
  const subscriptions = [
    addNetworkStateListener(refreshAccount),
    AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshAccount();
    }),
  ];
  const unsubscribeFunctions = [
    useConnectionStore.subscribe(updateEngineActivity),
    useSessionStore.subscribe((state, previousState) => {
      if (state.token !== previousState.token) updateEngineActivity();
    }),
    // The socket delivers at most once, so missed events are caught up over REST.
    engine.socketClient.subscribeToResync(refreshAccount),
    engine.socketClient.subscribeToResync(createResyncListener(queryClient)),
    engine.socketClient.subscribeToEvent('account:changed', refreshAccount),
  ];
  updateEngineActivity();

  return {
    engine,
    queryClient,
    close() {
      clearInterval(probeTimer);
      for (const subscription of subscriptions) subscription.remove();
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      engine.close();
      closeQueryCache();
    },
  };
}
