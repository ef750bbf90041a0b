import sql from 'sql-template-tag';
import { beforeEach, expect, test } from 'vitest';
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
