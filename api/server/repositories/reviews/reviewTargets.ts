import type { Rating, ReviewTarget } from '@shotline/core/reviews/reviews';
import sql from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildNotBlockedCondition } from '../visibility.ts';
import { buildTargetCondition } from './reviews.ts';

export interface TargetState extends Rating {
  name: string;
  /** The PRO, or the owner of the business. */
  ownerId: string | null;
  acceptsReviews: boolean;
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

export function findTargetState(
  database: Queryable,
  viewerId: string,
  { targetType, targetId }: ReviewTarget,
): Promise<TargetState | undefined> {
  const { table, columns } = TARGET_SOURCES[targetType];
  return database.queryOptionalRow(sql`
    SELECT *, NOT ${buildNotBlockedCondition(viewerId, sql`target.owner_id`)} AS is_blocked
    FROM (SELECT ${columns}, rating_avg, rating_count FROM ${table} WHERE id = ${targetId}) target`);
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
