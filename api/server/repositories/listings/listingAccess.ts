import sql, { raw, type Sql } from 'sql-template-tag';
import { buildNotBlockedCondition } from '../visibility.ts';

/** True unless a moderator hid the listings row named `alias` or suspended its seller. */
export function buildNotHiddenCondition(alias: string): Sql {
  return raw(`${alias}.hidden_at IS NULL
    AND NOT EXISTS (SELECT FROM users seller WHERE seller.id = ${alias}.seller_id AND seller.suspended_at IS NOT NULL)`);
}

/** True when the viewer may see the listings row named `alias`. */
export function buildListingAccessCondition(viewerId: string | Sql, alias: string): Sql {
  const listing = raw(alias);
  return sql`(${listing}.status <> 'removed' AND (${listing}.seller_id = ${viewerId} OR (
    ${buildNotHiddenCondition(alias)}
    AND (${listing}.status <> 'sold' OR ${listing}.sold_at > now() - interval '30 days')
    AND ${buildNotBlockedCondition(viewerId, sql`${listing}.seller_id`)})))`;
}
