import pg from 'pg';
import type { Logger } from 'pino';
import type { Sql } from 'sql-template-tag';
import {
  DatabaseConnectionError,
  isConnectionFailure,
  isTransactionConflict,
  rethrowDatabaseError,
  toDatabaseError,
} from './databaseErrors.ts';
import { createPool } from './pool.ts';

export interface StatementOptions {
  /** Plans the statement for its values on every call. Set it when the best plan depends on them. */
  usesCustomPlan?: boolean;
}

/**
 * Rows have camelCase keys. `numeric` and `bigint` arrive as numbers, `timestamptz` as an ISO string
 * and `date` as YYYY-MM-DD. Statements are prepared: pass lists as `= ANY(${array})`.
 */
export interface Queryable {
  queryRows<Row>(statement: Sql, options?: StatementOptions): Promise<Row[]>;
  queryOptionalRow<Row>(statement: Sql): Promise<Row | undefined>;
  /** Throws when the statement returns no row. */
  queryRow<Row>(statement: Sql): Promise<Row>;
  /** Returns the affected row count. */
  execute(statement: Sql): Promise<number>;
}

/** Statements run in the order of the calls. Those that are not awaited one by one share a round trip. */
export interface Transaction extends Queryable {
  /** Runs `callback` once the transaction has committed. Emit socket events here. */
  afterCommit(callback: () => void): void;
  /** Makes the commit wait for `pendingWrite`, so that the caller need not await it. A rejection rolls back. */
  deferWrite(pendingWrite: Promise<unknown>): void;
  /**
   * Sends COMMIT as soon as the deferred writes have succeeded, behind the running statement `finalRead`,
   * and resolves to its result. Any later statement is refused.
   */
  commitWithRead<Result>(finalRead: Promise<Result>): Promise<Result>;
}

interface TransactionOptions {
  /**
   * Sends the statements that are issued before the first result in the round trip of BEGIN. They would commit on
   * their own if BEGIN were cancelled, so they may only lock rows, read, and advance a counter.
   */
  startsWithLocks?: boolean;
}

type TransactionOperation<Result> = (transaction: Transaction) => Promise<Result>;

export interface Database extends Queryable {
  /** Retries on deadlock, so `operation` must have no effect outside `transaction`. */
  runTransaction<Result>(operation: TransactionOperation<Result>, options?: TransactionOptions): Promise<Result>;
  close(): Promise<void>;
}

interface DatabaseOptions extends Pick<pg.PoolConfig, 'stream'> {
  /** Called when a connection fails while in use: its statement may have committed although the caller got an error. */
  onConnectionFailure?(): void;
}

type QuerySender = (query: pg.QueryArrayConfig) => Promise<pg.QueryArrayResult>;

const POOL_SIZE = 10;
const STATEMENT_TIMEOUT_MS = 20_000;
/** PostgreSQL releases the locks of a process that became unreachable inside a transaction after this time. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;
const MAX_TRANSACTION_ATTEMPTS = 4;
const MAX_PREPARED_STATEMENTS = 2000;

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;
const typeOverrides = new pg.TypeOverrides();
typeOverrides.setTypeParser(builtins.INT8, Number);
typeOverrides.setTypeParser(builtins.NUMERIC, Number);
typeOverrides.setTypeParser(builtins.DATE, String);
typeOverrides.setTypeParser(builtins.TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());

const statementNames = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

function toCamelCase(columnName: string): string {
  return columnName.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

function createQueryable(sendQuery: QuerySender): Queryable {
  function runStatement(
    { text, values }: Sql,
    { usesCustomPlan }: StatementOptions = {},
  ): Promise<pg.QueryArrayResult> {
    return sendQuery({ name: usesCustomPlan ? undefined : getStatementName(text), text, values, rowMode: 'array' });
  }

  async function queryRows<Row>(statement: Sql, options?: StatementOptions): Promise<Row[]> {
    const result = await runStatement(statement, options);
    const keys = result.fields.map((field) => toCamelCase(field.name));
    // Adding many keys one by one would turn each row into a slow dictionary-mode object.
    const emptyRow = Object.fromEntries<unknown>(keys.map((key) => [key, null]));
    return result.rows.map((values) => {
      const row = { ...emptyRow };
      keys.forEach((key, index) => (row[key] = values[index]));
      return row as Row;
    });
  }

  return {
    queryRows,
    queryOptionalRow: async <Row>(statement: Sql) => (await queryRows<Row>(statement))[0],
    async queryRow<Row>(statement: Sql) {
      const [row] = await queryRows<Row>(statement);
      if (row === undefined) throw new Error(`Statement returned no row: ${statement.text}`);
      return row;
    },
    execute: async (statement) => (await runStatement(statement)).rowCount ?? 0,
  };
}

/** Prevents an unhandled rejection of a promise that is awaited later. */
function markHandled<Result>(promise: Promise<Result>): Promise<Result> {
  promise.catch(() => {});
  return promise;
}

async function attemptTransaction<Result>(
  pool: pg.Pool,
  operation: TransactionOperation<Result>,
  { startsWithLocks }: TransactionOptions = {},
): Promise<Result> {
  const client = await pool.connect().catch(rethrowDatabaseError);
  const commitCallbacks: (() => void)[] = [];
  const deferredWrites: Promise<unknown>[] = [];
  let pendingCommit: Promise<unknown> | undefined;
  // Every statement after a failure reports that failure, and none reaches the connection after its release.
  let firstError: unknown;
  const sendQuery: QuerySender = async (query) => {
    if (firstError) throw firstError;
    if (pendingCommit) throw new Error(`Statement issued after COMMIT: ${query.text}`);
    return client.query(query).catch((error: Error) => Promise.reject((firstError ??= toDatabaseError(error))));
  };

  /** Rejects with the error of the earliest failed write, which caused those of the later statements. */
  async function waitForDeferredWrites(): Promise<void> {
    for (const pendingWrite of deferredWrites) await pendingWrite;
  }

  async function commitTransaction(): Promise<void> {
    await waitForDeferredWrites();
    await (pendingCommit ??= sendQuery({ text: 'COMMIT', rowMode: 'array' }));
  }

  let result: Result;
  try {
    const pendingBegin = markHandled(sendQuery({ text: 'BEGIN', rowMode: 'array' }));
    deferredWrites.push(pendingBegin);
    if (!startsWithLocks) await pendingBegin;
    result = await operation({
      ...createQueryable(sendQuery),
      afterCommit: (callback) => commitCallbacks.push(callback),
      deferWrite: (pendingWrite) => deferredWrites.push(markHandled(pendingWrite)),
      async commitWithRead(finalRead) {
        void markHandled(finalRead);
        await commitTransaction();
        return finalRead;
      },
    }).finally(waitForDeferredWrites);
    await commitTransaction();
    // PostgreSQL answers the COMMIT of a failed transaction with a rollback and no error.
    if (firstError) throw firstError;
  } catch (error) {
    firstError ??= error;
    // release(error) destroys the connection instead of returning it to the pool.
    if (error instanceof DatabaseConnectionError) client.release(error);
    else await client.query('ROLLBACK').then(() => client.release(), client.release);
    throw error;
  }
  client.release();
  for (const callback of commitCallbacks) callback();
  return result;
}

export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  { stream, onConnectionFailure }: DatabaseOptions = {},
): Database {
  const pool = createPool(databaseUrl, logger, {
    max: POOL_SIZE,
    pipeline: true,
    stream,
    idleTimeoutMillis: 60_000,
    types: typeOverrides,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: STATEMENT_TIMEOUT_MS + 1000,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    options: '-c jit=off -c timezone=UTC',
  });
  pool.on('release', (error) => {
    if (error && isConnectionFailure(toDatabaseError(error))) onConnectionFailure?.();
  });
  return {
    ...createQueryable((query) => pool.query(query).catch(rethrowDatabaseError)),
    async runTransaction(operation, options) {
      for (let attemptCount = 1; ; attemptCount++) {
        try {
          return await attemptTransaction(pool, operation, options);
        } catch (error) {
          if (attemptCount === MAX_TRANSACTION_ATTEMPTS || !isTransactionConflict(error)) throw error;
        }
      }
    },
    close: () => pool.end(),
  };
}
