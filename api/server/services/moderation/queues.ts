import type { Page, PageQuery } from '@shotline/core/common/paging';
import type { Decision, DecisionRecord, ModerationQueue } from '@shotline/core/moderation/decisions';
import type { QueueItems } from '@shotline/core/moderation/queueItems';
import type { Realtime, ServerContext, Viewer } from '../../lib/context.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { listPendingClaims } from '../../repositories/businesses/claims.ts';
import { insertDecisions } from '../../repositories/moderation/decisions.ts';
import { listPendingProRequests } from '../../repositories/moderation/proRequests.ts';
import { listOpenReports } from '../../repositories/moderation/reports.ts';
import { listPendingSuggestions } from '../../repositories/sites/suggestions.ts';
import { decideClaim } from '../businesses/claims.ts';
import { decideSuggestion } from '../sites/suggestions.ts';
import { decideProRequest } from './proRequests.ts';
import { decideReport } from './reports.ts';

interface QueueHandler<Item> {
  /** Undecided items, oldest first. */
  listItems(database: Queryable, pageQuery: PageQuery): Promise<Page<Item>>;
  /** Resolves to the item's new state, with `itemIds` when the decision covers several items. */
  applyDecision(
    transaction: Transaction,
    realtime: Realtime,
    moderator: Viewer,
    itemId: string,
    decision: Decision,
  ): Promise<{ state: string; itemIds?: string[] }>;
}

export const QUEUE_HANDLERS: { [Queue in ModerationQueue]: QueueHandler<QueueItems[Queue]> } = {
  'pro-requests': { listItems: listPendingProRequests, applyDecision: decideProRequest },
  'business-claims': { listItems: listPendingClaims, applyDecision: decideClaim },
  reports: { listItems: listOpenReports, applyDecision: decideReport },
  'site-suggestions': { listItems: listPendingSuggestions, applyDecision: decideSuggestion },
};

/** Applies the decision and records it with its moderator, in one transaction. */
export function decideQueueItem(
  { database, realtime }: ServerContext,
  moderator: Viewer,
  queue: ModerationQueue,
  itemId: string,
  decision: Decision,
): Promise<DecisionRecord> {
  return database.runTransaction(async (transaction) => {
    const { state, itemIds = [itemId] } = await QUEUE_HANDLERS[queue].applyDecision(
      transaction,
      realtime,
      moderator,
      itemId,
      decision,
    );
    return { id: itemId, state, ...(await insertDecisions(transaction, moderator.id, queue, itemIds, decision)) };
  });
}
