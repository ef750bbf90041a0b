import pg from 'pg';

/** A driver or network failure, as opposed to an error that PostgreSQL reported. */
export class DatabaseConnectionError extends Error {}

/** SQLSTATE prefixes: connection exception, terminated backend, idle transaction timeout. */
const DISCONNECTED_STATE_PATTERN = /^(08|57P|25P03)/;

/** SQLSTATE prefixes: refused sign-in, absent or closed database, read-only standby, resources, cancellation. */
const UNAVAILABLE_STATE_PATTERN = /^(28|3D|55000|25006|53|57)/;

function getSqlState(error: unknown): string {
  return (error instanceof pg.DatabaseError && error.code) || '';
}

export function toDatabaseError(error: Error): Error {
  return error instanceof pg.DatabaseError ? error : new DatabaseConnectionError(error.message, { cause: error });
}

export function rethrowDatabaseError(error: Error): never {
  throw toDatabaseError(error);
}

/** True for a deadlock, a serialization failure, or a reference to a row that was deleted concurrently. */
export function isTransactionConflict(error: unknown): boolean {
  return ['40P01', '40001', '23503'].includes(getSqlState(error));
}

export function isConnectionFailure(error: unknown): boolean {
  return error instanceof DatabaseConnectionError || DISCONNECTED_STATE_PATTERN.test(getSqlState(error));
}

export function isDatabaseUnavailable(error: unknown): boolean {
  return (
    isConnectionFailure(error) || isTransactionConflict(error) || UNAVAILABLE_STATE_PATTERN.test(getSqlState(error))
  );
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return getSqlState(error) === '23505' && (error as pg.DatabaseError).constraint === constraintName;
}
