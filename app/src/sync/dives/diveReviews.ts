import { getSourceDifference } from '@shotline/core/dives/sourceDifference';
import type { LocalState, SyncContext } from '../types';
import { getDiveDependencies, type DiveRequest } from './diveEntries';
import { buildWriteRequest } from './diveRequests';
import { changeDive } from './diveWrites';
import type { LocalDive } from './types';

function buildConflictDismissal({ id, conflict }: LocalDive, state: LocalState): DiveRequest[] {
  if (!conflict) return [];
  const payload = { diveId: id, updatedAt: conflict.updatedAt };
  return [{ id: `conflictDismissal:${id}`, kind: 'conflictDismissal', payload, ...getDiveDependencies(state, id) }];
}

function buildSourceReview({ id, sourceUpdate }: LocalDive, state: LocalState): DiveRequest[] {
  if (!sourceUpdate) return [];
  const payload = { diveId: id, baseline: sourceUpdate.current };
  return [{ id: `sourceReview:${id}`, kind: 'sourceReview', payload, ...getDiveDependencies(state, id) }];
}

/** Saves `dive.conflict`, the version that lost a two-device conflict, as a new edit. */
export function restoreConflict(context: SyncContext, diveId: string): Promise<void> {
  return changeDive(context, diveId, (dive, state) =>
    dive.conflict ? [buildWriteRequest(context, dive.id, dive.conflict), ...buildConflictDismissal(dive, state)] : [],
  );
}

/** Discards `dive.conflict` on all of the member's devices. */
export function dismissConflict(context: SyncContext, diveId: string): Promise<void> {
  return changeDive(context, diveId, buildConflictDismissal);
}

/** Applies getSourceDifference(dive) to the copy. */
export function applySourceUpdate(context: SyncContext, diveId: string): Promise<void> {
  return changeDive(context, diveId, (dive, state) => {
    const difference = getSourceDifference(dive);
    return difference
      ? [buildWriteRequest(context, dive.id, { ...dive, ...difference.changes }), ...buildSourceReview(dive, state)]
      : [];
  });
}

/** Keeps the copy's values. The difference is offered again only when the source changes again. */
export function dismissSourceUpdate(context: SyncContext, diveId: string): Promise<void> {
  return changeDive(context, diveId, buildSourceReview);
}
