import type { FeedItem } from '@shotline/core/feed/types';
import { useIsFocused } from 'expo-router';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { fetchFeed } from '@/services/feed';

export const FEED_LIST_KEY = ['feed', 'list'];

/** Refetches whenever the calling screen regains focus, and never while it is covered. */
export function useFeed(): PagedQuery<FeedItem> {
  return usePagedQuery(FEED_LIST_KEY, fetchFeed, { enabled: useIsFocused() });
}
