import { expect, test, vi } from 'vitest';
import { openSyncEngine } from './syncEngine';

test('a failed write is reported until the engine closes', async () => {
  const reportError = vi.fn();
  const engine = await openSyncEngine({
    accountId: 'account',
    recordStore: { readRecords: async () => [], writeBatch: () => Promise.reject(new Error('SQLITE_FULL')) },
    connection: { baseUrl: 'http://api.invalid', getToken: () => null },
    getDeviceTime: Date.now,
    reportError,
  });
  const writeRecord = () =>
    engine.store.write(() => [{ collection: 'clock', key: 'key', value: { offsetMs: 1 } }]).catch(engine.reportError);

  await writeRecord();
  expect(reportError).toHaveBeenCalledOnce();
  engine.close();
  await writeRecord();
  expect(reportError).toHaveBeenCalledOnce();
});
