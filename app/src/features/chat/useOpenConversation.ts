import type { Conversation } from '@shotline/core/chat/types';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { openConversation } from '@/services/conversations';
import { CONVERSATION_LIST_KEY, findCachedConversation, getConversationKey } from './chatCache';

type ConversationTarget = { userId: string } | { listingId: string };

function matchesTarget({ role, otherMember, listingId }: Conversation, target: ConversationTarget): boolean {
  return 'userId' in target
    ? role === 'personal' && otherMember?.id === target.userId
    : role === 'buyer' && listingId === target.listingId;
}

/** Opens the thread with a member or about a listing. A cached conversation opens without a request, so also offline. */
export function useOpenConversation(): UseMutationResult<Conversation, Error, ConversationTarget> {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (target) =>
      findCachedConversation(queryClient, (conversation) => matchesTarget(conversation, target)) ??
      openConversation(http, target),
    onSuccess(conversation) {
      queryClient.setQueryData(getConversationKey(conversation.id), conversation);
      void queryClient.invalidateQueries({ queryKey: CONVERSATION_LIST_KEY });
      router.push(`/conversations/${conversation.id}`);
    },
  });
}
