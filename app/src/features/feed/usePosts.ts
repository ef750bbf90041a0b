import type { Post, PostInput } from '@shotline/core/feed/posts';
import type { FeedItem } from '@shotline/core/feed/types';
import { useMutation, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useHttpClient, useSyncEngine } from '@/hooks/useSyncEngine';
import { updatePageItems } from '@/lib/queryData';
import { deletePost, fetchPost, savePost } from '@/services/feed';
import { sendWithPhotos } from '@/sync/localPhotos';
import { findInitialFeedItem } from './feedCache';
import { FEED_LIST_KEY } from './useFeed';

/** Starts from the cached feed's copy, so that a post opens without a connection. */
export function usePost(postId: string): UseQueryResult<Post> {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const queryKey = ['posts', postId];
  return useScreenQuery({
    queryKey,
    queryFn: () => fetchPost(http, postId),
    initialData() {
      const item = findInitialFeedItem(queryClient, queryKey, { targetType: 'post', targetId: postId });
      return item?.kind === 'post' ? item.post : undefined;
    },
  });
}

/** Returns a function that creates or replaces a post and rejects when the save fails. */
export function useSavePost(): (postId: string, input: PostInput) => Promise<void> {
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  return async (postId, input) => {
    const post = await sendWithPhotos(engine, input.photoKeys ?? [], () => savePost(engine.http, postId, input));
    queryClient.setQueryData(['posts', postId], post);
    void queryClient.invalidateQueries({ queryKey: FEED_LIST_KEY });
  };
}

export function useDeletePostMutation(): UseMutationResult<void, Error, string> {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (postId) => deletePost(http, postId),
    onSuccess(_result, postId) {
      queryClient.removeQueries({ queryKey: ['posts', postId] });
      updatePageItems<FeedItem>(queryClient, FEED_LIST_KEY, (items) =>
        items.filter((item) => item.kind !== 'post' || item.post.id !== postId),
      );
    },
  });
}
