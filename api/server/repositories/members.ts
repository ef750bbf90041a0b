import type { Account } from '@shotline/core/members/types';
import sql, { raw, type Sql } from 'sql-template-tag';
import { createAccountDeletedError } from '../lib/apiError.ts';
import type { Queryable } from '../lib/database.ts';

/** The `MemberSummary` columns of the row named `users`. */
export const MEMBER_SUMMARY_COLUMNS = sql`
  users.id, users.display_name, users.avatar_key, users.is_pro, users.country_code, users.cert_level, users.agency`;

/** A `Member` JSON value for the users row named `alias`. */
export function buildMemberJson(alias: string): Sql {
  return raw(
    `json_build_object('id', ${alias}.id, 'displayName', ${alias}.display_name, 'avatarKey', ${alias}.avatar_key, 'isPro', ${alias}.is_pro)`,
  );
}

/** A subquery that yields the `Member` with id `userId`, or NULL. */
export function buildMemberSubquery(userId: Sql): Sql {
  return sql`(SELECT ${buildMemberJson('member')} FROM users member WHERE member.id = ${userId})`;
}

/** Throws 401 when the account was deleted after the request was authenticated. */
export async function getAccount(database: Queryable, userId: string): Promise<Account> {
  const account = await database.queryOptionalRow<Account>(sql`
    SELECT ${MEMBER_SUMMARY_COLUMNS}, email, phone, phone_confirmed_at IS NOT NULL AS is_phone_confirmed,
      prior_dive_count, role, pro_role, reviews_enabled, rating_avg, rating_count, created_at
    FROM users WHERE id = ${userId}`);
  if (!account) throw createAccountDeletedError();
  return account;
}

/** Locks users rows in id order until the transaction ends. Returns the ids that exist. */
export async function lockUsers(transaction: Queryable, userIds: string[]): Promise<string[]> {
  const rows = await transaction.queryRows<{ id: string }>(sql`
    SELECT id FROM users WHERE id = ANY(${userIds}::uuid[]) ORDER BY id FOR NO KEY UPDATE`);
  return rows.map((row) => row.id);
}
