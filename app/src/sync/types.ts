import type { ErrorPayload } from '@shotline/core/common/errors';
import type { StoreApi } from 'zustand/vanilla';
import type { PhotoFileStore } from '@/adapters/types';
import type { HttpClient } from '@/services/httpClient';
import type { SocketClient } from '@/services/socketClient';

/** Record type of each local collection. A sync module adds its collections by module augmentation. */
export interface LocalCollections {
  outbox: OutboxEntry;
  clock: { offsetMs: number };
}

/** Payload type of each outbox entry kind. A sync module adds its kinds by module augmentation. */
export interface OutboxPayloads {
  photo: { storageKey: string };
}

export type CollectionName = keyof LocalCollections;
export type OutboxKind = keyof OutboxPayloads;

/** A collection is absent until it has a record: read it with getCollection. */
export type LocalState = { [Name in CollectionName]?: ReadonlyMap<string, LocalCollections[Name]> };

/** A null `value` deletes the record. */
export type LocalOperation = {
  [Name in CollectionName]: { collection: Name; key: string; value: LocalCollections[Name] | null };
}[CollectionName];

export interface LocalStore extends Pick<StoreApi<LocalState>, 'getState' | 'getInitialState' | 'subscribe'> {
  /**
   * Calls `buildOperations` with the latest state, stores the result in one batch, then updates memory.
   * Writes run one at a time. Rejects with AppError `local_write_failed`.
   */
  write(buildOperations: (state: LocalState) => LocalOperation[]): Promise<void>;
  /** Refuses all later writes. */
  close(): void;
}

export interface OutboxRequest<Kind extends OutboxKind = OutboxKind> {
  /** Queuing an id again replaces its entry and keeps its position. */
  id: string;
  kind: Kind;
  payload: OutboxPayloads[Kind];
  /** Ids of entries to wait for while they are pending. A failed one does not block. */
  runAfter?: string[];
  /** Ids of entries that must succeed first. A failed one blocks until it is retried or removed. */
  requires?: string[];
  /** Photos that the write attaches. The entry runs after their uploads. */
  photoKeys?: string[];
}

export interface OutboxEntry<Kind extends OutboxKind = OutboxKind> extends OutboxRequest<Kind> {
  position: number;
  state: 'pending' | 'failed';
  /** The refusal, when `state` is failed. */
  error?: ErrorPayload;
}

/**
 * Builds the operations that are stored atomically with an entry's removal. `isSuperseded` is true when
 * the entry was replaced or removed while its request was in flight; a replacement stays queued.
 */
export type OutboxCommit = (state: LocalState, isSuperseded: boolean) => LocalOperation[];

/** Sends one entry. A permanent refusal (see isPermanentRefusal) fails the entry; any other rejection retries it. */
export type OutboxHandler<Kind extends OutboxKind> = (
  context: SyncContext,
  payload: OutboxPayloads[Kind],
) => Promise<OutboxCommit | void>;

export type OutboxHandlers = { [Kind in OutboxKind]?: OutboxHandler<Kind> };

/** One account's local data and connections. It has no global state, so a process can hold several. */
export interface SyncContext {
  accountId: string;
  store: LocalStore;
  http: HttpClient;
  socketClient: SocketClient;
  photoFileStore: PhotoFileStore;
  /** By storageKey: the uploaded fraction while in flight, or `failed` after an unsuccessful attempt. */
  uploadProgress: StoreApi<Record<string, number | 'failed' | undefined>>;
  createId(): string;
  /** Device time corrected by the last known server clock offset, in epoch milliseconds. */
  getServerTime(): number;
  /** Marks the cached queries whose key starts with `queryKey` as stale. */
  invalidateQueries(queryKey: readonly unknown[]): void;
  reportError(error: unknown): void;
}

export interface SyncModule {
  handlers: OutboxHandlers;
  /** Fetches server changes into the local store. Runs on every connect and never overlaps itself. */
  pullChanges?(context: SyncContext): Promise<void>;
  /** Subscribes to socket events. Returns the function that unsubscribes. */
  subscribe?(context: SyncContext, requestPull: () => void): () => void;
}
