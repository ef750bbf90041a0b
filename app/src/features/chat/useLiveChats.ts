import type { Message } from '@shotline/core/chat/types';
import { useQueryClient } from '@tanstack/react-query';
import { useThrottledCallback } from 'use-debounce';
import { useAccount } from '@/hooks/useAccount';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import {
  addCachedMessage,
  applyReadReceipt,
  CONVERSATION_LIST_KEY,
  getConversationKey,
  getMessagesKey,
  replaceCachedMessage,
  restartQueries,
  UNREAD_COUNT_KEY,
} from './chatCache';

/** The queries that show a last message or an unread count. */
const SUMMARY_KEYS = [CONVERSATION_LIST_KEY, UNREAD_COUNT_KEY, ['listings', 'member'], ['listings', 'detail']];
const SUMMARY_THROTTLE_MS = 500;

/** Keeps the conversation queries current. Mount it once. */
export function useLiveChats(): void {
  const account = useAccount();
  const queryClient = useQueryClient();
  const refreshSummaries = useThrottledCallback(() => {
    for (const queryKey of SUMMARY_KEYS) void restartQueries(queryClient, queryKey);
  }, SUMMARY_THROTTLE_MS);

  function addMessage(message: Message): void {
    addCachedMessage(queryClient, message);
    refreshSummaries();
  }

  useSocketEvent('message:new', addMessage);
  useSocketEvent('message:ack', (ack) => {
    if ('message' in ack) addMessage(ack.message);
  });
  useSocketEvent('message:changed', (message) => {
    replaceCachedMessage(queryClient, message);
    refreshSummaries();
  });
  useSocketEvent('message:read', (receipt) => {
    applyReadReceipt(queryClient, receipt);
    if (receipt.userId === account.id) refreshSummaries();
  });
  useSocketEvent('conversation:changed', ({ conversationId }) => {
    void restartQueries(queryClient, getConversationKey(conversationId));
    void restartQueries(queryClient, getMessagesKey(conversationId));
    refreshSummaries();
  });
  // A block by either member changes the account, and with it the unread counts.
  useSocketEvent('account:changed', () => void queryClient.invalidateQueries({ queryKey: ['conversations'] }));
}
