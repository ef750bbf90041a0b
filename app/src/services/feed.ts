import type { Page } from '@shotline/core/common/paging';
import type { Post, PostInput } from '@shotline/core/feed/posts';
import type { Comment, CommentInput, Reactions, ReactionTarget } from '@shotline/core/feed/reactions';
import type { FeedItem } from '@shotline/core/feed/types';
import type { HttpClient } from './httpClient';

function getTargetPath({ targetType, targetId }: ReactionTarget): string {
  return `/${targetType}s/${targetId}`;
}

export function fetchFeed(http: HttpClient, cursor: string | null): Promise<Page<FeedItem>> {
  return http.get('/feed', { cursor });
}

export function fetchPost(http: HttpClient, postId: string): Promise<Post> {
  return http.get(`/posts/${postId}`);
}

export function savePost(http: HttpClient, postId: string, input: PostInput): Promise<Post> {
  return http.put(`/posts/${postId}`, input);
}

export function deletePost(http: HttpClient, postId: string): Promise<void> {
  return http.delete(`/posts/${postId}`);
}

export function fetchReactions(http: HttpClient, target: ReactionTarget): Promise<Reactions> {
  return http.get(`${getTargetPath(target)}/reactions`);
}

export function setLike(http: HttpClient, target: ReactionTarget, isLiked: boolean): Promise<Reactions> {
  const path = `${getTargetPath(target)}/like`;
  return isLiked ? http.put(path) : http.delete(path);
}

export function fetchComments(http: HttpClient, target: ReactionTarget, cursor: string | null): Promise<Page<Comment>> {
  return http.get(`${getTargetPath(target)}/comments`, { cursor });
}

export function addComment(http: HttpClient, target: ReactionTarget, input: CommentInput): Promise<Comment> {
  return http.post(`${getTargetPath(target)}/comments`, input);
}

export function deleteComment(http: HttpClient, commentId: string): Promise<void> {
  return http.delete(`/comments/${commentId}`);
}
