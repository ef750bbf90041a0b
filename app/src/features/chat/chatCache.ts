import type { Conversation, Message, ReadReceipt } from '@shotline/core/chat/types';
import type { Page } from '@shotline/core/common/paging';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

type MessagePages = InfiniteData<Page<Message>>;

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
    .getQueriesData<InfiniteData<Page<Conversation>>>({ queryKey: CONVERSATION_LIST_KEY })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find(isMatch);
}

/** Unlike invalidateQueries alone, also restarts a first load, whose response can predate the change. */
export async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function updatePages(
  queryClient: QueryClient,
  conversationId: string,
  updateItems: (messages: Message[], pageIndex: number) => Message[],
): void {
  const queryKey = getMessagesKey(conversationId);
  queryClient.setQueryData<MessagePages>(
    queryKey,
    (data) =>
      data && { ...data, pages: data.pages.map((page, index) => ({ ...page, items: updateItems(page.items, index) })) },
  );
  // A response in flight would overwrite the update.
  if (queryClient.isFetching({ queryKey }) > 0) void restartQueries(queryClient, queryKey);
}

/** Adds a pushed message to its cached thread, and refetches the thread when an earlier sequence is missing. */
export function addCachedMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = getMessagesKey(message.conversationId);
  const cachedMessages = queryClient.getQueryData<MessagePages>(queryKey)?.pages.flatMap((page) => page.items);
  if (cachedMessages?.some(({ id }) => id === message.id)) return;
  updatePages(queryClient, message.conversationId, (messages, pageIndex) =>
    pageIndex === 0 ? [message, ...messages].sort((first, second) => second.sequence - first.sequence) : messages,
  );
  if (!cachedMessages || message.sequence > (cachedMessages[0]?.sequence ?? 0) + 1)
    void restartQueries(queryClient, queryKey);
}

export function replaceCachedMessage(queryClient: QueryClient, changedMessage: Message): void {
  updatePages(queryClient, changedMessage.conversationId, (messages) =>
    messages.map((message) => (message.id === changedMessage.id ? changedMessage : message)),
  );
}

export function applyReadReceipt(queryClient: QueryClient, receipt: ReadReceipt): void {
  const { conversationId, userId, sequence, readAt } = receipt;
  updatePages(queryClient, conversationId, (messages) =>
    messages.map((message) =>
      message.readAt === null && message.senderId !== userId && message.sequence <= sequence
        ? { ...message, readAt }
        : message,
    ),
  );
}

/** Keeps the newest page only, so that reopening the thread takes one request. */
export function trimCachedMessages(queryClient: QueryClient, conversationId: string): void {
  queryClient.setQueryData<MessagePages>(
    getMessagesKey(conversationId),
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}
