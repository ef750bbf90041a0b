import type { Queryable } from '@shotline/api/lib/database';
import { hash } from 'bcryptjs';
import sql from 'sql-template-tag';
import { insertMember, type MemberClient, type MemberOptions } from '../server/apiClient.ts';

export const SAMPLE_PASSWORD = 'shotline-sample';
export const SAMPLE_EMAIL_DOMAIN = 'shotline.test';

const SAMPLE_PROFILES = {
  diver: { displayName: 'Maya Ellis', countryCode: 'MT', certLevel: 'Rescue Diver', priorDiveCount: 196 },
  pro: {
    displayName: 'Ana Ribeiro',
    countryCode: 'EG',
    certLevel: 'Instructor',
    proRole: 'instructor',
    reviewsEnabled: true,
    priorDiveCount: 1500,
  },
  owner: {
    displayName: 'Luca Borg',
    countryCode: 'MT',
    certLevel: 'Divemaster',
    agency: 'SSI',
    proRole: 'divemaster',
    priorDiveCount: 840,
  },
  moderator: { displayName: 'Noor Haddad', countryCode: 'JO', certLevel: 'Advanced Open Water', role: 'moderator' },
  kenji: {
    displayName: 'Kenji Mori',
    countryCode: 'MT',
    certLevel: 'Advanced Open Water',
    agency: 'NAUI',
    priorDiveCount: 380,
  },
  chloe: {
    displayName: 'Chloé Lefèvre',
    countryCode: 'FR',
    certLevel: 'Three Star',
    agency: 'CMAS',
    priorDiveCount: 122,
  },
  wayan: { displayName: 'Wayan Suardika', countryCode: 'ID', certLevel: 'Divemaster', priorDiveCount: 610 },
  tom: {
    displayName: 'Tom Featherstonehaugh-Whitaker',
    countryCode: 'GB',
    certLevel: 'Sports Diver',
    agency: 'BSAC',
    priorDiveCount: 34,
  },
} satisfies Record<string, MemberOptions>;

export type SampleMemberName = keyof typeof SAMPLE_PROFILES;
export type SampleMembers = Record<SampleMemberName, MemberClient>;

function getSampleEmail(memberName: string): string {
  return `${memberName}@${SAMPLE_EMAIL_DOMAIN}`;
}

export function describeTestLogins(): string {
  return `Test logins (password ${SAMPLE_PASSWORD}): ${['diver', 'pro', 'owner', 'moderator'].map(getSampleEmail).join(', ')}`;
}

export async function hasMembers(database: Queryable): Promise<boolean> {
  return Boolean(await database.queryOptionalRow(sql`SELECT FROM users LIMIT 1`));
}

export async function hasSampleMembers(database: Queryable): Promise<boolean> {
  return Boolean(await database.queryOptionalRow(sql`SELECT FROM users WHERE email = ${getSampleEmail('diver')}`));
}

export async function insertSampleMembers(database: Queryable, baseUrl: string): Promise<SampleMembers> {
  const passwordHash = await hash(SAMPLE_PASSWORD, 10);
  const entries = Object.entries(SAMPLE_PROFILES).map(async ([memberName, profile], index) => [
    memberName,
    await insertMember(database, baseUrl, {
      ...profile,
      id: `5a3b1e00-0000-4000-8000-${String(index).padStart(12, '0')}`,
      passwordHash,
      email: getSampleEmail(memberName),
    }),
  ]);
  return Object.fromEntries(await Promise.all(entries)) as SampleMembers;
}
