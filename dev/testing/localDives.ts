import { randomUUID } from 'node:crypto';
import { toDiveValues } from '@shotline/core/dives/diveFields';
import type { BuddyTagState, DiveBuddy, OwnDive } from '@shotline/core/dives/types';
import type { MemberSummary } from '@shotline/core/members/types';
import { DIVE_FIELDS } from './diveFixtures.ts';

export function buildMember(displayName: string): MemberSummary {
  return {
    id: randomUUID(),
    displayName,
    avatarKey: null,
    isPro: false,
    countryCode: 'MT',
    certLevel: null,
    agency: null,
  };
}

export function buildBuddy(user: DiveBuddy['user'], state: BuddyTagState = 'accepted', isInherited = false): DiveBuddy {
  return { user, state, isInherited };
}

/** A dive for unit tests that need no server. */
export function buildDive(overrides: Partial<OwnDive> = {}): OwnDive {
  const owner = buildMember('Maya Ellis');
  return {
    ...toDiveValues(DIVE_FIELDS, []),
    id: randomUUID(),
    owner,
    ownerId: owner.id,
    groupId: randomUUID(),
    sourceDiveId: null,
    buddies: [],
    sharedAt: null,
    updatedAt: '2026-08-09T10:00:00.000Z',
    deletedAt: null,
    revision: 1,
    mutationId: null,
    earlierMutationIds: [],
    originDiveId: null,
    missingPhotoKeys: [],
    isHidden: false,
    conflict: null,
    sourceUpdate: null,
    ...overrides,
  };
}
