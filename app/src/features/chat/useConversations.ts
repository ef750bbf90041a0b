import type { ConversationFilter } from '@shotline/core/chat/schemas';
import type { Conversation } from '@shotline/core/chat/types';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { fetchConversation, fetchConversations, fetchUnreadMessageCount } from '@/services/conversations';
import { CONVERSATION_LIST_KEY, findCachedConversation, getConversationKey, UNREAD_COUNT_KEY } from './chatCache';

export function useConversations(filter: ConversationFilter = {}): PagedQuery<Conversation> {
  return usePagedQuery([...CONVERSATION_LIST_KEY, filter], (http, cursor) => fetchConversations(http, filter, cursor));
}

export function useConversation(conversationId: string): UseQueryResult<Conversation> {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getConversationKey(conversationId),
    queryFn: () => fetchConversation(http, conversationId),
    initialData: () => findCachedConversation(queryClient, ({ id }) => id === conversationId),
  });
}

export function useUnreadMessageCount(): number {
  const http = useHttpClient();
  const { data } = useQuery({ queryKey: UNREAD_COUNT_KEY, queryFn: () => fetchUnreadMessageCount(http) });
  return data?.unreadCount ?? 0;
}
