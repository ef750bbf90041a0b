import { useStore } from 'zustand';
import { createRequiredContext } from '@/lib/requiredContext';
import type { HttpClient } from '@/services/httpClient';
import { getCollection } from '@/sync/localStore';
import type { SyncEngine } from '@/sync/syncEngine';
import type { CollectionName, LocalCollections } from '@/sync/types';

export const [SyncEngineContext, useSyncEngine] = createRequiredContext<SyncEngine>('SyncEngineContext');

/** The signed-in account's REST client. */
export function useHttpClient(): HttpClient {
  return useSyncEngine().http;
}

export function useLocalCollection<Name extends CollectionName>(
  name: Name,
): ReadonlyMap<string, LocalCollections[Name]> {
  return useStore(useSyncEngine().store, (state) => getCollection(state, name));
}

export function useLocalRecord<Name extends CollectionName>(
  name: Name,
  key: string,
): LocalCollections[Name] | undefined {
  return useStore(useSyncEngine().store, (state) => getCollection(state, name).get(key));
}
