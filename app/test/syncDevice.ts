import { randomUUID } from 'node:crypto';
import { createTestImage } from '@shotline/dev/testing/testServer';
import type { PhotoFileStore, RecordStore } from '@/adapters/types';
import { createNetworkError } from '@/lib/errors';
import { addLocalPhoto } from '@/sync/localPhotos';
import { getCollection } from '@/sync/localStore';
import { openSyncEngine, type SyncEngine } from '@/sync/syncEngine';

/** With `responses_lost`, the server processes each request and the device sees a network error. */
type NetworkState = 'online' | 'offline' | 'responses_lost';

export type SyncDevice = Awaited<ReturnType<typeof openSyncDevice>>;

export function createMemoryRecordStore(): RecordStore {
  const accounts = new Map<string, Map<string, string>>();
  return {
    readRecords: async (accountId) => [...(accounts.get(accountId)?.values() ?? [])].map((text) => JSON.parse(text)),
    async writeBatch(accountId, records) {
      const rows = accounts.get(accountId) ?? new Map<string, string>();
      accounts.set(accountId, rows);
      for (const record of records) {
        const rowKey = `${record.collection}/${record.key}`;
        if (record.value === null) rows.delete(rowKey);
        else rows.set(rowKey, JSON.stringify(record));
      }
    },
    deleteAccountRecords: async (accountId) => void accounts.delete(accountId),
  };
}

function createMemoryPhotoFileStore(files: Map<string, Blob>): PhotoFileStore {
  return {
    saveFile: async (_accountId, storageKey) => void files.set(storageKey, new Blob([await createTestImage()])),
    getFileUri: async (_accountId, storageKey) => `memory://${storageKey}`,
    getUploadPart: async (_accountId, storageKey) => files.get(storageKey) ?? null,
    deleteFile: async (_accountId, storageKey) => void files.delete(storageKey),
    deleteAccountFiles: async () => files.clear(),
  };
}

/** The app's sync engine on in-memory storage. It contacts the API at `baseUrl` only when a method is called. */
export async function openSyncDevice(
  baseUrl: string,
  member: { id: string; token: string },
  recordStore = createMemoryRecordStore(),
) {
  const device = {
    engine: undefined as unknown as SyncEngine,
    token: member.token,
    networkState: 'online' as NetworkState,
    clockErrorMs: 0,
    photoFiles: new Map<string, Blob>(),
    requestPaths: [] as string[],
    reportedErrors: [] as unknown[],
    listOutbox: () => [...getCollection(device.engine.store.getState(), 'outbox').values()],
    addPhoto: () => addLocalPhoto(device.engine, { uri: 'memory://picked', width: 64, height: 48 }),

    /** Sends the outbox, then pulls. Rejects when the engine has reported an unexpected error. */
    async syncChanges() {
      await device.engine.flushOutbox();
      await device.engine.pullChanges();
      if (device.reportedErrors.length > 0) throw device.reportedErrors[0];
    },

    async flushOutbox(networkState: NetworkState) {
      device.networkState = networkState;
      await device.engine.flushOutbox();
      device.networkState = 'online';
    },

    async restartEngine() {
      device.engine?.close();
      device.engine = await openSyncEngine({
        accountId: member.id,
        recordStore,
        photoFileStore: createMemoryPhotoFileStore(device.photoFiles),
        connection: { baseUrl, getToken: () => device.token, onTokenRefused() {}, onReachability() {} },
        createId: randomUUID,
        getDeviceTime: () => Date.now() + device.clockErrorMs,
        invalidateQueries() {},
        reportError: (error) => void device.reportedErrors.push(error),
      });
      for (const method of ['get', 'post', 'put', 'delete']) injectNetworkFaults(method);
    },
  };

  function injectNetworkFaults(method: string) {
    const sendRequest = device.engine.http[method];
    device.engine.http[method] = async (path: string, ...parameters: unknown[]) => {
      device.requestPaths.push(path);
      if (device.networkState === 'online') return sendRequest(path, ...parameters);
      if (device.networkState === 'responses_lost') await Promise.allSettled([sendRequest(path, ...parameters)]);
      throw createNetworkError(`networkState is ${device.networkState}`);
    };
  }

  await device.restartEngine();
  return device;
}
