import sql from 'sql-template-tag';
import { beforeEach, expect, test, vi } from 'vitest';
import type { Transaction } from '../server/lib/database.ts';
import { setUpServer } from './setUpServer.ts';

const server = await setUpServer();

const insertNumber = (value: number) => sql`INSERT INTO numbers VALUES (${value})`;
const SELECT_NUMBERS = sql`SELECT value FROM numbers ORDER BY value`;

beforeEach(async () => {
  await server.database.execute(sql`CREATE TABLE numbers (value integer PRIMARY KEY)`);
  return () => server.database.execute(sql`DROP TABLE numbers`);
});

test('pipelined statements run in call order and see the earlier ones', async () => {
  const [, rows] = await server.database.runTransaction((transaction) =>
    Promise.all([
      transaction.execute(insertNumber(1)),
      transaction.queryRows(SELECT_NUMBERS),
      transaction.execute(insertNumber(2)),
    ]),
  );
  expect(rows).toEqual([{ value: 1 }]);
});

test('a conflict in a pipeline rejects the later statements with the same error, and the transaction is retried', async () => {
  const errorCodes: string[] = [];
  let attemptCount = 0;
  await server.database.runTransaction(async (transaction) => {
    attemptCount++;
    const conflicts = attemptCount === 1 ? [sql`DO 'BEGIN RAISE deadlock_detected; END'`] : [];
    const statements = [insertNumber(attemptCount), ...conflicts, insertNumber(10 * attemptCount)];
    await Promise.all(
      statements.map((statement) => transaction.execute(statement).catch((error) => errorCodes.push(error.code))),
    );
  });
  expect(errorCodes).toEqual(['40P01', '40P01']);
  expect(await server.database.queryRows(SELECT_NUMBERS)).toEqual([{ value: 2 }, { value: 20 }]);
});

test('a statement issued after the rollback is refused', async () => {
  let failedTransaction: Transaction;
  const result = server.database.runTransaction(async (transaction) => {
    failedTransaction = transaction;
    throw new Error('Refused');
  });
  await expect(result).rejects.toThrow('Refused');
  await expect(failedTransaction.execute(insertNumber(1))).rejects.toThrow('Refused');
  expect(await server.database.queryRows(SELECT_NUMBERS)).toEqual([]);
});

test('commitWithRead commits the deferred writes, and refuses a later statement', async () => {
  const rows = await server.database.runTransaction(async (transaction) => {
    transaction.deferWrite(transaction.execute(insertNumber(1)));
    const readRows = await transaction.commitWithRead(transaction.queryRows(SELECT_NUMBERS));
    await expect(transaction.execute(insertNumber(2))).rejects.toThrow('Statement issued after COMMIT');
    return readRows;
  });
  expect(rows).toEqual([{ value: 1 }]);
  expect(await server.database.queryRows(SELECT_NUMBERS)).toEqual(rows);
});

test('the commit waits for every statement of a deferred write', async () => {
  await server.database.runTransaction(async (transaction) => {
    transaction.deferWrite(transaction.execute(insertNumber(1)).then(() => transaction.execute(insertNumber(2))));
    return transaction.commitWithRead(transaction.queryRows(SELECT_NUMBERS));
  });
  expect(await server.database.queryRows(SELECT_NUMBERS)).toEqual([{ value: 1 }, { value: 2 }]);
});

test.each([
  { failureName: 'a failed deferred statement', value: 1 },
  { failureName: 'a refused result of a deferred statement', value: 2 },
])('$failureName rolls back and reports its own error', async ({ value }) => {
  const commitCallback = vi.fn();
  const result = server.database.runTransaction(async (transaction) => {
    transaction.afterCommit(commitCallback);
    transaction.deferWrite(transaction.execute(insertNumber(1)));
    transaction.deferWrite(
      transaction.execute(insertNumber(value)).finally(() => Promise.reject(new Error('Refused'))),
    );
    return transaction.commitWithRead(transaction.queryRows(SELECT_NUMBERS));
  });
  await expect(result).rejects.toThrow('Refused');
  expect(commitCallback).not.toHaveBeenCalled();
  expect(await server.database.queryRows(SELECT_NUMBERS)).toEqual([]);
});

test('a final read that fails after COMMIT was sent rolls back', async () => {
  const result = server.database.runTransaction(async (transaction) => {
    await transaction.execute(insertNumber(1));
    return transaction.commitWithRead(transaction.queryRows(sql`SELECT 1 / 0`));
  });
  await expect(result).rejects.toThrow('division by zero');
  expect(await server.database.queryRows(SELECT_NUMBERS)).toEqual([]);
});

test('with startsWithLocks, the first statement holds its lock until the commit', async () => {
  await server.database.execute(insertNumber(1));
  await server.database.runTransaction(
    async (transaction) => {
      await transaction.execute(sql`${SELECT_NUMBERS} FOR UPDATE`);
      await expect(server.database.execute(sql`${SELECT_NUMBERS} FOR UPDATE NOWAIT`)).rejects.toMatchObject({
        code: '55P03',
      });
    },
    { startsWithLocks: true },
  );
});
