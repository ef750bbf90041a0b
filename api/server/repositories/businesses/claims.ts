import type { BusinessClaim } from '@shotline/core/businesses/types';
import type { Page, PageQuery } from '@shotline/core/common/paging';
import sql from 'sql-template-tag';
import { buildPage, buildTimeCursorCondition } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildMemberSubquery } from '../members.ts';
import { BUSINESS_SUMMARY_JSON } from './businessProjection.ts';

const CLAIM_COLUMNS = sql`id, business_id, user_id, note, state, reason, created_at,
  (SELECT ${BUSINESS_SUMMARY_JSON} FROM businesses WHERE businesses.id = business_id) AS business,
  ${buildMemberSubquery(sql`user_id`)} AS "user"`;

/** Returns the member's pending claim when there is one already. */
export function upsertClaim(
  database: Queryable,
  businessId: string,
  userId: string,
  note: string | null,
): Promise<BusinessClaim> {
  return database.queryRow(sql`
    INSERT INTO business_claims (business_id, user_id, note) VALUES (${businessId}, ${userId}, ${note})
    ON CONFLICT (business_id, user_id) WHERE state = 'pending'
    DO UPDATE SET note = coalesce(excluded.note, business_claims.note)
    RETURNING ${CLAIM_COLUMNS}`);
}

export function findClaim(database: Queryable, id: string): Promise<BusinessClaim | undefined> {
  return database.queryOptionalRow(sql`SELECT ${CLAIM_COLUMNS} FROM business_claims WHERE id = ${id}`);
}

/** Oldest first. */
export async function listPendingClaims(
  database: Queryable,
  { cursor, limit }: PageQuery,
): Promise<Page<BusinessClaim>> {
  const rows = await database.queryRows<BusinessClaim>(sql`
    SELECT ${CLAIM_COLUMNS} FROM business_claims
    WHERE state = 'pending' AND ${buildTimeCursorCondition(cursor, sql`created_at`, sql`id`, 'ASC')}
    ORDER BY created_at, id LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** Returns undefined when the claim is not pending. */
export function closeClaim(
  database: Queryable,
  id: string,
  state: BusinessClaim['state'],
  reason: string | null,
): Promise<BusinessClaim | undefined> {
  return database.queryOptionalRow(sql`
    UPDATE business_claims SET state = ${state}, reason = ${reason} WHERE id = ${id} AND state = 'pending'
    RETURNING ${CLAIM_COLUMNS}`);
}

export function rejectPendingClaims(database: Queryable, businessId: string): Promise<BusinessClaim[]> {
  return database.queryRows(sql`
    UPDATE business_claims SET state = 'rejected' WHERE business_id = ${businessId} AND state = 'pending'
    RETURNING ${CLAIM_COLUMNS}`);
}
