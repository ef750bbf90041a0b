import type { Reactions, ReactionTarget } from '@shotline/core/feed/reactions';
import { getFeedItemTarget, type FeedItem } from '@shotline/core/feed/types';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { listPageItems, type PagedData, updatePageItems } from '@/lib/queryData';
import { FEED_LIST_KEY } from './useFeed';

/** Also the prefix of the target's comment list key. */
export function getReactionsKey({ targetType, targetId }: ReactionTarget): QueryKey {
  return ['feed', 'reactions', targetType, targetId];
}

function matchesTarget(item: FeedItem, { targetType, targetId }: ReactionTarget): boolean {
  return item.kind === targetType && getFeedItemTarget(item).targetId === targetId;
}

/** The cached feed's item, as initial data of the query `detailKey`. A failure of that query makes the item obsolete. */
export function findInitialFeedItem(
  queryClient: QueryClient,
  detailKey: QueryKey,
  target: ReactionTarget,
): FeedItem | undefined {
  if (queryClient.getQueryState(detailKey)?.errorUpdateCount) return undefined;
  return listPageItems(queryClient.getQueryData<PagedData<FeedItem>>(FEED_LIST_KEY)).find((item) =>
    matchesTarget(item, target),
  );
}

/** Applies `update` to the target's item in the cached feed. */
export function updateFeedReactions(
  queryClient: QueryClient,
  target: ReactionTarget,
  update: (reactions: Reactions) => Reactions,
): void {
  updatePageItems<FeedItem>(queryClient, FEED_LIST_KEY, (items) =>
    items.map((item) => (matchesTarget(item, target) ? { ...item, ...update(item) } : item)),
  );
}
