import { MAX_REMEMBERED_MUTATIONS } from '@shotline/core/dives/limits';
import type { DiveInput } from '@shotline/core/dives/schemas';
import type { DiveRecord } from '../../repositories/dives/diveWrites.ts';

type Mutation = Pick<DiveInput, 'baseUpdatedAt' | 'baseMutationId' | 'mutationId' | 'supersededMutationIds'>;

/** A client's estimate of the server's time is accurate to about two seconds. */
const CLOCK_TOLERANCE_MS = 5000;

/** `updatedAt` in canonical form. An absent or future value becomes the present, and later than `record`. */
export function clampUpdatedAt(updatedAt: string | null | undefined, record?: Pick<DiveRecord, 'updatedAt'>): string {
  const now = Date.now();
  const time = updatedAt ? Date.parse(updatedAt) : Infinity;
  if (time <= now + CLOCK_TOLERANCE_MS) return new Date(time).toISOString();
  return new Date(Math.max(now, record ? Date.parse(record.updatedAt) + 1 : 0)).toISOString();
}

export function isReplay(record: DiveRecord, { mutationId }: Mutation): boolean {
  return !!mutationId && record.mutationIds.includes(mutationId);
}

/** True when a save replaces `record`. At equal times a deletion wins, and of two saves the greater `mutationId`. */
export function isWinningSave(record: DiveRecord, updatedAt: string, { mutationId }: Mutation): boolean {
  if (updatedAt !== record.updatedAt) return updatedAt > record.updatedAt;
  return record.deletedAt === null && (mutationId ?? '') > (record.mutationIds[0] ?? '');
}

/** True when `mutation` states what it was based on, and that does not include the version in `record`. */
export function isConcurrent(record: DiveRecord, mutation: Mutation): boolean {
  const { baseUpdatedAt, baseMutationId, supersededMutationIds } = mutation;
  const [storedMutationId = ''] = record.mutationIds;
  if (supersededMutationIds?.includes(storedMutationId)) return false;
  if (baseMutationId) return baseMutationId !== storedMutationId;
  return baseUpdatedAt ? Date.parse(baseUpdatedAt) !== Date.parse(record.updatedAt) : !!supersededMutationIds?.length;
}

/** The dive's `mutationIds` after `mutation`. The first is that of the stored version, or '' when it had none. */
export function addMutationIds(record: DiveRecord | undefined, mutation: Mutation, isWinner: boolean): string[] {
  const storedIds = record?.mutationIds ?? [];
  const addedIds = [mutation.mutationId ?? '', ...(mutation.supersededMutationIds ?? [])];
  const winningIds = isWinner ? [] : [storedIds[0] ?? ''];
  return [...new Set([...winningIds, ...addedIds, ...storedIds])].slice(0, MAX_REMEMBERED_MUTATIONS);
}
