import { openDB } from 'idb';
import type { PhotoFileStore } from '@/adapters/types';
import { getAccountKeyRange } from './recordStore';

const databasePromise = openDB('shotline-photos', 1, {
  upgrade: (database) => void database.createObjectStore('files'),
});
const objectUrls = new Map<string, string>();

async function readFile(accountId: string, storageKey: string): Promise<Blob | null> {
  return ((await (await databasePromise).get('files', [accountId, storageKey])) as Blob | undefined) ?? null;
}

export const photoFileStore: PhotoFileStore = {
  async saveFile(accountId, storageKey, sourceUri) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await databasePromise).put('files', blob, [accountId, storageKey]);
  },
  async getFileUri(accountId, storageKey) {
    const objectUrl =
      objectUrls.get(storageKey) ?? URL.createObjectURL((await readFile(accountId, storageKey)) ?? new Blob());
    objectUrls.set(storageKey, objectUrl);
    return objectUrl;
  },
  getUploadPart: readFile,
  deleteFile: async (accountId, storageKey) => (await databasePromise).delete('files', [accountId, storageKey]),
  deleteAccountFiles: async (accountId) => (await databasePromise).delete('files', getAccountKeyRange(accountId)),
};
