import { areDiveFieldsEqual, toDiveFields, toDiveValues, toSourceFacts } from '@shotline/core/dives/diveFields';
import type { Dive, DiveVersion } from '@shotline/core/dives/types';
import { ignoreNotFound } from '@/lib/errors';
import { postTagAccept, putDive } from '@/services/dives';
import type { LocalOperation, LocalState, OutboxCommit, SyncContext } from '../types';
import { findQueuedWrite } from './diveEntries';
import { buildRequestOperations, toWriteRequest } from './diveRequests';
import { buildResponseOperations } from './replica';
import type { DiveCopy, DivePayloads } from './types';

/** Creates the copy with the values that the member previewed, as an ordinary dive when the accept is 404. */
async function createCopy({ http }: SyncContext, copyId: string, source: Dive, copy: DiveCopy): Promise<DiveVersion> {
  const { updatedAt } = copy;
  const fields = toDiveFields(copy.values);
  const input = { copyId, updatedAt, overrides: fields, sourceBaseline: toSourceFacts(source) };
  const version = await postTagAccept(http, source.id, input).catch(ignoreNotFound);
  return version ?? putDive(http, copyId, { ...fields, updatedAt, mutationId: copyId, originDiveId: source.id });
}

/**
 * When the accept resolved to a dive that already existed, the server ignored the copy's values.
 * Queues the fields that the member changed as an edit made at the time of the accept.
 */
function buildChangedFieldOperations(
  context: SyncContext,
  state: LocalState,
  { diveId, copy }: DivePayloads['tagAccept'],
  version: DiveVersion,
): LocalOperation[] {
  if (!copy || version.id === diveId || version.deletedAt !== null) return [];
  const fields = { ...toDiveFields(version), ...copy.changedFields };
  const hasLaterWrite = [diveId, version.id].some((id) => findQueuedWrite(state, id));
  if (hasLaterWrite || areDiveFieldsEqual(fields, toDiveFields(version))) return [];
  const request = toWriteRequest(state, {
    diveId: version.id,
    values: toDiveValues(fields, version.photos),
    updatedAt: copy.updatedAt,
    baseUpdatedAt: copy.updatedAt,
    baseMutationId: null,
    mutationId: context.createId(),
    supersededMutationIds: [],
    originDiveId: null,
  });
  return buildRequestOperations(state, [request]);
}

export async function sendTagAccept(
  context: SyncContext,
  payload: DivePayloads['tagAccept'],
): Promise<OutboxCommit | void> {
  const { diveId, source, copy } = payload;
  const version = copy
    ? await createCopy(context, diveId, source, copy)
    : await postTagAccept(context.http, source.id, { existingDiveId: diveId }).catch(ignoreNotFound);
  // When the linked dive was deleted on another device, the tag returns to the inbox.
  if (!version) return;
  return (state) => [
    { collection: 'tagInbox', key: source.id, value: null },
    ...buildResponseOperations(state, copy ? diveId : version.id, version),
    ...buildChangedFieldOperations(context, state, payload, version),
  ];
}
