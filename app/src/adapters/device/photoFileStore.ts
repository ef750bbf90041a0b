import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFileStore } from '../types';

// Paths are derived on each call because the iOS container path changes with app updates.
function getAccountDirectory(accountId: string): Directory {
  return new Directory(Paths.document, 'photos', accountId);
}

function getFile(accountId: string, storageKey: string): File {
  return new File(getAccountDirectory(accountId), `${storageKey}.jpg`);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const photoFileStore: PhotoFileStore = {
  async saveFile(accountId, storageKey, sourceUri) {
    getAccountDirectory(accountId).create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(getFile(accountId, storageKey));
  },
  getFileUri: async (accountId, storageKey) => getFile(accountId, storageKey).uri,
  async getUploadPart(accountId, storageKey) {
    const file = getFile(accountId, storageKey);
    // React Native's FormData streams a part of this shape from disk.
    return file.exists ? ({ uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob) : null;
  },
  deleteFile: async (accountId, storageKey) => deleteIfPresent(getFile(accountId, storageKey)),
  deleteAccountFiles: async (accountId) => deleteIfPresent(getAccountDirectory(accountId)),
};
