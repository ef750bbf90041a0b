import { createAccountDeletedError, createForbiddenError, createNotFoundError } from '../../lib/apiError.ts';
import type { Realtime, ServerContext } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { findVisibleDive } from '../../repositories/dives/diveReads.ts';
import { findDiveRecord, type DiveRecord } from '../../repositories/dives/diveWrites.ts';
import { lockLogbooks } from '../../repositories/dives/logbooks.ts';

/** The transaction of one request by the member `userId`. */
export interface LogbookWrite {
  transaction: Transaction;
  realtime: Realtime;
  userId: string;
  /** Adds members who receive `logbook:changed` after commit. */
  addChangedUsers(userIds: string[]): void;
}

export function emitLogbookChanges(transaction: Transaction, realtime: Realtime, userIds: string[]): void {
  transaction.afterCommit(() => {
    for (const userId of new Set(userIds)) realtime.emitToUser(userId, 'logbook:changed', {});
  });
}

/** `operation` must await acquireRevision before its first write. */
export function runLogbookWrite<Result>(
  { database, realtime }: ServerContext,
  userId: string,
  operation: (write: LogbookWrite) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(
    async (transaction) => {
      const changedUserIds: string[] = [];
      const addChangedUsers = (userIds: string[]): void => void changedUserIds.push(...userIds);
      const result = await operation({ transaction, realtime, userId, addChangedUsers });
      emitLogbookChanges(transaction, realtime, changedUserIds);
      return result;
    },
    { startsWithLocks: true },
  );
}

/** Locks the logbooks that a change to `diveIds` can affect, and returns the caller's next revision. */
export async function acquireRevision(
  write: LogbookWrite,
  diveIds: string[],
  otherUserIds?: string[],
): Promise<number> {
  const revision = await lockLogbooks(write.transaction, write.userId, diveIds, otherUserIds);
  if (revision === undefined) throw createAccountDeletedError();
  return revision;
}

/** The caller's dive or tombstone. Another member's dive is 403 when the caller may see it, and 404 otherwise. */
export async function findOwnRecord(
  { transaction, userId }: LogbookWrite,
  diveId: string,
): Promise<DiveRecord | undefined> {
  const record = await findDiveRecord(transaction, diveId, userId);
  if (!record || record.ownerId === userId) return record;
  if (await findVisibleDive(transaction, userId, diveId))
    throw createForbiddenError(`Dive ${diveId} belongs to another member`);
  throw createNotFoundError('Dive', diveId);
}

/** Like findOwnRecord, but 404 for an absent or deleted dive. */
export async function getOwnLiveRecord(write: LogbookWrite, diveId: string): Promise<DiveRecord> {
  const record = await findOwnRecord(write, diveId);
  if (record?.deletedAt !== null) throw createNotFoundError('Dive', diveId);
  return record;
}
