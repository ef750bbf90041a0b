import { normalizeText } from '@shotline/core/common/text';
import type { Member } from '@shotline/core/members/types';
import type { SyncContext } from '../types';
import { buildRequestOperations, buildTagRequest, buildWriteRequest } from './diveRequests';
import { changeDive } from './diveWrites';
import { getLogbook } from './logbook';

/** Withdraws the tag of `userId` from the member's own dive, or dismisses that member's refused tag. */
export function withdrawTag(context: SyncContext, diveId: string, userId: string): Promise<void> {
  return changeDive(context, diveId, (dive, state) => {
    const tag = [...dive.buddies, ...(dive.refusedTags ?? [])].find(({ user }) => user.id === userId);
    return tag ? [buildTagRequest(state, dive.id, tag.user, false)] : [];
  });
}

/**
 * Replaces the typed `buddyName`, in any case or accents, with a tag of `member` on every dive that has it.
 * Resolves to the number of changed dives.
 */
export async function linkBuddyName(context: SyncContext, buddyName: string, member: Member): Promise<number> {
  const normalizedName = normalizeText(buddyName);
  const isLinkedName = (name: string): boolean => normalizeText(name) === normalizedName;
  let diveCount = 0;
  await context.store.write((state) => {
    // A tag that the member removed cannot be sent again, so that dive keeps the typed name.
    const dives = getLogbook(context.store).dives.filter(
      ({ buddyNames, buddies }) =>
        buddyNames.some(isLinkedName) && !buddies.some(({ user, state }) => user.id === member.id && state === 'removed'),
    );
    diveCount = dives.length;
    const requests = dives.flatMap((dive) => {
      const buddyNames = dive.buddyNames.filter((name) => !isLinkedName(name));
      const isBuddy = dive.buddies.some((buddy) => buddy.user.id === member.id);
      return [
        buildWriteRequest(context, dive.id, { ...dive, buddyNames }),
        ...(isBuddy ? [] : [buildTagRequest(state, dive.id, member, true)]),
      ];
    });
    return buildRequestOperations(state, requests);
  });
  return diveCount;
}
