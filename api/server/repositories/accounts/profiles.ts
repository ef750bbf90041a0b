import type { AccountUpdate } from '@shotline/core/members/schemas';
import type { MemberProfile, MemberSummary } from '@shotline/core/members/types';
import sql from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildDiveTotalsSubquery, buildSharedDiveCountSubquery } from '../dives/diveCounts.ts';
import { MEMBER_SUMMARY_COLUMNS } from '../members.ts';
import { buildNotBlockedCondition } from '../visibility.ts';
import { buildFollowListQuery } from './relationships.ts';

export function findProfile(database: Queryable, viewerId: string, userId: string): Promise<MemberProfile | undefined> {
  const showsRating = sql`(users.reviews_enabled OR users.id = ${viewerId})`;
  return database.queryOptionalRow(sql`
    SELECT ${MEMBER_SUMMARY_COLUMNS}, users.pro_role, users.reviews_enabled, users.prior_dive_count, users.created_at,
      CASE WHEN ${showsRating} THEN users.rating_avg END AS rating_avg,
      CASE WHEN ${showsRating} THEN users.rating_count ELSE 0 END AS rating_count,
      ${buildDiveTotalsSubquery(viewerId, sql`users.id`)} AS dive_totals,
      ${buildSharedDiveCountSubquery(viewerId, sql`users.id`)} AS shared_dive_count,
      (SELECT count(*) FROM (${buildFollowListQuery(viewerId, userId, 'followers')}) entry) AS follower_count,
      (SELECT count(*) FROM (${buildFollowListQuery(viewerId, userId, 'following')}) entry) AS following_count,
      EXISTS (SELECT FROM follows WHERE follower_id = ${viewerId} AND followee_id = ${userId}) AS is_following,
      EXISTS (SELECT FROM follows WHERE follower_id = ${userId} AND followee_id = ${viewerId}) AS is_follower,
      EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = ${userId}) AS is_blocked,
      users.id <> ${viewerId} AND ${buildNotBlockedCondition(viewerId, userId)} AS can_contact
    FROM users WHERE users.id = ${userId}`);
}

export function listMemberSummaries(database: Queryable, userIds: string[]): Promise<MemberSummary[]> {
  return database.queryRows(sql`SELECT ${MEMBER_SUMMARY_COLUMNS} FROM users WHERE id = ANY(${userIds}::uuid[])`);
}

/** Sets the fields that `update` contains. */
export async function updateProfile(database: Queryable, userId: string, update: AccountUpdate): Promise<void> {
  await database.execute(sql`
    UPDATE users SET
      display_name = coalesce(${update.displayName}, display_name),
      avatar_key = CASE WHEN ${update.avatarKey === undefined} THEN avatar_key ELSE ${update.avatarKey} END,
      country_code = coalesce(${update.countryCode}, country_code),
      cert_level = coalesce(${update.certLevel}, cert_level),
      agency = CASE WHEN ${update.agency === undefined} THEN agency ELSE ${update.agency} END,
      prior_dive_count = coalesce(${update.priorDiveCount}, prior_dive_count),
      reviews_enabled = coalesce(${update.reviewsEnabled}, reviews_enabled)
    WHERE id = ${userId}`);
}
