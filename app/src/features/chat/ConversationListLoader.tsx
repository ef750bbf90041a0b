import { useConversations } from './useConversations';

/** Keeps the conversation list cached, so that Chats leads offline to a thread that was opened from another screen. */
export function ConversationListLoader(): null {
  useConversations();
  return null;
}
