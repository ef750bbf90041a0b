import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { createRecordStore as createSqliteStore } from '@/adapters/device/recordStore';
import { createRecordStore as createIndexedDbStore } from '../../dev/preview/adapters/recordStore';

const createRecord = (key, value, collection = 'dives') => ({ collection, key, value });

describe.each([
  ['SQLite', createSqliteStore],
  ['IndexedDB', createIndexedDbStore],
])('RecordStore contract: %s', (_name, createStore) => {
  const store = createStore();
  let accountId;
  beforeEach(() => {
    accountId = randomUUID();
  });

  test('a second instance reads the stored JSON unchanged', async () => {
    const record = createRecord("key'; --", { notes: 'Détendeur 🤿 "quoted"\n', depth: 18.5, tags: [null, 0, false] });
    await store.writeBatch(accountId, [record]);
    expect(await createStore().readRecords(accountId)).toEqual([record]);
  });

  test('applies a batch in order, with keys scoped to their collection', async () => {
    await store.writeBatch(accountId, [
      createRecord('a', 1),
      createRecord('a', 2, 'outbox'),
      createRecord('a', 3, 'outbox'),
      createRecord('a', null),
    ]);
    expect(await store.readRecords(accountId)).toEqual([createRecord('a', 3, 'outbox')]);
  });

  test('a failed batch changes nothing, and later batches succeed', async () => {
    await expect(store.writeBatch(accountId, [createRecord('a', 1), createRecord('b', BigInt(1))])).rejects.toThrow();
    await store.writeBatch(accountId, [createRecord('c', 1)]);
    expect(await store.readRecords(accountId)).toEqual([createRecord('c', 1)]);
  });

  test('concurrent batches apply in call order', async () => {
    await Promise.all(
      Array.from({ length: 20 }, (_value, index) => store.writeBatch(accountId, [createRecord('a', index)])),
    );
    expect(await store.readRecords(accountId)).toEqual([createRecord('a', 19)]);
  });

  test('partitions records by account', async () => {
    const otherAccountId = randomUUID();
    await store.writeBatch(accountId, [createRecord('a', 1)]);
    await store.writeBatch(otherAccountId, [createRecord('a', 2)]);
    await store.deleteAccountRecords(accountId);
    expect(await store.readRecords(accountId)).toEqual([]);
    expect(await store.readRecords(otherAccountId)).toEqual([createRecord('a', 2)]);
  });
});
