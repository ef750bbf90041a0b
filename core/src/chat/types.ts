import type { ErrorPayload } from '../common/errors.ts';
import type { ListingStatus } from '../listings/types.ts';
import type { Photo } from '../media/photos.ts';
import type { Member } from '../members/types.ts';

/** The viewer's part in a conversation. */
export const CONVERSATION_ROLES = ['buyer', 'seller', 'personal'] as const;
export type ConversationRole = (typeof CONVERSATION_ROLES)[number];

export interface Price {
  priceCents: number;
  currency: string;
}

export const OFFER_ACTIONS = ['accept', 'decline', 'withdraw'] as const;
export type OfferAction = (typeof OFFER_ACTIONS)[number];

/** `replaced`: by a later offer. `expired`: the listing was sold, removed or priced in another currency. */
export type OfferState = 'open' | 'accepted' | 'declined' | 'withdrawn' | 'replaced' | 'expired';

export interface Offer extends Price {
  id: string;
  conversationId: string;
  senderId: string;
  state: OfferState;
}

/** `isForBuyer` is true only in the conversation of the member that the listing is reserved for or sold to. */
export type ChatEvent =
  | { type: 'price_changed'; price: Price; previousPrice: Price }
  | { type: 'status_changed'; status: ListingStatus; isForBuyer: boolean }
  | { type: 'offer_declined' | 'offer_withdrawn'; price: Price };

/** Holds text and/or a photo, or an offer, or an event. The sender of an event is the member who caused it. */
export interface Message {
  id: string;
  conversationId: string;
  sequence: number;
  senderId: string;
  text: string | null;
  photoKey: string | null;
  /** The photo of `photoKey` with its dimensions, or empty. */
  photos: Photo[];
  offer: Offer | null;
  event: ChatEvent | null;
  /** Hidden by a moderator; the text and photo are then omitted. */
  isHidden: boolean;
  sentAt: string;
  readAt: string | null;
}

export interface ConversationListing extends Price {
  id: string;
  title: string;
  /** The cover only; empty after the seller's account was deleted. */
  photos: Photo[];
  status: ListingStatus;
  /** True when the listing is reserved for or sold to this conversation's buyer. */
  isForBuyer: boolean;
  /** False when the viewer can no longer open the listing. */
  isVisible: boolean;
}

export interface Conversation {
  id: string;
  kind: 'personal' | 'product';
  role: ConversationRole;
  /** Omits a deleted account. */
  memberIds: string[];
  otherMember: Member | null;
  isBlockedByViewer: boolean;
  listingId: string | null;
  listing: ConversationListing | null;
  lastMessage: Message | null;
  /** The time of opening while there is no message. */
  lastMessageAt: string;
  unreadCount: number;
}

/** `status` is the HTTP status of the same refusal. */
export type MessageAck =
  { id: string; message: Message } | { id: string | null; error: ErrorPayload & { status: number } };

export interface ReadReceipt {
  conversationId: string;
  sequence: number;
  userId: string;
  readAt: string;
}
