import { matchesSearch } from '@shotline/core/common/text';
import type { MemberSummary } from '@shotline/core/members/types';
import { toMemberBuddy, type Buddy, type BuddyHistory } from './buddyDirectory';

export interface BuddyCandidate {
  section: 'recent' | 'followed' | 'found';
  buddy: Buddy;
  /** Absent for a typed name. */
  summary?: MemberSummary;
  history?: BuddyHistory;
}

interface CandidateSources {
  histories: BuddyHistory[];
  buddySummaries: MemberSummary[];
  followees: MemberSummary[];
  /** The server's results, which can include approximate matches. */
  foundMembers: MemberSummary[];
}

/** On Hermes, localeCompare creates a native collator for each comparison. */
const NAME_COLLATOR = new Intl.Collator();

/** Recent and frequent buddies, then followed members, then search results; each buddy once. */
export function listBuddyCandidates(
  { histories, buddySummaries, followees, foundMembers }: CandidateSources,
  searchText: string,
): BuddyCandidate[] {
  // A tag that has not synced holds the member as the picker supplied it.
  const queuedMembers = histories
    .map(({ member }) => member)
    .filter((member): member is MemberSummary => member !== null && 'countryCode' in member);
  const summaries = new Map(
    [...queuedMembers, ...buddySummaries, ...followees, ...foundMembers].map((member) => [member.id, member]),
  );
  const foundIds = new Set(foundMembers.map((member) => member.id));
  const candidates = new Map<string, BuddyCandidate>();

  function addCandidate(section: BuddyCandidate['section'], buddy: Buddy, history?: BuddyHistory): void {
    if (!candidates.has(buddy.key) && (foundIds.has(buddy.key) || matchesSearch(buddy.name, searchText)))
      candidates.set(buddy.key, { section, buddy, history, summary: summaries.get(buddy.key) });
  }

  const followedBuddies = followees
    .map(toMemberBuddy)
    .sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));
  for (const history of histories) addCandidate('recent', history, history);
  for (const buddy of followedBuddies) addCandidate('followed', buddy);
  for (const member of foundMembers) addCandidate('found', toMemberBuddy(member));
  return [...candidates.values()];
}
