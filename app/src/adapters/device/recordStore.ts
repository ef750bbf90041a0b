import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';
import type { RecordStore } from '../types';

async function openDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('records.db');
  await database.execAsync(`
    PRAGMA journal_mode = WAL;
    CREATE TABLE IF NOT EXISTS records (
      account_id TEXT NOT NULL,
      collection TEXT NOT NULL,
      key TEXT NOT NULL,
      value TEXT NOT NULL,
      PRIMARY KEY (account_id, collection, key)
    );`);
  return database;
}

export function createRecordStore(): RecordStore {
  // One operation at a time: a concurrent statement would join the open transaction.
  const runExclusively = pLimit(1);
  let database: SQLiteDatabase | undefined;

  function runOperation<Result>(operation: (database: SQLiteDatabase) => Promise<Result>): Promise<Result> {
    return runExclusively(async () => operation((database ??= await openDatabase())));
  }

  return {
    readRecords: (accountId) =>
      runOperation(async (database) => {
        const rows = await database.getAllAsync<{ collection: string; key: string; value: string }>(
          'SELECT collection, key, value FROM records WHERE account_id = ?',
          [accountId],
        );
        return rows.map((row) => ({ ...row, value: JSON.parse(row.value) as unknown }));
      }),
    writeBatch: (accountId, records) =>
      runOperation((database) =>
        database.withTransactionAsync(async () => {
          for (const { collection, key, value } of records) {
            if (value === null)
              await database.runAsync('DELETE FROM records WHERE account_id = ? AND collection = ? AND key = ?', [
                accountId,
                collection,
                key,
              ]);
            else
              await database.runAsync('INSERT OR REPLACE INTO records VALUES (?, ?, ?, ?)', [
                accountId,
                collection,
                key,
                JSON.stringify(value),
              ]);
          }
        }),
      ),
    deleteAccountRecords: (accountId) =>
      runOperation(async (database) => {
        await database.runAsync('DELETE FROM records WHERE account_id = ?', [accountId]);
      }),
  };
}
