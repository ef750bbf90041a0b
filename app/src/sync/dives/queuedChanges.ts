import type { Dive, DiveBuddy, DiveValues } from '@shotline/core/dives/types';
import type { DiveEntry } from './diveEntries';
import type { LocalDive } from './types';

/** As on the server, the first version of a copy has its `copyId` as `mutationId`. */
function createLocalDive(id: string, values: DiveValues, updatedAt: string): LocalDive {
  return {
    ...values,
    id,
    groupId: id,
    sourceDiveId: null,
    originDiveId: null,
    buddies: [],
    sharedAt: null,
    updatedAt,
    deletedAt: null,
    mutationId: id,
    isHidden: false,
    conflict: null,
    sourceUpdate: null,
  };
}

/** Puts `dive` in the group of `source`, with the tagger and the buddies who have accepted. */
function joinSource(dive: LocalDive, source: Dive): LocalDive {
  const coBuddies = source.buddies.filter((buddy) => buddy.state === 'accepted' && !buddy.isInherited);
  const inheritedBuddies = [source.owner, ...coBuddies.map((buddy) => buddy.user)]
    .filter((user) => !dive.buddies.some((buddy) => buddy.user.id === user.id))
    .map((user): DiveBuddy => ({ user, state: 'accepted', isInherited: true }));
  return { ...dive, groupId: source.groupId, buddies: [...dive.buddies, ...inheritedBuddies] };
}

function applyBuddyTag(dive: LocalDive, { payload, error }: DiveEntry & { kind: 'buddyTag' }): LocalDive {
  const { user, isTagged, replacedName } = payload;
  if (error) return { ...dive, refusedTags: [...(dive.refusedTags ?? []), { user, error }] };
  if (!isTagged) {
    const isKept = (buddy: DiveBuddy): boolean =>
      buddy.user.id !== user.id || buddy.isInherited || buddy.state === 'removed';
    return { ...dive, buddies: dive.buddies.filter(isKept) };
  }
  const buddyNames = dive.buddyNames.filter((name) => name !== replacedName);
  if (dive.buddies.some((buddy) => buddy.user.id === user.id)) return { ...dive, buddyNames };
  return { ...dive, buddyNames, buddies: [...dive.buddies, { user, state: 'pending', isInherited: false }] };
}

function applyPayload(dive: LocalDive | undefined, diveId: string, entry: DiveEntry): LocalDive | undefined {
  switch (entry.kind) {
    case 'dive': {
      const { values, updatedAt, mutationId } = entry.payload;
      if (!values) return undefined;
      return { ...(dive ?? createLocalDive(diveId, values, updatedAt)), ...values, updatedAt, mutationId };
    }
    case 'tagAccept': {
      const { copy, source } = entry.payload;
      if (dive || !copy) return dive && joinSource(dive, source);
      const copiedDive = createLocalDive(diveId, copy.values, copy.updatedAt);
      return joinSource({ ...copiedDive, sourceDiveId: source.id, originDiveId: source.id }, source);
    }
    case 'lostVersion':
      return dive;
    case 'buddyTag':
      return dive && applyBuddyTag(dive, entry);
    case 'conflictDismissal': {
      if (!dive?.conflict) return dive;
      const versions = dive.conflict.versions.filter((version) => version.id !== entry.payload.versionId);
      return { ...dive, conflict: versions.length > 0 ? { ...dive.conflict, versions } : null };
    }
    case 'sourceReview':
      return dive?.sourceUpdate
        ? { ...dive, sourceUpdate: { ...dive.sourceUpdate, baseline: entry.payload.baseline } }
        : dive;
    case 'deferredDivePhoto': {
      const { photo } = entry.payload;
      if (!dive || dive.photos.some(({ storageKey }) => storageKey === photo.storageKey)) return dive;
      return { ...dive, photos: [...dive.photos, photo] };
    }
    case 'deferredDiveSite':
      return dive?.siteId === null && dive.siteName === entry.payload.siteName
        ? { ...dive, siteId: entry.payload.siteId }
        : dive;
  }
}

function getEntrySync(entry: DiveEntry): LocalDive['sync'] {
  if (entry.kind === 'deferredDivePhoto' && entry.payload.error) return { state: 'failed', error: entry.payload.error };
  // A refused tag or site never fails its dive.
  if (entry.kind === 'deferredDiveSite' || (entry.kind === 'buddyTag' && entry.state === 'failed')) return undefined;
  return { state: entry.state, error: entry.error };
}

/** The dive `diveId` after the queued change `entry`; undefined when it is absent or deleted. */
export function applyQueuedChange(
  dive: LocalDive | undefined,
  diveId: string,
  entry: DiveEntry,
): LocalDive | undefined {
  const changedDive = applyPayload(dive, diveId, entry);
  const sync = getEntrySync(entry);
  return changedDive && sync && changedDive.sync?.state !== 'failed' ? { ...changedDive, sync } : changedDive;
}
