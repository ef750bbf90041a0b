import type { Page } from '@shotline/core/common/paging';
import type { Reactions, ReactionTarget } from '@shotline/core/feed/reactions';
import { getFeedItemTarget, type FeedItem } from '@shotline/core/feed/types';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { FEED_LIST_KEY } from './useFeed';

/** Also the prefix of the target's comment list key. */
export function getReactionsKey({ targetType, targetId }: ReactionTarget): QueryKey {
  return ['feed', 'reactions', targetType, targetId];
}

/** Replaces the items of each cached page of a usePagedQuery. */
export function updatePageItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueryData<InfiniteData<Page<Item>>>(
    queryKey,
    (data) =>
      data && { ...data, pages: data.pages.map((page, index) => ({ ...page, items: updateItems(page.items, index) })) },
  );
}

function matchesTarget(item: FeedItem, { targetType, targetId }: ReactionTarget): boolean {
  return item.kind === targetType && getFeedItemTarget(item).targetId === targetId;
}

export function findCachedFeedItem(queryClient: QueryClient, target: ReactionTarget): FeedItem | undefined {
  return queryClient
    .getQueryData<InfiniteData<Page<FeedItem>>>(FEED_LIST_KEY)
    ?.pages.flatMap((page) => page.items)
    .find((item) => matchesTarget(item, target));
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
