import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';
import Constants from 'expo-constants';
import { hasStatus, RequestError } from '@/lib/errors';
import { getAccountStorageKey } from '@/stores/accountStorage';
import { showErrorToast } from '@/stores/feedbackStore';
import { serializeCache } from './querySerialization';

/** Below the 24.8-day maximum of setTimeout, which gcTime uses. */
const CACHE_LIFETIME_MS = 21 * millisecondsInDay;

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // Content that was deleted or became invisible must not stay on screen from the cache.
      onError(error, query) {
        if (hasStatus(error, 404) || hasStatus(error, 403)) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) => failureCount < 2 && error instanceof RequestError && error.status >= 500,
      },
      mutations: { networkMode: 'always', onError: showErrorToast },
    },
  });
}

/** Restores the account's cached queries and persists later changes. A query opts out with `meta: { isTransient: true }`. */
export async function openQueryCache(accountId: string): Promise<{ queryClient: QueryClient; close(): void }> {
  const queryClient = createQueryClient();
  let isClosed = false;
  const [unsubscribe, restorePromise] = persistQueryClient({
    queryClient,
    maxAge: CACHE_LIFETIME_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient },
    persister: createAsyncStoragePersister({
      key: getAccountStorageKey(accountId, 'query-cache'),
      serialize: serializeCache,
      storage: {
        getItem: AsyncStorage.getItem,
        removeItem: AsyncStorage.removeItem,
        // A throttled write must not recreate the cache of an erased account.
        setItem: (key, value) => (isClosed ? undefined : AsyncStorage.setItem(key, value)),
      },
    }),
  });
  // The persister discards a cache that it cannot restore.
  await Promise.allSettled([restorePromise]);
  return {
    queryClient,
    close() {
      isClosed = true;
      unsubscribe();
      queryClient.clear();
    },
  };
}
