import type { Photo } from '../media/photos.ts';
import type { Member } from '../members/types.ts';

export const LISTING_CATEGORIES = [
  'regulator',
  'bcd',
  'computer',
  'suit',
  'fins',
  'mask',
  'tank',
  'camera',
  'other',
] as const;
export type ListingCategory = (typeof LISTING_CATEGORIES)[number];

export const LISTING_CONDITIONS = ['new', 'like_new', 'good', 'fair'] as const;
export type ListingCondition = (typeof LISTING_CONDITIONS)[number];

/** The statuses that a seller can set. Deleting a listing sets `removed`. */
export const SALE_STATUSES = ['available', 'reserved', 'sold'] as const;
export type SaleStatus = (typeof SALE_STATUSES)[number];
export type ListingStatus = SaleStatus | 'removed';

/** Values of the category's gear facts, by fact name. */
export type GearAttributes = Record<string, string | number | boolean>;

export interface Listing {
  id: string;
  sellerId: string;
  seller: Member;
  title: string;
  category: ListingCategory;
  brand: string | null;
  condition: ListingCondition;
  priceCents: number;
  /** The price before the latest change, when that change was a drop. */
  previousPriceCents: number | null;
  currency: string;
  description: string;
  /** Rounded to two decimals, like `lng`. */
  lat: number;
  lng: number;
  countryCode: string;
  locality: string | null;
  gearAttributes: GearAttributes;
  photos: Photo[];
  status: SaleStatus;
  /** The member that it is reserved for or sold to. Null for everyone but that member and the seller. */
  buyerId: string | null;
  soldAt: string | null;
  /** Hidden by a moderator; only the seller receives such a listing. */
  isHidden: boolean;
  isSaved: boolean;
  createdAt: string;
  /** Present in a search with `lat` and `lng`. */
  distanceKm?: number;
}

/** Both counts are 0 for anyone but the seller. */
export interface ListingWithChatCounts extends Listing {
  chatCount: number;
  unreadCount: number;
}

export interface ListingDetail extends ListingWithChatCounts {
  buyer: Member | null;
  sellerProfile: { memberSince: string; sharedDiveCount: number };
}
