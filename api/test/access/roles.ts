import type { TestMember, TestServer } from '@shotline/dev/testing/testServer';
import { hashSync } from 'bcryptjs';
import { insertBlock, insertFollow } from '../../server/repositories/accounts/relationships.ts';
import { PASSWORD } from '../accounts/accountFixtures.ts';

/** Each role is a relation to `owner`, who holds the resource under test and tags `buddy` on each dive. */
export const MEMBER_ROLES = ['stranger', 'follower', 'buddy', 'blocked', 'owner', 'moderator'] as const;
export const ROLES = ['anonymous', ...MEMBER_ROLES] as const;

export type MemberRole = (typeof MEMBER_ROLES)[number];
export type Role = (typeof ROLES)[number];
export type Members = Record<MemberRole, TestMember>;
export type Statuses = Record<Role, number>;

/** Stored only in fields that no role but `owner` may read. */
export const PRIVATE_TEXT = 'Confidential';

const MIN_BCRYPT_COST = 4;
const passwordHash = hashSync(PASSWORD, MIN_BCRYPT_COST);

export function mapRoles<Key extends Role, Value>(roles: readonly Key[], value: Value) {
  return Object.fromEntries(roles.map((role) => [role, value])) as Record<Key, Value>;
}

/** Runs `getResult` for one role after another. */
export async function collectByRole<Key extends Role, Result>(
  roles: readonly Key[],
  getResult: (role: Key) => Promise<Result>,
) {
  const results = {} as Record<Key, Result>;
  for (const role of roles) results[role] = await getResult(role);
  return results;
}

/** 401 for `anonymous` and `memberStatus` for each member, except the roles in `overrides`. */
export function buildStatuses(memberStatus: number, overrides: Partial<Statuses> = {}): Statuses {
  return { anonymous: 401, ...mapRoles(MEMBER_ROLES, memberStatus), ...overrides };
}

export async function createMembers(server: TestServer): Promise<Members> {
  const members = await collectByRole(MEMBER_ROLES, (role) =>
    server.createMember({ displayName: role, passwordHash, role: role === 'moderator' ? role : 'member' }),
  );
  await insertFollow(server.database, members.follower.id, members.owner.id);
  await insertBlock(server.database, members.owner.id, members.blocked.id);
  return members;
}
