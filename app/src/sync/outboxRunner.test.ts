import { afterEach, expect, test, vi } from 'vitest';
import { RequestError } from '@/lib/errors';
import { maintainLocalPhotos } from './localPhotos';
import { getCollection, openLocalStore } from './localStore';
import { buildEnqueueOperations, retryOutboxEntries } from './outbox';
import { createOutboxRunner } from './outboxRunner';

const createRefusal = (status) => new RequestError(status, { code: 'refused', message: `Status ${status}` });

async function createOutbox(sendPayload = async () => undefined) {
  const recordStore = { readRecords: async () => [], writeBatch: vi.fn(async () => undefined) };
  const store = await openLocalStore(recordStore, 'account');
  const sentPayloads = [];
  const runner = createOutboxRunner(
    { store, reportError: vi.fn() },
    {
      sample(_context, payload) {
        sentPayloads.push(payload);
        return sendPayload(payload);
      },
    },
  );
  return {
    recordStore,
    store,
    runner,
    sentPayloads,
    enqueueEntries: (...entries) =>
      store.write((state) =>
        buildEnqueueOperations(
          state,
          entries.map((entry) => ({ kind: 'sample', payload: entry.id, ...entry })),
        ),
      ),
    getStates: () =>
      Object.fromEntries([...getCollection(store.getState(), 'outbox')].map(([id, entry]) => [id, entry.state])),
  };
}

afterEach(() => vi.useRealTimers());

test.each([
  [0, 'pending'],
  [401, 'pending'],
  [408, 'pending'],
  [429, 'pending'],
  [503, 'pending'],
  [403, 'failed'],
  [422, 'failed'],
])('status %i leaves the entry %s', async (status, expectedState) => {
  const outbox = await createOutbox(() => Promise.reject(createRefusal(status)));
  await outbox.enqueueEntries({ id: 'dive' });
  await outbox.runner.flush();
  expect(outbox.getStates()).toEqual({ dive: expectedState });
});

test('a failed entry blocks only the entries that require it, until it is retried', async () => {
  const outbox = await createOutbox(vi.fn().mockRejectedValueOnce(createRefusal(409)));
  await outbox.enqueueEntries(
    { id: 'site' },
    { id: 'dependent', requires: ['site'] },
    { id: 'dive', runAfter: ['site'] },
  );
  await outbox.runner.flush();
  expect(outbox.getStates()).toEqual({ site: 'failed', dependent: 'pending' });
  await retryOutboxEntries(outbox.store, ['site']);
  await outbox.runner.flush();
  expect(outbox.sentPayloads).toEqual(['site', 'dive', 'site', 'dependent']);
});

test('an entry replaced while in flight is sent again with the new payload', async () => {
  const outbox = await createOutbox(async (payload) => {
    if (payload === 'first') await outbox.enqueueEntries({ id: 'dive', payload: 'second' });
  });
  await outbox.enqueueEntries({ id: 'dive', payload: 'first' });
  await outbox.runner.flush();
  expect(outbox.sentPayloads).toEqual(['first', 'second']);
  expect(outbox.getStates()).toEqual({});
});

test('an active runner retries with growing delays and stops when deactivated', async () => {
  vi.useFakeTimers();
  const outbox = await createOutbox(() => Promise.reject(createRefusal(503)));
  outbox.runner.setActive(true);
  await outbox.enqueueEntries({ id: 'dive' });
  await vi.advanceTimersByTimeAsync(15_100);
  expect(outbox.sentPayloads).toHaveLength(5);
  outbox.runner.setActive(false);
  await vi.advanceTimersByTimeAsync(600_000);
  expect(outbox.sentPayloads).toHaveLength(5);
});

test('a failed local write rejects and leaves memory unchanged', async () => {
  const outbox = await createOutbox();
  outbox.recordStore.writeBatch.mockRejectedValueOnce(new Error('Disk full'));
  await expect(outbox.enqueueEntries({ id: 'dive' })).rejects.toMatchObject({ code: 'local_write_failed' });
  expect(outbox.getStates()).toEqual({});
});

test('photo maintenance deletes only old unreferenced photos and uploads those of drafts again', async () => {
  const { store, getStates } = await createOutbox();
  const now = Date.now();
  const checkTimes = { abandoned: 0, drafted: 0, recent: now };
  await store.write(() =>
    Object.entries(checkTimes).map(([key, checkedAt]) => ({
      collection: 'photos',
      key,
      value: { storageKey: key, checkedAt, isAttached: false },
    })),
  );
  const deleteFile = vi.fn();
  await maintainLocalPhotos({ accountId: 'account', store, getServerTime: () => now, photoFileStore: { deleteFile } }, [
    '{"storageKey":"drafted"}',
  ]);
  expect(deleteFile.mock.calls).toEqual([['account', 'abandoned']]);
  expect(getStates()).toEqual({ 'photo:drafted': 'pending' });
});
