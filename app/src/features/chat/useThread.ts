import type { Conversation, Message } from '@shotline/core/chat/types';
import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useLocalCollection, useSyncEngine } from '@/hooks/useSyncEngine';
import { fetchMessages } from '@/services/conversations';
import { listMessageEntries } from '@/sync/chat/messageOutbox';
import { markConversationRead } from '@/sync/chat/readReceipts';
import { getMessagesKey, trimCachedMessages } from './chatCache';
import { buildThreadRows, type ThreadRow } from './threadRows';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks the loaded messages as read while the thread is on screen. */
function useReadReceipts(conversationId: string, { data: messages, isRefetching }: PagedQuery<Message>): void {
  const engine = useSyncEngine();
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
  const newestReceived = messages?.find((message) => message.senderId !== engine.accountId);
  const sequence = newestReceived?.readAt === null ? newestReceived.sequence : null;
  // A cached thread can lack earlier messages until its refetch ends.
  const isReading = isFocused && isAppActive && !isRefetching;

  useEffect(() => {
    if (isReading && sequence !== null)
      markConversationRead(engine, { conversationId, sequence }).catch(engine.reportError);
  }, [engine, conversationId, sequence, isReading]);
}

/** The thread's stored and queued messages. When the first page cannot load, the last message stands for it. */
export function useThread({ id, lastMessage }: Conversation): { query: PagedQuery<Message>; rows: ThreadRow[] } {
  const queryClient = useQueryClient();
  const outbox = useLocalCollection('outbox');
  const query = usePagedQuery(getMessagesKey(id), (http, cursor) => fetchMessages(http, id, cursor));
  const { data: messages, hasNextPage } = query;
  const rows = useMemo(
    () => buildThreadRows(messages ?? (lastMessage ? [lastMessage] : []), listMessageEntries(outbox, id), hasNextPage),
    [messages, lastMessage, outbox, id, hasNextPage],
  );
  useReadReceipts(id, query);
  useEffect(() => () => trimCachedMessages(queryClient, id), [queryClient, id]);
  return { query, rows };
}
