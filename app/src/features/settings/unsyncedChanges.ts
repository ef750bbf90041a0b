import { getCollection } from '@/sync/localStore';
import type { LocalStore } from '@/sync/types';

/** Counts pending and failed outbox entries. A photo counts as part of the record that holds it. */
export function countUnsyncedChanges(store: LocalStore): number {
  return [...getCollection(store.getState(), 'outbox').values()].filter((entry) => entry.kind !== 'photo').length;
}
