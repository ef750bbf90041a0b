import { isDeepStrictEqual } from 'node:util';
import { isUniqueViolation } from '../../lib/databaseErrors.ts';
import { insertDive, updateDive, type DiveRecord, type DiveRow } from '../../repositories/dives/diveWrites.ts';
import { replacePhotos } from '../../repositories/photos.ts';
import type { LogbookWrite } from './logbookWrite.ts';

// These writes are deferred, so they share a round trip with the caller's next statement.

function storePhotos({ transaction }: LogbookWrite, { id, fields }: DiveRow, storedPhotoKeys: string[]): void {
  if (!isDeepStrictEqual(fields.photoKeys, storedPhotoKeys))
    transaction.deferWrite(replacePhotos(transaction, { type: 'dive', id }, fields.photoKeys));
}

/** The transaction fails with `createConflictError()` when `row.id` is in use. */
export function storeNewDive(write: LogbookWrite, row: DiveRow, createConflictError: () => Error): void {
  const { transaction } = write;
  transaction.deferWrite(
    insertDive(transaction, row).catch((error: unknown) => {
      throw isUniqueViolation(error, 'dives_pkey') ? createConflictError() : error;
    }),
  );
  storePhotos(write, row, []);
  write.addChangedUsers([write.userId]);
}

export function storeEditedDive(write: LogbookWrite, row: DiveRow, record: DiveRecord): void {
  write.transaction.deferWrite(updateDive(write.transaction, row));
  storePhotos(write, row, record.fields.photoKeys);
  write.addChangedUsers([write.userId]);
}
