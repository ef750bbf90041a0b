import type { ChatEvent, Conversation } from '@shotline/core/chat/types';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { t } from 'i18next';
import { formatListingPrice } from '@/features/listings/listingText';
import { getMemberName } from '@/features/members/memberText';
import { formatDate } from '@/lib/dateFormat';
import { formatPrice } from '@shotline/core/money/money';
import type { ThreadMessage } from './threadRows';

export function formatMessageTime(timestamp: string): string {
  return format(timestamp, 'HH:mm');
}

/** "Today", "Yesterday", the weekday within a week, then the date. */
export function formatMessageDay(timestamp: string): string {
  const dayCount = differenceInCalendarDays(new Date(), timestamp);
  if (dayCount <= 0) return t('chat.today');
  if (dayCount === 1) return t('time.daysAgo', { count: 1 });
  return dayCount < 7 ? format(timestamp, 'EEEE') : formatDate(timestamp);
}

/** `isOwn` is true when the viewer caused the event. */
export function describeEvent(event: ChatEvent, { role, otherMember }: Conversation, isOwn: boolean): string {
  const name = getMemberName(otherMember);
  switch (event.type) {
    case 'price_changed':
      return t('chat.events.priceChanged', {
        previousPrice: formatListingPrice(event.previousPrice),
        price: formatListingPrice(event.price),
      });
    case 'status_changed':
      if (!event.isForBuyer || !otherMember) return t(`chat.events.status.${event.status}`);
      return t(`chat.events.${event.status === 'sold' ? 'sold' : 'reserved'}.${role === 'seller' ? 'own' : 'other'}`, {
        name,
      });
    default:
      return t(`chat.events.${event.type}.${isOwn ? 'own' : 'other'}`, {
        name,
        price: formatPrice(event.price.priceCents, event.price.currency),
      });
  }
}

/** The one-line preview in the conversation list. */
export function describeMessage(message: ThreadMessage, conversation: Conversation, isOwn: boolean): string {
  const { event, offer, isHidden } = message;
  if (event) return describeEvent(event, conversation, isOwn);
  if (isHidden) return t('chat.hiddenMessage');
  if (offer)
    return t(isOwn ? 'chat.preview.ownOffer' : 'chat.preview.offer', {
      price: formatPrice(offer.priceCents, offer.currency),
    });
  const text = message.text?.replace(/\s+/g, ' ') ?? t('chat.photo');
  return isOwn ? t('chat.preview.own', { text }) : text;
}
