import type { DiveTotals } from '../dives/totals.ts';

export type MemberRole = 'member' | 'moderator';

export const PRO_ROLES = ['instructor', 'divemaster', 'other'] as const;
export type ProRole = (typeof PRO_ROLES)[number];

export const FOLLOW_LIST_NAMES = ['followers', 'following'] as const;
export type FollowListName = (typeof FOLLOW_LIST_NAMES)[number];

/** A member inside another resource. */
export interface Member {
  id: string;
  displayName: string;
  avatarKey: string | null;
  isPro: boolean;
}

/** A member in a search result or list, with the fields that distinguish namesakes. */
export interface MemberSummary extends Member {
  countryCode: string | null;
  certLevel: string | null;
  agency: string | null;
}

/** A member's profile as the caller may see it. */
export interface MemberProfile extends MemberSummary {
  proRole: ProRole | null;
  reviewsEnabled: boolean;
  /** Null, with a `ratingCount` of 0, for other callers while reviews are off. */
  ratingAvg: number | null;
  ratingCount: number;
  priorDiveCount: number;
  /** Totals of the dives that the caller may see. */
  diveTotals: DiveTotals;
  /** Dives that the caller and this member made together. */
  sharedDiveCount: number;
  followerCount: number;
  followingCount: number;
  /** True when the caller follows this member. */
  isFollowing: boolean;
  /** True when this member follows the caller. */
  isFollower: boolean;
  /** True when the caller has blocked this member. */
  isBlocked: boolean;
  /** False for the caller's own profile and across a block in either direction. */
  canContact: boolean;
  createdAt: string;
}

/** The signed-in member. `displayName` is empty until Profile setup is saved. */
export interface Account extends MemberSummary {
  email: string;
  phone: string | null;
  isPhoneConfirmed: boolean;
  role: MemberRole;
  proRole: ProRole | null;
  reviewsEnabled: boolean;
  ratingAvg: number | null;
  ratingCount: number;
  priorDiveCount: number;
  createdAt: string;
}

export interface AuthResult {
  token: string;
  user: Account;
}

export interface CodeSignInResult extends AuthResult {
  /** True when this sign-in first confirmed the email address, which someone else may have registered. */
  canResetAccount: boolean;
}

export interface PhoneUpdateResult {
  user: Account;
  /** True when a confirmation code is on its way by SMS. */
  isCodeSent: boolean;
}
