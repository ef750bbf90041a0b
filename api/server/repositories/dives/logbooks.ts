import sql, { empty, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';

/** At least the time in milliseconds, so that a database restored from a backup never reissues a revision. */
const NEXT_REVISION = sql`greatest(revision + 1, (date_part('epoch', now()) * 1000)::bigint)`;

/**
 * Locks, in id order, the logbooks of `userId`, `otherUserIds`, and every member who is tagged on one of
 * `diveIds` or has a dive in its group. Returns the next revision of `userId`, or undefined for a deleted account.
 */
export async function lockLogbooks(
  transaction: Queryable,
  userId: string,
  diveIds: string[],
  otherUserIds: string[] = [],
): Promise<number | undefined> {
  const row = await transaction.queryOptionalRow<{ revision: number }>(sql`
    WITH locked AS (
      SELECT FROM logbooks
      WHERE user_id = ANY(${[userId, ...otherUserIds]}::uuid[] || ARRAY(
        SELECT unnest(dive.owner_id
          || ARRAY(SELECT owner_id FROM dives WHERE group_id = dive.group_id AND deleted_at IS NULL)
          || ARRAY(SELECT tagged_user_id FROM buddy_tags WHERE dive_id = dive.id))
        FROM dives dive
        WHERE dive.id = ANY(${diveIds}::uuid[]
          || ARRAY(SELECT dive_id FROM dive_aliases WHERE alias_id = ANY(${diveIds}::uuid[]) AND owner_id = ${userId}))))
      ORDER BY user_id FOR NO KEY UPDATE)
    UPDATE logbooks SET revision = ${NEXT_REVISION} WHERE user_id = ${userId} AND (SELECT count(*) FROM locked) > 0
    RETURNING revision`);
  return row?.revision;
}

/**
 * Gives the live dives that the SELECT `diveIds` yields a new revision, after applying `assignments`.
 * updated_at is unchanged. Returns the members whose logbook or tag inbox shows one of those dives.
 */
export async function reviseDives(transaction: Queryable, diveIds: Sql, assignments?: Sql): Promise<string[]> {
  const rows = await transaction.queryRows<{ userId: string }>(sql`
    WITH targets AS (SELECT id, owner_id FROM dives WHERE id = ANY(ARRAY(${diveIds})) AND deleted_at IS NULL),
    revised_logbooks AS (
      UPDATE logbooks SET revision = ${NEXT_REVISION}
      WHERE user_id = ANY(ARRAY(
        SELECT user_id FROM logbooks WHERE user_id = ANY(ARRAY(SELECT owner_id FROM targets))
        ORDER BY user_id FOR NO KEY UPDATE))
      RETURNING user_id, revision),
    revised_dives AS (
      UPDATE dives SET ${assignments ? sql`${assignments},` : empty} revision = revised_logbooks.revision
      FROM targets JOIN revised_logbooks ON revised_logbooks.user_id = targets.owner_id
      WHERE dives.id = targets.id AND dives.deleted_at IS NULL)
    SELECT user_id FROM revised_logbooks
    UNION SELECT tagged_user_id FROM buddy_tags WHERE dive_id = ANY(ARRAY(SELECT id FROM targets)) AND state = 'pending'`);
  return rows.map((row) => row.userId);
}
