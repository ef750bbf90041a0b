import type { Comment, CommentInput, ReactionTarget } from '@shotline/core/feed/reactions';
import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { updatePageItems } from '@/lib/queryData';
import { addComment, deleteComment, fetchComments } from '@/services/feed';
import { getReactionsKey } from './feedCache';

function getCommentsKey(target: ReactionTarget): QueryKey {
  return [...getReactionsKey(target), 'comments'];
}

/** Removes `commentId` from the cached list, prepends `addedComment`, then refetches the list and the counts. */
function applyCommentChange(
  queryClient: QueryClient,
  target: ReactionTarget,
  commentId: string,
  addedComment?: Comment,
): void {
  updatePageItems<Comment>(queryClient, getCommentsKey(target), (comments, pageIndex) => {
    const otherComments = comments.filter(({ id }) => id !== commentId);
    return addedComment && pageIndex === 0 ? [addedComment, ...otherComments] : otherComments;
  });
  void queryClient.invalidateQueries({ queryKey: getReactionsKey(target) });
}

/** Newest first. */
export function useComments(target: ReactionTarget): PagedQuery<Comment> {
  return usePagedQuery(getCommentsKey(target), (http, cursor) => fetchComments(http, target, cursor));
}

export function useAddCommentMutation(target: ReactionTarget): UseMutationResult<Comment, Error, CommentInput> {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => addComment(http, target, input),
    onSuccess: (comment) => applyCommentChange(queryClient, target, comment.id, comment),
    // The composer shows the error under its input instead of the default toast.
    onError: () => undefined,
  });
}

export function useDeleteCommentMutation(target: ReactionTarget): UseMutationResult<void, Error, string> {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (commentId) => deleteComment(http, commentId),
    onSuccess: (_result, commentId) => applyCommentChange(queryClient, target, commentId),
  });
}
