import { normalizeText } from '@shotline/core/common/text';
import type { Member } from '@shotline/core/members/types';
import type { SyncContext } from '../types';
import { buildRequestOperations, buildTagRequest } from './diveRequests';
import { changeDive } from './diveWrites';
import { getLogbook } from './logbook';

/** Withdraws the tag of `userId` from the member's own dive, or dismisses that member's refused tag. */
export function withdrawTag(context: SyncContext, diveId: string, userId: string): Promise<void> {
  return changeDive(context, diveId, (dive, state) => {
    const tag = [...dive.buddies, ...(dive.refusedTags ?? [])].find(({ user }) => user.id === userId);
    return tag ? [buildTagRequest(state, { diveId: dive.id, user: tag.user, isTagged: false })] : [];
  });
}

/**
 * Replaces the typed `buddyName`, in any case or accents, with a tag of `member` on every dive that has it.
 * A dive whose tag is refused keeps the name. Resolves to the number of changed dives.
 */
export async function linkBuddyName(context: SyncContext, buddyName: string, member: Member): Promise<number> {
  const normalizedName = normalizeText(buddyName);
  let diveCount = 0;
  await context.store.write((state) => {
    const requests = getLogbook(context.store).dives.flatMap(({ id, buddyNames }) => {
      const replacedName = buddyNames.find((name) => normalizeText(name) === normalizedName);
      return replacedName ? buildTagRequest(state, { diveId: id, user: member, isTagged: true, replacedName }) : [];
    });
    diveCount = requests.length;
    return buildRequestOperations(state, requests);
  });
  return diveCount;
}
