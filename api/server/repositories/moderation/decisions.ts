import type { Decision, DecisionRecord, ModerationList } from '@shotline/core/moderation/decisions';
import sql from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildMemberSubquery } from '../members.ts';

/** Records `decision` once for each of `itemIds`. Returns the fields that the rows have in common. */
export function insertDecisions(
  database: Queryable,
  moderatorId: string,
  queue: ModerationList,
  itemIds: string[],
  { isApproved, reason }: Decision,
): Promise<Omit<DecisionRecord, 'id' | 'state'>> {
  return database.queryRow(sql`
    INSERT INTO moderation_decisions (queue, item_id, moderator_id, is_approved, reason)
    SELECT ${queue}, unnest(${itemIds}::uuid[]), ${moderatorId}, ${isApproved}, ${reason}
    RETURNING queue, is_approved, reason, ${buildMemberSubquery(sql`moderator_id`)} AS moderator, decided_at`);
}
