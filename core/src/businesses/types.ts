import type { Coordinates } from '../geo/types.ts';
import type { Member } from '../members/types.ts';
import type { SiteSummary } from '../sites/types.ts';

export const BUSINESS_TYPES = ['dive_centre', 'shop', 'boat', 'school', 'other'] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];

/** A business in a list or on the map. */
export interface BusinessSummary extends Coordinates {
  id: string;
  name: string;
  type: BusinessType;
  countryCode: string;
  phone: string | null;
  website: string | null;
  ownerId: string | null;
  verified: boolean;
  ratingAvg: number | null;
  ratingCount: number;
  /** Set when the request gives a position. */
  distanceKm?: number | null;
}

export interface Business extends BusinessSummary {
  hours: string | null;
  owner: Member | null;
  sites: SiteSummary[];
  siteIds: string[];
  /** Whether the caller may edit the page. */
  canEdit: boolean;
  /** The caller's latest claim. */
  ownClaim: Pick<BusinessClaim, 'state' | 'reason'> | null;
}

export interface BusinessClaim {
  id: string;
  businessId: string;
  business: BusinessSummary;
  userId: string;
  user: Member;
  /** The claimant's evidence. */
  note: string | null;
  state: 'pending' | 'approved' | 'rejected';
  /** The moderator's explanation. */
  reason: string | null;
  createdAt: string;
}
