import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { RecordStore, StoredRecord } from '@/adapters/types';
import { AppError } from '@/lib/errors';
import type { CollectionName, LocalCollections, LocalState, LocalStore } from './types';

const EMPTY_COLLECTION: ReadonlyMap<string, never> = new Map<string, never>();

export function getCollection<Name extends CollectionName>(
  state: LocalState,
  name: Name,
): ReadonlyMap<string, LocalCollections[Name]> {
  return state[name] ?? EMPTY_COLLECTION;
}

/** Returns a copy of each collection that `records` change. Untouched records keep their identity. */
function applyRecords(state: LocalState, records: StoredRecord[]): LocalState {
  const changedCollections: Record<string, Map<string, unknown>> = {};
  for (const { collection, key, value } of records) {
    const entries = (changedCollections[collection] ??= new Map<string, unknown>(state[collection as CollectionName]));
    if (value === null) entries.delete(key);
    else entries.set(key, value);
  }
  return changedCollections;
}

/** Loads the account's records into memory. */
export async function openLocalStore(recordStore: RecordStore, accountId: string): Promise<LocalStore> {
  const initialState = applyRecords({}, await recordStore.readRecords(accountId));
  const { getState, getInitialState, setState, subscribe } = createStore<LocalState>(() => initialState);
  const runExclusively = pLimit(1);
  let isClosed = false;
  return {
    getState,
    getInitialState,
    subscribe,
    write: (buildOperations) =>
      runExclusively(async () => {
        if (isClosed) throw new AppError('local_write_failed', 'The local store is closed');
        const operations = buildOperations(getState());
        if (operations.length === 0) return;
        await recordStore.writeBatch(accountId, operations).catch((cause: unknown) => {
          throw new AppError('local_write_failed', `Writing ${operations.length} records failed`, { cause });
        });
        setState(applyRecords(getState(), operations));
      }),
    close() {
      isClosed = true;
    },
  };
}
