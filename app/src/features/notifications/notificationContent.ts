import { formatPrice } from '@shotline/core/money/money';
import type { Notification, NotificationTargetType } from '@shotline/core/notifications/types';
import { t } from 'i18next';
import { getMemberName } from '@/features/members/memberText';

const TARGET_PATHS: Record<NotificationTargetType, (targetId: string) => string> = {
  tag_inbox: () => '/tags',
  dive: (targetId) => `/dives/${targetId}`,
  post: (targetId) => `/posts/${targetId}`,
  user: (targetId) => `/members/${targetId}`,
  conversation: (targetId) => `/conversations/${targetId}`,
  listing: (targetId) => `/listings/${targetId}`,
  site: (targetId) => `/sites/${targetId}`,
  site_suggestion: (targetId) => `/site-suggestions/${targetId}`,
  business: (targetId) => `/centres/${targetId}`,
  pro_reviews: (targetId) => `/reviews/pro/${targetId}`,
  pro_request: () => '/pro-request',
};

/** The route that the notification opens. That screen shows NotFoundState when the target no longer exists. */
export function getNotificationPath({ targetType, targetId }: Notification): string {
  return TARGET_PATHS[targetType](targetId);
}

export function getNotificationText({ type, actor, targetType, details }: Notification): string {
  const { count = 1, stars, title, priceCents, currency } = details;
  const price = priceCents !== undefined && currency ? formatPrice(priceCents, currency) : undefined;
  const values = { name: getMemberName(actor), count, stars, title, price };
  if ((type === 'like' || type === 'comment') && targetType === 'post')
    return t(`notifications.types.${type}_on_post`, values);
  if (type === 'review' && targetType === 'business') return t('notifications.types.review_of_business', values);
  if (type === 'message' && title) return t('notifications.types.message_about_listing', values);
  return t(`notifications.types.${type}`, values);
}
