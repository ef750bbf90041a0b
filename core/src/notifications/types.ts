import type { Member } from '../members/types.ts';

export type NotificationType =
  | 'buddy_tag'
  | 'buddy_tag_accepted'
  | 'follow'
  | 'like'
  | 'comment'
  | 'message'
  | 'price_drop'
  | 'saved_search_match'
  | 'site_suggestion'
  | 'site_suggestion_accepted'
  | 'site_suggestion_rejected'
  | 'review'
  | 'review_reply'
  | 'pro_approved'
  | 'pro_rejected'
  | 'business_claim_approved'
  | 'business_claim_rejected';

/** The screen that a notification opens. For `tag_inbox`, `targetId` is the tagger. */
export type NotificationTargetType =
  | 'tag_inbox'
  | 'dive'
  | 'post'
  | 'user'
  | 'conversation'
  | 'listing'
  | 'site'
  | 'site_suggestion'
  | 'business'
  | 'pro_reviews'
  | 'pro_request';

/** Values that the notification's text interpolates. */
export interface NotificationDetails {
  /** Number of grouped items, such as pending tags or unread messages. */
  count?: number;
  /** Name of the site, listing or business. */
  title?: string;
  /** Start of a comment's text. */
  excerpt?: string;
  reason?: string;
  stars?: number;
  priceCents?: number;
  currency?: string;
}

export interface Notification {
  id: string;
  type: NotificationType;
  actor: Member | null;
  targetType: NotificationTargetType;
  targetId: string;
  details: NotificationDetails;
  createdAt: string;
  readAt: string | null;
}
