import type { Visibility } from '../common/visibility.ts';
import type { Photo } from '../media/photos.ts';
import type { Member } from '../members/types.ts';

export const GASES = ['air', 'nitrox', 'trimix'] as const;
export type Gas = (typeof GASES)[number];

export type BuddyTagState = 'pending' | 'accepted' | 'removed';

/** The values that describe the dive itself rather than one diver. A copy inherits them. */
export interface SharedFacts {
  /** UTC instant in Date.prototype.toISOString format, so text order is time order. */
  startAt: string;
  /** UTC offset at the site. */
  utcOffsetMin: number;
  siteId: string | null;
  /** The site's name, or a typed name when `siteId` is null. */
  siteName: string | null;
  maxDepthM: number;
  durationMin: number;
  waterTempC: number | null;
  visibilityM: number | null;
  gas: Gas;
  o2Pct: number | null;
  tankL: number | null;
  speciesIds: string[];
}

export interface PersonalFields {
  startBar: number | null;
  endBar: number | null;
  weightKg: number | null;
  suit: string | null;
}

/** The editable fields as a request carries them. */
export interface DiveFields extends SharedFacts, PersonalFields {
  notes: string;
  visibility: Visibility;
  sharedToFeed: boolean;
  photoKeys: string[];
  /** Typed names of buddies who are not tagged members. */
  buddyNames: string[];
}

export interface DivePhoto extends Photo {
  /** Set when the photo was inherited from another member's dive. */
  photographer?: Member | null;
}

/** The editable fields as a screen shows them. */
export interface DiveValues extends Omit<DiveFields, 'photoKeys'> {
  photos: DivePhoto[];
}

export interface DiveBuddy {
  user: Member;
  state: BuddyTagState;
  /** True for the tagger and co-buddies of an accepted tag. The owner has no tag to withdraw for them. */
  isInherited: boolean;
}

/** A dive as the viewer may see it. `notes` is empty for a viewer who has access only through a tag. */
export interface Dive extends Omit<DiveValues, 'buddyNames'> {
  id: string;
  ownerId: string;
  owner: Member;
  groupId: string;
  sourceDiveId: string | null;
  buddies: DiveBuddy[];
  sharedAt: string | null;
  updatedAt: string;
  deletedAt: null;
  /** Owner only. Absent from the change feed, because the replica derives it. */
  number?: number;
  /** Owner only. */
  buddyNames?: string[];
}

/** An edit that lost a conflict between two devices. `id` is its `mutationId`, when it had one. */
export interface ConflictVersion extends DiveFields {
  id: string;
  updatedAt: string;
}

interface DiveConflict {
  /** At least one, in the order in which they lost. */
  versions: ConflictVersion[];
  /** The existing photos among the `photoKeys` of `versions`. */
  photos: DivePhoto[];
}

export interface SourceFacts extends SharedFacts {
  photoKeys: string[];
}

/** The source's facts when the copy's owner last reviewed them, and now. */
export interface SourceUpdate {
  owner: Member;
  baseline: SourceFacts;
  current: SourceFacts;
  /** The photos of `current`: those that `owner` took. */
  photos: Photo[];
}

/** A dive as its owner sees it. */
export interface OwnDive extends Dive {
  buddyNames: string[];
  /** The logbook revision of the last change, including changes made by the server. */
  revision: number;
  /** The write that produced this version. */
  mutationId: string | null;
  /** The other writes that the dive remembers, newest first. */
  earlierMutationIds: string[];
  /** The dive that this one was copied from, also when that dive no longer exists. */
  originDiveId: string | null;
  /** The `photoKeys` of the last save that the server could not attach. */
  missingPhotoKeys: string[];
  /** True when a moderator has hidden the dive from other members. */
  isHidden: boolean;
  conflict: DiveConflict | null;
  sourceUpdate: SourceUpdate | null;
}

export interface DiveTombstone {
  id: string;
  revision: number;
  updatedAt: string;
  deletedAt: string;
}

export type DiveVersion = OwnDive | DiveTombstone;

export interface DiveChanges {
  items: DiveVersion[];
  nextCursor: string;
  hasMore: boolean;
  /** Number of changes after this page. */
  remainingCount: number;
  hasPendingTags: boolean;
  /** calculateRevisionChecksum of the whole logbook. */
  revisionChecksum: number;
}

/** An item of the tag inbox. The tagger is `dive.owner`. */
export interface BuddyTag {
  diveId: string;
  taggedUserId: string;
  state: BuddyTagState;
  createdAt: string;
  dive: Dive;
}
