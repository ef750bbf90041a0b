import type { MemberSummary } from '@shotline/core/members/types';
import { getCollection } from '../localStore';
import type { LocalOperation, LocalState } from '../types';

declare module '../types' {
  interface LocalCollections {
    followees: MemberSummary;
    buddySummaries: MemberSummary;
  }
}

/** The operations that make `collection` hold exactly `members`. */
export function buildReplacementOperations(
  state: LocalState,
  collection: 'followees' | 'buddySummaries',
  members: MemberSummary[],
): LocalOperation[] {
  const storedMembers = getCollection(state, collection);
  const nextMembers = new Map(members.map((member) => [member.id, member]));
  return [...new Set([...storedMembers.keys(), ...nextMembers.keys()])]
    .filter((key) => JSON.stringify(storedMembers.get(key)) !== JSON.stringify(nextMembers.get(key)))
    .map((key) => ({ collection, key, value: nextMembers.get(key) ?? null }));
}
