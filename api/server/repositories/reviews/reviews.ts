import type { Page, PageQuery } from '@shotline/core/common/paging';
import { STAR_VALUES, type Review, type ReviewInput, type ReviewTarget } from '@shotline/core/reviews/reviews';
import sql, { type Sql } from 'sql-template-tag';
import { buildPage, buildTimeCursorCondition } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildHiddenAssignment } from '../../lib/sqlFragments.ts';
import { buildMemberSubquery } from '../members.ts';
import { buildNotBlockedCondition } from '../visibility.ts';

const REVIEW_COLUMNS = sql`id, author_id, ${buildMemberSubquery(sql`author_id`)} AS author, target_type, target_id,
  stars, text, dive_date, reply, hidden_at IS NOT NULL AS hidden, created_at`;

export function buildTargetCondition({ targetType, targetId }: ReviewTarget): Sql {
  return sql`target_id = ${targetId} AND target_type = ${targetType}`;
}

/** True when a reviews row is listed for a viewer who may read its target's reviews. */
export function buildListedReviewCondition(viewerId: string): Sql {
  return sql`hidden_at IS NULL AND ${buildNotBlockedCondition(viewerId, sql`author_id`)}`;
}

/** Newest first. */
export async function listVisibleReviews(
  database: Queryable,
  viewerId: string,
  target: ReviewTarget,
  { cursor, limit }: PageQuery,
): Promise<Page<Review>> {
  const rows = await database.queryRows<Review>(sql`
    SELECT ${REVIEW_COLUMNS} FROM reviews
    WHERE ${buildTargetCondition(target)} AND ${buildListedReviewCondition(viewerId)}
      AND ${buildTimeCursorCondition(cursor, sql`created_at`, sql`id`)}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export function findVisibleReview(database: Queryable, viewerId: string, id: string): Promise<Review | undefined> {
  return database.queryOptionalRow(
    sql`SELECT ${REVIEW_COLUMNS} FROM reviews WHERE id = ${id} AND ${buildListedReviewCondition(viewerId)}`,
  );
}

export function findOwnReview(
  database: Queryable,
  authorId: string,
  target: ReviewTarget,
): Promise<Review | undefined> {
  return database.queryOptionalRow(sql`
    SELECT ${REVIEW_COLUMNS} FROM reviews WHERE author_id = ${authorId} AND ${buildTargetCondition(target)}`);
}

export function findReview(database: Queryable, id: string): Promise<Review | undefined> {
  return database.queryOptionalRow(sql`SELECT ${REVIEW_COLUMNS} FROM reviews WHERE id = ${id}`);
}

export async function countReviewsByStars(database: Queryable, target: ReviewTarget): Promise<number[]> {
  const rows = await database.queryRows<{ stars: number; reviewCount: number }>(sql`
    SELECT stars, count(*) AS review_count FROM reviews
    WHERE ${buildTargetCondition(target)} AND hidden_at IS NULL GROUP BY stars`);
  return STAR_VALUES.map((stars) => rows.find((row) => row.stars === stars)?.reviewCount ?? 0);
}

export function upsertReview(
  database: Queryable,
  authorId: string,
  target: ReviewTarget,
  input: ReviewInput,
): Promise<Review> {
  return database.queryRow(sql`
    INSERT INTO reviews (author_id, target_type, target_id, stars, text, dive_date)
    VALUES (${authorId}, ${target.targetType}, ${target.targetId}, ${input.stars}, ${input.text}, ${input.diveDate})
    ON CONFLICT (author_id, target_type, target_id) DO UPDATE SET
      stars = excluded.stars, text = excluded.text, dive_date = excluded.dive_date, is_deleted = false
    RETURNING ${REVIEW_COLUMNS}`);
}

/** A hidden review loses its content but keeps its row, so that posting it again does not unhide it. */
export async function deleteReview(database: Queryable, id: string): Promise<void> {
  await database.execute(sql`
    WITH deleted AS (DELETE FROM reviews WHERE id = ${id} AND hidden_at IS NULL)
    UPDATE reviews SET text = '', dive_date = NULL, reply = NULL, is_deleted = true WHERE id = ${id} AND hidden_at IS NOT NULL`);
}

/** Unhiding completes a deletion that the author made meanwhile. */
export async function updateReviewHidden(database: Queryable, id: string, isHidden: boolean): Promise<void> {
  if (!isHidden) await database.execute(sql`DELETE FROM reviews WHERE id = ${id} AND is_deleted`);
  await database.execute(sql`UPDATE reviews SET ${buildHiddenAssignment(isHidden)} WHERE id = ${id}`);
}

/** Returns undefined unless `ownerId` owns the reviewed business. */
export function updateReply(
  database: Queryable,
  ownerId: string,
  id: string,
  reply: string | null,
): Promise<(Review & { businessName: string }) | undefined> {
  return database.queryOptionalRow(sql`
    UPDATE reviews SET reply = ${reply}
    FROM (SELECT id AS business_id, name AS business_name FROM businesses WHERE owner_id = ${ownerId}) owned
    WHERE id = ${id} AND target_type = 'business' AND target_id = business_id
    RETURNING ${REVIEW_COLUMNS}, business_name`);
}
