import type { CopySource } from '@shotline/core/dives/diveCopy';
import type { BuddyTagState } from '@shotline/core/dives/types';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildJsonSubquery } from '../../lib/sqlFragments.ts';
import { buildNotBlockedCondition, buildTagAccessCondition } from '../visibility.ts';
import { buildResolvedDiveId } from './diveAliases.ts';
import { buildVisibleValueColumns } from './diveProjection.ts';
import { buildPendingTagCount, buildPendingTagSource } from './tagInbox.ts';
import { buildUnreadAcceptCount } from './tagNotifications.ts';

export interface TagKey {
  diveId: string;
  userId: string;
}

export interface TagTarget {
  isBlocked: boolean;
  /** Null when the member has no tag on the dive, or a withdrawn one. */
  state: BuddyTagState | null;
  /** The dive's pending and accepted tags. */
  diveTagCount: number;
  /** The member's pending tags from this tagger. */
  pendingTagCount: number;
}

export interface DiveReference {
  id: string;
  groupId: string;
  deletedAt: string | null;
}

/** A tag as its recipient responds to it, with the recipient's dives that it can resolve to. */
export interface ReceivedTag extends TagKey {
  taggerId: string;
  state: BuddyTagState;
  /** Null when the tag no longer lets the recipient open the dive. */
  source: CopySource | null;
  groupId: string;
  /** True when the recipient's inbox has another tag from this tagger. */
  hasOtherPendingTag: boolean;
  unreadAcceptCount: number;
  acceptedDive: DiveReference | null;
  groupDive: DiveReference | null;
  /** The latest copy, including one that was saved after a refused accept. */
  copiedDive: DiveReference | null;
  requestedDive: DiveReference | null;
}

/** Undefined when `userId` is not an active member. */
export function findTagTarget(
  database: Queryable,
  taggerId: string,
  { diveId, userId }: TagKey,
): Promise<TagTarget | undefined> {
  return database.queryOptionalRow(sql`
    SELECT NOT ${buildNotBlockedCondition(taggerId, userId)} AS is_blocked,
      (SELECT state FROM buddy_tags WHERE dive_id = ${diveId} AND tagged_user_id = users.id AND NOT is_withdrawn),
      (SELECT count(*) FROM buddy_tags WHERE dive_id = ${diveId} AND state <> 'removed') AS dive_tag_count,
      ${buildPendingTagCount(sql`${taggerId}`, sql`users.id`)} AS pending_tag_count
    FROM users WHERE id = ${userId} AND suspended_at IS NULL`);
}

function buildRecipientDiveSubquery(condition: Sql): Sql {
  return sql`(
    SELECT json_build_object('id', id, 'groupId', group_id, 'deletedAt', format_timestamp(deleted_at))
    FROM dives WHERE owner_id = tag.tagged_user_id AND ${condition} ORDER BY deleted_at DESC LIMIT 1)`;
}

export function findReceivedTag(
  database: Queryable,
  { diveId, userId }: TagKey,
  requestedDiveId?: string,
): Promise<ReceivedTag | undefined> {
  const isRequestedDive = requestedDiveId ? sql`id = ${buildResolvedDiveId(userId, requestedDiveId)}` : sql`FALSE`;
  return database.queryOptionalRow(sql`
    SELECT tag.dive_id, tag.tagged_user_id AS user_id, tag.tagger_id, tag.state, source_dive.group_id,
      CASE WHEN ${buildTagAccessCondition(userId, 'source_dive')}
        THEN ${buildJsonSubquery(buildVisibleValueColumns(userId, 'source_dive'))} END AS source,
      EXISTS (SELECT ${buildPendingTagSource(sql`tag.tagged_user_id`)}
        AND pending_tag.tagger_id = tag.tagger_id AND pending_tag.dive_id <> tag.dive_id) AS has_other_pending_tag,
      ${buildUnreadAcceptCount(sql`tag.tagger_id`, userId)} AS unread_accept_count,
      ${buildRecipientDiveSubquery(sql`id = tag.accepted_dive_id`)} AS accepted_dive,
      ${buildRecipientDiveSubquery(sql`group_id = source_dive.group_id AND deleted_at IS NULL`)} AS group_dive,
      ${buildRecipientDiveSubquery(sql`origin_dive_id = tag.dive_id`)} AS copied_dive,
      ${buildRecipientDiveSubquery(isRequestedDive)} AS requested_dive
    FROM buddy_tags tag JOIN dives source_dive ON source_dive.id = tag.dive_id
    WHERE tag.dive_id = ${diveId} AND tag.tagged_user_id = ${userId}`);
}

/** Creates the tag, or makes a withdrawn one pending again. */
export async function upsertPendingTag(
  database: Queryable,
  taggerId: string,
  { diveId, userId }: TagKey,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO buddy_tags (dive_id, tagger_id, tagged_user_id) VALUES (${diveId}, ${taggerId}, ${userId})
    ON CONFLICT (dive_id, tagged_user_id) DO UPDATE
    SET state = 'pending', is_withdrawn = FALSE, removed_at = NULL, created_at = now()`);
}

export async function markTagAccepted(
  database: Queryable,
  { diveId, userId }: TagKey,
  acceptedDiveId: string,
): Promise<void> {
  await database.execute(sql`
    WITH linked_dive AS (UPDATE dives SET is_linked = TRUE WHERE id = ${acceptedDiveId} AND origin_dive_id IS NULL)
    UPDATE buddy_tags SET state = 'accepted', accepted_dive_id = ${acceptedDiveId},
      accepted_at = coalesce(accepted_at, clock_timestamp())
    WHERE dive_id = ${diveId} AND tagged_user_id = ${userId}`);
}

/** A removal by the buddy overrides a withdrawal, but not the reverse. Returns false when nothing changed. */
export async function markTagRemoved(
  database: Queryable,
  { diveId, userId }: TagKey,
  isWithdrawn: boolean,
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    UPDATE buddy_tags SET state = 'removed', is_withdrawn = ${isWithdrawn}, removed_at = coalesce(removed_at, clock_timestamp())
    WHERE dive_id = ${diveId} AND tagged_user_id = ${userId} AND (state <> 'removed' OR (is_withdrawn AND NOT ${isWithdrawn}))`);
  return rowCount > 0;
}

/** True for a buddy_tags row between the two members, in either direction. */
export function buildTagPairCondition(userIds: [string, string]): Sql {
  return sql`tagged_user_id = ANY(${userIds}::uuid[]) AND tagger_id = ANY(${userIds}::uuid[])`;
}

export async function withdrawPendingPairTags(database: Queryable, userIds: [string, string]): Promise<void> {
  await database.execute(sql`
    UPDATE buddy_tags SET state = 'removed', is_withdrawn = TRUE, removed_at = clock_timestamp()
    WHERE ${buildTagPairCondition(userIds)} AND state = 'pending'`);
}
