export type MemberRole = 'member' | 'moderator';

export const PRO_ROLES = ['instructor', 'divemaster', 'other'] as const;
export type ProRole = (typeof PRO_ROLES)[number];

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
