import { openDB } from 'idb';
import type { RecordStore, StoredRecord } from '@/adapters/types';

/** All array keys that start with `accountId`. IndexedDB sorts an array after every string. */
export function getAccountKeyRange(accountId: string): IDBKeyRange {
  return IDBKeyRange.bound([accountId], [accountId, []]);
}

export function createRecordStore(): RecordStore {
  const databasePromise = openDB('shotline-records', 1, {
    upgrade: (database) => void database.createObjectStore('records'),
  });
  return {
    readRecords: async (accountId) =>
      (await databasePromise).getAll('records', getAccountKeyRange(accountId)) as Promise<StoredRecord[]>,
    async writeBatch(accountId, records) {
      // Values pass through JSON, as they do in SQLite.
      const jsonRecords = JSON.parse(JSON.stringify(records)) as StoredRecord[];
      const { store, done } = (await databasePromise).transaction('records', 'readwrite');
      const requests = jsonRecords.map((record) => {
        const key = [accountId, record.collection, record.key];
        return record.value === null ? store.delete(key) : store.put(record, key);
      });
      await Promise.all([...requests, done]);
    },
    deleteAccountRecords: async (accountId) => (await databasePromise).delete('records', getAccountKeyRange(accountId)),
  };
}
