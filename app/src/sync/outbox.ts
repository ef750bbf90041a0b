import { getCollection } from './localStore';
import type { LocalOperation, LocalState, LocalStore, OutboxEntry, OutboxKind, OutboxRequest } from './types';

type AnyOutboxRequest = { [Kind in OutboxKind]: OutboxRequest<Kind> }[OutboxKind];

export function getPhotoEntryId(storageKey: string): string {
  return `photo:${storageKey}`;
}

export function getSiteEntryId(siteId: string): string {
  return `site:${siteId}`;
}

/** The operations that queue `requests` in order. Store them in the same write as the record they send. */
export function buildEnqueueOperations(state: LocalState, requests: AnyOutboxRequest[]): LocalOperation[] {
  const outbox = getCollection(state, 'outbox');
  let lastPosition = [...outbox.values()].reduce((maximum, entry) => Math.max(maximum, entry.position), 0);
  return requests.map((request) => ({
    collection: 'outbox',
    key: request.id,
    value: {
      ...request,
      state: 'pending',
      error: undefined,
      position: outbox.get(request.id)?.position ?? ++lastPosition,
    },
  }));
}

export function buildDequeueOperation(entryId: string): LocalOperation {
  return { collection: 'outbox', key: entryId, value: null };
}

/** The entries of one kind, in queue order. */
export function listOutboxEntries<Kind extends OutboxKind>(
  outbox: ReadonlyMap<string, OutboxEntry>,
  kind: Kind,
): OutboxEntry<Kind>[] {
  return [...outbox.values()]
    .filter((entry): entry is OutboxEntry<Kind> => entry.kind === kind)
    .sort((first, second) => first.position - second.position);
}

/** Makes the failed entries among `entryIds` pending again. */
export function retryOutboxEntries(store: LocalStore, entryIds: string[]): Promise<void> {
  return store.write((state) =>
    entryIds.flatMap((key): LocalOperation[] => {
      const entry = getCollection(state, 'outbox').get(key);
      return entry?.state === 'failed'
        ? [{ collection: 'outbox', key, value: { ...entry, state: 'pending', error: undefined } }]
        : [];
    }),
  );
}
