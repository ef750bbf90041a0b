import type { SyncContext } from '../types';

/** Stores `formValues` (JSON) in the `diveDrafts` collection. saveDive with the same id deletes the draft. */
export function saveDiveDraft(context: SyncContext, id: string, formValues: object): Promise<void> {
  const savedAt = new Date(context.getServerTime()).toISOString();
  return context.store.write(() => [{ collection: 'diveDrafts', key: id, value: { id, savedAt, formValues } }]);
}

export function deleteDiveDraft(context: SyncContext, id: string): Promise<void> {
  return context.store.write(() => [{ collection: 'diveDrafts', key: id, value: null }]);
}
