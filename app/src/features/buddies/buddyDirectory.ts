import { normalizeText } from '@shotline/core/common/text';
import type { OwnDive } from '@shotline/core/dives/types';
import type { Member } from '@shotline/core/members/types';

/** A member or a typed name. A member's `key` is their id. */
export interface Buddy {
  key: string;
  name: string;
  member: Member | null;
}

export interface BuddyHistory extends Buddy {
  /** Dives with an accepted tag or, for a typed name, with that name. */
  sharedDiveCount: number;
  pendingTagCount: number;
}

type DiveBuddies = Pick<OwnDive, 'buddies' | 'buddyNames'>;

/** The ranking weight of the newest dive, relative to 1 for a very old one. */
const RECENCY_WEIGHT = 50;

export function toMemberBuddy(member: Member): Buddy {
  return { key: member.id, name: member.displayName, member };
}

/** Names that differ only in case, accents or spaces share a key. */
export function toNamedBuddy(name: string): Buddy {
  return { key: `name:${normalizeText(name)}`, name, member: null };
}

/** The dive's members and typed names, without removed tags. */
export function listDiveBuddies({ buddies, buddyNames }: DiveBuddies): (Buddy & { isPending: boolean })[] {
  return [
    ...buddies
      .filter(({ state }) => state !== 'removed')
      .map(({ user, state }) => ({ ...toMemberBuddy(user), isPending: state === 'pending' })),
    ...buddyNames.map((name) => ({ ...toNamedBuddy(name), isPending: false })),
  ];
}

/** Every buddy of newest-first `dives`, ranked by how recently and how often they appear. */
export function listBuddies(dives: readonly DiveBuddies[]): BuddyHistory[] {
  const histories = new Map<string, BuddyHistory & { score: number }>();
  dives.forEach((dive, diveIndex) => {
    for (const { isPending, ...buddy } of listDiveBuddies(dive)) {
      const history = histories.get(buddy.key) ?? { ...buddy, sharedDiveCount: 0, pendingTagCount: 0, score: 0 };
      history[isPending ? 'pendingTagCount' : 'sharedDiveCount']++;
      history.score += 1 + RECENCY_WEIGHT / (diveIndex + 1) ** 2;
      histories.set(buddy.key, history);
    }
  });
  return [...histories.values()].sort((first, second) => second.score - first.score);
}

/** The dives that BuddyHistory.sharedDiveCount counts. */
export function listSharedDives<Item extends DiveBuddies>(dives: readonly Item[], buddyKey: string): Item[] {
  return dives.filter((dive) => listDiveBuddies(dive).some(({ key, isPending }) => key === buddyKey && !isPending));
}
