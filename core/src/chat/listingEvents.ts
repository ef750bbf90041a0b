import type { ListingStatus } from '../listings/types.ts';
import type { ChatEvent, Price } from './types.ts';

export interface SaleState extends Price {
  status: ListingStatus;
  buyerId: string | null;
}

function getPrice({ priceCents, currency }: Price): Price {
  return { priceCents, currency };
}

function isAssignedTo({ status, buyerId }: SaleState, memberId: string): boolean {
  return (status === 'reserved' || status === 'sold') && buyerId === memberId;
}

/** The events that a listing's change adds to the conversation of `buyerId`. They never identify another buyer. */
export function getListingEvents(previous: SaleState, current: SaleState, buyerId: string): ChatEvent[] {
  const events: ChatEvent[] = [];
  if (previous.priceCents !== current.priceCents || previous.currency !== current.currency)
    events.push({ type: 'price_changed', price: getPrice(current), previousPrice: getPrice(previous) });
  const isForBuyer = isAssignedTo(current, buyerId);
  if (previous.status !== current.status || isAssignedTo(previous, buyerId) !== isForBuyer)
    events.push({ type: 'status_changed', status: current.status, isForBuyer });
  return events;
}
