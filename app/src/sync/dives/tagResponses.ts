import { buildCopyFields, type CopyOptions } from '@shotline/core/dives/diveCopy';
import { toDiveValues } from '@shotline/core/dives/diveFields';
import { mergeSortedDives } from '@shotline/core/dives/numbering';
import { findOverlappingDive } from '@shotline/core/dives/overlap';
import type { Dive, DiveFields } from '@shotline/core/dives/types';
import { shallow } from 'zustand/vanilla/shallow';
import { buildEnqueueOperations } from '../outbox';
import type { LocalState, SyncContext } from '../types';
import { getAcceptEntryId, getDiveDependencies, listDiveEntries, type DiveRequest } from './diveEntries';
import { changeDive } from './diveWrites';
import { getLogbook } from './logbook';

type MatchCandidate = Pick<Dive, 'id' | 'groupId' | 'startAt' | 'durationMin'>;

/** A dive list keeps its identity until it changes, so the tags of an inbox share one index. */
const groupIndexes = new WeakMap<readonly MatchCandidate[], Map<string, MatchCandidate>>();

function findGroupDive<Candidate extends MatchCandidate>(
  dives: readonly Candidate[],
  groupId: string,
): Candidate | undefined {
  const groupIndex = groupIndexes.get(dives) ?? new Map(dives.map((dive) => [dive.groupId, dive]));
  groupIndexes.set(dives, groupIndex);
  return groupIndex.get(groupId) as Candidate | undefined;
}

/** The same dive as `source` in newest-first `dives`: the one in its group, or else one that overlaps in time. */
export function findMatchingDive<Candidate extends MatchCandidate>(
  dives: readonly Candidate[],
  source: Dive,
): Candidate | undefined {
  return findGroupDive(dives, source.groupId) ?? findOverlappingDive(dives, source);
}

/** The id of the dive that a queued accept of `source` creates or links. */
function findAcceptedDiveId(state: LocalState, source: Dive): string | undefined {
  return listDiveEntries(state).find((entry) => entry.id === getAcceptEntryId(source.id))?.payload.diveId;
}

function buildCopyRequest(context: SyncContext, source: Dive, options: CopyOptions): DiveRequest {
  const fields = buildCopyFields(source, options);
  const defaultFields = buildCopyFields(source);
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => !shallow(value, defaultFields[name as keyof DiveFields]),
  );
  const photos = source.photos.map((photo) => ({ ...photo, photographer: photo.photographer ?? source.owner }));
  const copy = {
    values: toDiveValues(fields, photos),
    changedFields: Object.fromEntries(changedEntries),
    updatedAt: new Date(context.getServerTime()).toISOString(),
  };
  return { id: getAcceptEntryId(source.id), kind: 'tagAccept', payload: { diveId: context.createId(), source, copy } };
}

function buildLinkRequest(state: LocalState, source: Dive, diveId: string): DiveRequest {
  return {
    id: getAcceptEntryId(source.id),
    kind: 'tagAccept',
    payload: { diveId, source, copy: null },
    ...getDiveDependencies(state, diveId),
  };
}

/**
 * Accepts the tag on `source` and resolves to the id of the member's dive: a new copy, or the dive
 * that the member already has in the source's group.
 */
export async function acceptTag(context: SyncContext, source: Dive, options: CopyOptions = {}): Promise<string> {
  const copyRequest = buildCopyRequest(context, source, options);
  let { diveId } = copyRequest.payload;
  await context.store.write((state) => {
    const acceptedDiveId = findAcceptedDiveId(state, source);
    const groupDive = findGroupDive(getLogbook(context.store).dives, source.groupId);
    diveId = acceptedDiveId ?? groupDive?.id ?? diveId;
    if (acceptedDiveId) return [];
    return buildEnqueueOperations(state, [groupDive ? buildLinkRequest(state, source, groupDive.id) : copyRequest]);
  });
  return diveId;
}

/** Accepts the tag on `source` as the member's dive `existingDiveId`, whose values stay unchanged. */
export function linkTag(context: SyncContext, source: Dive, existingDiveId: string): Promise<void> {
  return changeDive(context, existingDiveId, (dive, state) =>
    findAcceptedDiveId(state, source) ? [] : [buildLinkRequest(state, source, dive.id)],
  );
}

/** Links each of `sources` to its matching dive, which can be a copy made by this call, and copies the others. */
export async function acceptAllTags(
  context: SyncContext,
  sources: Dive[],
): Promise<{ copiedCount: number; linkedCount: number }> {
  let copies: readonly (MatchCandidate & { entryId: string })[] = [];
  const requests: DiveRequest[] = [];
  await context.store.write((state) => {
    const { dives } = getLogbook(context.store);
    for (const source of sources.filter((source) => !findAcceptedDiveId(state, source))) {
      const matchingDive = findMatchingDive(dives, source);
      const matchingCopy = findMatchingDive(copies, source);
      if (matchingDive) {
        requests.push(buildLinkRequest(state, source, matchingDive.id));
      } else if (matchingCopy) {
        requests.push({ ...buildLinkRequest(state, source, matchingCopy.id), requires: [matchingCopy.entryId] });
      } else {
        const request = buildCopyRequest(context, source, {});
        requests.push(request);
        copies = mergeSortedDives(copies, [{ ...source, id: request.payload.diveId, entryId: request.id }]);
      }
    }
    return buildEnqueueOperations(state, requests);
  });
  return { copiedCount: copies.length, linkedCount: requests.length - copies.length };
}

/** Removes the member's tag from another member's dive. A copy of that dive stays in the logbook. */
export function removeTag(context: SyncContext, sourceDiveId: string): Promise<void> {
  return context.store.write((state) =>
    buildEnqueueOperations(state, [
      {
        id: `tagRemoval:${sourceDiveId}`,
        kind: 'tagRemoval',
        payload: { sourceDiveId },
        runAfter: [getAcceptEntryId(sourceDiveId)],
      },
    ]),
  );
}
