import { findFieldErrors } from '@shotline/core/common/validation';
import { buildCopyFields } from '@shotline/core/dives/diveCopy';
import { normalizeSourceFacts, toSourceFacts } from '@shotline/core/dives/diveFields';
import { diveFieldsSchema, type AcceptInput } from '@shotline/core/dives/schemas';
import type { DiveVersion } from '@shotline/core/dives/types';
import { ApiError, createNotFoundError, createValidationError } from '../../lib/apiError.ts';
import {
  findReceivedTag,
  markTagAccepted,
  type DiveReference,
  type ReceivedTag,
} from '../../repositories/dives/buddyTags.ts';
import { insertDiveAlias } from '../../repositories/dives/diveAliases.ts';
import { getDiveVersion } from '../../repositories/dives/diveReads.ts';
import { lockDiveReferences, type LockedReferences } from '../../repositories/dives/diveReferences.ts';
import { moveGroupDives } from '../../repositories/dives/diveRevisions.ts';
import { getAcceptGroupKey } from '../../repositories/dives/tagNotifications.ts';
import { sendNotification } from '../notifications.ts';
import { resolvePhotos, resolveSiteAndSpecies } from './diveReferences.ts';
import { storeNewDive } from './diveStorage.ts';
import { acquireRevision, type LogbookWrite } from './logbookWrite.ts';
import { publishTagResponse } from './tagEvents.ts';
import { clampUpdatedAt } from './writeOrder.ts';

interface CopyRequest {
  copyId: string;
  revision: number;
  input: AcceptInput;
  sourceReferences: LockedReferences | undefined;
}

/**
 * The caller's dive that the accept resolves to instead of a new copy. It is a tombstone when the accept
 * is a replay of the one that created a deleted copy, or was made before that deletion.
 */
function findExistingDive(tag: ReceivedTag, input: AcceptInput): DiveReference | undefined {
  const { acceptedDive, groupDive, copiedDive, requestedDive } = tag;
  const candidates = [acceptedDive, groupDive, input.existingDiveId ? requestedDive : copiedDive].filter(
    (dive) => dive !== null,
  );
  const liveDive = candidates.find((dive) => dive.deletedAt === null);
  if (input.existingDiveId) return liveDive;
  if (requestedDive?.deletedAt) return requestedDive;
  const acceptedAt = clampUpdatedAt(input.updatedAt);
  return liveDive ?? candidates.find((dive) => dive.deletedAt !== null && dive.deletedAt >= acceptedAt);
}

async function createCopy(
  write: LogbookWrite,
  tag: ReceivedTag,
  { copyId, revision, input, sourceReferences }: CopyRequest,
): Promise<void> {
  const { source } = tag;
  if (!source) throw createNotFoundError('Tag on dive', tag.diveId);
  const copyFields = buildCopyFields(source, input);
  const fieldErrors = input.overrides && findFieldErrors(diveFieldsSchema, copyFields);
  if (fieldErrors) throw createValidationError(fieldErrors);

  const sourceKeys = source.photos.map((photo) => photo.storageKey);
  const resolvedFields = await resolveSiteAndSpecies(write, copyFields, sourceReferences);
  const row = {
    id: copyId,
    ownerId: write.userId,
    fields: await resolvePhotos(write, copyId, resolvedFields, sourceKeys),
    revision,
    updatedAt: clampUpdatedAt(input.updatedAt),
    mutationIds: [copyId],
    groupId: tag.groupId,
    sourceDiveId: tag.diveId,
    originDiveId: tag.diveId,
    sourceBaseline: input.sourceBaseline ? normalizeSourceFacts(input.sourceBaseline) : toSourceFacts(source),
  };
  const createConflictError = (): ApiError =>
    new ApiError(409, 'dive_id_conflict', `copyId ${copyId} is the id of another dive`);
  if (tag.requestedDive) throw createConflictError();
  storeNewDive(write, row, createConflictError);
}

/** Records `diveId` as the caller's entry for the tagged dive, and notifies the tagger. */
function recordAccept({ transaction, realtime, userId }: LogbookWrite, tag: ReceivedTag, diveId: string): void {
  transaction.deferWrite(markTagAccepted(transaction, tag, diveId));
  if (tag.state !== 'pending') return;
  transaction.deferWrite(
    sendNotification(transaction, realtime, {
      userId: tag.taggerId,
      actorId: userId,
      type: 'buddy_tag_accepted',
      targetType: 'dive',
      targetId: tag.diveId,
      groupKey: getAcceptGroupKey(userId),
      details: { count: tag.unreadAcceptCount + 1 },
    }),
  );
}

/** Accepts `tag` as the caller's existing `dive`, and joins their groups. */
async function linkDive(write: LogbookWrite, tag: ReceivedTag, dive: DiveReference): Promise<void> {
  if (dive.groupId !== tag.groupId) {
    // Members can have joined either group while the first lock statement was waiting.
    await acquireRevision(write, [tag.diveId, dive.id]);
    write.addChangedUsers(await moveGroupDives(write.transaction, dive.groupId, tag.groupId));
  }
  recordAccept(write, tag, dive.id);
  await publishTagResponse(write, tag);
}

/** Accepts the caller's tag on `sourceDiveId` and returns the caller's dive, which is the same on every repeat. */
export async function acceptTag(write: LogbookWrite, sourceDiveId: string, input: AcceptInput): Promise<DiveVersion> {
  const { transaction, userId } = write;
  // acceptInputSchema requires one of the two.
  const requestedId = (input.existingDiveId ?? input.copyId) as string;
  const [sourceReferences, revision, tag] = await Promise.all([
    lockDiveReferences(transaction, sourceDiveId),
    acquireRevision(write, [sourceDiveId, requestedId]),
    findReceivedTag(transaction, { diveId: sourceDiveId, userId }, requestedId),
  ]);
  if (!tag) throw createNotFoundError('Tag on dive', sourceDiveId);

  const existingDive = findExistingDive(tag, input);
  if (input.existingDiveId && !(existingDive && tag.requestedDive)) throw createNotFoundError('Dive', requestedId);
  if (input.existingDiveId && !tag.source && !tag.acceptedDive) throw createNotFoundError('Tag on dive', sourceDiveId);

  if (existingDive) {
    if (!tag.requestedDive) await insertDiveAlias(transaction, userId, requestedId, existingDive.id);
    const isRepeat = tag.state === 'accepted' && tag.acceptedDive?.id === existingDive.id;
    if (tag.source && existingDive.deletedAt === null && !isRepeat) await linkDive(write, tag, existingDive);
  } else {
    await createCopy(write, tag, { copyId: requestedId, revision, input, sourceReferences });
    // The copy has a new revision, so the tag's dives are revised before the copy becomes one of them.
    transaction.deferWrite(publishTagResponse(write, tag));
    recordAccept(write, tag, requestedId);
  }
  return transaction.commitWithRead(getDiveVersion(transaction, userId, existingDive?.id ?? requestedId));
}
