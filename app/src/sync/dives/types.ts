import type { ErrorPayload } from '@shotline/core/common/errors';
import type { DiveTotals } from '@shotline/core/dives/totals';
import type {
  BuddyTag,
  Dive,
  DiveFields,
  DivePhoto,
  DiveTombstone,
  DiveValues,
  OwnDive,
  SourceFacts,
} from '@shotline/core/dives/types';
import type { Member } from '@shotline/core/members/types';

/** A dive as the server last reported it. Local changes live in the outbox until they are acknowledged. */
export type ReplicaDive = Omit<OwnDive, 'owner' | 'ownerId' | 'number'>;

export type ReplicaRecord = ReplicaDive | DiveTombstone;

interface RefusedTag {
  user: Member;
  error: ErrorPayload;
}

/** One of the member's dives with its queued changes applied. */
export interface LocalDive extends Omit<ReplicaDive, 'revision' | 'earlierMutationIds' | 'missingPhotoKeys'> {
  /** Absent when the server has acknowledged every change. */
  sync?: { state: 'pending' | 'failed'; error?: ErrorPayload };
  /** Tags that the server refused. They are not in `buddies`. */
  refusedTags?: RefusedTag[];
}

export interface Logbook {
  /** Newest first, without drafts. */
  dives: readonly LocalDive[];
  totals: DiveTotals;
  /** Pending tags that have no queued response, oldest dive first. */
  inboxTags: readonly BuddyTag[];
  /** Follows a `copyId` to the dive that its accept resolved to. */
  findDive(diveId: string): LocalDive | undefined;
}

/** Editor values as typed. A draft stays on the device and can be incomplete. */
interface DiveDraft {
  id: string;
  savedAt: string;
  formValues: object;
}

export interface LogbookPullState {
  cursor: string;
  /** Progress of the first pull; null once that has reached the end of the change feed. */
  firstSyncProgress: { loadedCount: number; totalCount: number } | null;
}

export interface DiveWrite {
  diveId: string;
  /** Null deletes the dive. */
  values: DiveValues | null;
  updatedAt: string;
  baseUpdatedAt: string | null;
  baseMutationId: string | null;
  mutationId: string;
  supersededMutationIds: string[];
  originDiveId: string | null;
}

export interface DiveCopy {
  values: DiveValues;
  /** The fields that the member changed in the accept sheet. */
  changedFields: Partial<DiveFields>;
  updatedAt: string;
}

/** In each payload, `diveId` is the member's own dive. */
export interface DivePayloads {
  dive: DiveWrite;
  /** An acknowledged version that the server has lost, other than the one that the logbook shows. */
  lostVersion: DiveWrite;
  /** `replacedName` is a typed name that is removed from the dive once the server has accepted the tag. */
  buddyTag: { diveId: string; user: Member; isTagged: boolean; replacedName?: string };
  /** A null `copy` links the tag to the existing dive `diveId`. */
  tagAccept: { diveId: string; source: Dive; copy: DiveCopy | null };
  conflictDismissal: { diveId: string; versionId: string };
  sourceReview: { diveId: string; baseline: SourceFacts };
  /** The dive synced without this photo or site, which the server lacked. It is saved again once that is sent. */
  deferredDivePhoto: { diveId: string; photo: DivePhoto; error?: ErrorPayload };
  deferredDiveSite: { diveId: string; siteId: string; siteName: string | null };
}

declare module '../types' {
  interface LocalCollections {
    /** Tombstones stay, so that a late response cannot restore a deleted dive. */
    dives: ReplicaRecord;
    /** By `copyId`. */
    diveAliases: { diveId: string };
    diveDrafts: DiveDraft;
    /** By source dive id. */
    tagInbox: BuddyTag;
    logbookPull: LogbookPullState;
  }

  interface OutboxPayloads extends DivePayloads {
    tagRemoval: { sourceDiveId: string };
  }
}
