import type { Reactions, ReactionTarget, ReactionTargetType } from '@shotline/core/feed/reactions';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildDiveAccessCondition, buildNotBlockedCondition, buildVisibilityCondition } from '../visibility.ts';

export interface ReactionTargetRow {
  ownerId: string;
  /** True when a block separates the viewer and the owner. */
  isBlocked: boolean;
}

const TARGET_SOURCES = {
  dive: { table: sql`dives`, buildAccessCondition: buildDiveAccessCondition },
  post: { table: sql`posts`, buildAccessCondition: buildVisibilityCondition },
};

/** The column of `likes` and `comments` that references a target of `targetType`. */
export function getTargetColumn(targetType: ReactionTargetType): Sql {
  return raw(`${targetType}_id`);
}

/** FROM and WHERE clauses that yield the target, named `reaction_target`, when the viewer may see it. */
export function buildVisibleTargetSource(
  viewerId: string,
  targetType: ReactionTargetType,
  targetId: string | Sql,
): Sql {
  const { table, buildAccessCondition } = TARGET_SOURCES[targetType];
  return sql`FROM ${table} reaction_target
    WHERE reaction_target.id = ${targetId} AND ${buildAccessCondition(viewerId, 'reaction_target')}`;
}

/** True when the row named `comments` is listed for a viewer who may see its target. */
export function buildListedCommentCondition(viewerId: string): Sql {
  return sql`comments.hidden_at IS NULL AND ${buildNotBlockedCondition(viewerId, sql`comments.author_id`)}`;
}

/** The select list of a `Reactions` row. */
export function buildReactionColumns(viewerId: string, targetType: ReactionTargetType, targetId: string | Sql): Sql {
  const targetCondition = sql`${getTargetColumn(targetType)} = ${targetId}`;
  return sql`
    (SELECT count(*) FROM likes
      WHERE ${targetCondition} AND ${buildNotBlockedCondition(viewerId, sql`likes.user_id`)}) AS like_count,
    (SELECT count(*) FROM comments WHERE ${targetCondition} AND ${buildListedCommentCondition(viewerId)}) AS comment_count,
    EXISTS (SELECT FROM likes WHERE ${targetCondition} AND likes.user_id = ${viewerId}) AS is_liked`;
}

/** Returns undefined unless the viewer may see the target. `locksRow` defers its deletion until the transaction ends. */
export function findReactionTarget(
  database: Queryable,
  viewerId: string,
  { targetType, targetId }: ReactionTarget,
  { locksRow = false }: { locksRow?: boolean } = {},
): Promise<ReactionTargetRow | undefined> {
  return database.queryOptionalRow(sql`
    SELECT owner_id, NOT ${buildNotBlockedCondition(viewerId, sql`owner_id`)} AS is_blocked
    ${buildVisibleTargetSource(viewerId, targetType, targetId)} ${locksRow ? sql`FOR KEY SHARE` : empty}`);
}

export function getReactions(
  database: Queryable,
  viewerId: string,
  { targetType, targetId }: ReactionTarget,
): Promise<Reactions> {
  return database.queryRow(sql`SELECT ${buildReactionColumns(viewerId, targetType, targetId)}`);
}

/** Returns false when the like exists. */
export async function insertLike(database: Queryable, userId: string, target: ReactionTarget): Promise<boolean> {
  const rowCount = await database.execute(sql`
    INSERT INTO likes (${getTargetColumn(target.targetType)}, user_id) VALUES (${target.targetId}, ${userId})
    ON CONFLICT DO NOTHING`);
  return rowCount === 1;
}

export async function deleteLike(database: Queryable, userId: string, target: ReactionTarget): Promise<void> {
  await database.execute(sql`
    DELETE FROM likes WHERE ${getTargetColumn(target.targetType)} = ${target.targetId} AND user_id = ${userId}`);
}
