import sql, { raw, type Sql } from 'sql-template-tag';
import { buildNotBlockedCondition } from '../visibility.ts';

/** True when the viewer may see the listings row named `alias`. */
export function buildListingAccessCondition(viewerId: string | Sql, alias: string): Sql {
  const listing = raw(alias);
  return sql`(${listing}.status <> 'removed' AND (${listing}.seller_id = ${viewerId} OR (
    ${listing}.hidden_at IS NULL
    AND (${listing}.status <> 'sold' OR ${listing}.sold_at > now() - interval '30 days')
    AND NOT EXISTS (SELECT FROM users seller WHERE seller.id = ${listing}.seller_id AND seller.suspended_at IS NOT NULL)
    AND ${buildNotBlockedCondition(viewerId, sql`${listing}.seller_id`)})))`;
}
