import type { ConversationFilter, ConversationInput, OfferInput } from '@shotline/core/chat/schemas';
import type { Conversation, Message, Offer, OfferAction } from '@shotline/core/chat/types';
import type { Page } from '@shotline/core/common/paging';
import type { HttpClient } from './httpClient';

const MESSAGE_PAGE_SIZE = 50;

export function openConversation(http: HttpClient, input: ConversationInput): Promise<Conversation> {
  return http.post('/conversations', input);
}

export function fetchConversations(
  http: HttpClient,
  filter: ConversationFilter,
  cursor: string | null,
): Promise<Page<Conversation>> {
  return http.get('/conversations', { ...filter, cursor });
}

export function fetchConversation(http: HttpClient, conversationId: string): Promise<Conversation> {
  return http.get(`/conversations/${conversationId}`);
}

export function fetchUnreadMessageCount(http: HttpClient): Promise<{ unreadCount: number }> {
  return http.get('/conversations/unread-count');
}

export function fetchMessages(http: HttpClient, conversationId: string, cursor: string | null): Promise<Page<Message>> {
  return http.get(`/conversations/${conversationId}/messages`, { cursor, limit: MESSAGE_PAGE_SIZE });
}

export function putOffer(http: HttpClient, conversationId: string, offerId: string, input: OfferInput): Promise<Offer> {
  return http.put(`/conversations/${conversationId}/offers/${offerId}`, input);
}

export function postOfferAction(http: HttpClient, offerId: string, action: OfferAction): Promise<Offer> {
  return http.post(`/offers/${offerId}/${action}`);
}
