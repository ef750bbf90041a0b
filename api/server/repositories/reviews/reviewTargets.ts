import { type Rating, REVIEW_TARGET_TYPES, type ReviewTarget } from '@shotline/core/reviews/reviews';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildNotBlockedCondition } from '../visibility.ts';
import { buildListedReviewCondition, buildTargetCondition } from './reviews.ts';

export interface TargetState extends Rating {
  name: string;
  /** The PRO, or the owner of the business. */
  ownerId: string | null;
  acceptsReviews: boolean;
  /** Whether the viewer may read the target's reviews. */
  isReadable: boolean;
  /** Whether a block separates the viewer and `ownerId`. */
  isBlocked: boolean;
}

const TARGET_SOURCES = {
  pro: {
    table: sql`users`,
    columns: sql`display_name AS name, id AS owner_id, is_pro AND reviews_enabled AS accepts_reviews`,
  },
  business: { table: sql`businesses`, columns: sql`name, owner_id, TRUE AS accepts_reviews` },
};

function buildTargetStateQuery(viewerId: string, targetType: ReviewTarget['targetType'], targetId: string | Sql): Sql {
  const { table, columns } = TARGET_SOURCES[targetType];
  return sql`
    SELECT *, accepts_reviews OR owner_id = ${viewerId} AS is_readable,
      NOT ${buildNotBlockedCondition(viewerId, sql`target.owner_id`)} AS is_blocked
    FROM (SELECT ${columns}, rating_avg, rating_count FROM ${table} WHERE id = ${targetId}) target`;
}

/** True when the viewer may see the row named `reviews`. */
export function buildReviewAccessCondition(viewerId: string): Sql {
  const branches = REVIEW_TARGET_TYPES.map(
    (targetType) => sql`WHEN '${raw(targetType)}' THEN (
      SELECT is_readable FROM (${buildTargetStateQuery(viewerId, targetType, sql`reviews.target_id`)}) target_state)`,
  );
  return sql`(${buildListedReviewCondition(viewerId)} AND CASE reviews.target_type ${join(branches, ' ')} END)`;
}

export function findTargetState(
  database: Queryable,
  viewerId: string,
  { targetType, targetId }: ReviewTarget,
): Promise<TargetState | undefined> {
  return database.queryOptionalRow(buildTargetStateQuery(viewerId, targetType, targetId));
}

/** Serializes the target's review writes. Statements after it see every earlier writer's commit. */
export async function lockTarget(transaction: Queryable, { targetType, targetId }: ReviewTarget): Promise<void> {
  await transaction.execute(
    sql`SELECT FROM ${TARGET_SOURCES[targetType].table} WHERE id = ${targetId} FOR NO KEY UPDATE`,
  );
}

/** Requires lockTarget earlier in the transaction. */
export async function recomputeRating(transaction: Queryable, target: ReviewTarget): Promise<void> {
  await transaction.execute(sql`
    UPDATE ${TARGET_SOURCES[target.targetType].table} SET (rating_avg, rating_count) = (
      SELECT avg(stars), count(*) FROM reviews WHERE ${buildTargetCondition(target)} AND hidden_at IS NULL)
    WHERE id = ${target.targetId}`);
}
