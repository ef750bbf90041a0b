import { applyLike, type Reactions, type ReactionTarget } from '@shotline/core/feed/reactions';
import { useMutation, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { fetchReactions, setLike } from '@/services/feed';
import { showErrorToast } from '@/stores/feedbackStore';
import { getReactionsKey, updateFeedReactions } from './feedCache';

interface LikeChange {
  target: ReactionTarget;
  isLiked: boolean;
}

const LIKE_MUTATION_KEY = ['feed', 'like'];

/** Each result is also copied to the target's feed item. */
export function useReactions(target: ReactionTarget): UseQueryResult<Reactions> {
  const http = useHttpClient();
  return useScreenQuery({
    queryKey: getReactionsKey(target),
    async queryFn({ client }) {
      const reactions = await fetchReactions(http, target);
      updateFeedReactions(client, target, () => reactions);
      return reactions;
    },
  });
}

/** Optimistic. Requests are sent one at a time, so that the last press decides the stored state. */
export function useLikeMutation(): UseMutationResult<Reactions, Error, LikeChange> {
  const http = useHttpClient();
  const queryClient = useQueryClient();

  function updateReactions(target: ReactionTarget, update: (reactions: Reactions) => Reactions): void {
    queryClient.setQueryData<Reactions>(getReactionsKey(target), (reactions) => reactions && update(reactions));
    updateFeedReactions(queryClient, target, update);
  }

  return useMutation({
    mutationKey: LIKE_MUTATION_KEY,
    scope: { id: 'like' },
    mutationFn: ({ target, isLiked }) => setLike(http, target, isLiked),
    onMutate: ({ target, isLiked }) => updateReactions(target, (reactions) => applyLike(reactions, isLiked)),
    onSuccess(reactions, { target }) {
      // While a later press is queued, this result is older than the optimistic state.
      if (queryClient.isMutating({ mutationKey: LIKE_MUTATION_KEY }) === 1) updateReactions(target, () => reactions);
    },
    onError(error, { target, isLiked }) {
      updateReactions(target, (reactions) => applyLike(reactions, !isLiked));
      showErrorToast(error);
    },
  });
}
