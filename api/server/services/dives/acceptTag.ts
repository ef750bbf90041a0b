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
import { lockDiveSite, type SiteRow } from '../../repositories/dives/diveReferences.ts';
import { moveGroupDives } from '../../repositories/dives/diveRevisions.ts';
import { getAcceptGroupKey } from '../../repositories/dives/tagNotifications.ts';
import { sendNotification } from '../notifications.ts';
import { resolvePhotos, resolveSiteAndSpecies } from './diveReferences.ts';
import { acquireRevision, type LogbookWrite } from './logbookWrite.ts';
import { storeDive } from './saveDive.ts';
import { publishTagResponse } from './tagEvents.ts';
import { clampUpdatedAt } from './writeOrder.ts';

interface CopyRequest {
  copyId: string;
  revision: number;
  input: AcceptInput;
  sourceSite: SiteRow | undefined;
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
  { copyId, revision, input, sourceSite }: CopyRequest,
): Promise<DiveReference> {
  const { source } = tag;
  if (!source) throw createNotFoundError('Tag on dive', tag.diveId);
  const copyFields = buildCopyFields(source, input);
  const fieldErrors = input.overrides && findFieldErrors(diveFieldsSchema, copyFields);
  if (fieldErrors) throw createValidationError(fieldErrors);

  const sourceKeys = source.photos.map((photo) => photo.storageKey);
  const row = {
    id: copyId,
    ownerId: write.userId,
    fields: await resolvePhotos(write, copyId, await resolveSiteAndSpecies(write, copyFields, sourceSite), sourceKeys),
    revision,
    updatedAt: clampUpdatedAt(input.updatedAt),
    mutationIds: [copyId],
    groupId: source.groupId,
    sourceDiveId: source.id,
    originDiveId: source.id,
    sourceBaseline: input.sourceBaseline ? normalizeSourceFacts(input.sourceBaseline) : toSourceFacts(source),
  };
  if (tag.requestedDive || !(await storeDive(write, row)))
    throw new ApiError(409, 'dive_id_conflict', `copyId ${copyId} is the id of another dive`);
  return { id: copyId, groupId: source.groupId, deletedAt: null };
}

/** Records `dive` as the caller's entry for the tagged dive, joins their groups and notifies the tagger. */
async function completeAccept(write: LogbookWrite, tag: ReceivedTag, dive: DiveReference): Promise<void> {
  const { transaction, realtime, userId } = write;
  if (dive.groupId !== tag.groupId) {
    // Members can have joined either group while the first lock statement was waiting.
    await acquireRevision(write, [tag.diveId, dive.id]);
    write.addChangedUsers(await moveGroupDives(transaction, dive.groupId, tag.groupId));
  }
  await Promise.all([
    markTagAccepted(transaction, tag, dive.id),
    publishTagResponse(write, tag),
    tag.state === 'pending' &&
      sendNotification(transaction, realtime, {
        userId: tag.taggerId,
        actorId: userId,
        type: 'buddy_tag_accepted',
        targetType: 'dive',
        targetId: tag.diveId,
        groupKey: getAcceptGroupKey(userId),
        details: { count: tag.unreadAcceptCount + 1 },
      }),
  ]);
}

/** Accepts the caller's tag on `sourceDiveId` and returns the caller's dive, which is the same on every repeat. */
export async function acceptTag(write: LogbookWrite, sourceDiveId: string, input: AcceptInput): Promise<DiveVersion> {
  const { transaction, userId } = write;
  // acceptInputSchema requires one of the two.
  const requestedId = (input.existingDiveId ?? input.copyId) as string;
  const [sourceSite, revision, tag] = await Promise.all([
    lockDiveSite(transaction, sourceDiveId),
    acquireRevision(write, [sourceDiveId, requestedId]),
    findReceivedTag(transaction, { diveId: sourceDiveId, userId }, requestedId),
  ]);
  if (!tag) throw createNotFoundError('Tag on dive', sourceDiveId);

  const existingDive = findExistingDive(tag, input);
  if (input.existingDiveId && !(existingDive && tag.requestedDive)) throw createNotFoundError('Dive', requestedId);
  if (input.existingDiveId && !tag.source && !tag.acceptedDive) throw createNotFoundError('Tag on dive', sourceDiveId);
  if (existingDive && !tag.requestedDive) await insertDiveAlias(transaction, userId, requestedId, existingDive.id);

  const dive = existingDive ?? (await createCopy(write, tag, { copyId: requestedId, revision, input, sourceSite }));
  const isRepeat = tag.state === 'accepted' && tag.acceptedDive?.id === dive.id;
  if (tag.source && dive.deletedAt === null && !isRepeat) await completeAccept(write, tag, dive);
  return getDiveVersion(transaction, userId, dive.id);
}
