import type { Conversation, Message, ReadReceipt } from '@shotline/core/chat/types';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { listPageItems, type PagedData, updatePageItems } from '@/lib/queryData';

export const CONVERSATION_LIST_KEY = ['conversations', 'list'];
export const UNREAD_COUNT_KEY = ['conversations', 'unread-count'];

export function getConversationKey(conversationId: string): QueryKey {
  return ['conversations', 'detail', conversationId];
}

export function getMessagesKey(conversationId: string): QueryKey {
  return ['conversations', 'messages', conversationId];
}

/** Searches the cached conversation lists. */
export function findCachedConversation(
  queryClient: QueryClient,
  isMatch: (conversation: Conversation) => boolean,
): Conversation | undefined {
  return queryClient
    .getQueriesData<PagedData<Conversation>>({ queryKey: CONVERSATION_LIST_KEY })
    .flatMap(([, data]) => listPageItems(data))
    .find(isMatch);
}

/** Unlike invalidateQueries alone, also restarts a first load, whose response can predate the change. */
export async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function updateMessages(
  queryClient: QueryClient,
  conversationId: string,
  updateItems: (messages: Message[], pageIndex: number) => Message[],
): void {
  const queryKey = getMessagesKey(conversationId);
  updatePageItems(queryClient, queryKey, updateItems);
  // A response in flight would overwrite the update.
  if (queryClient.isFetching({ queryKey }) > 0) void restartQueries(queryClient, queryKey);
}

/** Adds a pushed message to its cached thread, and refetches the thread when an earlier sequence is missing. */
export function addCachedMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = getMessagesKey(message.conversationId);
  const data = queryClient.getQueryData<PagedData<Message>>(queryKey);
  const cachedMessages = listPageItems(data);
  if (cachedMessages.some(({ id }) => id === message.id)) return;
  updateMessages(queryClient, message.conversationId, (messages, pageIndex) =>
    pageIndex === 0 ? [message, ...messages].sort((first, second) => second.sequence - first.sequence) : messages,
  );
  if (!data || message.sequence > (cachedMessages[0]?.sequence ?? 0) + 1) void restartQueries(queryClient, queryKey);
}

export function replaceCachedMessage(queryClient: QueryClient, changedMessage: Message): void {
  updateMessages(queryClient, changedMessage.conversationId, (messages) =>
    messages.map((message) => (message.id === changedMessage.id ? changedMessage : message)),
  );
}

export function applyReadReceipt(queryClient: QueryClient, receipt: ReadReceipt): void {
  const { conversationId, userId, sequence, readAt } = receipt;
  updateMessages(queryClient, conversationId, (messages) =>
    messages.map((message) =>
      message.readAt === null && message.senderId !== userId && message.sequence <= sequence
        ? { ...message, readAt }
        : message,
    ),
  );
}

/** Keeps the newest page only, so that reopening the thread takes one request. */
export function trimCachedMessages(queryClient: QueryClient, conversationId: string): void {
  queryClient.setQueryData<PagedData<Message>>(
    getMessagesKey(conversationId),
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}
