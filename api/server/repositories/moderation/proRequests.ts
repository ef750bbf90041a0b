import type { Page, PageQuery } from '@shotline/core/common/paging';
import type { ProRole } from '@shotline/core/members/types';
import type { ProRequest } from '@shotline/core/moderation/proRequests';
import sql, { raw, type Sql } from 'sql-template-tag';
import { buildPage, buildTimeCursorCondition } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildMemberJson } from '../members.ts';
import { buildCoverSubquery, buildPhotosSubquery } from '../photos.ts';

const PRO_REQUEST_QUERY = sql`
  SELECT request.id, request.user_id, ${buildMemberJson('users')} AS "user", users.agency, request.role,
    request.cert_number, ${buildCoverSubquery('pro_request', sql`request.id`)} ->> 'storageKey' AS cert_photo_key,
    ${buildPhotosSubquery('pro_request', sql`request.id`)} AS photos, request.state, request.reason, request.created_at
  FROM pro_requests request JOIN users ON users.id = request.user_id`;

async function listProRequests(
  database: Queryable,
  condition: Sql,
  direction: 'ASC' | 'DESC',
  { cursor, limit }: PageQuery,
): Promise<Page<ProRequest>> {
  const rows = await database.queryRows<ProRequest>(sql`
    ${PRO_REQUEST_QUERY}
    WHERE ${condition} AND ${buildTimeCursorCondition(cursor, sql`request.created_at`, sql`request.id`, direction)}
    ORDER BY request.created_at ${raw(direction)}, request.id ${raw(direction)} LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** Newest first. */
export function listMemberProRequests(
  database: Queryable,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<ProRequest>> {
  return listProRequests(database, sql`request.user_id = ${userId}`, 'DESC', pageQuery);
}

/** Oldest first. */
export function listPendingProRequests(database: Queryable, pageQuery: PageQuery): Promise<Page<ProRequest>> {
  return listProRequests(database, sql`request.state = 'pending'`, 'ASC', pageQuery);
}

export function findPendingProRequest(database: Queryable, userId: string): Promise<ProRequest | undefined> {
  return database.queryOptionalRow(
    sql`${PRO_REQUEST_QUERY} WHERE request.user_id = ${userId} AND request.state = 'pending'`,
  );
}

export function getProRequest(database: Queryable, requestId: string): Promise<ProRequest> {
  return database.queryRow(sql`${PRO_REQUEST_QUERY} WHERE request.id = ${requestId}`);
}

export function lockProRequest(
  transaction: Queryable,
  requestId: string,
): Promise<Pick<ProRequest, 'userId' | 'role' | 'state'> | undefined> {
  return transaction.queryOptionalRow(
    sql`SELECT user_id, role, state FROM pro_requests WHERE id = ${requestId} FOR UPDATE`,
  );
}

export function insertProRequest(
  database: Queryable,
  { userId, role, certNumber }: Pick<ProRequest, 'userId' | 'role' | 'certNumber'>,
): Promise<{ id: string }> {
  return database.queryRow(sql`
    INSERT INTO pro_requests (user_id, role, cert_number) VALUES (${userId}, ${role}, ${certNumber}) RETURNING id`);
}

export async function updateProRequestState(
  database: Queryable,
  requestId: string,
  state: ProRequest['state'],
  reason: string | null,
): Promise<void> {
  await database.execute(sql`UPDATE pro_requests SET state = ${state}, reason = ${reason} WHERE id = ${requestId}`);
}

export async function grantProBadge(database: Queryable, userId: string, role: ProRole): Promise<void> {
  await database.execute(sql`UPDATE users SET is_pro = true, pro_role = ${role} WHERE id = ${userId}`);
}
