import { randomUUID } from 'node:crypto';
import { areDiveFieldsEqual } from '@shotline/core/dives/diveFields';
import { MAX_CONFLICT_VERSIONS } from '@shotline/core/dives/limits';
import type { DiveInput } from '@shotline/core/dives/schemas';
import type { ConflictVersion } from '@shotline/core/dives/types';
import { ApiError } from '../../lib/apiError.ts';
import type { DiveRecord } from '../../repositories/dives/diveWrites.ts';
import { isConcurrent } from './writeOrder.ts';

/**
 * The conflict versions of the live `record` after the save `input`, whose resolved values are `saved`.
 * Adds the loser of a concurrent save, and removes the versions that the save includes or equals.
 */
export function buildConflictVersions(
  record: DiveRecord,
  input: DiveInput,
  saved: Pick<DiveRecord, 'fields' | 'updatedAt'>,
  isWinner: boolean,
): ConflictVersion[] {
  const includedIds = [input.baseMutationId, ...(input.supersededMutationIds ?? [])];
  const versions = record.conflictVersions.filter(
    (version) => !includedIds.includes(version.id) && !areDiveFieldsEqual(version, saved.fields),
  );
  // After a server restore, a write can lose to its own base when the retry of that base was clamped to a later time.
  const isConflict = isConcurrent(record, input) || (!isWinner && includedIds.includes(record.mutationIds[0] ?? ''));
  if (!isConflict || areDiveFieldsEqual(record.fields, saved.fields)) return versions;
  if (versions.length >= MAX_CONFLICT_VERSIONS)
    throw new ApiError(409, 'too_many_conflicts', `Dive ${record.id} already has ${versions.length} conflict versions`);
  const { fields, updatedAt } = isWinner ? record : saved;
  const id = (isWinner ? record.mutationIds[0] : input.mutationId) || randomUUID();
  return [...versions, { ...fields, id, updatedAt }];
}
