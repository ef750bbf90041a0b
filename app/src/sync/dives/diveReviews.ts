import { toDiveValues } from '@shotline/core/dives/diveFields';
import { getSourceDifference } from '@shotline/core/dives/sourceDifference';
import type { DiveValues } from '@shotline/core/dives/types';
import type { LocalState, SyncContext } from '../types';
import { getDiveDependencies, type DiveRequest } from './diveEntries';
import { buildWriteRequest } from './diveRequests';
import { changeDive } from './diveWrites';
import type { LocalDive } from './types';

/** The values of the dive's first conflict version, which restoreConflict and dismissConflict act on. */
export function getOfferedConflictValues({ conflict }: LocalDive): DiveValues | undefined {
  return conflict?.versions[0] && toDiveValues(conflict.versions[0], conflict.photos);
}

function buildConflictDismissal({ id, conflict }: LocalDive, state: LocalState): DiveRequest[] {
  const versionId = conflict?.versions[0]?.id;
  if (!versionId) return [];
  const entryId = `conflictDismissal:${id}:${versionId}`;
  return [
    { id: entryId, kind: 'conflictDismissal', payload: { diveId: id, versionId }, ...getDiveDependencies(state, id) },
  ];
}

function buildSourceReview({ id, sourceUpdate }: LocalDive, state: LocalState): DiveRequest[] {
  if (!sourceUpdate) return [];
  const payload = { diveId: id, baseline: sourceUpdate.current };
  return [{ id: `sourceReview:${id}`, kind: 'sourceReview', payload, ...getDiveDependencies(state, id) }];
}

/** Saves the version that `displayedDive` offers as a new edit. A repeated call never acts on the next version. */
export function restoreConflict(context: SyncContext, displayedDive: LocalDive): Promise<void> {
  const values = getOfferedConflictValues(displayedDive);
  return changeDive(context, displayedDive.id, (dive, state) =>
    values
      ? [buildWriteRequest(context, dive.id, values, displayedDive), ...buildConflictDismissal(displayedDive, state)]
      : [],
  );
}

/** Discards the version that `displayedDive` offers, on all of the member's devices. */
export function dismissConflict(context: SyncContext, displayedDive: LocalDive): Promise<void> {
  return changeDive(context, displayedDive.id, (_dive, state) => buildConflictDismissal(displayedDive, state));
}

/** Applies getSourceDifference(dive) to the copy. */
export function applySourceUpdate(context: SyncContext, diveId: string): Promise<void> {
  return changeDive(context, diveId, (dive, state) => {
    const difference = getSourceDifference(dive);
    return difference
      ? [buildWriteRequest(context, dive.id, { ...dive, ...difference }), ...buildSourceReview(dive, state)]
      : [];
  });
}

/** Keeps the copy's values. The difference is offered again only when the source changes again. */
export function dismissSourceUpdate(context: SyncContext, diveId: string): Promise<void> {
  return changeDive(context, diveId, buildSourceReview);
}
